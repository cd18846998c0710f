import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormFooter } from '@/components/ui/FormFooter';
import { space } from '@/constants/metrics';
import { useAccountId } from '@/hooks/useAccount';
import { useCramped } from '@/hooks/useCramped';
import { useMessageOwner } from '@/hooks/useMessageOwner';
import { useWidthClass } from '@/hooks/useWidthClass';
import type { SavedHorse } from '@/types/stable';
import { columns } from './columns';

/** A button beneath each column, to message its owner. */
export function ColumnActions({ horses }: { horses: SavedHorse[] }) {
  const messageOwner = useMessageOwner();
  const me = useAccountId();
  const { wide } = useWidthClass();
  const cramped = useCramped();
  return (
    <FormFooter style={[styles.footer, wide && styles.wide]}>
      {horses.map((horse) => (
        <View key={horse.id} style={columns.column}>
          <Button
            small
            variant="dark"
            icon={cramped ? undefined : 'chatbubble-outline'}
            label={cramped ? 'Ask' : 'Message'}
            aria-label={`${cramped ? 'Ask' : 'Message'} the owner of ${horse.name}`}
            disabled={horse.sellerId === me}
            style={styles.button}
            onPress={() => messageOwner(horse)}
          />
        </View>
      ))}
    </FormFooter>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
  wide: { marginBottom: 0, paddingHorizontal: 0, borderWidth: 0, borderRadius: 0 },
  // At large text sizes the word drops beneath the icon.
  button: { flexWrap: 'wrap', alignContent: 'center', columnGap: space.xs, rowGap: 0, paddingHorizontal: space.xs },
});
