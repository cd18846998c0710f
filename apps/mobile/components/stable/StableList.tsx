import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { coveredBy } from '@/components/ui/focusStyles';
import { space } from '@/constants/metrics';
import { useService } from '@/hooks/useServices';
import { useWidthClass } from '@/hooks/useWidthClass';
import { createStable } from '@/services/stable/createStable';
import type { StableEntry } from '@/types/stable';
import { inOrder, narrowedBy, type StableOrder } from '@/utils/stableList';
import { COMPARE_BAR_HEIGHT, CompareBar } from './CompareBar';
import { NoteSheet } from './NoteSheet';
import { RemovedNotice } from './RemovedNotice';
import { StableRow } from './StableRow';
import { StableTools } from './StableTools';
import { VideoSheet } from './VideoSheet';

const THUMBNAIL = { compact: 104, roomy: 128 };
/** How far a tick's target reaches beyond its box, which lines up with the gutter. */
const TICK_OVERHANG = 10;
const ROWS_ON_A_SCREEN = 6;

const keyOf = ({ listingId }: StableEntry) => listingId;

export const StableList = memo(function StableList({ entries }: { entries: StableEntry[] }) {
  const { refresh } = useService(createStable);
  const { compact, wide, gutter } = useWidthClass();
  const [typed, setTyped] = useState('');
  const [order, setOrder] = useState<StableOrder>('newest');
  const [noting, setNoting] = useState<string>();
  const [playing, setPlaying] = useState<string>();
  const [pulled, setPulled] = useState(false);
  const [barHeight, setBarHeight] = useState(COMPARE_BAR_HEIGHT);
  const list = useRef<FlatList<StableEntry>>(null);
  useScrollToTop(list);

  const shown = useMemo(() => inOrder(narrowedBy(entries, typed), order), [entries, typed, order]);
  const thumbnailSize = compact ? THUMBNAIL.compact : THUMBNAIL.roomy;
  const renderItem = useCallback(
    ({ item }: { item: StableEntry }) => (
      <View style={[wide && styles.half, { paddingLeft: gutter - TICK_OVERHANG, paddingRight: gutter }]}>
        <StableRow entry={item} thumbnailSize={thumbnailSize} onNote={setNoting} onPlay={setPlaying} />
      </View>
    ),
    [thumbnailSize, wide, gutter],
  );

  function pull() {
    setPulled(true);
    void refresh().then(() => setPulled(false));
  }

  return (
    <View style={styles.fill}>
      {/* Ahead of the list, so that a keyboard reaches it without passing every row. */}
      <CompareBar height={barHeight} onHeight={setBarHeight} />
      <FlatList
        key={String(wide)}
        ref={list}
        data={shown}
        keyExtractor={keyOf}
        renderItem={renderItem}
        numColumns={wide ? 2 : 1}
        initialNumToRender={ROWS_ON_A_SCREEN}
        maxToRenderPerBatch={ROWS_ON_A_SCREEN / 2}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshing={pulled}
        onRefresh={pull}
        style={coveredBy({ bottom: barHeight + space.xl })}
        contentContainerStyle={{ paddingBottom: barHeight + space.huge }}
        ListHeaderComponent={
          <View style={[styles.header, { paddingHorizontal: gutter }]}>
            {(entries.length > 1 || typed !== '') && (
              <StableTools typed={typed} onType={setTyped} order={order} onOrder={setOrder} />
            )}
            <RemovedNotice entries={entries} />
          </View>
        }
        ListEmptyComponent={
          <EmptyCard
            icon="search-outline"
            title="No saved horse matches"
            message="Try a name, breed, county or a word from your notes."
            action={{ label: 'Show all', onPress: () => setTyped('') }}
          />
        }
      />
      <NoteSheet listingId={noting} onClose={() => setNoting(undefined)} />
      <VideoSheet listingId={playing} onClose={() => setPlaying(undefined)} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
  half: { width: '50%' },
});
