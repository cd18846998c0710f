import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { maxWidth } from '@/constants/metrics';
import { useService } from '@/hooks/useServices';
import { createStable } from '@/services/stable/createStable';
import type { StableEntry } from '@/types/stable';

/** Clears the horses whose listings were removed. Paused ones stay, since they may come back. */
export function RemovedNotice({ entries }: { entries: StableEntry[] }) {
  const { remove } = useService(createStable);
  const gone = entries.filter(({ available, listing }) => !available && listing.status === 'removed');
  if (gone.length === 0) return null;
  return (
    <Notice
      message={gone.length === 1 ? '1 horse is no longer listed' : `${gone.length} horses are no longer listed`}
      action={{ label: 'Clear', onPress: () => remove(...gone.map(({ listingId }) => listingId)) }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { maxWidth: maxWidth.dialog } });
