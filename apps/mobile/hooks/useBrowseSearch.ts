import {
  searchFromParams,
  searchFromQuery,
  searchToParams,
  searchToQuery,
} from '@horse-marketplace/domain/search/params';
import type { Search } from '@horse-marketplace/domain/search/query';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { createLastSearch } from '@/services/search/browsingMemory';
import { keepHistoryEntry } from '@/services/search/keepHistoryEntry';
import type { TabParams } from '@/types/navigation';
import { inMarket, marketOf } from '@/utils/searchEdits';
import { useService } from './useServices';

/** `typing` and the `submit` that ends it make one step in the browser's history. */
export type EditSearch = (change: (search: Search) => Search, step?: 'typing' | 'submit') => void;

/** Browse is always on one side of the switch, and has no chip that could take a seller away again. */
const browsable = (search: Search) => searchToQuery({ ...inMarket(search, marketOf(search)), sellerId: undefined });

const PLAIN = browsable({});

/** The search in Browse's address or, if that names none, the one last shown. It is absent until that is read. */
export function useBrowseSearch(params: TabParams['Browse']) {
  const navigation = useNavigation<NavigationProp<TabParams, 'Browse'>>();
  const lastSearch = useService(createLastSearch);
  const typing = useRef(false);

  const given = searchFromParams(params);
  const addressed = Object.keys(given).length > 0 ? browsable(given) : undefined;
  const query = useStore(lastSearch, (last) => addressed ?? (last.restored ? last.query || PLAIN : undefined));

  useEffect(() => {
    if (query === undefined) return;
    lastSearch.setState({ query });
    if (!addressed && query !== PLAIN) navigation.replaceParams(searchToParams(searchFromQuery(query)));
  }, [query, addressed, lastSearch, navigation]);

  const edit = useCallback<EditSearch>(
    (change, step) => {
      const before = lastSearch.getState().query;
      const next = change(searchFromQuery(before));
      const continues = typing.current && step !== undefined;
      if (step !== 'typing') typing.current = false;
      if (browsable(next) === before) return;
      typing.current = step === 'typing';
      // Keywords can settle just after a horse has been opened, when the address is no longer Browse's.
      if (!continues && navigation.isFocused()) keepHistoryEntry(before);
      navigation.replaceParams(searchToParams(next));
    },
    [lastSearch, navigation],
  );

  return { search: useMemo(() => (query === undefined ? undefined : searchFromQuery(query)), [query]), edit };
}
