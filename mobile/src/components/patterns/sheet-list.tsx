import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Placeholder } from './placeholder';
import { SearchBox } from './search-box';

interface Props<T> {
  searchLabel: string;
  /** The items that match what is typed; all of them for an empty text. */
  search: (query: string) => readonly T[];
  keyOf: (item: T) => string;
  renderRow: (item: T) => ReactElement;
  /** What to try when nothing matches. */
  emptyHint: string;
}

/** A searchable list, for a tall sheet. */
export function SheetList<T>({ searchLabel, search, keyOf, renderRow, emptyHint }: Props<T>): ReactNode {
  const [query, setQuery] = useState('');
  const settled = useDeferredValue(query);
  const list = useMemo(
    () => (
      <BottomSheetFlatList
        data={search(settled)}
        keyExtractor={keyOf}
        renderItem={({ item }: { item: T }) => renderRow(item)}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Placeholder icon={SearchX} title="Nothing matches" text={emptyHint} />}
      />
    ),
    [search, settled, keyOf, renderRow, emptyHint],
  );
  return (
    <>
      <View className="px-4 pb-2 pt-1">
        <SearchBox label={searchLabel} value={query} onChangeText={setQuery} />
      </View>
      {list}
    </>
  );
}
