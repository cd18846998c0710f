import type { SearchResults } from '@horse-marketplace/domain/schemas/search';
import { MARKETS, type Market } from '@horse-marketplace/domain/search/query';
import { groupDigits } from '@horse-marketplace/domain/text';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { inMarket, marketOf } from '@/utils/searchEdits';
import { MARKET_NAMES } from '@/utils/searchWording';
import type { SearchProps } from './searchProps';

export function MarketSwitch({ search, edit, summary }: SearchProps & { summary?: SearchResults }) {
  const styles = useStyles();
  const counts = summary?.facets?.types;
  return (
    <View role="radiogroup" aria-label="Type of listing" style={styles.track}>
      {(Object.keys(MARKETS) as Market[]).map((market) => {
        const chosen = market === marketOf(search);
        const count = counts && groupDigits(counts[market]);
        return (
          <Touchable
            key={market}
            role="radio"
            aria-checked={chosen}
            aria-label={count ? `${MARKET_NAMES[market]}, ${count}` : MARKET_NAMES[market]}
            style={[styles.side, chosen && styles.chosen]}
            onPress={() => edit((now) => inMarket(now, market))}
          >
            <Text variant="small" weight="medium" centred>
              {MARKET_NAMES[market]}
            </Text>
            {count && (
              <Text variant="micro" weight="regular" colour={chosen ? 'text' : 'muted'}>
                {count}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const EDGE = space.xs / 2;

const useStyles = themedStyles((colours) => ({
  track: {
    flexGrow: 1,
    flexDirection: 'row',
    padding: EDGE,
    borderRadius: radius.panel,
    backgroundColor: colours.block,
  },
  side: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.target,
    padding: EDGE,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.panel - EDGE,
  },
  chosen: { borderColor: colours.softOutline, backgroundColor: colours.card },
}));
