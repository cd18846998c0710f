import { View } from 'react-native';
import { Link } from '@/components/ui/Link';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/metrics';
import { useCramped } from '@/hooks/useCramped';
import { themedStyles } from '@/hooks/useTheme';
import type { SavedHorse } from '@/types/stable';
import { columns } from './columns';

/** The names, which stay pinned while the rows scroll beneath them. Each leads to its profile. */
export function ColumnHeads({ horses }: { horses: SavedHorse[] }) {
  const styles = useStyles();
  const cramped = useCramped();
  return (
    <View style={[columns.row, styles.heads]}>
      {horses.map(({ id, name }) => (
        <Link key={id} to={{ screen: 'Horse', params: { id } }} style={[columns.column, styles.name]}>
          <Text variant={cramped ? 'micro' : 'body'} weight="bold" numberOfLines={2}>
            {name}
          </Text>
        </Link>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  heads: { borderBottomWidth: 1, borderColor: colours.rule, backgroundColor: colours.card },
  name: { minHeight: size.target, paddingTop: space.md, paddingBottom: space.sm },
}));
