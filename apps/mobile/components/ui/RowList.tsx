import type { FlashListRef } from '@shopify/flash-list';

export { FlashList as RowList } from '@shopify/flash-list';
export type RowListRef<Row> = FlashListRef<Row>;
