import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { SCHEMES, type Colours } from '@/constants/colours';

export const SchemeContext = createContext<keyof typeof SCHEMES>('light');

export const useScheme = () => use(SchemeContext);

export const useColours = (): Colours => SCHEMES[useScheme()];

/** Makes a hook that returns a style sheet in the current scheme. Each scheme's sheet is built once, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colours: Colours) => Styles) {
  const sheets: Partial<Record<keyof typeof SCHEMES, Styles>> = {};
  const sheetFor = (scheme: keyof typeof SCHEMES) => (sheets[scheme] ??= StyleSheet.create(build(SCHEMES[scheme])));
  return function useStyles(): Styles {
    return sheetFor(useScheme());
  };
}
