import { TEXT_LIMITS } from '@horse-marketplace/domain/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChoiceList } from '@/components/ui/ChoiceList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { maxWidth, radius, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { STABLE_ORDERS, type StableOrder } from '@/utils/stableList';

const CHOICES = Object.entries(STABLE_ORDERS).map(([value, { label }]) => ({ value: value as StableOrder, label }));

interface Props {
  typed: string;
  onType: (typed: string) => void;
  order: StableOrder;
  onOrder: (order: StableOrder) => void;
}

export function StableTools({ typed, onType, order, onOrder }: Props) {
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  const { short } = STABLE_ORDERS[order];
  return (
    <View style={styles.tools}>
      <SearchField
        label="Search your Stable"
        value={typed}
        maxLength={TEXT_LIMITS.keywords.max}
        onChangeText={onType}
        style={styles.search}
      />
      <Chip
        icon="swap-vertical"
        label={short}
        aria-label={`Sort: ${short}`}
        style={styles.sort}
        onPress={() => setChoosing(true)}
      />
      <Sheet open={choosing} title="Sort by" onClose={close}>
        <ChoiceList
          single
          label="Sort by"
          choices={CHOICES}
          selected={[order]}
          onChange={([chosen = order]) => {
            onOrder(chosen);
            close();
          }}
        />
      </Sheet>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, maxWidth: maxWidth.dialog },
  search: { flexGrow: 1, flexBasis: maxWidth.card / 2 },
  sort: { borderRadius: radius.row, paddingHorizontal: space.md, borderColor: colours.rule },
}));
