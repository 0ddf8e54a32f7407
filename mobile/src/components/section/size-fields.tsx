import { SHAPES, type SectionEntries } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Columns } from '@/components/patterns/columns';
import { EntryField } from '@/components/worksheet/entry-field';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

/** The outer sizes of the worksheet's shape. With `autoFocus`, the first takes the focus if it appears empty. */
export function SizeFields({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  const sheet = useWorksheet<SectionEntries>();
  const { id, fields } = SHAPES[useWatch(sheet, ({ inputs }) => inputs.shape)];
  if (fields.length === 0) return null;
  return (
    <Columns key={id}>
      {fields.map(({ name, label, optional }, place) => (
        <EntryField
          key={name}
          field={name}
          label={label}
          placeholder={optional ? '0' : undefined}
          autoFocus={autoFocus && place === 0 && !sheet.getState().inputs.rawEntries[name]}
        />
      ))}
    </Columns>
  );
}
