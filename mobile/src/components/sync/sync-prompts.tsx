import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { ConfirmSheet } from '@/components/patterns/confirm-sheet';
import { Sheet } from '@/components/patterns/sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useRecordStore, useSyncStatus } from '@/providers/records';

/** Offers to move or erase the work of a deleted account that had this number. If closed, it asks at the next start. */
export function SyncPrompts(): ReactNode {
  const store = useRecordStore();
  const found = useSyncStatus(({ earlierAccounts }) => earlierAccounts.length > 0);
  const [step, setStep] = useState<'offer' | 'confirm' | 'working' | 'later'>('offer');
  if (!found) return null;

  function settle(choice: 'move' | 'erase'): void {
    setStep('working');
    store.settleEarlierWork(choice).then(
      () => toast.success(choice === 'move' ? 'Your earlier work is now in this account' : 'Earlier work erased'),
      () => {
        toast.error('This phone’s storage is full. Nothing is lost: free some space, then try again.');
        setStep('offer');
      },
    );
  }

  return (
    <>
      <Sheet
        open={step === 'offer' || step === 'working'}
        title="Work from your earlier account"
        onClose={() => setStep('later')}
      >
        <Text>
          The account that this number had before no longer exists, but its saved work and drafts are still on this
          phone.
        </Text>
        <Button
          label="Move into this account"
          variant="primary"
          busy={step === 'working'}
          onPress={() => settle('move')}
        />
        <Button label="Erase from this phone" disabled={step === 'working'} onPress={() => setStep('confirm')} />
      </Sheet>
      <ConfirmSheet
        open={step === 'confirm'}
        title="Erase the earlier work?"
        text="This phone may hold its only copy. This cannot be undone."
        confirmLabel="Erase"
        onConfirm={() => settle('erase')}
        onClose={() => setStep('offer')}
      />
    </>
  );
}
