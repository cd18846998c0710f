import { COMPARE_SIZE } from '@horse-marketplace/domain/stableRules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { maxWidth, radius, shadow, size, space } from '@/constants/metrics';
import { useGo } from '@/hooks/useGo';
import { useService } from '@/hooks/useServices';
import { themedStyles } from '@/hooks/useTheme';
import { useTickedEntries } from '@/hooks/useTicks';
import { createTicks } from '@/services/stable/createTicks';
import { liftToasts } from '@/services/toasts';

const HINTS = [`Tick ${COMPARE_SIZE.min} or ${COMPARE_SIZE.max} horses`, 'Tick another'];

/** Its height at the usual text size, for until it has been measured. */
export const COMPARE_BAR_HEIGHT = size.field + 2 * space.sm;

export function CompareBar({ height, onHeight }: { height: number; onHeight: (height: number) => void }) {
  const styles = useStyles();
  const go = useGo();
  const { toggle } = useService(createTicks);
  const ticked = useTickedEntries();
  const ready = ticked.length >= COMPARE_SIZE.min;

  useFocusEffect(
    useCallback(() => {
      liftToasts(height + space.sm);
      return () => liftToasts(0);
    }, [height]),
  );

  return (
    <View style={styles.surround}>
      <View style={styles.bar} onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeight(layout.height)}>
        <View style={styles.ticked}>
          {ticked.map(({ listingId, listing: { name, cover } }) => (
            <Touchable key={listingId} aria-label={`Untick ${name}`} onPress={() => toggle(listingId)}>
              <Photo uri={cover.thumbUrl} style={styles.thumbnail} />
            </Touchable>
          ))}
          {!ready && (
            <Text variant="small" colour="muted" style={styles.hint}>
              {HINTS[ticked.length]}
            </Text>
          )}
        </View>
        <Button
          label={ready ? `Compare ${ticked.length}` : 'Compare'}
          disabled={!ready}
          style={styles.button}
          onPress={() => go({ screen: 'Compare', params: { ids: ticked.map(({ listingId }) => listingId).join() } })}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  surround: {
    position: 'absolute',
    zIndex: 1,
    left: space.lg,
    right: space.lg,
    bottom: space.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: maxWidth.card,
    padding: space.sm - 1,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colours.rule,
    backgroundColor: colours.card,
    boxShadow: shadow.floating,
  },
  ticked: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    // Takes all the spare room, unless large text has pushed the button on to a line of its own.
    flexGrow: 100,
    flexBasis: COMPARE_SIZE.max * (size.target + 6),
    paddingLeft: space.xs,
  },
  thumbnail: { width: size.target, height: size.target, borderRadius: radius.panel },
  hint: { flex: 1, paddingLeft: space.sm },
  button: { flexGrow: 1 },
}));
