import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Placeholder } from '@/components/patterns/placeholder';
import { Button } from '@/components/ui/button';
import { switchTo } from '@/lib/navigation';
import { useRecordStore, useSyncStatus } from '@/providers/records';

/** An empty list means that nothing is saved only once this phone has heard from the server. */
export function NothingSaved(): ReactNode {
  const store = useRecordStore();
  const { fetched, trouble } = useSyncStatus(({ fetched, trouble }) => ({ fetched, trouble }));
  if (fetched) {
    return (
      <Placeholder
        icon={Bookmark}
        title="No saved calculations yet"
        text="Tap Save in any tool. Your work is kept on this phone, signal or not, and syncs to your account."
      >
        <Button label="Open Calculator" variant="primary" onPress={() => switchTo('Calculator')} />
      </Placeholder>
    );
  }
  if (!trouble) return <Placeholder title="Fetching your saved work" />;
  return (
    <Placeholder icon={CloudOff} title="Your saved work is not on this phone yet" text={trouble.message}>
      <Button label="Try again" onPress={() => void store.sync()} />
    </Placeholder>
  );
}
