import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Place } from '@shunlu/engine/search/types';
import { useEffect, useRef } from 'react';

interface PlaceListProps<T> extends FlashListProps<T> {
  /** What the list answers. When it changes, the list returns to its best row. */
  question?: string;
}

export function PlaceList<T extends Place>({ question, ...list }: PlaceListProps<T>) {
  const ref = useRef<FlashListRef<T>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [question]);
  return (
    <FlashList
      ref={ref}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...list}
    />
  );
}
