import { withTarget } from '@billetwise/core';
import { useState, type ReactNode } from 'react';
import { AlloyPicker } from '@/components/materials/alloy-picker';
import { Columns } from '@/components/patterns/columns';
import { PickerButton } from '@/components/patterns/picker-button';
import { EntryField } from '@/components/worksheet/entry-field';
import { useWatch } from '@/hooks/use-worksheet';
import { useFinder } from './use-finder';

/** Which heat this is, and which grade it should be. */
export function HeatFields(): ReactNode {
  const { sheet, alloys, edit } = useFinder();
  const target = useWatch(sheet, ({ inputs }) => inputs.target);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Columns>
        <EntryField
          field="heat"
          label="Heat number"
          placeholder="Optional"
          mono={false}
          inputMode="text"
          autoCapitalize="characters"
          maxLength={50}
        />
        <PickerButton label="Target grade" value={target?.designation ?? 'Any'} onPress={() => setPicking(true)} />
      </Columns>
      {picking && (
        <AlloyPicker
          open
          title="Target grade"
          alloys={alloys.filter(({ composition }) => composition?.length)}
          chosenId={target?.id}
          onPick={(alloy) => edit((inputs) => withTarget(inputs, alloy))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
