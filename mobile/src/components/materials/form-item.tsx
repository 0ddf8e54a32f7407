import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

interface Props {
  title: string;
  /** A control beside the title. */
  aside?: ReactNode;
  onRemove: () => void;
  children: ReactNode;
}

/** One entry of a list in the material form. */
export function FormItem({ title, aside, onRemove, children }: Props): ReactNode {
  return (
    <View role="group" aria-label={title} className="-mt-2 gap-1 border-b border-hairline pb-3">
      <View className="flex-row flex-wrap items-center justify-end">
        <Text variant="heading" className="grow">
          {title}
        </Text>
        {aside}
        <IconButton label={`Remove ${title}`} icon={X} tone="quiet" className="-mr-2" onPress={onRemove} />
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
