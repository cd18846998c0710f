import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { barLabelText } from '@/constants/typography';
import { themedStyles } from '@/hooks/useTheme';
import { Text } from './Text';

/** Draws nothing at zero. The control that it sits on should say the count in its own name. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="micro" colour="white" weight="bold" maxFontSizeMultiplier={1.2} style={barLabelText}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.accentFill,
  },
}));
