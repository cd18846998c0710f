import { Platform, type TextStyle } from 'react-native';

/** Phones scale text themselves. A browser applies its font-size setting only to relative units. */
const scalable = (points: number) => (Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points);

const step = (points: number, line: number, fontWeight: TextStyle['fontWeight'], letterSpacing = 0) => ({
  fontSize: scalable(points),
  lineHeight: scalable(line),
  fontWeight,
  letterSpacing,
});

export const typography = {
  display: step(28, 34, '700', -0.5),
  title: step(22, 28, '700', -0.3),
  heading: step(20, 26, '600', -0.2),
  subheading: step(17, 22, '600'),
  body: step(15, 22, '400'),
  small: step(13, 18, '400'),
  micro: step(11, 14, '600'),
};

export type TextVariant = keyof typeof typography;

/** Safari on a phone zooms the page when an input's text is under 16. */
export const inputText = { fontSize: scalable(16) };

/** For labels in bars of fixed width, which stop growing where five of them still fit a small phone. */
export const barLabelText = Platform.select({
  web: { fontSize: 'min(0.6875rem, 13px)', lineHeight: 'min(0.875rem, 16px)' } as unknown as TextStyle,
});

export const weight = { regular: '400', medium: '600', bold: '700' } as const;
