import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { colors, type Tone } from '@/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

const button = cva('min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-control px-3 py-2', {
  variants: {
    variant: {
      primary: 'bg-action active:opacity-80',
      outline: 'border border-edge active:bg-pressed',
      ghost: 'active:bg-pressed',
      danger: 'border border-error active:bg-pressed',
    },
    off: { true: 'opacity-50' },
  },
});

const TONES = { primary: 'onAction', outline: 'ink', ghost: 'action', danger: 'error' } satisfies Record<string, Tone>;

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof TONES;
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({ label, variant = 'outline', icon, busy, disabled, className, ...props }: Props): ReactNode {
  const off = !!(disabled || busy);
  const tone = TONES[variant];
  return (
    <Pressable role="button" disabled={off} aria-busy={busy} className={button({ variant, off, className })} {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
