import glyphs from '@/constants/glyphs.json';
import type { GlyphProps } from '@/types/icons';

/** Drawn by public/index.html from a font cut down to our icons, a twentieth of the whole set's weight. */
export const Glyph = ({ name, size, color }: GlyphProps) => (
  <span aria-hidden data-glyph={String.fromCodePoint(glyphs[name])} style={{ fontSize: size, color }} />
);
