import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { describeStatus } from '@/lib/store';
import { useRecordStore, useSyncStatus } from '@/providers/records';
import { SetAside } from './set-aside';
import { SyncIcon } from './sync-icon';

/** The sync state, and whatever is waiting for the user's decision. */
export function SyncDetails(): ReactNode {
  const store = useRecordStore();
  const { state, title, text } = useSyncStatus(describeStatus);
  const [syncing, setSyncing] = useState(false);

  async function syncNow(): Promise<void> {
    setSyncing(true);
    await store.sync();
    setSyncing(false);
  }

  return (
    <>
      <View role="status" className="flex-row gap-3">
        <SyncIcon state={state} size={28} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          <Text tone="quiet">{text}</Text>
        </View>
      </View>
      <SetAside />
      <Button label="Sync now" icon={RefreshCw} busy={syncing} onPress={() => void syncNow()} />
    </>
  );
}
