import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/metrics';
import { useColours } from '@/hooks/useTheme';
import { KeyboardRider, KeyboardScroll } from './keyboard';
import { LiftingInput, StillInput } from './sheetInputs';
import { SheetHeading, useCloseOnLeaving, useSheetStyles, type SheetProps } from './sheetParts';
import { InputKind } from './TextEntry';

const FULL_HEIGHT = ['100%'];

function Veil({ style, ...rest }: BottomSheetBackdropProps) {
  const veiled = [style, { backgroundColor: useColours().veil }];
  return <BottomSheetBackdrop {...rest} style={veiled} opacity={1} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** VoiceOver skips only what lies beside a modal view, so this one is at the level of the screens. */
const Layer = ({ children }: PropsWithChildren) => (
  <View aria-modal collapsable={false} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
    {children}
  </View>
);

export const Sheet = (props: SheetProps) => (props.open ? <OpenSheet {...props} /> : null);

/** The library slides a sheet away when it is unmounted, so mounting alone decides whether it shows. */
function OpenSheet({ title, onClose, tall, footer, children }: SheetProps) {
  const styles = useSheetStyles();
  const { card } = useColours();
  const insets = useSafeAreaInsets();
  const navigation = useCloseOnLeaving(onClose);
  const modal = useRef<BottomSheetModal>(null);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  const heading = <SheetHeading title={title} onClose={onClose} />;
  const body = <View style={styles.body}>{children}</View>;
  const foot = (
    <View style={{ paddingBottom: insets.bottom, backgroundColor: card }}>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      snapPoints={tall ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!tall}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      topInset={insets.top + space.lg}
      containerComponent={Layer}
      backdropComponent={Veil}
      style={{ marginLeft: insets.left, marginRight: insets.right }}
      backgroundStyle={styles.surface}
      handleIndicatorStyle={styles.handle}
      // A sheet that has already been unmounted reports its dismissal too, perhaps after another has opened.
      onDismiss={() => modal.current && onClose()}
    >
      <NavigationContext value={navigation}>
        <InputKind value={tall ? StillInput : LiftingInput}>
          {tall ? (
            <View role="dialog" aria-label={title} style={styles.fill}>
              {heading}
              {/* The library would only shrink the sheet, and leave an input that is low in it out of sight. */}
              <KeyboardScroll clearance={size.field + space.huge} keyboardShouldPersistTaps="handled">
                {body}
              </KeyboardScroll>
              <KeyboardRider>{foot}</KeyboardRider>
            </View>
          ) : (
            <BottomSheetScrollView role="dialog" aria-label={title} keyboardShouldPersistTaps="handled">
              {heading}
              {body}
              {foot}
            </BottomSheetScrollView>
          )}
        </InputKind>
      </NavigationContext>
    </BottomSheetModal>
  );
}
