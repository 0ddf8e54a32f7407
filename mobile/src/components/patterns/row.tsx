import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useTextWidth } from '@/hooks/use-text-width';

interface Props {
  title: string;
  detail?: string;
  onPress: () => void;
  chosen?: boolean;
  leading?: ReactNode;
  /** Shown at the right, inside the pressed area. */
  trailing?: ReactNode;
  /** Controls of their own, beside the pressed area or, in large text, under it. */
  actions?: ReactNode;
  /** More lines under the title. */
  children?: ReactNode;
}

/** One line of a list or a menu. */
export function Row({ title, detail, onPress, chosen, leading, trailing, actions, children }: Props): ReactNode {
  return (
    <View className={cx('flex-row flex-wrap items-center justify-end border-b border-hairline', chosen && 'bg-chosen')}>
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-13 shrink grow flex-row items-center gap-3 px-4 py-2 active:bg-pressed"
        style={{ flexBasis: useTextWidth(150) }}
      >
        {leading ? <View aria-hidden>{leading}</View> : null}
        <View className="flex-1 gap-0.5">
          <Text variant="strong" tone={chosen ? 'action' : 'ink'} numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text variant="small" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </Pressable>
      {actions ? <View className="flex-row items-center pr-1">{actions}</View> : null}
    </View>
  );
}
