import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { useLaterParts } from '@/components/useLaterParts';
import { radius } from '@/constants/metrics';
import { activeFilters } from '@/utils/searchEdits';
import type { SearchProps } from './searchProps';

export function OpenFiltersButton({ search, edit }: SearchProps) {
  const [open, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  const parts = useLaterParts(open);
  const active = activeFilters(search).length;
  return (
    <>
      <DiscButton
        icon="options-outline"
        label={active > 0 ? `Filters, ${active} active` : 'Filters'}
        aria-haspopup="dialog"
        variant="dark"
        badge={active}
        style={styles.square}
        onPress={() => {
          Keyboard.dismiss();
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
