import { MAX_STABLE_SIZE } from '@horse-marketplace/domain/limits';
import { useDeferredValue } from 'react';
import { PageHeading } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { StableBlank } from '@/components/stable/StableBlank';
import { StableList } from '@/components/stable/StableList';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { useStable } from '@/hooks/useStable';

const NEARLY_FULL = MAX_STABLE_SIZE * 0.9;

function describeCount(count: number) {
  if (count === 0) return 'Only you can see this';
  return `${count}${count < NEARLY_FULL ? '' : ` of ${MAX_STABLE_SIZE}`} saved · only you can see this`;
}

export function StableScreen() {
  const entries = useStable((state) => state.entries);
  // This tab stays mounted behind Browse, where a heart must not wait for its rows to be drawn again.
  const listed = useDeferredValue(entries);
  useRefreshOnReturn();
  return (
    <Page>
      <PageHeading title="Stable" subtitle={describeCount(entries.length)} />
      {entries.length > 0 ? <StableList entries={listed.length > 0 ? listed : entries} /> : <StableBlank />}
    </Page>
  );
}
