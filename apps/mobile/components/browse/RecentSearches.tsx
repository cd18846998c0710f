import type { MouseEvent } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { radius, shadow, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';

interface Props {
  searches: readonly string[];
  onPick: (typed: string) => void;
  onClear: () => void;
}

/** Safari gives a pressed button no focus, so the field would close this before the click arrived. */
const keepFocus = Platform.select({ web: { onMouseDown: (event: MouseEvent) => event.preventDefault() } });

export function RecentSearches({ searches, onPick, onClear }: Props) {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Recent searches" style={styles.menu} {...keepFocus}>
      <View style={styles.heading}>
        <Text variant="small" weight="medium" colour="muted" style={styles.title}>
          Recent searches
        </Text>
        <Button variant="text" label="Clear" aria-label="Clear recent searches" onPress={onClear} />
      </View>
      {searches.map((typed) => (
        <ListRow key={typed} icon="time-outline" label={typed} trailing={null} onPress={() => onPick(typed)} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  menu: {
    position: 'absolute',
    top: '100%',
    left: 0,
    right: 0,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.row,
    borderColor: colours.rule,
    backgroundColor: colours.card,
    boxShadow: shadow.floating,
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
}));
