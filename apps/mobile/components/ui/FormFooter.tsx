import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';
import { KeyboardRider } from './keyboard';

/** A row of actions fixed at the foot of a page, above the home bar or the keyboard. */
export function FormFooter({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { wide } = useWidthClass();
  return (
    <KeyboardRider>
      <View style={[styles.footer, { paddingBottom: space.md + bottom }, wide && styles.floating, style]}>
        {children}
      </View>
    </KeyboardRider>
  );
}

const useStyles = themedStyles((colours) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.card,
  },
  floating: { marginHorizontal: space.xxl, marginBottom: space.lg, borderWidth: 1, borderRadius: radius.row },
}));
