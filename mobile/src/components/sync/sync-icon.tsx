import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import type { SyncReport } from '@/lib/store';

const LOOKS = {
  synced: { icon: CloudCheck, tone: 'met' },
  pending: { icon: CloudSync, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'warning' },
  attention: { icon: CloudAlert, tone: 'error' },
} as const;

export function SyncIcon({ state, size }: { state: SyncReport['state']; size?: number }): ReactNode {
  return <Icon {...LOOKS[state]} size={size} />;
}
