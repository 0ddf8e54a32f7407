import {
  alloyChoice,
  chooseMaterial,
  findAlloy,
  formatPlain,
  GENERIC_BRASS,
  isUnconfirmed,
  type Alloy,
  type MaterialEntries,
} from '@billetwise/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Columns } from '@/components/patterns/columns';
import { Notice } from '@/components/patterns/notice';
import { PickerButton } from '@/components/patterns/picker-button';
import { Button } from '@/components/ui/button';
import { EntryField } from '@/components/worksheet/entry-field';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { useGrades } from '@/providers/grades';
import { AlloyPicker } from './alloy-picker';

const GENERIC: Alloy = {
  id: 'generic brass',
  designation: GENERIC_BRASS.name,
  name: 'Generic',
  density: GENERIC_BRASS.density,
  family: 'brass',
};

/** The worksheet's material, and the density that it fills. */
export function MaterialField({ label = 'Material' }: { label?: string }): ReactNode {
  const sheet = useWorksheet<MaterialEntries>();
  const { alloys } = useGrades();
  const [picking, setPicking] = useState(false);
  const [material, asPicked] = useWatch(
    sheet,
    ({ inputs }) => [inputs.material, Number(inputs.rawEntries.density) === inputs.material.density] as const,
  );

  const live = material.ref && findAlloy(alloys, material.ref);
  const changed = live && (live.density !== material.density || live.designation !== material.name);
  const unconfirmed = live && asPicked && live.density === material.density && isUnconfirmed(live, 'density');
  const choose = (alloy: Alloy): void =>
    sheet.update((inputs) => chooseMaterial(inputs, alloy === GENERIC ? GENERIC_BRASS : alloyChoice(alloy)));

  return (
    <View className="gap-3">
      <Columns>
        <PickerButton label={label} value={material.name} onPress={() => setPicking(true)} />
        <EntryField field="density" label="Density" unit="g/cm³" hint={unconfirmed ? 'not confirmed' : undefined} />
      </Columns>
      {changed && (
        <Notice text={`This material has changed. It is now ${live.designation}, ${formatPlain(live.density)} g/cm³.`}>
          <Button label="Use the newer values" onPress={() => choose(live)} />
        </Notice>
      )}
      {picking && (
        <AlloyPicker
          open
          title={label}
          alloys={[GENERIC, ...alloys]}
          chosenId={material.ref?.id ?? GENERIC.id}
          onPick={choose}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
