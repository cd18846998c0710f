import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/metrics';
import type { Results } from '@/hooks/useSearchResults';
import { ComingRows } from './CardRow';

/** What follows the last card that has loaded. */
export function ListEnd({ results: { more, retryMore }, columns }: { results: Results; columns: number }) {
  switch (more) {
    case 'loading':
      return <ComingRows rows={1} columns={columns} />;
    case 'offline':
      return (
        <Notice icon="cloud-offline-outline" message="More will load when you are back online." style={styles.end} />
      );
    case 'failed':
      return (
        <Notice
          tone="error"
          message="The next horses didn't load."
          action={{ label: 'Try again', onPress: retryMore }}
          style={styles.end}
        />
      );
    default:
      return (
        <Text variant="small" colour="muted" centred style={styles.end}>
          That is every match for now
        </Text>
      );
  }
}

const styles = StyleSheet.create({ end: { marginHorizontal: space.lg, marginBottom: space.xxl } });
