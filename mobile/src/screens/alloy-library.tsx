import { searchAlloys, type Alloy, type AlloyFilter } from '@billetwise/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AlloyList } from '@/components/grades/alloy-list';
import { AlloyRow } from '@/components/grades/alloy-row';
import { LibraryFilters } from '@/components/grades/library-filters';
import { TableNotice } from '@/components/grades/table-notice';
import { Page } from '@/components/patterns/page';
import { Placeholder } from '@/components/patterns/placeholder';
import { SearchBox } from '@/components/patterns/search-box';
import { Button } from '@/components/ui/button';
import { push } from '@/lib/navigation';
import { countOf } from '@/lib/store';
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

export default function AlloyLibraryScreen(): ReactNode {
  const { grades, status } = useGrades();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<AlloyFilter>({});
  const settled = useDeferredValue(query);
  const found = useMemo(() => searchAlloys(grades, settled, filter), [grades, settled, filter]);
  const filters = useMemo(() => <LibraryFilters filter={filter} onChange={setFilter} />, [filter]);

  if (status !== 'ready') {
    return (
      <Page title="Alloy Library">
        <TableNotice whole />
      </Page>
    );
  }

  const total = countOf(grades.length, 'grade');
  return (
    <Page
      title="Alloy Library"
      subtitle={found.length < grades.length ? `${found.length} of ${total}` : total}
      actions={COMPARE}
    >
      <View className="w-full max-w-[800px] flex-1 self-center">
        <View className="px-4 py-3">
          <SearchBox label="Search grades" value={query} onChangeText={setQuery} />
        </View>
        <View role="region" aria-label="Grades" className="flex-1">
          <AlloyList alloys={found} query={settled} renderItem={renderItem} header={filters} empty={NO_MATCH} />
        </View>
      </View>
    </Page>
  );
}
