import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { CountBadge } from '@/components/ui/CountBadge';
import { DiscButton } from '@/components/ui/DiscButton';
import { Icon } from '@/components/ui/Icon';
import { Link } from '@/components/ui/Link';
import { Text } from '@/components/ui/Text';
import { maxWidth, radius, size, space } from '@/constants/metrics';
import { PRODUCT_NAME } from '@/constants/product';
import { themedStyles } from '@/hooks/useTheme';
import { AccountButton } from './AccountButton';
import { Logo } from './Logo';
import { useTabLinks } from './useTabLinks';

export function TopNavigation({ current }: { current: string | undefined }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View role="navigation" aria-label="Main" style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.content}>
        <Link to={{ screen: 'Browse' }} style={styles.home}>
          <Logo />
          <Text variant="subheading" weight="bold" colour="white">
            {PRODUCT_NAME}
          </Text>
        </Link>
        <View style={styles.group}>
          {useTabLinks(current).map(({ label, active, badge, icon, link }) => (
            <Link key={label} {...link} style={[styles.tab, active && styles.lit]}>
              <Icon name={icon} colour={active ? 'accent' : 'navIdle'} />
              <Text weight="medium" colour={active ? 'accent' : 'white'}>
                {label}
              </Text>
              <CountBadge count={badge} />
            </Link>
          ))}
        </View>
        <View style={[styles.group, styles.actions]}>
          <Button small label="Sell" icon="add" to={{ screen: 'Sell' }} />
          <DiscButton icon="bookmark-outline" label="Saved searches" variant="onNav" to={{ screen: 'SavedSearches' }} />
          <AccountButton variant="onNav" />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { alignItems: 'center', backgroundColor: colours.nav },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: maxWidth.content,
    paddingHorizontal: space.xxl,
    paddingVertical: (size.dock - size.target) / 2,
  },
  home: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.target },
  group: { flexDirection: 'row', alignItems: 'center' },
  actions: { gap: space.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  lit: { backgroundColor: colours.navGlow },
}));
