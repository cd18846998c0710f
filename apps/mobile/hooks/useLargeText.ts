import { useTextScale } from './useTextScale';

const LARGE = 1.25;

/** True where text is too large to share a line in a narrow card or panel, however wide the window. */
export const useLargeText = () => useTextScale() > LARGE;
