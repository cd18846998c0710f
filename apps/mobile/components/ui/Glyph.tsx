import Ionicons from '@expo/vector-icons/Ionicons';
import type { GlyphProps } from '@/types/icons';

export const Glyph = (props: GlyphProps) => <Ionicons aria-hidden {...props} />;
