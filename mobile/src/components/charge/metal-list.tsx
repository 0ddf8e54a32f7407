import {
  addMetal,
  chargeModel,
  formatCounted,
  metalOfAlloy,
  MOST_CHARGE_METALS,
  pureMetal,
  type ChargeMetal,
} from '@billetwise/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { AddElement } from '@/components/grades/add-element';
import { AlloyPicker } from '@/components/materials/alloy-picker';
import { Columns } from '@/components/patterns/columns';
import { Fold } from '@/components/patterns/fold';
import { Notice } from '@/components/patterns/notice';
import { Button } from '@/components/ui/button';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { useMeltableAlloys } from './heat-fields';
import { MetalRows } from './metal-rows';

export function MetalList(): ReactNode {
  const sheet = useWorksheet(chargeModel);
  const [metals, isCharge] = useWatch(sheet, ({ inputs }) => [inputs.metals, inputs.job === 'charge'] as const);
  const alloys = useMeltableAlloys();
  const [picking, setPicking] = useState(false);
  const listed = metals.map(({ id }) => id);

  function add(metal: ChargeMetal): void {
    if (listed.includes(metal.id)) toast(`${metal.name} already has a row`);
    else sheet.update((inputs) => addMetal(inputs, metal));
  }

  const hint = `${formatCounted(metals.length, 'metal')}. ${isCharge ? 'Open one to set its least and most.' : 'Price them all for the cheapest mix.'}`;
  return (
    <Fold
      key={String(isCharge)}
      title="Metals on hand"
      hint={metals.length > 0 ? hint : 'Pure metals, scrap of any grade, or your own materials'}
      startOpen={isCharge}
    >
      <MetalRows metals={metals} hasLeast={isCharge} />
      {metals.length < MOST_CHARGE_METALS ? (
        <Columns least={204}>
          <Button label="Add scrap or material" icon={Plus} onPress={() => setPicking(true)} />
          <AddElement label="Add pure metal" listed={listed} onAdd={(element) => add(pureMetal(element))} />
        </Columns>
      ) : (
        <Notice text={`A charge takes at most ${MOST_CHARGE_METALS} metals. Remove one to add another.`} />
      )}
      <AlloyPicker
        open={picking}
        title="Add scrap or material"
        alloys={alloys}
        onPick={(alloy) => add(metalOfAlloy(alloy))}
        onClose={() => setPicking(false)}
      />
    </Fold>
  );
}
