import { use, useCallback, useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { LaterPartsContext } from '@/components/useLaterParts';
import { radius } from '@/constants/metrics';
import { ApiError } from '@/services/api/ApiError';
import { showToast } from '@/services/toasts';
import { activeFilters } from '@/utils/searchEdits';
import type { SearchProps } from './searchProps';

export function OpenFiltersButton({ search, edit }: SearchProps) {
  const [open, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  const { parts, failed, load } = use(LaterPartsContext);
  // The sheet's code did not come. The wish is dropped, or the sheet would spring open whenever it does.
  const [failures, setFailures] = useState(0);
  if (open && failed) {
    setOpen(false);
    setFailures(failures + 1);
  }
  useEffect(() => {
    if (failures > 0) showToast(ApiError.unanswered('unreachable').message, { tone: 'error' });
  }, [failures]);
  const active = activeFilters(search).length;
  return (
    <>
      <DiscButton
        icon="options-outline"
        label={active > 0 ? `Filters, ${active} active` : 'Filters'}
        aria-haspopup="dialog"
        variant="dark"
        badge={active}
        busy={open && !parts}
        style={styles.square}
        onPress={() => {
          Keyboard.dismiss();
          load?.();
          setOpen(true);
        }}
      />
      {parts && (
        <parts.FilterSheet
          visible={open}
          search={search}
          onClose={close}
          onApply={(applied) => {
            close();
            edit(() => applied);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ square: { borderRadius: radius.panel } });
