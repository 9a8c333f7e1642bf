import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Entry } from './entries';
import { endSlack, type ScrollerProps } from './scrolling';

/** A list that rests on its last entry. It is upside down, so earlier ones join without a jump. */
export function Scroller({
  ref,
  label,
  entries,
  renderEntry,
  header,
  onNearStart,
  onAtEndChange,
}: ScrollerProps): ReactNode {
  const list = useRef<FlatList<Entry>>(null);
  useImperativeHandle(ref, () => ({
    toEnd: (): void => list.current?.scrollToOffset({ offset: 0 }),
  }));
  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={[...entries].reverse()}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderEntry(item)}
      ListFooterComponent={header}
      initialNumToRender={16}
      onEndReached={onNearStart}
      onEndReachedThreshold={1}
      onScroll={({ nativeEvent }) => onAtEndChange(nativeEvent.contentOffset.y < endSlack)}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: endSlack }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
