import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscButton } from '@/components/ui/DiscButton';
import { FullWindow } from '@/components/ui/FullWindow';
import { Photo } from '@/components/ui/Photo';
import { useCloseOnLeaving } from '@/components/ui/sheetParts';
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
  const { top, right, bottom } = useSafeAreaInsets();
  useCloseOnLeaving(onClose);
  return (
    <FullWindow aria-label={`Photos of ${name}`} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <DiscButton
          icon="close"
          label="Close"
          variant="onPhoto"
          style={[styles.close, { top: top + space.md, right: right + space.md }]}
          onPress={onClose}
        />
        <Pager
          alone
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
    </FullWindow>
  );
}

const useStyles = themedStyles((colours) => ({
  viewer: { flex: 1, backgroundColor: colours.nav },
  close: { position: 'absolute', zIndex: 1 },
}));
