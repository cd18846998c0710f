import { ageOf, formatAge } from '@horse-marketplace/domain/age';
import { BREED_NAMES } from '@horse-marketplace/domain/breeds';
import { DISCIPLINE_NAMES, SEX_NAMES } from '@horse-marketplace/domain/choices';
import { formatHands, handsToCentimetres } from '@horse-marketplace/domain/height';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import type { ShownHorse } from '@/hooks/useHorse';
import { useLargeText } from '@/hooks/useLargeText';
import type { IconName } from '@/types/icons';

export function FactGrid({ horse, now }: { horse: ShownHorse; now: Date }) {
  const facts: [IconName, string, string | undefined][] = [
    ['resize-outline', 'Height', `${formatHands(horse.heightHands)} (${handsToCentimetres(horse.heightHands)} cm)`],
    ['calendar-outline', 'Age', `${formatAge(ageOf(horse.birthYear, now))} (${horse.birthYear})`],
    ['ribbon-outline', 'Breed', BREED_NAMES[horse.breed]],
    ['male-female-outline', 'Sex', SEX_NAMES[horse.sex]],
    ['color-palette-outline', 'Colour', horse.colour],
    ['trophy-outline', 'Discipline', horse.disciplines?.map((discipline) => DISCIPLINE_NAMES[discipline]).join(', ')],
  ];
  const largeText = useLargeText();
  return (
    <Panel style={styles.grid}>
      {facts.map(
        ([icon, label, value]) =>
          value && (
            <View key={label} accessible style={[styles.fact, largeText && styles.wholeRow]}>
              <View style={styles.icon}>
                <Icon name={icon} size="sm" colour="muted" />
              </View>
              <View style={styles.words}>
                <Text variant="small" colour="muted">
                  {label}
                </Text>
                <Text weight="medium">{value}</Text>
              </View>
            </View>
          ),
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0 },
  fact: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    width: '50%',
    paddingRight: space.xs,
  },
  wholeRow: { width: '100%' },
  icon: { paddingTop: space.md },
  words: { flexShrink: 1 },
});
