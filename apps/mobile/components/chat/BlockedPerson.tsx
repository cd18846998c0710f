import type { Person } from '@horse-marketplace/domain/schemas/accounts';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useBlocking } from '@/hooks/useBlocking';

export function BlockedPerson({ person }: { person: Person }) {
  const { unblock, busy } = useBlocking(person);
  const { displayName, avatarUrl } = person;
  return (
    <View style={styles.row}>
      <Avatar name={displayName} uri={avatarUrl} />
      <Text weight="medium" style={styles.name}>
        {displayName}
      </Text>
      <Button
        small
        variant="outline"
        label="Unblock"
        aria-label={`Unblock ${displayName}`}
        busy={busy}
        onPress={unblock}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  name: { flexGrow: 1, flexBasis: '35%' },
});
