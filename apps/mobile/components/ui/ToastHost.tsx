import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { maxWidth, radius, shadow, size, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { hideToast, toastStore, type Toast } from '@/services/toasts';
import { Icon } from './Icon';
import { useKeyboardHeight } from './keyboard';
import { Text } from './Text';
import { Touchable } from './Touchable';

const GLANCE_MS = 4000;
const DECIDE_MS = 8000;

/** Shows whatever `showToast` raised, clear of the dock, the keyboard and a page's footer. */
export function ToastHost() {
  const styles = useStyles();
  const { toast, lift } = useStore(toastStore);
  const bottom = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight()) + size.dock + space.xl + lift;
  return (
    <View aria-live="polite" style={[styles.host, { bottom }]}>
      {toast && <ToastBar toast={toast} />}
    </View>
  );
}

function ToastBar({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { message, tone, action } = toast;
  const [held, setHeld] = useState(false);

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  useEffect(() => {
    if (held && toast.action) return;
    const timer = setTimeout(hideToast, toast.action || toast.tone === 'error' ? DECIDE_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast, held]);

  return (
    <View style={styles.toast}>
      {tone === 'error' && <Icon name="alert-circle" colour="onSelected" />}
      <Text colour="onSelected" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onFocus={() => setHeld(true)}
          onBlur={() => setHeld(false)}
          onPress={() => {
            setHeld(false);
            hideToast();
            action.onPress();
          }}
        >
          <Text colour="onSelected" weight="bold" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    flexShrink: 1,
    maxWidth: maxWidth.card,
    paddingHorizontal: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colours.selected,
    boxShadow: shadow.floating,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingVertical: space.md, pointerEvents: 'none' },
  action: { minHeight: size.target, minWidth: size.target, alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
