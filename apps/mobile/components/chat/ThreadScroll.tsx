import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '@/constants/metrics';

export interface ThreadHandle {
  showLatest(): void;
}

export interface ThreadScrollProps {
  /** Oldest first, each with a key. */
  rows: ReactElement[];
  /** Sits above the oldest row. */
  top: ReactElement;
  onNearTop: () => void;
  ref: Ref<ThreadHandle>;
}

/** A new message moves the list only for someone who is within this distance of the latest. */
const FOLLOWING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** Inverted, so that the latest message stays put as history loads and as the keyboard opens. */
export function ThreadScroll({ rows, top, onNearTop, ref }: ThreadScrollProps) {
  const list = useRef<FlatList<ReactElement>>(null);
  useImperativeHandle(ref, () => ({ showLatest: () => list.current?.scrollToOffset({ offset: 0 }) }));
  return (
    <FlatList
      ref={list}
      inverted
      data={[...rows].reverse()}
      keyExtractor={(row) => row.key!}
      renderItem={({ item }) => item}
      ListFooterComponent={top}
      initialNumToRender={15}
      onEndReached={onNearTop}
      maintainVisibleContentPosition={FOLLOWING}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
