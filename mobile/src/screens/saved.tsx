import { formatCounted } from '@billetwise/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Page } from '@/components/patterns/page';
import { Placeholder } from '@/components/patterns/placeholder';
import { SearchBox } from '@/components/patterns/search-box';
import { NothingSaved } from '@/components/saved/nothing-saved';
import { SavedActions } from '@/components/saved/saved-actions';
import { SavedFilters, type SavedFilter } from '@/components/saved/saved-filters';
import { SavedList } from '@/components/saved/saved-list';
import { Button } from '@/components/ui/button';
import { searchSaved } from '@/lib/saved/search-saved';
import type { Opened } from '@/lib/store';
import { useCalculations } from '@/providers/records';

export default function SavedScreen(): ReactNode {
  const all = useCalculations();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SavedFilter>({});
  const [chosen, setChosen] = useState<Opened>();
  const settledQuery = useDeferredValue(query);

  const filtered = useMemo(
    () => all.filter(({ favourite, type }) => (favourite || !filter.favourites) && type === (filter.type ?? type)),
    [all, filter],
  );
  const shown = useMemo(() => searchSaved(filtered, settledQuery), [filtered, settledQuery]);

  if (all.length === 0) {
    return (
      <Page title="Saved">
        <NothingSaved />
      </Page>
    );
  }

  function showAll(): void {
    setQuery('');
    setFilter({});
  }

  const total = formatCounted(all.length, 'calculation');
  return (
    <Page aboveKeyboard title="Saved" subtitle={shown.length === all.length ? total : `${shown.length} of ${total}`}>
      <View className="w-full max-w-[800px] flex-1 gap-3 self-center pt-3">
        <View className="gap-3 px-4">
          <SearchBox label="Search by name or material" value={query} onChangeText={setQuery} />
          <SavedFilters calculations={all} filter={filter} onChange={setFilter} />
        </View>
        <View className="flex-1 border-t border-hairline">
          {shown.length > 0 ? (
            <SavedList calculations={shown} question={JSON.stringify([settledQuery, filter])} onMore={setChosen} />
          ) : (
            <Placeholder
              icon={SearchX}
              title="Nothing matches"
              text={
                filter.favourites && !query
                  ? 'Tap the star on a calculation to make it a favourite.'
                  : 'Try fewer words, or another filter.'
              }
            >
              <Button label="Show all" onPress={showAll} />
            </Placeholder>
          )}
        </View>
      </View>
      {chosen && <SavedActions opened={chosen} onClose={() => setChosen(undefined)} />}
    </Page>
  );
}
