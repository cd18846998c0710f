import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ComponentType } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/metrics';
import { useColours } from '@/hooks/useTheme';
import { SheetHeading, useCloseOnLeaving, useSheetStyles, type SheetProps } from './sheetParts';
import { InputKind, type TextEntryProps } from './TextEntry';

const FULL_HEIGHT = ['100%'];

function Veil({ style, ...rest }: BottomSheetBackdropProps) {
  const veiled = [style, { backgroundColor: useColours().veil }];
  return <BottomSheetBackdrop {...rest} style={veiled} opacity={1} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

export const Sheet = (props: SheetProps) => (props.open ? <OpenSheet {...props} /> : null);

/** The library slides a sheet away when it is unmounted, so mounting alone decides whether it shows. */
function OpenSheet({ title, onClose, tall, footer, children }: SheetProps) {
  const styles = useSheetStyles();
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
    <View style={{ paddingBottom: insets.bottom }}>{footer && <View style={styles.footer}>{footer}</View>}</View>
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
      backdropComponent={Veil}
      backgroundStyle={styles.surface}
      handleIndicatorStyle={styles.handle}
      // A sheet that has already been unmounted reports its dismissal too, perhaps after another has opened.
      onDismiss={() => modal.current && onClose()}
    >
      <NavigationContext value={navigation}>
        <InputKind value={BottomSheetTextInput as ComponentType<TextEntryProps>}>
          {tall ? (
            <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
              {heading}
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">{body}</BottomSheetScrollView>
              {foot}
            </View>
          ) : (
            <BottomSheetScrollView role="dialog" aria-modal aria-label={title} keyboardShouldPersistTaps="handled">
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
