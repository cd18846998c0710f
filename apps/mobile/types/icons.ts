import type glyphs from '@/constants/glyphs.json';

/** Add another of Ionicons' names with `npm run icons -w apps/mobile -- NAME`. */
export type IconName = keyof typeof glyphs;

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}
