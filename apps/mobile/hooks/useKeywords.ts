import { readKeywords, submitKeywords } from '@horse-marketplace/domain/search/keywords';
import { searchFromParams } from '@horse-marketplace/domain/search/params';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createRecentSearches } from '@/services/search/browsingMemory';
import type { EditSearch } from './useBrowseSearch';
import { useService } from './useServices';

const PAUSE_MS = 250;

const asSearched = (typed: string) => searchFromParams({ q: typed }).q ?? '';

/** The keyword field's text, which runs a little ahead of the search's own `q`. */
export function useKeywords(q: string, edit: EditSearch) {
  const recents = useService(createRecentSearches);
  const [field, setField] = useState({ text: q, q, sent: q, unrecorded: false });

  // A change that this field did not send, such as Clear filters or Back, replaces its text.
  if (field.q !== q) setField(q === field.sent ? { ...field, q } : { text: q, q, sent: q, unrecorded: false });

  const sendLater = useMemo(
    () =>
      debounce((typed: string) => {
        setField((now) => ({ ...now, sent: asSearched(typed) }));
        edit((search) => ({ ...search, q: typed }), 'typing');
      }, PAUSE_MS),
    [edit],
  );
  useEffect(() => sendLater.cancel, [sendLater]);

  function record(typed: string) {
    if (asSearched(typed)) recents.add(asSearched(typed));
  }

  const read = useMemo(() => (q ? readKeywords(q) : undefined), [q]);

  return {
    text: field.text,
    hints: [...(read?.hints ?? []), ...(read?.doubt && !field.unrecorded ? [read.doubt] : [])],
    recent: useStore(recents.store, ({ entries }) => entries),
    forgetRecent: recents.clear,
    type(text: string) {
      setField((now) => ({ ...now, text, unrecorded: true }));
      sendLater(text);
      if (text === '') sendLater.flush();
    },
    submit(typed: string) {
      sendLater.cancel();
      record(typed);
      const text = asSearched(submitKeywords({ q: typed }).q ?? '');
      setField((now) => ({ ...now, text, sent: text, unrecorded: false }));
      edit((search) => submitKeywords({ ...search, q: typed }), 'submit');
    },
    /** Results come while typing, so many searches are never submitted. */
    leave() {
      if (field.unrecorded) record(field.text);
    },
  };
}
