import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/metrics';
import type { Cell, ComparisonRow } from '@/utils/comparison';
import { columns } from './columns';
import { HeightDrawing } from './HeightDrawing';

const LINES_BEFORE_OPENING = 4;

/** A long county is wider than a third of a phone, and would otherwise break before its last letter. */
const breakable = (text: string) => text.replace(/(?<=[a-z]{6})(?=shire|berland)/g, '\u00ad');

interface Props {
  row: ComparisonRow;
  cell: Cell;
  last: boolean;
  /** One beneath another, each under its horse's name, where large text leaves a column too narrow for a word. */
  stacked: boolean;
  /** Opens the note, or the whole of a loan's terms. */
  onOpen?: () => void;
}

export function ComparisonCell({ row: { label, kind, same, cells }, cell, last, stacked, onOpen }: Props) {
  const { entry, text, detail, good, blank } = cell;
  const quiet = (same && kind !== 'note') || blank;
  const spoken = `${label}: ${[entry.listing.name, text, detail].filter(Boolean).join(', ')}`;
  const words = (
    <View style={(kind === 'height' || (stacked && !onOpen)) && styles.inline}>
      <Text
        variant={kind === 'price' ? 'subheading' : 'body'}
        weight={quiet || kind === 'note' ? 'regular' : kind === 'price' ? 'bold' : 'medium'}
        colour={quiet ? 'muted' : good && !detail ? 'good' : 'text'}
        style={!!onOpen && blank && styles.underlined}
      >
        {breakable(text)}
      </Text>
      {!!detail && (
        <Text
          variant="small"
          weight={good ? 'bold' : 'regular'}
          colour={good ? 'good' : 'muted'}
          numberOfLines={onOpen && LINES_BEFORE_OPENING}
        >
          {detail}
        </Text>
      )}
      {onOpen && kind === 'price' && (
        <Text variant="small" weight="medium" style={styles.underlined}>
          See terms
        </Text>
      )}
    </View>
  );

  return (
    <View role="cell" accessible={!onOpen} aria-label={spoken} style={!stacked && columns.column}>
      {stacked && (
        <Text variant="micro" weight="regular" colour="muted" numberOfLines={1}>
          {entry.listing.name}
        </Text>
      )}
      {kind === 'height' && !stacked && (
        <View style={!last && styles.acrossGap}>
          <HeightDrawing
            hands={entry.listing.heightHands}
            tallest={Math.max(...cells.map((other) => other.entry.listing.heightHands))}
          />
        </View>
      )}
      {onOpen ? (
        <Touchable aria-label={spoken} aria-haspopup="dialog" style={styles.opener} onPress={onOpen}>
          {words}
        </Touchable>
      ) : (
        words
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  underlined: { textDecorationLine: 'underline' },
  opener: { minHeight: size.target },
  // So that the ground is one unbroken line.
  acrossGap: { marginRight: -space.sm },
});
