import { EmptyCard } from './EmptyCard';
import { ErrorCard } from './ErrorCard';
import { LoadingRows } from './Loading';

interface Props {
  offline: boolean;
  failed: boolean;
  retry: () => unknown;
  thumbnail?: number;
}

/** Stands in for something of which this device has no copy. */
export function NotLoaded({ offline, failed, retry, thumbnail }: Props) {
  if (offline) {
    return (
      <EmptyCard icon="cloud-offline-outline" title="You're offline" message="This will load once you reconnect." />
    );
  }
  return failed ? <ErrorCard onRetry={retry} /> : <LoadingRows thumbnail={thumbnail} />;
}
