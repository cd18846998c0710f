import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscButton } from '@/components/ui/DiscButton';
import { Photo } from '@/components/ui/Photo';
import { space } from '@/constants/metrics';
import { themedStyles } from '@/hooks/useTheme';
import { Pager } from './Pager';

interface Props {
  name: string;
  urls: string[];
  startAt: number;
  onClose: () => void;
}

/** The photos whole, for judging legs and conformation. */
export function PhotoViewer({ name, urls, startAt, onClose }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={`Photos of ${name}`} onRequestClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <DiscButton
          icon="close"
          label="Close"
          variant="onPhoto"
          style={[styles.close, { top: top + space.md }]}
          onPress={onClose}
        />
        <Pager
          count={urls.length}
          startAt={startAt}
          style={styles.viewer}
          renderPage={(page) => (
            <ScrollView maximumZoomScale={4} contentContainerStyle={styles.viewer}>
              <Photo
                uri={urls[page]}
                alt={`${name}, photo ${page + 1} of ${urls.length}`}
                contentFit="contain"
                style={styles.viewer}
              />
            </ScrollView>
          )}
        />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  viewer: { flex: 1, backgroundColor: colours.nav },
  close: { position: 'absolute', right: space.md, zIndex: 1 },
}));
