import { searchAlloys, type Alloy } from '@billetwise/core';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { alloyKey, AlloyRow } from '@/components/grades/alloy-row';
import { TableNotice } from '@/components/grades/table-notice';
import { Sheet } from '@/components/patterns/sheet';
import { SheetList } from '@/components/patterns/sheet-list';

interface Props {
  open: boolean;
  title: string;
  alloys: readonly Alloy[];
  chosenId?: string;
  /** The sheet closes itself first. */
  onPick: (alloy: Alloy) => void;
  onClose: () => void;
}

export function AlloyPicker({ open, title, alloys, chosenId, onPick, onClose }: Props): ReactNode {
  const search = useCallback((query: string) => searchAlloys(alloys, query), [alloys]);
  const pick = (alloy: Alloy): void => {
    onClose();
    onPick(alloy);
  };
  return (
    <Sheet tall open={open} title={title} onClose={onClose}>
      <View className="px-4">
        <TableNotice />
      </View>
      <SheetList
        searchLabel="Search materials"
        search={search}
        keyOf={alloyKey}
        renderRow={(alloy) => <AlloyRow showDensity alloy={alloy} chosen={alloy.id === chosenId} onPress={pick} />}
        emptyHint="Try a designation such as CW614N, a name such as CuZn39Pb3, or add your own in My Materials."
      />
    </Sheet>
  );
}
