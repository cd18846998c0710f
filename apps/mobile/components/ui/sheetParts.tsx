import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { DiscButton } from './DiscButton';
import { Text } from './Text';

export interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Nearly fills the window whatever it holds, for content that changes height. */
  tall?: boolean;
  /** A row of actions. */
  footer?: ReactNode;
  /** Scrolls inside the sheet, and is mounted only while the sheet is open. */
  children: ReactNode;
}

/** A sheet is drawn above the navigator, so it would otherwise stay over the next screen. */
export function useCloseOnLeaving(onClose: () => void) {
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  return navigation;
}

export function SheetHeading({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>) {
  const styles = useSheetStyles();
  return (
    <View style={styles.heading}>
      <Text variant="title" heading={2} style={styles.fill}>
        {title}
      </Text>
      <DiscButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

export const useSheetStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  surface: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, backgroundColor: colours.card },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, backgroundColor: colours.softOutline },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  body: { gap: space.lg, padding: space.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
}));
