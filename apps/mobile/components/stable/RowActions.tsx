import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Control } from '@/components/ui/Link';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/metrics';
import { useAccountId } from '@/hooks/useAccount';
import { useMessageOwner } from '@/hooks/useMessageOwner';
import type { StableEntry } from '@/types/stable';

/** The last line of a row: the note, and the way to the owner. */
export function RowActions({ entry, onNote }: { entry: StableEntry; onNote: () => void }) {
  const { note, available, listing } = entry;
  return (
    <View style={styles.line}>
      {(available || note !== '') && (
        <Touchable
          aria-label={note ? `Your note on ${listing.name}: ${note}` : `Add a note on ${listing.name}`}
          style={[styles.action, styles.note]}
          onPress={onNote}
        >
          <Icon name="create-outline" size="sm" colour={note ? 'text' : 'muted'} />
          <Text variant="small" colour={note ? 'text' : 'muted'} numberOfLines={1} style={styles.words}>
            {note.replace(/\s+/g, ' ') || 'Add a note'}
          </Text>
        </Touchable>
      )}
      <OwnerButton entry={entry} />
    </View>
  );
}

function OwnerButton({ entry: { conversationId, available, listing } }: { entry: StableEntry }) {
  const messageOwner = useMessageOwner();
  const accountId = useAccountId();
  if (conversationId) {
    return (
      <Control
        to={{ screen: 'Conversation', params: { id: conversationId } }}
        aria-label={`Messaged. Open the conversation about ${listing.name}`}
        style={[styles.action, styles.owner]}
      >
        <Text variant="micro">Messaged</Text>
        <Icon name="chatbubble" size="sm" />
      </Control>
    );
  }
  if (!available || listing.sellerId === accountId) return null;
  return (
    <Control
      aria-label={`Message the owner of ${listing.name}`}
      style={[styles.action, styles.owner, styles.iconOnly]}
      onPress={() => messageOwner(listing)}
    >
      <Icon name="chatbubble-outline" size="sm" colour="muted" />
    </Control>
  );
}

const styles = StyleSheet.create({
  // Each target is a thumb tall, and reaches into the space around a line of small text to be so.
  line: { flexDirection: 'row', marginTop: -space.md, marginBottom: -space.md, marginRight: -space.sm },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    paddingVertical: space.md,
  },
  note: { flex: 1, minWidth: size.target },
  words: { flex: 1 },
  owner: { marginLeft: 'auto', justifyContent: 'flex-end', paddingLeft: space.sm, paddingRight: space.md },
  iconOnly: { minWidth: size.target, marginLeft: -space.md },
});
