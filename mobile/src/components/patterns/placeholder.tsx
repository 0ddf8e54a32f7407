import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors } from '@/lib/theme';

interface Props {
  title: string;
  /** Without one, a spinner shows. */
  icon?: LucideIcon;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content is empty, loading or out of reach. */
export function Placeholder({ title, icon, text, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      {icon ? (
        <Icon icon={icon} tone="quiet" size={36} />
      ) : (
        <ActivityIndicator aria-label={title} size="large" color={colors.action} />
      )}
      <Text variant="heading" className="mt-1 text-center">
        {title}
      </Text>
      {text ? (
        <Text tone="quiet" className="max-w-96 text-center">
          {text}
        </Text>
      ) : null}
      {children ? <View className="mt-2 max-w-full flex-row flex-wrap justify-center gap-2">{children}</View> : null}
    </View>
  );
}
