import { formatHands } from '@horse-marketplace/domain/height';
import { priceOrLoan } from '@horse-marketplace/domain/price';
import type { OwnListing } from '@horse-marketplace/domain/schemas/listings';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Link } from '@/components/ui/Link';
import { Panel } from '@/components/ui/Panel';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/metrics';
import { useOffline } from '@/hooks/useOffline';
import { useService } from '@/hooks/useServices';
import { messageOf } from '@/services/api/ApiError';
import { confirm } from '@/services/confirm';
import { createListingWrites } from '@/services/listings/listingQueries';
import { showToast } from '@/services/toasts';

const CHIPS = {
  draft: { label: 'Draft', tone: 'quiet' },
  active: { label: 'Active', tone: 'good' },
  paused: { label: 'Paused', tone: 'caution' },
  removed: { label: 'Removed', tone: 'quiet' },
} as const;

export function OwnListingRow({ listing }: { listing: OwnListing }) {
  const { id, status, cover, type, pricePence, heightHands, county } = listing;
  const name = listing.name ?? 'Unnamed horse';
  const writes = useService(createListingWrites);
  const { mutate: run, isPending } = useMutation({
    mutationFn: (write: () => Promise<unknown>) => write(),
    onError: (error) => showToast(messageOf(error), { tone: 'error' }),
  });
  const blocked = useOffline() || isPending;
  const facts = [
    (pricePence || type === 'loan') && priceOrLoan(pricePence),
    heightHands && formatHands(heightHands),
    county,
  ];
  const toggle =
    status === 'paused' ? ({ label: 'Resume', to: 'active' } as const) : ({ label: 'Pause', to: 'paused' } as const);

  async function remove() {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message: 'The listing, its photos and its videos cannot be restored. Your conversations about it stay.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed) run(() => writes.remove(id));
  }

  const action = (label: string) =>
    ({ small: true, variant: 'outline', label, 'aria-label': `${label} ${name}`, style: styles.action }) as const;

  return (
    <Panel style={styles.card}>
      <Link to={{ screen: status === 'draft' ? 'Sell' : 'Horse', params: { id } }} style={styles.summary}>
        <Photo uri={cover?.thumbUrl} thumbhash={cover?.thumbhash} style={styles.thumbnail} />
        <View style={styles.words}>
          <View style={styles.headline}>
            <Text variant="subheading" style={styles.name}>
              {name}
            </Text>
            <Tag small {...CHIPS[status]} />
          </View>
          <Text variant="small" colour="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Link>
      <View style={styles.actions}>
        <Button {...action('Edit')} to={{ screen: 'Sell', params: { id } }} />
        {status !== 'draft' && (
          <Button
            {...action(toggle.label)}
            disabled={blocked}
            onPress={() => run(() => writes.change(id, { status: toggle.to }))}
          />
        )}
        <Button {...action('Delete')} disabled={blocked} onPress={remove} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, marginBottom: space.md, padding: space.md, borderRadius: radius.row },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: space.vast, height: space.vast, borderRadius: radius.field },
  words: { flex: 1, gap: space.xs },
  headline: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  name: { maxWidth: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
