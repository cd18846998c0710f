import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useGoBack } from '@/hooks/useGo';
import { useWidthClass } from '@/hooks/useWidthClass';
import { AccountButton } from './AccountButton';

interface Props {
  title: string;
  subtitle?: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

function Titles({ title, subtitle, variant }: Omit<Props, 'children'> & { variant: 'display' | 'heading' }) {
  return (
    <View style={styles.titles}>
      <Text variant={variant} weight="bold" heading={1} numberOfLines={2}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="small" colour="muted">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/** Heads a tab's page. */
export function PageHeading({ children, ...titles }: Props) {
  const { wide, gutter } = useWidthClass();
  return (
    <View style={[styles.row, { paddingHorizontal: gutter, paddingTop: gutter, paddingBottom: space.md }]}>
      <Titles variant="display" {...titles} />
      {children}
      {!wide && <AccountButton variant="dark" />}
    </View>
  );
}

/** Heads a page that sits above the tabs. */
export function StackHeader({ children, ...titles }: Props) {
  const { gutter } = useWidthClass();
  const goBack = useGoBack();
  return (
    <View style={[styles.row, { paddingHorizontal: gutter, paddingVertical: gutter / 2 }]}>
      <DiscButton icon="chevron-back" label="Back" style={styles.back} onPress={goBack} />
      <Titles variant="heading" {...titles} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1 },
  back: { marginLeft: -space.md, marginRight: -space.sm },
});
