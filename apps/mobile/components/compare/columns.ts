import { StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';

/** Every band of the page divides its width this way, which is what lines the columns up. */
export const columns = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1, minWidth: 0 },
});
