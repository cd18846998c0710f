import type { HorseCard } from '@horse-marketplace/domain/schemas/listings';
import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { coveredBy } from '@/components/ui/focusStyles';
import { useLargeText } from '@/hooks/useLargeText';
import type { Results } from '@/hooks/useSearchResults';
import { useServices } from '@/hooks/useServices';
import { useWidthClass } from '@/hooks/useWidthClass';
import { CardRow, ComingRows } from './CardRow';
import { ListEnd } from './ListEnd';
import { NoHorses } from './NoHorses';
import { PullToRefresh } from './PullToRefresh';
import { ResultsHeading } from './ResultsHeading';
import { RowList, type RowListRef } from '@/components/ui/RowList';
import type { SearchProps } from './searchProps';

/** In a narrower window, the filter column leaves three cards too little room for a name and a price. */
const ROOM_FOR_THREE = 1100;
const SCREENS_AHEAD = 3;
/** A new search starts from its top, and does not follow a horse that the last one also found. */
const FREE_POSITION = { disabled: true };

interface Props extends SearchProps, Pick<ScrollViewProps, 'onScroll'> {
  results: Results;
  /** The height of whatever lies over the top of the list. */
  topInset?: number;
}

const inRows = (horses: HorseCard[], columns: number) =>
  Array.from({ length: Math.ceil(horses.length / columns) }, (_, row) =>
    horses.slice(row * columns, (row + 1) * columns),
  );

const keyOf = (row: HorseCard[]) => row[0]!.id;

export function ResultsList({ topInset = 0, onScroll, ...props }: Props) {
  const { search, results } = props;
  const { network } = useServices();
  const largeText = useLargeText();
  const tight = useWindowDimensions().width < ROOM_FOR_THREE || largeText;
  const columns = Math.min(useWidthClass().columns, tight ? 2 : 3);
  const rows = useMemo(() => inRows(results.horses, columns), [results.horses, columns]);
  const drawRow = useCallback(
    ({ item }: { item: HorseCard[] }) => <CardRow horses={item} columns={columns} />,
    [columns],
  );

  const list = useRef<RowListRef<HorseCard[]>>(null);
  useScrollToTop(list);
  const shown = useRef(search);
  useEffect(() => {
    if (results.outdated || shown.current === search) return;
    shown.current = search;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search, results.outdated]);

  const [pulled, setPulled] = useState(false);
  async function refresh() {
    setPulled(true);
    if (network.isOffline()) await network.check();
    if (!network.isOffline()) await results.refresh();
    setPulled(false);
  }

  return (
    <RowList
      ref={list}
      style={coveredBy({ top: topInset })}
      data={rows}
      keyExtractor={keyOf}
      renderItem={drawRow}
      ListHeaderComponent={
        <View style={{ paddingTop: topInset }}>
          <ResultsHeading {...props} />
        </View>
      }
      ListEmptyComponent={
        results.status === 'loading' ? <ComingRows rows={2} columns={columns} /> : <NoHorses {...props} />
      }
      ListFooterComponent={rows.length > 0 ? <ListEnd results={results} columns={columns} /> : null}
      refreshControl={
        <PullToRefresh refreshing={pulled} onRefresh={() => void refresh()} progressViewOffset={topInset} />
      }
      maintainVisibleContentPosition={FREE_POSITION}
      onEndReached={results.loadMore}
      onEndReachedThreshold={SCREENS_AHEAD}
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
    />
  );
}
