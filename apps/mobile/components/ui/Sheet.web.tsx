import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxWidth, radius, space } from '@/constants/metrics';
import { useWidthClass } from '@/hooks/useWidthClass';
import { INNER_RING } from './focusStyles';
import { Overlay } from './Overlay';
import { SheetHeading, useCloseOnLeaving, useSheetStyles, type SheetProps } from './sheetParts';

export const Sheet = (props: SheetProps) => (props.open ? <OpenSheet {...props} /> : null);

function OpenSheet({ title, onClose, tall, footer, children }: SheetProps) {
  const parts = useSheetStyles();
  const { compact } = useWidthClass();
  const { bottom } = useSafeAreaInsets();
  useCloseOnLeaving(onClose);
  return (
    <Overlay
      label={title}
      onClose={onClose}
      centred={!compact}
      style={[parts.surface, styles.sheet, tall && parts.fill, compact ? { paddingBottom: bottom } : styles.dialog]}
    >
      {compact && <View style={parts.handle} />}
      <SheetHeading title={title} onClose={onClose} />
      <ScrollView style={INNER_RING} contentContainerStyle={parts.body}>
        {children}
      </ScrollView>
      {footer && <View style={parts.footer}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { paddingTop: space.sm },
  dialog: { maxWidth: maxWidth.dialog, maxHeight: 760, paddingHorizontal: space.sm, borderRadius: radius.sheet },
});
