import { switchUnit, unitSchema } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Choices } from '@/components/ui/choices';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

export const UNIT_OPTIONS = unitSchema.options.map((value) => ({ value, label: value }));

export function UnitSwitch(): ReactNode {
  const sheet = useWorksheet();
  const unit = useWatch(sheet, ({ inputs }) => inputs.unit);
  return (
    <Choices
      snug
      label="Unit"
      options={UNIT_OPTIONS}
      value={unit}
      onChange={(chosen) => sheet.update((inputs) => switchUnit(inputs, chosen, sheet.model.sizeFields))}
    />
  );
}
