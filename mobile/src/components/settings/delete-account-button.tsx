import { formatCounted } from '@billetwise/core';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/patterns/confirm-sheet';
import { Button } from '@/components/ui/button';
import { useCalculations, useMaterials } from '@/providers/records';
import { useSession } from '@/providers/session';

export function DeleteAccountButton(): ReactNode {
  const { deleteAccount } = useSession();
  const [attempt, setAttempt] = useState<{ busy?: boolean; error?: string }>();
  const work = `${formatCounted(useCalculations().length, 'calculation')} and ${formatCounted(useMaterials().length, 'material')}`;

  async function confirm(): Promise<void> {
    setAttempt({ busy: true });
    const failure = await deleteAccount();
    if (failure) setAttempt({ error: failure.message });
  }

  return (
    <>
      <Button label="Delete my account and data" variant="danger" onPress={() => setAttempt({})} />
      <ConfirmSheet
        {...attempt}
        open={!!attempt}
        title="Delete your account?"
        text={`Your account, with ${work}, will be erased from the server and from this phone. This cannot be undone.`}
        confirmLabel="Delete everything"
        onConfirm={() => void confirm()}
        onClose={() => setAttempt(undefined)}
      />
    </>
  );
}
