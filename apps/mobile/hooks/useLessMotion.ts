import { createContext, use } from 'react';

export const LessMotionContext = createContext(false);

/** Whether the system asks for reduced motion. */
export const useLessMotion = () => use(LessMotionContext);
