import type { MaterialForm } from '@billetwise/core';
import type { ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { Field, type FieldProps } from '@/components/patterns/field';
import { NumberField } from '@/components/patterns/number-field';
import { ChoiceField } from '@/components/worksheet/choice-field';

type TextPath = FieldPathByValue<MaterialForm, string>;

/** A field of the material form. One with a unit takes a number. */
export function FormField({ name, ...props }: FieldProps & { name: TextPath }): ReactNode {
  // The two ends of a range are refused together, so typing in one checks the other again.
  const otherEnd = name.replace(/\.(min|max)$/, (end) => (end === '.min' ? '.max' : '.min')) as TextPath;
  const { field, fieldState } = useController<MaterialForm, TextPath>({
    name,
    rules: otherEnd === name ? undefined : { deps: otherEnd },
  });
  const Box = props.unit ? NumberField : Field;
  return (
    <Box
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={firstMessage(fieldState.error)}
      {...props}
    />
  );
}

/** A list typed in one field has its errors under each item. */
export function firstMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || !error) return undefined;
  return 'message' in error ? String(error.message) : Object.values(error).map(firstMessage).find(Boolean);
}

interface ChoiceProps {
  name: TextPath;
  label: string;
  options: readonly { value: string; label: string }[];
}

export function FormChoice({ name, label, options }: ChoiceProps): ReactNode {
  const { field } = useController<MaterialForm, TextPath>({ name });
  return <ChoiceField label={label} options={options} value={field.value} onChange={field.onChange} />;
}
