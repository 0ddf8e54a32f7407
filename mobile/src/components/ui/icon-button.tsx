import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import type { Tone } from '@/lib/theme';
import { Icon } from './icon';

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
}

export function IconButton({ label, icon, tone, className, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cx(
        'h-11 w-11 items-center justify-center rounded-control active:bg-pressed',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} tone={tone} />
    </Pressable>
  );
}
