import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors, type Tone } from '@/lib/theme';

interface Props {
  label: string;
  /** The label is the tile's subject, not a caption over a figure. */
  titled?: boolean;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
  children: ReactNode;
}

export function Tile({ label, titled, icon, tone, onPress, children }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="grow overflow-hidden rounded-panel border border-hairline bg-panel active:bg-pressed"
    >
      <View className="min-h-21 grow justify-between gap-1 p-3">
        <View className="flex-row justify-between gap-2">
          <Text variant={titled ? 'strong' : 'label'} className="flex-1">
            {label}
          </Text>
          <Icon icon={icon} tone={tone} size={titled ? 22 : 16} />
        </View>
        <View>{children}</View>
      </View>
      <View className="h-1" style={{ backgroundColor: colors[tone] }} />
    </Pressable>
  );
}
