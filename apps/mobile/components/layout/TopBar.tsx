import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, shadow, size, space } from '@/constants/metrics';
import { PRODUCT_NAME } from '@/constants/product';
import { useCramped } from '@/hooks/useCramped';
import { themedStyles } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';
import { AccountButton } from './AccountButton';
import { Logo } from './Logo';

/** Browse's floating bar, with room for more buttons. The top navigation takes its place on a wide window. */
export function TopBar({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  const cramped = useCramped();
  if (useWidthClass().wide) return null;
  return (
    <View style={styles.bar}>
      <Logo size={28} />
      <Text
        variant={cramped ? 'micro' : 'subheading'}
        weight="bold"
        colour="white"
        heading={1}
        numberOfLines={2}
        style={styles.name}
      >
        {PRODUCT_NAME}
      </Text>
      {children}
      <AccountButton variant="onNav" />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.topBar,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.photo,
    backgroundColor: colours.nav,
    boxShadow: shadow.floating,
  },
  name: { flex: 1, minWidth: 0, marginLeft: space.xs },
}));
