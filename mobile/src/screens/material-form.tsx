import {
  materialFormOf,
  materialFormSchema,
  type Alloy,
  type MaterialFields,
  type MaterialForm,
} from '@billetwise/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import { toast } from 'sonner-native';
import { FAMILY_OPTIONS } from '@/components/grades/library-filters';
import { CompositionFields } from '@/components/materials/composition-fields';
import { DiscardGuard } from '@/components/materials/discard-guard';
import { firstMessage, FormChoice, FormField } from '@/components/materials/form-field';
import { OptionalFields, type Refusal } from '@/components/materials/optional-fields';
import { Page } from '@/components/patterns/page';
import { ScrollBody } from '@/components/patterns/scroll-body';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { goBack, type ScreenProps } from '@/lib/navigation';
import { copyName } from '@/lib/store';
import { useGrades } from '@/providers/grades';
import { useMaterialStore } from '@/providers/records';

const FAMILIES = [...FAMILY_OPTIONS, { value: '', label: 'Other' }];

export default function MaterialFormScreen({ route: { params } }: ScreenProps<'MaterialForm'>): ReactNode {
  const { alloys } = useGrades();
  const materials = useMaterialStore();
  // A sync while the form is open must not change what the user started from.
  const [opened] = useState(() => (params?.id ? materials.open(params.id) : undefined));
  const [source] = useState((): Alloy | undefined => {
    const found = alloys.find(({ id }) => id === (params?.id ?? params?.copyOf));
    return found && params?.copyOf ? { ...found, designation: copyName(found.designation, 'copy') } : found;
  });
  const form = useForm({
    defaultValues: materialFormOf(source),
    resolver: zodResolver(materialFormSchema(source)),
    mode: 'onTouched',
  });
  const [refusal, setRefusal] = useState<Refusal>({ names: [], attempt: 0 });
  const [saved, setSaved] = useState(false);
  // A double tap must not make two materials.
  const saving = useRef(false);

  // Leaves only after the render that lowers the guard.
  useEffect(() => (saved ? goBack() : undefined), [saved]);

  async function save(fields: MaterialFields): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    const result = await (opened ? materials.update(opened, fields) : materials.create(fields));
    saving.current = result.ok;
    setSaved(result.ok);
    if (result.ok) toast.success(`Saved “${fields.designation}” in My Materials`, { id: 'material' });
    else toast.error(result.message, { id: 'material' });
  }

  function refuse(errors: FieldErrors<MaterialForm>): void {
    setRefusal({ names: Object.keys(errors), attempt: refusal.attempt + 1 });
    toast.error(`Not saved. ${firstMessage(errors)}`, { id: 'material' });
  }

  return (
    <Page
      title={opened ? 'Edit material' : 'New material'}
      actions={<Button label="Save" variant="primary" onPress={() => void form.handleSubmit(save, refuse)()} />}
    >
      <FormProvider {...form}>
        <ScrollBody>
          <Panel>
            <FormField name="designation" label="Name" />
            <FormField name="density" label="Density" unit="g/cm³" hint="Only a name and a density are needed." />
            <FormChoice name="family" label="Family" options={FAMILIES} />
          </Panel>
          <CompositionFields />
          <OptionalFields refusal={refusal} />
        </ScrollBody>
      </FormProvider>
      <DiscardGuard active={form.formState.isDirty && !saved} />
    </Page>
  );
}
