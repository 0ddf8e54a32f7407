import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface Props {
  label: string;
  value: string;
  aside?: string;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerButton({ label, value, aside, onPress }: Props): ReactNode {
  return (
    <View className="gap-1">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={`${label}: ${value} ${aside ?? ''}`.trim()}
        onPress={onPress}
        className="min-h-11.5 flex-row items-center gap-2 rounded-control border border-edge bg-page py-2 pl-3 pr-2 active:bg-pressed"
      >
        <Text variant="field" numberOfLines={1} className="flex-1">
          {value}
        </Text>
        {aside ? (
          <Text variant="mono" tone="quiet">
            {aside}
          </Text>
        ) : null}
        <Icon icon={ChevronDown} tone="quiet" />
      </Pressable>
    </View>
  );
}
