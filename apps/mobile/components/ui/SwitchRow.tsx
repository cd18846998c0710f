import { View } from 'react-native';
import { radius, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'label' | 'detail' | 'icon' | 'disabled' | 'style'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** The whole row is the switch, which makes a far larger target than the system's. */
export function SwitchRow({ checked, onChange, ...rest }: Props) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View style={[styles.track, checked && styles.trackOn]}>
          <View style={styles.knob} />
        </View>
      }
      {...rest}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  track: { width: space.huge, padding: 2, borderRadius: radius.pill, backgroundColor: colours.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.selected },
  knob: { width: space.xl, height: space.xl, borderRadius: radius.pill, backgroundColor: colours.onSelected },
}));
