import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/patterns/confirm-sheet';
import { NameField } from '@/components/patterns/name-field';
import { Row } from '@/components/patterns/row';
import { Sheet } from '@/components/patterns/sheet';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { copyName, type Opened } from '@/lib/store';
import { useCalculationStore } from '@/providers/records';
import { report } from './report';

interface Props {
  opened: Opened;
  onClose: () => void;
}

function RenameForm({ opened, onClose }: Props): ReactNode {
  const calculations = useCalculationStore();
  const [name, setName] = useState(opened.name);
  const [error, setError] = useState<string>();

  async function rename(): Promise<void> {
    const result = await calculations.update(opened, { name });
    if (result.ok) onClose();
    else setError(result.message);
  }

  return (
    <>
      <NameField value={name} onChangeText={setName} error={error} onSubmitEditing={() => void rename()} />
      <Button label="Rename" variant="primary" onPress={() => void rename()} />
    </>
  );
}

/** Rename, duplicate and delete, for one saved calculation. */
export function SavedActions({ opened, onClose }: Props): ReactNode {
  const calculations = useCalculationStore();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  function duplicate(): void {
    const original = calculations.get(opened.id);
    const name = copyName(opened.name, 'copy');
    if (original) void report(calculations.create({ ...original, name, favourite: false }), `Saved “${name}”`);
    onClose();
  }

  function remove(): void {
    void report(calculations.remove(opened), `Deleted “${opened.name}”`);
    onClose();
  }

  return (
    <>
      <Sheet open={step === 'menu'} title={opened.name} onClose={onClose}>
        <View className="-mx-4 border-t border-hairline">
          <Row title="Rename" leading={<Icon icon={Pencil} />} onPress={() => setStep('rename')} />
          <Row title="Duplicate" leading={<Icon icon={Copy} />} onPress={duplicate} />
          <Row title="Delete" leading={<Icon icon={Trash} tone="error" />} onPress={() => setStep('delete')} />
        </View>
      </Sheet>
      <Sheet open={step === 'rename'} title="Rename calculation" onClose={onClose}>
        <RenameForm opened={opened} onClose={onClose} />
      </Sheet>
      <ConfirmSheet
        open={step === 'delete'}
        title="Delete this calculation?"
        text={`“${opened.name}” will be deleted from your account and all your phones. This cannot be undone.`}
        confirmLabel="Delete"
        onConfirm={remove}
        onClose={onClose}
      />
    </>
  );
}
