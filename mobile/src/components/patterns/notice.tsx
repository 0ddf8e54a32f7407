import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { colors } from '@/lib/theme';

const ICONS = { action: Info, met: CircleCheck, warning: TriangleAlert, error: CircleAlert };

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  /** What to do about it. */
  children?: ReactNode;
}

export function Notice({ text, tone = 'action', children }: Props): ReactNode {
  useAnnouncement(tone === 'error' ? text : undefined);
  return (
    <View
      className="gap-3 rounded-panel border p-3"
      style={{ borderColor: `${colors[tone]}55`, backgroundColor: `${colors[tone]}12` }}
    >
      <View className="flex-row gap-2">
        <Icon icon={ICONS[tone]} tone={tone} />
        <Text role={tone === 'error' ? 'alert' : 'status'} tone={tone} className="flex-1">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
