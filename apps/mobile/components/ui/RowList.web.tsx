import { FlatList, type FlatListProps } from 'react-native';

/** A rule in public/index.html keeps a screen with this mark laid out while another covers it. */
const KEEPS_LAYOUT = { dataSet: { keepsLayout: 'true' } };

/** FlashList reuses its cells out of order, and the order of elements is what Tab and screen readers follow. */
export const RowList = <Row,>(props: FlatListProps<Row>) => (
  <FlatList initialNumToRender={2} maxToRenderPerBatch={2} windowSize={7} {...KEEPS_LAYOUT} {...props} />
);
