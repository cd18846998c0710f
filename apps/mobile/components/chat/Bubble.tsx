import type { ReactNode } from 'react';
import { Platform, View, type TextStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';

interface Props {
  body: string;
  /** Who wrote it, for a screen reader. Without one it is the signed-in person's own. */
  author?: string;
  /** Shown beneath: its time, or what has become of it. */
  footer: ReactNode;
  /** Controls for this message, set beside it towards the middle of the screen. */
  children?: ReactNode;
}

export function Bubble({ body, author, footer, children }: Props) {
  const styles = useStyles();
  const mine = author === undefined;
  return (
    <View role="group" aria-label={author ?? 'You'} style={[styles.message, mine && styles.atEnd]}>
      <View style={[styles.row, mine && styles.reversed]}>
        <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
          <Text selectable colour={mine ? 'onSelected' : 'text'} style={styles.body} {...spoken(author, body)}>
            {body}
          </Text>
        </View>
        {children}
      </View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

/** A phone's screen reader passes over a group's name, so there the text itself says who wrote it. */
const spoken = (author = 'You', body: string) => Platform.OS !== 'web' && { 'aria-label': `${author}: ${body}` };

const useStyles = themedStyles((colours) => ({
  message: { alignItems: 'flex-start', gap: 2, paddingVertical: space.xs },
  atEnd: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  reversed: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    maxWidth: '82%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.row,
  },
  mine: { backgroundColor: colours.selected, borderBottomRightRadius: radius.tick },
  theirs: { backgroundColor: colours.card, borderBottomLeftRadius: radius.tick },
  body: Platform.OS === 'web' ? ({ overflowWrap: 'anywhere' } as TextStyle) : {},
  footer: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%', paddingHorizontal: space.xs },
}));
