import { StackHeader } from '@/components/layout/headings';
import { Page } from '@/components/layout/Page';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { NotLoaded } from '@/components/ui/NotLoaded';
import type { waitOf } from '@/services/api/waitOf';

/** In place of a profile that is loading, cannot be loaded, or is of a horse that has gone. */
export const HorseAbsent = ({ goneName, wait }: { goneName?: string; wait: ReturnType<typeof waitOf> }) => (
  <Page narrow>
    <StackHeader title={goneName ?? 'Horse'} />
    {goneName || wait.missing ? (
      <EmptyCard
        icon="search-outline"
        title={goneName ? 'No longer available' : 'This horse is no longer listed'}
        message={goneName ? 'The seller has paused or removed this listing.' : 'Check the link, or look for another.'}
        action={{ label: 'Browse other horses', to: { screen: 'Browse' } }}
      />
    ) : (
      <NotLoaded {...wait} />
    )}
  </Page>
);
