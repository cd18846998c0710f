import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useStableEntry } from '@/hooks/useStable';
import { NoteEditor } from './NoteEditor';

/** Open while it has a `listingId`. */
export function NoteSheet({ listingId = '', onClose }: { listingId?: string; onClose: () => void }) {
  const entry = useStableEntry(listingId);
  return (
    <Sheet
      open={!!entry}
      title={entry?.listing.name ?? ''}
      onClose={onClose}
      footer={<Button label="Done" variant="dark" style={styles.done} onPress={onClose} />}
    >
      <NoteEditor listingId={listingId} autoFocus />
    </Sheet>
  );
}

const styles = StyleSheet.create({ done: { flex: 1 } });
