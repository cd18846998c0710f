import { useState, type ReactNode } from 'react';
import { Animated, View, type LayoutChangeEvent } from 'react-native';
import { TopBar } from '@/components/layout/TopBar';
import { DiscButton } from '@/components/ui/DiscButton';
import { size, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';

const USUAL_BAR_HEIGHT = space.md + size.topBar;
const USUAL_FIELD_HEIGHT = space.md + size.search + 2 + space.sm;
const USUAL_SWITCH_HEIGHT = size.target + space.xs + space.sm;
/** At the usual size of text, so that the list does not jump when the controls are first measured. */
export const USUAL_CONTROLS_HEIGHT = USUAL_BAR_HEIGHT + USUAL_FIELD_HEIGHT + USUAL_SWITCH_HEIGHT;

interface Props {
  field: ReactNode;
  marketSwitch: ReactNode;
  tucked: Animated.Value;
  reveal: () => void;
  onHeight: (height: number) => void;
}

const measure = (onHeight: (height: number) => void) => (event: LayoutChangeEvent) =>
  onHeight(event.nativeEvent.layout.height);

/** Lies over the top of the list. When tucked, the bar slides off the screen and the switch under the field. */
export function FloatingControls({ field, marketSwitch, tucked, reveal, onHeight }: Props) {
  const styles = useStyles();
  const [barHeight, setBarHeight] = useState(USUAL_BAR_HEIGHT);
  const [switchHeight, setSwitchHeight] = useState(USUAL_SWITCH_HEIGHT);
  const raisedBy = (height: number) => ({
    transform: [{ translateY: tucked.interpolate({ inputRange: [0, 1], outputRange: [0, -height] }) }],
  });

  return (
    <Animated.View pointerEvents="box-none" style={[styles.controls, raisedBy(barHeight)]} onLayout={measure(onHeight)}>
      <View style={styles.upper}>
        <View style={styles.bar} onLayout={measure(setBarHeight)} onFocus={reveal}>
          <TopBar>
            <DiscButton
              icon="bookmark-outline"
              label="Saved searches"
              variant="onNav"
              to={{ screen: 'SavedSearches' }}
            />
          </TopBar>
        </View>
        <View style={styles.field}>{field}</View>
      </View>
      <Animated.View
        style={[styles.lower, raisedBy(switchHeight)]}
        onLayout={measure(setSwitchHeight)}
        onFocus={reveal}
      >
        {marketSwitch}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = themedStyles((colours) => ({
  controls: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
  upper: { zIndex: 1, paddingHorizontal: space.lg, backgroundColor: colours.page },
  bar: { paddingTop: space.md },
  field: { paddingTop: space.md, paddingBottom: space.sm },
  lower: { paddingHorizontal: space.lg, paddingBottom: space.sm, backgroundColor: colours.page },
}));
