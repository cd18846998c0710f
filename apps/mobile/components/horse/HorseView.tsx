import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from '@/components/layout/Page';
import { ReportButton } from '@/components/safety/ReportButton';
import { NoteEditor } from '@/components/stable/NoteEditor';
import { coveredBy } from '@/components/ui/focusStyles';
import { FormScroll } from '@/components/ui/FormScroll';
import { Loading, LoadingBlock } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { radius, size, space } from '@/constants/metrics';
import type { ShownHorse, useHorse } from '@/hooks/useHorse';
import { useOffline } from '@/hooks/useOffline';
import { useServices } from '@/hooks/useServices';
import { useWidthClass } from '@/hooks/useWidthClass';
import { Carousel } from './Carousel';
import { FactGrid } from './FactGrid';
import { ActionBar, MainAction } from './ActionBar';
import { HorseStory } from './HorseStory';
import { HorseSummary } from './HorseSummary';
import { PhotoDiscs } from './PhotoDiscs';
import { SellerRow } from './SellerRow';

type Props = ReturnType<typeof useHorse> & { horse: ShownHorse };

function StillToCome({ offline, failed, retry }: Props['wait']) {
  if (offline) return <Notice message="The rest of this profile will load once you reconnect." />;
  if (failed) {
    return <Notice tone="error" message="The rest didn't load." action={{ label: 'Try again', onPress: retry }} />;
  }
  return (
    <Loading>
      <LoadingBlock height={2 * space.vast} borderRadius={radius.panel} />
    </Loading>
  );
}

export function HorseView({ horse, status, mine, wait }: Props) {
  const { wide } = useWidthClass();
  const inset = useSafeAreaInsets().top;
  // The Offline banner already clears the status bar.
  const top = useOffline() ? 0 : inset;
  const now = new Date(useServices().clock.now());
  const [pastPhotos, setPastPhotos] = useState(false);
  const paused = status === 'paused';

  const facts = (
    <>
      {paused && <Notice tone="caution" message="This listing is paused, so only you can see it." />}
      <HorseSummary horse={horse} now={now} />
      {wide && <MainAction horse={horse} mine={mine} />}
      <FactGrid horse={horse} now={now} />
      <NoteEditor listingId={horse.id} />
    </>
  );
  const story = (
    <>
      <HorseStory horse={horse} />
      {!horse.media && <StillToCome {...wait} />}
    </>
  );
  const seller = (
    <>
      {horse.seller && <SellerRow seller={horse.seller} />}
      {!mine && <ReportButton listingId={horse.id} />}
    </>
  );

  if (wide) {
    return (
      <Page>
        <FormScroll contentContainerStyle={styles.spread}>
          <View style={[styles.column, styles.broad]}>
            <PhotoDiscs horse={horse} paused={paused} now={now} inset={0} />
            <Carousel horse={horse} style={styles.rounded} />
            {story}
          </View>
          <View style={[styles.column, styles.slim]}>
            {facts}
            {seller}
          </View>
        </FormScroll>
      </Page>
    );
  }

  return (
    <Page bleed>
      <PhotoDiscs horse={horse} paused={paused} now={now} inset={top} solid={pastPhotos} />
      <FormScroll
        style={coveredBy({ top: top + size.dock })}
        contentContainerStyle={{ paddingHorizontal: 0, paddingTop: top }}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPastPhotos(nativeEvent.contentOffset.y > nativeEvent.layoutMeasurement.width / 2)
        }
      >
        <Carousel horse={horse} />
        <View style={[styles.column, styles.gutters]}>
          {facts}
          {story}
          {seller}
        </View>
      </FormScroll>
      <ActionBar horse={horse} mine={mine} />
    </Page>
  );
}

const styles = StyleSheet.create({
  spread: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl, paddingTop: space.xxl },
  column: { gap: space.lg },
  broad: { flex: 3 },
  slim: { flex: 2 },
  gutters: { paddingHorizontal: space.lg },
  rounded: { borderRadius: radius.photo },
});
