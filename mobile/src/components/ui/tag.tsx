import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type Tone } from '@/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A state or a kind, in a word. */
export function Tag({ label, tone = 'quiet', icon }: Props): ReactNode {
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-control border px-1.5 py-0.5"
      style={{ borderColor: `${colors[tone]}40`, backgroundColor: `${colors[tone]}14` }}
    >
      {icon && <Icon icon={icon} tone={tone} size={12} />}
      <Text variant="small" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
