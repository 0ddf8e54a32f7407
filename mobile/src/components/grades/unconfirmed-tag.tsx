import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tag } from '@/components/ui/tag';

export function UnconfirmedTag(): ReactNode {
  return (
    <View>
      <Tag label="not confirmed" tone="warning" />
    </View>
  );
}
