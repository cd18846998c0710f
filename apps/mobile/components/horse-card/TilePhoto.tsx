import type { HorseCard } from '@horse-marketplace/domain/schemas/listings';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { radius, size, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import type { Flag } from './cardWording';

export const PHOTO_SHAPE = 4 / 3;

interface Props {
  horse: HorseCard;
  flags: Flag[];
  compact?: boolean;
}

const Tally = ({ icon, count }: { icon: IconName; count: number }) => (
  <View style={useStyles().tally}>
    <Icon name={icon} size="sm" colour="white" />
    <Text variant="micro" colour="white">
      {count}
    </Text>
  </View>
);

export function TilePhoto({ horse: { cover, photoCount, videoCount }, flags, compact }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, compact && styles.compact]}>
      <Photo uri={cover.cardUrl} thumbhash={cover.thumbhash} style={StyleSheet.absoluteFill} />
      <View style={styles.flags}>
        {(compact ? flags.slice(0, 1) : flags).map(({ label, brief = label, tone }) => (
          <Tag key={label} small label={compact ? brief : label} tone={tone} />
        ))}
      </View>
      <View style={styles.media}>
        <Tally icon="camera" count={photoCount} />
        {videoCount > 0 && <Tally icon="play" count={videoCount} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    aspectRatio: PHOTO_SHAPE,
    justifyContent: 'space-between',
    padding: space.lg - 2,
    borderRadius: radius.photo,
    overflow: 'hidden',
  },
  compact: { padding: space.sm, borderRadius: radius.row },
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginRight: size.target },
  tally: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  media: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colours.scrim,
  },
}));
