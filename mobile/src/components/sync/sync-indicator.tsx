import { cx } from 'class-variance-authority';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { toast } from 'sonner-native';
import { Sheet } from '@/components/patterns/sheet';
import { Text } from '@/components/ui/text';
import { describeStatus } from '@/lib/store';
import { useSyncStatus } from '@/providers/records';
import { SyncDetails } from './sync-details';
import { SyncIcon } from './sync-icon';

const MOST_ON_BADGE = 99;

export function SyncIndicator(): ReactNode {
  const { state, title, count } = useSyncStatus(describeStatus);
  const [open, setOpen] = useState(false);

  function show(): void {
    // A toast about a refusal would cover its Retry button.
    toast.dismiss();
    setOpen(true);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Sync: ${title}`}
        onPress={show}
        className="h-11 w-11 items-center justify-center rounded-control active:bg-pressed"
      >
        <SyncIcon state={state} />
        {count > 0 && (
          <View
            aria-hidden
            className={cx(
              'absolute right-0 top-0.5 min-w-4 items-center rounded-full px-1',
              state === 'attention' ? 'bg-error' : 'bg-warning',
            )}
          >
            <Text variant="label" tone="onAction" maxFontSizeMultiplier={1.2}>
              {count > MOST_ON_BADGE ? `${MOST_ON_BADGE}+` : count}
            </Text>
          </View>
        )}
      </Pressable>
      <Sheet open={open} title="Sync" onClose={() => setOpen(false)}>
        <SyncDetails />
      </Sheet>
    </>
  );
}
