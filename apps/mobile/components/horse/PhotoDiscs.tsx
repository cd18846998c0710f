import { View } from 'react-native';
import { HeartButton } from '@/components/stable/HeartButton';
import { DiscButton } from '@/components/ui/DiscButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import { useGoBack } from '@/hooks/useGo';
import type { ShownHorse } from '@/hooks/useHorse';
import { themedStyles } from '@/hooks/useTheme';
import { shareText } from '@/services/share/shareText';
import { shareLine } from '@/utils/horseWording';

interface Props {
  horse: ShownHorse;
  /** A paused horse can be neither shared nor saved. */
  paused: boolean;
  now: Date;
  inset: number;
  /** Once the photos have scrolled away, the discs get a bar of their own, so that they cover no words. */
  solid?: boolean;
}

/** Back, Share and Save, over the photos. */
export function PhotoDiscs({ horse, paused, now, inset, solid }: Props) {
  const styles = useStyles();
  const goBack = useGoBack();
  const { name, shareUrl } = horse;
  const look = solid ? 'plain' : 'onPhoto';
  return (
    <View style={[styles.discs, { paddingTop: inset + space.sm }, solid && styles.solid]}>
      <DiscButton icon="chevron-back" label="Back" variant={look} onPress={goBack} />
      <Text aria-hidden variant="subheading" numberOfLines={1} style={styles.name}>
        {solid && name}
      </Text>
      {!paused && (
        <>
          <DiscButton
            icon="share-outline"
            label="Share"
            variant={look}
            disabled={!shareUrl}
            onPress={() => shareText({ text: shareLine(horse, now), url: shareUrl })}
          />
          <HeartButton horse={horse} look={look} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  discs: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  solid: { borderBottomWidth: 1, borderColor: colours.rule, backgroundColor: colours.card, pointerEvents: 'auto' },
  name: { flex: 1, pointerEvents: 'none' },
}));
