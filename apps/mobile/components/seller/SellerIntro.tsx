import type { Seller } from '@horse-marketplace/domain/schemas/accounts';
import { openBrowserAsync } from 'expo-web-browser';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useCramped } from '@/hooks/useCramped';

export function NameAndAvatar({
  name,
  avatarUrl,
  detail,
}: {
  name: string;
  avatarUrl: string | null;
  detail?: string | null;
}) {
  const cramped = useCramped();
  return (
    <View style={cramped ? styles.stack : styles.row}>
      <Avatar name={name} uri={avatarUrl} size={space.vast} />
      <View style={!cramped && styles.words}>
        <Text variant="heading" heading={2}>
          {name}
        </Text>
        {!!detail && <Text colour="muted">{detail}</Text>}
      </View>
    </View>
  );
}

export const SellerIntro = ({ seller: { displayName, avatarUrl, county, about, youtubeUrl } }: { seller: Seller }) => (
  <Panel>
    <NameAndAvatar name={displayName} avatarUrl={avatarUrl} detail={county} />
    {!!about && (
      <View>
        <Text weight="medium" heading={3}>
          About
        </Text>
        <Text selectable>{about}</Text>
      </View>
    )}
    {!!youtubeUrl && (
      <Button
        small
        variant="outline"
        icon="logo-youtube"
        label="YouTube"
        style={styles.youtube}
        onPress={() => openBrowserAsync(youtubeUrl)}
      />
    )}
  </Panel>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  stack: { gap: space.sm },
  words: { flex: 1 },
  youtube: { alignSelf: 'flex-start' },
});
