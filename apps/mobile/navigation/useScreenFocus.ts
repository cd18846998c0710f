import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's navigator moves the screen reader's focus by itself. */
export const useScreenFocus: (frame: RefObject<View | null>, showing: boolean) => void = () => {};
