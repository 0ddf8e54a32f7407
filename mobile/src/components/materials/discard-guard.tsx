import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/patterns/confirm-sheet';

/** Asks before the screen is left with unsaved changes, by whichever way out. */
export function DiscardGuard({ active }: { active: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      open={!!leaving}
      title="Discard your changes?"
      text="What you typed here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
