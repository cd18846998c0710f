import { Fragment } from 'react';

// The web's sheets and forms use none of the phone's gesture, keyboard or animation libraries.
export const TouchHost = Fragment;
export const SheetHost = Fragment;
