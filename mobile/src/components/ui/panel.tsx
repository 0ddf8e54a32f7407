import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface Props {
  title?: string;
  /** A control at the right of the title. */
  action?: ReactNode;
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  className?: string;
  children: ReactNode;
}

export function Panel({ title, action, flush, className, children }: Props): ReactNode {
  return (
    <View className={cx('overflow-hidden rounded-panel border border-hairline bg-panel', className)}>
      {title ? (
        <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2 border-b border-hairline px-3 py-1.5">
          <Text variant="strong" role="heading" aria-level={2} className="shrink">
            {title}
          </Text>
          {action}
        </View>
      ) : null}
      <View className={flush ? undefined : 'gap-3 p-3'}>{children}</View>
    </View>
  );
}
