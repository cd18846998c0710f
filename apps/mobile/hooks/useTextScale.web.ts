const USUAL_PIXELS = 16;

// react-native-web always reports a font scale of 1. Read once, since reading it makes the browser work out styles.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PIXELS;

export const useTextScale = () => scale;
