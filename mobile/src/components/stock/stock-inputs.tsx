import {
  COMPONENT_LABELS as LABELS,
  componentModel,
  envelopeText,
  setStockShape,
  STOCK_SHAPES,
} from '@billetwise/core';
import type { ReactNode } from 'react';
import { MaterialField } from '@/components/materials/material-field';
import { Columns } from '@/components/patterns/columns';
import { HollowControls } from '@/components/section/hollow-controls';
import { ShapePicker } from '@/components/section/shape-picker';
import { SizeFields } from '@/components/section/size-fields';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { EntryField } from '@/components/worksheet/entry-field';
import { UnitSwitch } from '@/components/worksheet/unit-switch';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { ImagePanel } from './image-panel';

function PartAsMeasured(): ReactNode {
  const text = useWatch(
    useWorksheet(componentModel),
    ({ inputs, outcome }) => outcome.part && envelopeText(outcome.part, inputs.unit),
  );
  return text ? <Text variant="small">The part measures {text}. Stock starts at the next common bar size.</Text> : null;
}

export function StockInputs(): ReactNode {
  return (
    <>
      <ImagePanel />
      <Panel title="Stock">
        <ShapePicker shapes={STOCK_SHAPES} write={setStockShape} />
        <SizeFields />
        <PartAsMeasured />
        <HollowControls beside={<UnitSwitch />} />
        <MaterialField />
      </Panel>
      <Panel title="Batch">
        <Columns>
          <EntryField field="partLength" label={LABELS.partLength} />
          <EntryField field="quantity" label={LABELS.quantity} unit="parts" />
        </Columns>
        <Columns>
          <EntryField field="allowance" label={LABELS.allowance} placeholder="0" hint="Parting and facing" />
          <EntryField field="rejects" label={LABELS.rejects} unit="%" placeholder="0" hint="Optional" />
        </Columns>
        <EntryField
          field="finishedWeight"
          label={LABELS.finishedWeight}
          unit="g"
          hint="Optional. Of one part, to give the swarf."
        />
      </Panel>
      <Panel title="Bars">
        <Columns>
          <EntryField field="barLength" label={LABELS.barLength} />
          <EntryField field="remnant" label={LABELS.remnant} placeholder="0" hint="Left in the collet" />
        </Columns>
      </Panel>
    </>
  );
}
