import { quoteModel } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Columns } from '@/components/patterns/columns';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { ChoiceField } from '@/components/worksheet/choice-field';
import { EntryField } from '@/components/worksheet/entry-field';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { CurrencyField } from './currency-field';

const PER = [
  { value: 'kg', label: 'kg' },
  { value: 'piece', label: 'piece' },
] as const;

export function RateFields(): ReactNode {
  const sheet = useWorksheet(quoteModel);
  const per = useWatch(sheet, ({ inputs }) => inputs.conversionPer);
  return (
    <Panel title="Rates" action={<Text variant="small">Kept for the next quote</Text>}>
      <Columns>
        <EntryField field="metalPrice" label="Metal price" unit="/kg" />
        <EntryField field="scrapPrice" label="Scrap price" unit="/kg" placeholder="0" />
      </Columns>
      <Columns>
        <EntryField field="conversion" label="Conversion cost" unit={`/${per}`} placeholder="0" />
        <ChoiceField
          label="Conversion per"
          options={PER}
          value={per}
          onChange={(conversionPer) => sheet.update((inputs) => ({ ...inputs, conversionPer }))}
        />
      </Columns>
      <Columns least={84}>
        <EntryField field="margin" label="Margin" unit="%" placeholder="0" hint="Of the price" />
        <EntryField field="tax" label="Tax" unit="%" placeholder="0" />
        <CurrencyField />
      </Columns>
    </Panel>
  );
}
