import { FlatList, type FlatListProps } from 'react-native';

/** FlashList reuses its cells out of order, and the order of elements is what Tab and screen readers follow. */
export const RowList = <Row,>(props: FlatListProps<Row>) => (
  <FlatList initialNumToRender={2} maxToRenderPerBatch={2} windowSize={7} {...props} />
);
