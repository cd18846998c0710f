import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

/** Three columns of words fit in this width at the usual text size. */
const NARROWEST = 300;

/** True where large text leaves too little width for things that usually stand side by side. */
export const useCramped = () => useWindowDimensions().width / useTextScale() < NARROWEST;
