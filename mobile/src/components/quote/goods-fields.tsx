import { calculatorModel, componentModel, orderModel, quoteModel } from '@billetwise/core';
import type { ReactNode } from 'react';
import { LinkPanel } from '@/components/order/link-panel';
import { QuantityFields } from '@/components/order/quantity-fields';
import { Columns } from '@/components/patterns/columns';
import { Panel } from '@/components/ui/panel';
import { ChoiceField } from '@/components/worksheet/choice-field';
import { EntryField } from '@/components/worksheet/entry-field';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

const KINDS = [
  { value: 'section', label: 'Section' },
  { value: 'component', label: 'Part' },
  { value: 'order', label: 'Order' },
  { value: 'weights', label: 'Weights' },
] as const;

/** What is priced: another tool's calculation, or weights typed here. */
export function GoodsFields(): ReactNode {
  const sheet = useWorksheet(quoteModel);
  const kind = useWatch(sheet, ({ inputs }) => inputs.kind);
  return (
    <>
      <ChoiceField
        label="Quote for"
        options={KINDS}
        value={kind}
        onChange={(chosen) => sheet.update((inputs) => ({ ...inputs, kind: chosen }))}
      />
      {kind === 'section' && <LinkPanel title="Section" slot="section" model={calculatorModel} />}
      {kind === 'section' && <QuantityFields />}
      {kind === 'component' && <LinkPanel title="Component" slot="component" model={componentModel} />}
      {kind === 'order' && <LinkPanel title="Order plan" slot="order" model={orderModel} />}
      {kind === 'weights' && (
        <Panel>
          <Columns>
            <EntryField field="metalKg" label="Metal used" unit="kg" />
            <EntryField field="finishedKg" label="Finished weight" unit="kg" />
          </Columns>
          <Columns>
            <EntryField field="pieces" label="Pieces" inputMode="numeric" hint="For a price per piece" />
            <EntryField field="orderMetres" label="Total length" unit="m" hint="For a price per metre" />
          </Columns>
        </Panel>
      )}
    </>
  );
}
