import { CALCULATOR_LABELS as LABELS, calculatorModel, MOST_CAVITIES, setEntry } from '@billetwise/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Columns } from '@/components/patterns/columns';
import { IconButton } from '@/components/ui/icon-button';
import { Panel } from '@/components/ui/panel';
import { EntryField } from '@/components/worksheet/entry-field';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

function CavitySteps(): ReactNode {
  const sheet = useWorksheet(calculatorModel);
  const count = useWatch(sheet, ({ outcome }) => outcome.cavities ?? 0);
  const set = (cavities: number): void => sheet.update((inputs) => setEntry(inputs, 'cavities', String(cavities)));
  return (
    <>
      <IconButton
        label="One cavity fewer"
        icon={Minus}
        tone="action"
        disabled={count <= 1}
        onPress={() => set(count - 1)}
      />
      <IconButton
        label="One cavity more"
        icon={Plus}
        tone="action"
        disabled={count >= MOST_CAVITIES}
        onPress={() => set(count + 1)}
      />
    </>
  );
}

export function BilletPanel(): ReactNode {
  return (
    <Panel title="Billet and die">
      <Columns>
        <EntryField field="billetDiameter" label={LABELS.billetDiameter} />
        <EntryField field="billetLength" label={LABELS.billetLength} />
      </Columns>
      <Columns>
        <EntryField
          field="cavities"
          label={LABELS.cavities}
          inputMode="numeric"
          selectTextOnFocus
          trailing={<CavitySteps />}
        />
        <EntryField field="discard" label={LABELS.discard} unit="%" placeholder="0" selectTextOnFocus />
      </Columns>
      <EntryField field="containerDiameter" label={LABELS.containerDiameter} placeholder="As billet" />
    </Panel>
  );
}
