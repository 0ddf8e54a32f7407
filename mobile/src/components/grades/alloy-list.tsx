import type { Alloy } from '@billetwise/core';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { alloyKey } from './alloy-row';

/** Otherwise FlashList keeps the old first row in place, with better matches out of sight above it. */
const START_AT_TOP = { disabled: true };

/** Every row drawn out of sight is drawn again on each letter of a search. */
const DRAWN_AHEAD = 120;

interface Props {
  alloys: readonly Alloy[];
  /** The list returns to its top when this changes. */
  query: string;
  renderItem: ListRenderItem<Alloy>;
  header?: ReactElement;
  empty: ReactElement;
}

export const AlloyList = memo(function AlloyList({ alloys, query, renderItem, header, empty }: Props): ReactNode {
  const list = useRef<FlashListRef<Alloy>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);
  return (
    <FlashList
      ref={list}
      data={alloys}
      renderItem={renderItem}
      keyExtractor={alloyKey}
      drawDistance={DRAWN_AHEAD}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={START_AT_TOP}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});
