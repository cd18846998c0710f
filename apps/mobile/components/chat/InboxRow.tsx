import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Link } from '@/components/ui/Link';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import type { Destination } from '@/types/navigation';
import { HorseThumb } from './HorseThumb';
import type { InboxEntry } from './inboxRows';

export const INBOX_THUMB_SIZE = 72;

export function InboxRow({ topic, preview, when, failed, unread }: Omit<InboxEntry, 'key'>) {
  const styles = useStyles();
  const { horse, personName, conversationId, listingId } = topic;
  const to: Destination = conversationId
    ? { screen: 'Conversation', params: { id: conversationId } }
    : { screen: 'Enquire', params: { listingId } };
  const oneLine = preview.replace(/\s+/g, ' ');
  const label = [horse.name, personName, unread > 0 && `${unread} unread`, when, oneLine].filter(Boolean).join(', ');

  return (
    <Link to={to} aria-label={label} style={styles.row}>
      <HorseThumb cover={horse.cover} size={INBOX_THUMB_SIZE} />
      <View style={styles.words}>
        <View style={styles.top}>
          <Text variant="subheading" weight={unread > 0 ? 'bold' : undefined} numberOfLines={2} style={styles.fill}>
            {horse.name}
          </Text>
          <View style={styles.line}>
            {failed && <Icon name="alert-circle" size="sm" colour="error" />}
            <Text variant="small" colour={failed ? 'error' : 'muted'}>
              {when}
            </Text>
          </View>
        </View>
        {!!personName && (
          <Text variant="small" weight="medium" numberOfLines={1}>
            {personName}
          </Text>
        )}
        <View style={styles.line}>
          <Text colour={unread > 0 ? 'text' : 'muted'} numberOfLines={1} style={styles.fill}>
            {oneLine}
          </Text>
          {unread > 0 && <View style={styles.dot} />}
        </View>
      </View>
    </Link>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginVertical: space.sm,
    borderRadius: radius.row,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  top: { flexDirection: 'row', alignItems: 'baseline', columnGap: space.sm },
  fill: { flex: 1 },
  dot: { width: space.md, height: space.md, borderRadius: radius.pill, backgroundColor: colours.accentFill },
}));
