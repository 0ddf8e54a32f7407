import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text } from './text';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** One of a set, or a switch of its own. */
  role?: 'radio' | 'checkbox';
  leading?: ReactNode;
  className?: string;
}

export function Chip({ label, chosen, onPress, role = 'checkbox', leading, className }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      className={cx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-control border px-3 active:bg-pressed',
        chosen ? 'border-action bg-chosen' : 'border-hairline',
        className,
      )}
    >
      {leading}
      <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? 'action' : 'ink'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
