import { formatCounted, formatPlain, searchAlloys, type Alloy } from '@billetwise/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { alloyKey, AlloyRow } from '@/components/grades/alloy-row';
import { DeleteMaterial } from '@/components/materials/delete-material';
import { Page } from '@/components/patterns/page';
import { Placeholder } from '@/components/patterns/placeholder';
import { SearchBox } from '@/components/patterns/search-box';
import { SearchedList } from '@/components/patterns/searched-list';
import { SyncTag } from '@/components/sync/sync-tag';
import { Button } from '@/components/ui/button';
import { push } from '@/lib/navigation';
import { useGrades } from '@/providers/grades';
import { useMaterialStore, useSyncStatus } from '@/providers/records';

const add = (): void => push('MaterialForm');
const edit = ({ id }: Alloy): void => push('MaterialForm', { id });
const detailOf = ({ density, name }: Alloy): string =>
  [`${formatPlain(density)} g/cm³`, name].filter(Boolean).join(' · ');

const NO_MATCH = <Placeholder icon={SearchX} title="No material matches" text="Try part of its name." />;

function NoMaterials(): ReactNode {
  const [fetched, trouble] = useSyncStatus((status) => [status.fetched, status.trouble?.message] as const);
  if (!fetched && !trouble) return <Placeholder title="Fetching your materials" />;
  return (
    <Placeholder
      icon={fetched ? Layers : CloudOff}
      title={fetched ? 'Add your first material' : 'Your materials are not on this phone yet'}
      text={
        fetched
          ? 'A house alloy or a customer’s specification needs only a name and a density. Only you can see it.'
          : trouble
      }
    >
      <Button label="Add material" variant="primary" icon={Plus} onPress={add} />
    </Placeholder>
  );
}

export default function MyMaterialsScreen(): ReactNode {
  const store = useMaterialStore();
  const mine = useGrades().alloys.filter(({ own }) => own);
  const [query, setQuery] = useState('');

  const renderItem = ({ item }: { item: Alloy }): ReactElement => (
    <AlloyRow
      alloy={item}
      detail={detailOf(item)}
      onPress={edit}
      actions={<DeleteMaterial id={item.id} name={item.designation} />}
    >
      <SyncTag sync={store.get(item.id)?.sync} />
    </AlloyRow>
  );

  const any = mine.length > 0;
  return (
    <Page
      aboveKeyboard
      title="My Materials"
      subtitle={any ? formatCounted(mine.length, 'material') : undefined}
      actions={any && <Button label="Add" aria-label="Add material" variant="primary" icon={Plus} onPress={add} />}
    >
      {any ? (
        <View className="w-full max-w-[800px] flex-1 self-center">
          <View className="border-b border-hairline px-4 py-3">
            <SearchBox label="Search my materials" value={query} onChangeText={setQuery} />
          </View>
          <SearchedList
            keyExtractor={alloyKey}
            data={searchAlloys(mine, query)}
            query={query}
            renderItem={renderItem}
            ListEmptyComponent={NO_MATCH}
          />
        </View>
      ) : (
        <NoMaterials />
      )}
    </Page>
  );
}
