import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '@/components/ui/FormScroll';
import { Text } from '@/components/ui/Text';
import { maxWidth, radius, shadow, space } from '@/constants/metrics';
import { PRODUCT_NAME } from '@/constants/product';
import { useCramped } from '@/hooks/useCramped';
import { themedStyles, useScheme } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';
import { paddockPicture } from './paddockPicture';

/** A frosted card over a full-screen picture. */
export function WelcomeFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const scheme = useScheme();
  const { wide } = useWidthClass();
  // Large text would run the name over the horses.
  const cramped = useCramped();
  const { top } = useSafeAreaInsets();
  const picture = useMemo(() => paddockPicture(scheme), [scheme]);
  return (
    <View role="main" style={styles.screen}>
      <Image
        source={picture}
        accessibilityLabel="A mare and foal on a hill"
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
      <FormScroll contentContainerStyle={[styles.content, { paddingTop: top + space.lg }]}>
        {!wide && !cramped && (
          <Text variant="heading" weight="bold">
            {PRODUCT_NAME}
          </Text>
        )}
        <View style={[styles.stage, wide && styles.besidePicture]}>
          <View style={[styles.card, Platform.OS === 'web' && frost]}>{children}</View>
        </View>
      </FormScroll>
    </View>
  );
}

const frost = { backdropFilter: 'blur(20px)' } as ViewStyle;
const NEARLY_OPAQUE = 'f0';

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  content: { flexGrow: 1 },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  besidePicture: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.xxl },
  card: {
    width: '100%',
    maxWidth: maxWidth.card,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colours.card + NEARLY_OPAQUE,
    boxShadow: shadow.floating,
  },
}));
