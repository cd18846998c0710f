import { Keyboard, StyleSheet } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { useLaterSheet } from '@/components/useLaterSheet';
import { radius } from '@/constants/metrics';
import { activeFilters } from '@/utils/searchEdits';
import type { SearchProps } from './searchProps';

export function OpenFiltersButton({ search, edit }: SearchProps) {
  const { parts, open, waiting, show, close } = useLaterSheet();
  const active = activeFilters(search).length;
  return (
    <>
      <DiscButton
        icon="options-outline"
        label={active > 0 ? `Filters, ${active} active` : 'Filters'}
        aria-haspopup="dialog"
        variant="dark"
        badge={active}
        busy={waiting}
        style={styles.square}
        onPress={() => {
          Keyboard.dismiss();
          show();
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
