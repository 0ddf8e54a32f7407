import { setEntry, UNIT_MARK, type Entries } from '@billetwise/core';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { NumberField, type NumberFieldProps } from '@/components/patterns/number-field';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { useIndexedField } from './field-index';

interface Props<I> extends Omit<NumberFieldProps, 'value' | 'onChangeText' | 'error' | 'fractions'> {
  /** Its key in `rawEntries`. One of the model's `sizeFields` is in the worksheet's unit. */
  field: string;
  /** For a field that another one fills. */
  read?: (inputs: I) => string;
  /** For a field whose text changes others too. */
  write?: (inputs: I, field: string, text: string) => I;
}

/** A field of the worksheet, with its refusal beside it. */
export function EntryField<I extends Entries>({ field, read, write = setEntry, ...props }: Props<I>): ReactNode {
  const sheet = useWorksheet<I>();
  const [text, problem, unit] = useWatch(
    sheet,
    ({ inputs, outcome }) =>
      [
        read ? read(inputs) : inputs.rawEntries[field],
        outcome.problems[field],
        sheet.model.sizeFields.includes(field) ? inputs.unit : undefined,
      ] as const,
  );
  return (
    <NumberField
      ref={useIndexedField(field, props['aria-label'] ?? props.label)}
      value={text ?? ''}
      error={problem}
      unit={unit && UNIT_MARK[unit]}
      fractions={unit === 'inch'}
      onChangeText={(typed) => sheet.update((inputs) => write(inputs, field, typed))}
      onFocus={() => sheet.focus(field)}
      onBlur={() => {
        if (sheet.getState().focusedField === field) sheet.focus(undefined);
        if (problem) toast.error(`${problem.split(':')[0]}: check ${props.label}`, { id: 'entry' });
      }}
      {...props}
    />
  );
}
