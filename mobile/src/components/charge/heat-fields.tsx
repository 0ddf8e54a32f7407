import { chargeModel, chooseTarget, newerAlloys, type Alloy } from '@billetwise/core';
import { useMemo, useState, type ReactNode } from 'react';
import { AlloyPicker } from '@/components/materials/alloy-picker';
import { Columns } from '@/components/patterns/columns';
import { Notice } from '@/components/patterns/notice';
import { PickerButton } from '@/components/patterns/picker-button';
import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { Panel } from '@/components/ui/panel';
import { EntryField } from '@/components/worksheet/entry-field';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { useGrades } from '@/providers/grades';

const JOBS = [
  { value: 'charge', label: 'Charge a heat' },
  { value: 'correct', label: 'Correct a melt' },
] as const;

/** The grades and own materials that have a composition. */
export function useMeltableAlloys(): Alloy[] {
  const { alloys } = useGrades();
  return useMemo(() => alloys.filter(({ composition }) => composition?.length), [alloys]);
}

export function HeatFields(): ReactNode {
  const sheet = useWorksheet(chargeModel);
  const [job, target, metals] = useWatch(sheet, ({ inputs }) => [inputs.job, inputs.target, inputs.metals] as const);
  const alloys = useMeltableAlloys();
  const newer = useMemo(() => newerAlloys({ target, metals }, alloys), [target, metals, alloys]);
  const [picking, setPicking] = useState(false);
  const grade = (
    <PickerButton label="Target grade" value={target?.designation ?? 'Choose'} onPress={() => setPicking(true)} />
  );

  return (
    <Panel>
      <Choices
        label="Job"
        options={JOBS}
        value={job}
        onChange={(chosen) => sheet.update((inputs) => ({ ...inputs, job: chosen }))}
      />
      {job === 'charge' ? (
        <Columns>
          {grade}
          <EntryField field="heatKg" label="Heat weight" unit="kg" hint="After burn-off" />
        </Columns>
      ) : (
        <>
          <Columns>
            <EntryField
              field="bathKg"
              label="Bath weight"
              unit="kg"
              autoFocus={!!target && !sheet.getState().inputs.rawEntries.bathKg}
            />
            <EntryField field="capacity" label="Furnace capacity" unit="kg" placeholder="Any" />
          </Columns>
          {grade}
        </>
      )}
      {newer && (
        <Notice text="A grade or material in this charge has a newer composition.">
          <Button label="Use the newer values" onPress={() => sheet.update((inputs) => ({ ...inputs, ...newer }))} />
        </Notice>
      )}
      <AlloyPicker
        open={picking}
        title="Target grade"
        alloys={alloys}
        chosenId={target?.id}
        onPick={(alloy) => sheet.update((inputs) => chooseTarget(inputs, alloy))}
        onClose={() => setPicking(false)}
      />
    </Panel>
  );
}
