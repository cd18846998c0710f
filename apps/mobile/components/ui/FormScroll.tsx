import type { Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/metrics';
import { useWidthClass } from '@/hooks/useWidthClass';
import { KeyboardScroll } from './keyboard';

/** Scrolls a page's content within the gutters, and keeps the input in use clear of the keyboard and any footer. */
export function FormScroll({ contentContainerStyle, ...rest }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const { gutter } = useWidthClass();
  const paddingBottom = space.xl + useSafeAreaInsets().bottom;
  return (
    <KeyboardScroll
      keyboardShouldPersistTaps="handled"
      clearance={size.field + space.huge}
      contentContainerStyle={[
        { gap: space.lg, paddingHorizontal: gutter, paddingTop: space.sm, paddingBottom },
        contentContainerStyle,
      ]}
      {...rest}
    />
  );
}
