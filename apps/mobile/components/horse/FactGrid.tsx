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
  return (
    <Panel style={styles.grid}>
      {facts.map(
        ([icon, label, value]) =>
          value && (
            <View key={label} accessible style={styles.fact}>
              <Icon name={icon} size="sm" colour="muted" />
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
  // A fact too long for half of the row takes all of it, so that large text breaks no word.
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minWidth: '50%',
    paddingRight: space.xs,
    maxWidth: '100%',
  },
  words: { flexShrink: 1 },
});
