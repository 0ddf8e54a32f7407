import type { QuantityEntries } from '@billetwise/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Columns } from '@/components/patterns/columns';
import { Panel } from '@/components/ui/panel';
import { ChoiceField } from '@/components/worksheet/choice-field';
import { EntryField } from '@/components/worksheet/entry-field';
import { UnitSwitch } from '@/components/worksheet/unit-switch';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

const BASES = [
  { value: 'kg', label: 'Weight' },
  { value: 'metres', label: 'Metres' },
  { value: 'pieces', label: 'Pieces' },
] as const;

export function QuantityFields(): ReactNode {
  const sheet = useWorksheet<QuantityEntries>();
  const basis = useWatch(sheet, ({ inputs }) => inputs.basis);
  return (
    <Panel>
      <ChoiceField
        label="Ordered by"
        options={BASES}
        value={basis}
        onChange={(chosen) => sheet.update((inputs) => ({ ...inputs, basis: chosen }))}
      />
      {basis === 'kg' && <EntryField field="orderKg" label="Order weight" unit="kg" />}
      {basis === 'metres' && <EntryField field="orderMetres" label="Order length" unit="m" />}
      {basis === 'pieces' && (
        <>
          <Columns>
            <EntryField field="pieces" label="Pieces" inputMode="numeric" />
            <EntryField field="pieceLength" label="Piece length" />
          </Columns>
          <View className="self-end">
            <UnitSwitch />
          </View>
        </>
      )}
    </Panel>
  );
}
