import { TRAIT_NAMES } from '@horse-marketplace/domain/choices';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import type { ShownHorse } from '@/hooks/useHorse';

/** What the seller says of the horse: its terms, traits and description. */
export const HorseStory = ({ horse: { name, loanTerms, traits = [], description } }: { horse: ShownHorse }) => (
  <>
    {!!loanTerms && (
      <Panel title="Loan terms" style={styles.panel}>
        <Text selectable>{loanTerms}</Text>
      </Panel>
    )}
    {traits.length > 0 && (
      <Panel title="Seller says" style={styles.panel}>
        <View style={styles.traits}>
          {traits.map((trait) => (
            <Tag key={trait} icon="checkmark" label={TRAIT_NAMES[trait]} />
          ))}
        </View>
      </Panel>
    )}
    {!!description && (
      <Panel title={`About ${name}`} style={styles.panel}>
        <Text selectable>{description}</Text>
      </Panel>
    )}
  </>
);

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  traits: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
