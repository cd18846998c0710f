import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '@/components/ui/CountBadge';
import { INNER_RING } from '@/components/ui/focusStyles';
import { Icon } from '@/components/ui/Icon';
import { Link } from '@/components/ui/Link';
import { Text } from '@/components/ui/Text';
import { radius, shadow, size, space } from '@/constants/metrics';
import { barLabelText } from '@/constants/typography';
import { themedStyles } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';
import { useTabLinks } from './useTabLinks';

const DockLabel = ({ active, children }: { active?: boolean; children: string }) => (
  <Text
    variant="micro"
    colour={active ? 'accent' : 'navIdle'}
    numberOfLines={1}
    maxFontSizeMultiplier={1.2}
    style={barLabelText}
  >
    {children}
  </Text>
);

export function Dock({ current, onReselect }: { current: string | undefined; onReselect: () => void }) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const { wide } = useWidthClass();
  const tabs = useTabLinks(current).map(({ label, active, badge, icon, link }) => (
    <Link key={label} {...link} style={styles.slot} onPress={active ? onReselect : undefined}>
      <View style={[styles.pill, active && styles.lit]}>
        <Icon name={icon} colour={active ? 'accent' : 'navIdle'} />
        <CountBadge count={badge} style={styles.badge} />
      </View>
      <DockLabel active={active}>{label}</DockLabel>
    </Link>
  ));
  if (wide) return null;
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.dock, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {tabs.slice(0, 2)}
      <Link to={{ screen: 'Sell' }} style={styles.slot}>
        <View style={styles.plus}>
          <Icon name="add" size="lg" colour="white" />
        </View>
        <DockLabel>Sell</DockLabel>
      </Link>
      {tabs.slice(2)}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  dock: { flexDirection: 'row', backgroundColor: colours.nav, ...Platform.select<object>({ web: { order: 1 } }) },
  slot: {
    borderRadius: radius.field,
    ...INNER_RING,
    flex: 1,
    height: size.dock,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: space.sm,
  },
  pill: {
    width: size.target,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
  },
  lit: { backgroundColor: colours.navGlow },
  badge: { position: 'absolute', top: -space.xs, left: space.xl },
  plus: {
    marginTop: -space.md,
    width: size.field,
    height: size.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: colours.nav,
    backgroundColor: colours.accent,
    boxShadow: shadow.glow,
  },
}));
