import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DiscButton } from '@/components/ui/DiscButton';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { radius, space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { confirm } from '@/services/confirm';
import type { MediaTray, TrayItem } from '@/services/uploads/createMediaTray';
import { MoveButtons } from './MoveButtons';

interface Props {
  tray: MediaTray;
  items: TrayItem[];
  item: TrayItem;
}

export function MediaTile({ tray, items, item }: Props) {
  const styles = useStyles();
  const { id, kind, previewUri, thumbhash, state, progress = 0 } = item;
  const index = items.findIndex((other) => other.id === id);
  const number = items.filter((other) => other.kind === kind).findIndex((other) => other.id === id) + 1;
  const name = `${kind} ${number}`;
  const percent = Math.round(progress * 100);

  async function remove() {
    const question = { title: `Remove this ${kind}?`, confirmLabel: 'Remove', destructive: true };
    if (state !== 'stored' || (await confirm(question))) await tray.remove(id);
  }

  return (
    <View>
      <View style={styles.picture}>
        <Photo uri={previewUri} thumbhash={thumbhash} style={StyleSheet.absoluteFill} />
        {state !== 'stored' && <View style={[StyleSheet.absoluteFill, styles.veil]} />}
        {(kind === 'video' ? state !== 'failed' : state === 'stored' && number === 1) && (
          <Tag small tone="dark" label={kind === 'video' ? 'Video' : 'Cover'} style={styles.tag} />
        )}
        {state === 'sending' && (
          <View
            accessible
            role="progressbar"
            aria-label={`Uploading ${name}`}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        )}
        {state === 'failed' && (
          <Button small variant="danger" label="Retry" aria-label={`Retry ${name}`} onPress={() => tray.retry(id)} />
        )}
        <DiscButton icon="close" label={`Remove ${name}`} variant="onPhoto" style={styles.remove} onPress={remove} />
      </View>
      <MoveButtons name={name} index={index} count={items.length} onMove={(to) => tray.move(id, to)} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  picture: {
    aspectRatio: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: space.xs,
    borderRadius: radius.panel,
  },
  veil: { backgroundColor: colours.veil },
  track: {
    height: 6,
    margin: space.sm,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colours.navIdle,
  },
  done: { flex: 1, backgroundColor: colours.white },
  tag: { margin: 2 },
  remove: { position: 'absolute', top: 0, right: 0, transform: [{ scale: 0.8 }] },
}));
