import { ScrollView } from 'react-native';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { LoadingRows } from '@/components/ui/Loading';
import { useService } from '@/hooks/useServices';
import { useStable } from '@/hooks/useStable';
import { createStable } from '@/services/stable/createStable';

/** What shows when there is no horse to list, which only an answer from the server can call empty. */
export function StableBlank() {
  const { refresh } = useService(createStable);
  const { status, failure } = useStable((state) => state);
  return (
    <ScrollView>
      {status === 'loading' && <LoadingRows count={5} thumbnail={104} />}
      {status === 'failed' && <ErrorCard title="Your Stable didn't load" message={failure} onRetry={refresh} />}
      {status === 'offline' && (
        <EmptyCard
          icon="cloud-offline-outline"
          title="Your Stable isn't on this device yet"
          message="It will load as soon as you are back online."
        />
      )}
      {status === 'ready' && (
        <EmptyCard
          icon="heart-outline"
          title="Your Stable is empty"
          message="Tap the heart on any horse to keep it here."
          action={{ label: 'Browse horses', to: { screen: 'Browse' } }}
        />
      )}
    </ScrollView>
  );
}
