import type { Cover } from '@horse-marketplace/domain/schemas/media';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { radius, size as sizes } from '@/constants/metrics';
import { useColours } from '@/hooks/useTheme';

/** A removed horse has no photo left. */
export function HorseThumb({ cover, size }: { cover: Cover | null; size: number }) {
  const { block } = useColours();
  const shape = { width: size, height: size, borderRadius: size > sizes.field ? radius.row : radius.field };
  if (cover) return <Photo uri={cover.thumbUrl} thumbhash={cover.thumbhash} style={shape} />;
  return (
    <View style={[styles.blank, shape, { backgroundColor: block }]}>
      <Icon name="image-outline" colour="muted" />
    </View>
  );
}

const styles = StyleSheet.create({ blank: { alignItems: 'center', justifyContent: 'center' } });
