import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Columns } from './columns';
import { Notice } from './notice';
import { Sheet } from './sheet';

interface Props {
  open: boolean;
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  busy?: boolean;
  error?: string;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  busy,
  error,
  ...sheet
}: Props): ReactNode {
  return (
    <Sheet {...sheet}>
      <Text>{text}</Text>
      {error ? <Notice tone="error" text={error} /> : null}
      <Columns>
        <Button label={cancelLabel} onPress={sheet.onClose} />
        <Button label={confirmLabel} variant="danger" busy={busy} onPress={onConfirm} />
      </Columns>
    </Sheet>
  );
}
