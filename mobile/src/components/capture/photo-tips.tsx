import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function PhotoTips({ tips }: { tips: string[] }): ReactNode {
  return (
    <View role="list" aria-label="For a good photo" className="gap-1">
      {tips.map((tip) => (
        <View key={tip} role="listitem" className="flex-row gap-2">
          <Icon icon={Check} tone="quiet" size={16} />
          <Text variant="small" className="flex-1">
            {tip}
          </Text>
        </View>
      ))}
    </View>
  );
}
