import { useWindowDimensions } from 'react-native';

/** How many times its usual size the person has set text to be. */
export const useTextScale = () => useWindowDimensions().fontScale;
