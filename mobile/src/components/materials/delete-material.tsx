import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { ConfirmSheet } from '@/components/patterns/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import type { Opened } from '@/lib/store';
import { useMaterialStore } from '@/providers/records';

export function DeleteMaterial({ id, name }: { id: string; name: string }): ReactNode {
  const materials = useMaterialStore();
  const [asked, setAsked] = useState<{ opened: Opened; error?: string }>();

  function ask(): void {
    const opened = materials.open(id);
    setAsked(opened && { opened });
  }

  async function remove(opened: Opened): Promise<void> {
    const result = await materials.remove(opened);
    setAsked(result.ok ? undefined : { opened, error: result.message });
    if (result.ok) toast(`Deleted “${opened.name}”`);
  }

  return (
    <>
      <IconButton label={`Delete ${name}`} icon={Trash} tone="quiet" onPress={ask} />
      {asked && (
        <ConfirmSheet
          open
          title={`Delete “${asked.opened.name}”?`}
          text="It goes from every phone on your account. Saved calculations that use it keep their numbers."
          confirmLabel="Delete"
          error={asked.error}
          onConfirm={() => void remove(asked.opened)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
