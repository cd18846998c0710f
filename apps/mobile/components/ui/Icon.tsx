import type { ColourName } from '@/constants/colours';
import { iconSize } from '@/constants/metrics';
import { useColours } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { Glyph } from './Glyph';

interface Props {
  name: IconName;
  size?: keyof typeof iconSize;
  colour?: ColourName;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 'md', colour = 'text' }: Props) {
  return <Glyph name={name} size={iconSize[size]} color={useColours()[colour]} />;
}
