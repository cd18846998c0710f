import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { maxWidth, space } from '@/constants/metrics';
import { useOffline } from '@/hooks/useOffline';
import { themedStyles } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';

interface Props {
  /** One readable column, for forms and lists. */
  narrow?: boolean;
  /** Runs under the status bar, at any width. The screen then keeps its own controls clear. */
  bleed?: boolean;
  /** On the card colour in place of the page's. */
  plain?: boolean;
  children: ReactNode;
}

/** The frame of every screen. It neither scrolls nor adds gutters. */
export function Page({ narrow, bleed, plain, children }: Props) {
  const styles = useStyles();
  const offline = useOffline();
  const { wide } = useWidthClass();
  const insets = useSafeAreaInsets();
  const top = wide ? 0 : insets.top;
  return (
    <View
      role="main"
      style={[styles.page, plain && styles.plain, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {offline && (
        <View accessible role="status" aria-live="polite" style={[styles.offline, { paddingTop: top + space.xs }]}>
          <Icon name="cloud-offline-outline" size="sm" />
          <Text variant="small" weight="medium">
            Offline
          </Text>
        </View>
      )}
      <View
        style={[
          styles.content,
          !bleed && { maxWidth: narrow ? maxWidth.column : maxWidth.content, marginTop: offline ? 0 : top },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  plain: { backgroundColor: colours.card },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: space.xs,
    backgroundColor: colours.cautionTint,
  },
}));
