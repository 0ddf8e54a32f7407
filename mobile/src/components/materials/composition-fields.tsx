import type { MaterialForm } from '@billetwise/core';
import { useState, type ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { AddElement } from '@/components/grades/add-element';
import { Columns } from '@/components/patterns/columns';
import { Checkbox } from '@/components/ui/checkbox';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { FormField } from './form-field';
import { FormItem } from './form-item';

interface LimitProps {
  index: number;
  row: MaterialForm['composition'][number];
  showPartners: boolean;
  onRemove: () => void;
}

function LimitFields({
  index,
  row: { element, includes, minIncludes },
  showPartners,
  onRemove,
}: LimitProps): ReactNode {
  const at = `composition.${index}` as const;
  const { field, fieldState } = useController<MaterialForm, `${typeof at}.isRemainder`>({ name: `${at}.isRemainder` });

  const remainder = (
    <Checkbox label="Remainder" name={`Remainder: ${element}`} checked={field.value} onChange={field.onChange} />
  );
  return (
    <FormItem title={element} aside={remainder} onRemove={onRemove}>
      {!field.value && (
        <Columns>
          <FormField hideLabel name={`${at}.min`} label={`${element} min`} unit="% min" />
          <FormField hideLabel name={`${at}.max`} label={`${element} max`} unit="% max" />
        </Columns>
      )}
      {showPartners || includes || minIncludes ? (
        <Columns>
          <FormField name={`${at}.includes`} label={`${element} includes`} />
          {!field.value && <FormField name={`${at}.minIncludes`} label={`${element} min includes`} />}
        </Columns>
      ) : null}
      {fieldState.error && (
        <Text role="alert" variant="small" tone="error">
          {fieldState.error.message}
        </Text>
      )}
    </FormItem>
  );
}

function Confirmation(): ReactNode {
  const { field, formState } = useController<MaterialForm, 'compositionConfirmed'>({ name: 'compositionConfirmed' });
  if (formState.defaultValues?.compositionConfirmed) return null;
  return (
    <Checkbox
      label="I have confirmed these limits. The library has not."
      checked={field.value}
      onChange={field.onChange}
    />
  );
}

export function CompositionFields(): ReactNode {
  const { fields, append, remove } = useFieldArray<MaterialForm, 'composition'>({ name: 'composition' });
  const [showPartners, setShowPartners] = useState(false);
  return (
    <Panel title="Composition">
      {fields.length === 0 && (
        <Text tone="quiet">Optional. With limits, the Grade Finder checks readings against it.</Text>
      )}
      {fields.map((row, index) => (
        <LimitFields key={row.id} index={index} row={row} showPartners={showPartners} onRemove={() => remove(index)} />
      ))}
      <AddElement
        listed={fields.map(({ element }) => element)}
        onAdd={(element) =>
          append(
            { element, min: '', max: '', isRemainder: false, includes: '', minIncludes: '' },
            { shouldFocus: false },
          )
        }
      />
      {fields.length > 0 && (
        <Checkbox
          label="Let limits include other elements, as in Cu + Ag"
          checked={showPartners}
          onChange={setShowPartners}
        />
      )}
      <Confirmation />
    </Panel>
  );
}
