import { toSavedForm } from '@billetwise/core';
import { useRef, useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { Columns } from '@/components/patterns/columns';
import { NameField } from '@/components/patterns/name-field';
import { Button } from '@/components/ui/button';
import { useWorksheet } from '@/hooks/use-worksheet';
import type { Opened } from '@/lib/store';
import { useCalculationStore } from '@/providers/records';

interface Props {
  suggestedName: string;
  /** The saved calculation that "Update" would change. */
  original?: Opened;
  onSaved: () => void;
}

export function SaveForm({ suggestedName, original, onSaved }: Props): ReactNode {
  const sheet = useWorksheet();
  const calculations = useCalculationStore();
  const [name, setName] = useState(suggestedName);
  const [error, setError] = useState<string>();
  // A double tap must not make two records.
  const saving = useRef(false);

  async function save(over: Opened | undefined): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    const fields = { ...toSavedForm(sheet.model, sheet.getState().inputs), name: name.trim() };
    const result = await (over
      ? calculations.update(over, fields)
      : calculations.create({ ...fields, favourite: false }));
    if (!result.ok) {
      saving.current = false;
      return setError(result.message);
    }
    sheet.markSaved(result.opened);
    toast.success(`${over ? 'Updated' : 'Saved'} “${result.opened.name}”`);
    onSaved();
  }

  return (
    <>
      <NameField
        value={name}
        onChangeText={setName}
        error={error}
        onSubmitEditing={() => void (original ?? save(undefined))}
      />
      {original ? (
        <Columns>
          <Button label="Save as new" onPress={() => void save(undefined)} />
          <Button label="Update" variant="primary" onPress={() => void save(original)} />
        </Columns>
      ) : (
        <Button label="Save" variant="primary" onPress={() => void save(undefined)} />
      )}
    </>
  );
}
