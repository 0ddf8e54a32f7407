import dayjs from 'dayjs';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { Button } from '@/components/ui/button';
import { exportData } from '@/lib/saved/export-data';
import { shareFile } from '@/lib/share/share-file';
import { useRecordStore } from '@/providers/records';
import { useUser } from '@/providers/session';

/** A weak signal must not keep users from their data. */
const SYNC_WAIT_MS = 8000;

export function ExportButton(): ReactNode {
  const user = useUser();
  const store = useRecordStore();
  const [busy, setBusy] = useState(false);

  async function exportAll(): Promise<void> {
    setBusy(true);
    try {
      await Promise.race([store.sync(), new Promise((resolve) => setTimeout(resolve, SYNC_WAIT_MS))]);
      const { running, trouble } = store.status.getState();
      const name = `billetwise-${dayjs().format('YYYY-MM-DD')}.json`;
      await shareFile({ name, mimeType: 'application/json', text: await exportData(user, store) });
      if (running || trouble) {
        toast.warning('Sync did not finish, so the file may lack recent work from your other phones.');
      }
    } catch {
      toast.error('The file could not be made. Check that this phone has free space, then try again.');
    }
    setBusy(false);
  }

  return <Button label="Export my data" icon={Download} busy={busy} onPress={() => void exportAll()} />;
}
