import { formatCounted, searchAlloys, type Alloy, type AlloyFilter } from '@billetwise/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, startTransition, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { alloyKey, AlloyRow } from '@/components/grades/alloy-row';
import { LibraryFilters } from '@/components/grades/library-filters';
import { TableNotice } from '@/components/grades/table-notice';
import { Page } from '@/components/patterns/page';
import { Placeholder } from '@/components/patterns/placeholder';
import { SearchBox } from '@/components/patterns/search-box';
import { SearchedList } from '@/components/patterns/searched-list';
import { Button } from '@/components/ui/button';
import { push } from '@/lib/navigation';
import { useGrades } from '@/providers/grades';

const open = ({ id }: Alloy): void => push('GradeDetail', { id });
const renderItem = ({ item }: { item: Alloy }): ReactElement => <AlloyRow alloy={item} onPress={open} />;

const COMPARE = <Button label="Compare" variant="ghost" onPress={() => push('GradeCompare', { ids: [] })} />;
const NO_MATCH = (
  <Placeholder
    icon={SearchX}
    title="No grade matches"
    text="Try part of a designation, such as 614, or choose all standards and any family."
  />
);

/** Holds the text itself, so that a keystroke draws the box at once and the list after it. */
const LibrarySearch = memo(function LibrarySearch({ onSearch }: { onSearch: (query: string) => void }): ReactNode {
  const [text, setText] = useState('');
  function change(typed: string): void {
    setText(typed);
    startTransition(() => onSearch(typed));
  }
  return (
    <View className="px-4 py-3">
      <SearchBox label="Search grades" value={text} onChangeText={change} />
    </View>
  );
});

export default function AlloyLibraryScreen(): ReactNode {
  const { grades, status } = useGrades();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<AlloyFilter>({});
  const found = useMemo(() => searchAlloys(grades, query, filter), [grades, query, filter]);
  const filters = useMemo(() => <LibraryFilters filter={filter} onChange={setFilter} />, [filter]);

  if (status !== 'ready') {
    return (
      <Page title="Alloy Library">
        <TableNotice whole />
      </Page>
    );
  }

  const total = formatCounted(grades.length, 'grade');
  return (
    <Page
      aboveKeyboard
      title="Alloy Library"
      subtitle={found.length < grades.length ? `${found.length} of ${total}` : total}
      actions={COMPARE}
    >
      <View className="w-full max-w-[800px] flex-1 self-center">
        <LibrarySearch onSearch={setQuery} />
        <View role="region" aria-label="Grades" className="flex-1">
          <SearchedList
            keyExtractor={alloyKey}
            data={found}
            query={query}
            renderItem={renderItem}
            ListHeaderComponent={filters}
            ListEmptyComponent={NO_MATCH}
          />
        </View>
      </View>
    </Page>
  );
}
