import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

/** Otherwise FlashList keeps the old first row in place, with new rows out of sight above it. */
const START_AT_TOP = { disabled: true };

/** Every row drawn out of sight is drawn again on each letter of a search. */
const DRAWN_AHEAD = 120;

/** A long list under a search box. It returns to its top when the `query` changes. */
export function SearchedList<T>({ query, ...props }: FlashListProps<T> & { query: string }): ReactNode {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);
  return (
    <FlashList
      ref={list}
      drawDistance={DRAWN_AHEAD}
      maintainVisibleContentPosition={START_AT_TOP}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  );
}
