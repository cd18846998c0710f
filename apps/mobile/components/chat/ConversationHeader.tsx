import type { Conversation } from '@horse-marketplace/domain/schemas/chat';
import { View } from 'react-native';
import { DiscButton } from '@/components/ui/DiscButton';
import { Link } from '@/components/ui/Link';
import { Text } from '@/components/ui/Text';
import { radius, size, space } from '@/constants/metrics';
import { useBlocking } from '@/hooks/useBlocking';
import { useGoBack } from '@/hooks/useGo';
import { themedStyles } from '@/hooks/useTheme';
import type { Topic } from '@/types/chat';
import { HorseThumb } from './HorseThumb';

function BlockButton({ person }: Pick<Conversation, 'person'>) {
  const { block, busy } = useBlocking(person);
  return (
    <DiscButton
      icon="ban-outline"
      label={`Block ${person.displayName}`}
      colour="muted"
      disabled={busy}
      onPress={block}
    />
  );
}

export function ConversationHeader({ topic, conversation }: { topic: Topic; conversation?: Conversation }) {
  const styles = useStyles();
  const goBack = useGoBack();
  const gone = conversation?.horse.available === false;
  const detail = [topic.personName, gone && 'No longer available'].filter(Boolean).join(' · ');
  const canBlock = conversation && conversation.closed !== 'blockedByYou' && conversation.closed !== 'deleted';

  return (
    <View style={styles.header}>
      <DiscButton icon="chevron-back" label="Back" onPress={goBack} />
      <Link to={{ screen: 'Horse', params: { id: topic.listingId } }} style={styles.horse}>
        <HorseThumb cover={topic.horse.cover} size={size.row} />
        <View style={styles.words}>
          <Text variant="subheading" heading={1} numberOfLines={1}>
            {topic.horse.name}
          </Text>
          {!!detail && (
            <Text variant="small" colour="muted" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </View>
      </Link>
      {canBlock && <BlockButton person={conversation.person} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  horse: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.field },
  words: { flex: 1 },
}));
