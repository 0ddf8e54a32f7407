import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Tag } from '@/components/ui/tag';
import type { SavedMaterial } from '@/lib/store';

/** Marks a record that the server does not have yet. */
export function SyncTag({ sync }: { sync?: SavedMaterial['sync'] }): ReactNode {
  if (sync === 'pending') return <Tag label="Pending" tone="warning" icon={Clock} />;
  return sync === 'refused' && <Tag label="Not synced" tone="error" icon={CircleAlert} />;
}
