import { formatCounted } from '@billetwise/core';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/patterns/confirm-sheet';
import { Button } from '@/components/ui/button';
import { useSyncStatus } from '@/providers/records';
import { useSession } from '@/providers/session';

/** It asks even with nothing unsent, as drafts go too and signing in again needs a signal. */
export function SignOutButton(): ReactNode {
  const { signOut } = useSession();
  const [asking, setAsking] = useState(false);
  const unsent = useSyncStatus(
    ({ unsent, unreadable }) => unsent + unreadable.filter(({ slot }) => slot.kind === 'change').length,
  );
  return (
    <>
      <Button label="Sign out" icon={LogOut} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        title={unsent > 0 ? `${formatCounted(unsent, 'change')} not synced` : 'Sign out?'}
        text={
          unsent > 0
            ? 'Signing out clears this phone, so what has not reached your account will be lost. To keep it, stay signed in until it syncs.'
            : 'Your saved work stays in your account. Its copy on this phone is cleared, along with any unsaved drafts.'
        }
        cancelLabel="Stay signed in"
        confirmLabel={unsent > 0 ? 'Sign out anyway' : 'Sign out'}
        onConfirm={() => void signOut()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
