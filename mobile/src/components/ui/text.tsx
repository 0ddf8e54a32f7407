import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const text = cva('', {
  variants: {
    variant: {
      label: 'font-strong text-label uppercase tracking-wider',
      small: 'font-sans text-small',
      body: 'font-sans text-body',
      strong: 'font-strong text-body',
      field: 'font-sans text-field',
      heading: 'font-strong text-field',
      title: 'font-strong text-title',
      monoSmall: 'font-mono text-small',
      mono: 'font-mono text-body',
      monoLarge: 'font-mono text-title',
      figure: 'font-mono text-figure',
    },
    tone: {
      ink: 'text-ink',
      quiet: 'text-quiet',
      action: 'text-action',
      onAction: 'text-onAction',
      met: 'text-met',
      warning: 'text-warning',
      error: 'text-error',
      brass: 'text-brass',
      copper: 'text-copper',
    },
  },
});

export function Text({
  variant = 'body',
  tone,
  className,
  ...props
}: TextProps & VariantProps<typeof text>): ReactNode {
  const usual = variant === 'label' || variant === 'small' ? 'quiet' : 'ink';
  return <NativeText className={text({ variant, tone: tone ?? usual, className })} {...props} />;
}
