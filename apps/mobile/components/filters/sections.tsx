import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';

interface Props {
  title: string;
  /** Shown quietly at the right. */
  summary?: string;
  children: ReactNode;
}

export const OpenSection = ({ title, summary, children }: Props) => (
  <View style={styles.open}>
    <View style={styles.heading}>
      <Text weight="medium" heading={3}>
        {title}
      </Text>
      <Text variant="small" colour="muted">
        {summary}
      </Text>
    </View>
    {children}
  </View>
);

/** With `heldOpen` it cannot be folded, so that an error inside it stays in view. */
export function FoldedSection({ title, summary = 'Any', heldOpen, children }: Props & { heldOpen?: boolean }) {
  const [unfolded, setUnfolded] = useState(false);
  const open = unfolded || !!heldOpen;
  return (
    <View>
      <ListRow
        label={title}
        value={summary}
        aria-expanded={open}
        trailing={<Icon name={open ? 'remove' : 'add'} colour="muted" />}
        onPress={() => setUnfolded(!open)}
      />
      {open && <View style={styles.unfolded}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  open: { gap: space.sm, paddingVertical: space.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  unfolded: { gap: space.md, paddingBottom: space.md },
});
