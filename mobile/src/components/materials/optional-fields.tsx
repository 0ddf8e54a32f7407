import type { MaterialForm } from '@billetwise/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { STANDARD_OPTIONS } from '@/components/grades/library-filters';
import { Columns } from '@/components/patterns/columns';
import { Fold } from '@/components/patterns/fold';
import { Button } from '@/components/ui/button';
import { FormChoice, FormField } from './form-field';
import { FormItem } from './form-item';

const FORMS = [
  { value: 'wrought', label: 'Wrought' },
  { value: 'cast', label: 'Cast' },
  { value: '', label: 'Not given' },
];

function TotalsFields(): ReactNode {
  const { fields, append, remove } = useFieldArray<MaterialForm, 'sumLimits'>({ name: 'sumLimits' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <FormItem key={id} title={`Sum ${index + 1}`} onRemove={() => remove(index)}>
          <FormField name={`sumLimits.${index}.elements`} label="Elements" hint="As in Fe + Sn" />
          <Columns>
            <FormField name={`sumLimits.${index}.min`} label="Min" unit="%" />
            <FormField name={`sumLimits.${index}.max`} label="Max" unit="%" />
          </Columns>
        </FormItem>
      ))}
      <Button label="Add a limit on a sum" icon={Plus} onPress={() => append({ elements: '', min: '', max: '' })} />
      <Columns>
        <FormField name="othersMax" label="Others max" unit="%" hint="All unlisted elements" />
        <FormField name="othersExclude" label="Not counting" hint="As in Ag, O" />
      </Columns>
    </>
  );
}

function EquivalentFields(): ReactNode {
  const { fields, append, remove } = useFieldArray<MaterialForm, 'equivalents'>({ name: 'equivalents' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <FormItem key={id} title={`Equivalent ${index + 1}`} onRemove={() => remove(index)}>
          <FormField name={`equivalents.${index}.designation`} label="Designation" autoCapitalize="characters" />
          <FormChoice name={`equivalents.${index}.standard`} label="In standard" options={STANDARD_OPTIONS} />
        </FormItem>
      ))}
      <Button label="Add equivalent" icon={Plus} onPress={() => append({ standard: 'EN', designation: '' })} />
    </>
  );
}

const GROUPS: { title: string; hint: string; names: (keyof MaterialForm)[]; fields: ReactNode }[] = [
  {
    title: 'Limits on totals',
    hint: 'Sums such as Fe + Sn, and other elements',
    names: ['sumLimits', 'othersMax', 'othersExclude'],
    fields: <TotalsFields />,
  },
  {
    title: 'Properties',
    hint: 'Temperatures, strength and hardness',
    names: ['liquidusC', 'extrusionTempC', 'annealTempC', 'tensileMPa', 'hardness'],
    fields: (
      <>
        <Columns>
          <FormField name="liquidusC" label="Liquidus" unit="°C" />
          <FormField name="extrusionTempC" label="Extrusion" unit="°C" />
        </Columns>
        <Columns>
          <FormField name="annealTempC.min" label="Annealing min" unit="°C" />
          <FormField name="annealTempC.max" label="Annealing max" unit="°C" />
        </Columns>
        <Columns>
          <FormField name="tensileMPa.min" label="Tensile min" unit="MPa" />
          <FormField name="tensileMPa.max" label="Tensile max" unit="MPa" />
        </Columns>
        <FormField name="hardness" label="Hardness" hint="With its scale, as in HV 90-150" />
      </>
    ),
  },
  { title: 'Equivalents', hint: 'The nearest standard grades', names: ['equivalents'], fields: <EquivalentFields /> },
  {
    title: 'Description',
    hint: 'Standard, other names and notes',
    names: ['name', 'aliases', 'group', 'note', 'caution'],
    fields: (
      <>
        <FormField name="name" label="Full name" />
        <FormField name="aliases" label="Also called" hint="Separate names with commas" />
        <FormField name="group" label="Kind" hint="As in leaded brass" />
        <FormChoice name="standard" label="Standard" options={[...STANDARD_OPTIONS, { value: '', label: 'None' }]} />
        <FormChoice name="form" label="Form" options={FORMS} />
        <FormField multiline name="note" label="Note" />
        <FormField multiline name="caution" label="Caution" hint="Shown with its result in the Grade Finder" />
      </>
    ),
  },
];

/** The names of the fields that stopped the last save. Their groups open, again on each `attempt`. */
export interface Refusal {
  names: string[];
  attempt: number;
}

export function OptionalFields({ refusal }: { refusal: Refusal }): ReactNode {
  return GROUPS.map(({ title, hint, names, fields }) => {
    const refused = names.some((name) => refusal.names.includes(name));
    return (
      <Fold key={title + (refused ? refusal.attempt : '')} title={title} hint={hint} startOpen={refused}>
        {fields}
      </Fold>
    );
  });
}
