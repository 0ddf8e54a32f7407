import { cx } from 'class-variance-authority';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Input, type InputProps } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

export interface FieldProps extends InputProps {
  label: string;
  /** Keeps the label for screen readers alone, where a row or column already names the field. */
  hideLabel?: boolean;
  unit?: string;
  error?: string;
  hint?: string;
}

const Label = memo(function Label({ text }: { text: string }): ReactNode {
  return (
    <Text aria-hidden variant="label">
      {text}
    </Text>
  );
});

const UnitMark = memo(function UnitMark({ text }: { text: string }): ReactNode {
  return (
    <Text variant="small" className="pr-3">
      {text}
    </Text>
  );
});

export function Field({ label, hideLabel, unit, error, hint, className, ...input }: FieldProps): ReactNode {
  useAnnouncement(error);
  return (
    <View className={cx('gap-1', className)}>
      {!hideLabel && <Label text={label} />}
      <Input aria-label={label} invalid={!!error} trailing={unit ? <UnitMark text={unit} /> : null} {...input} />
      {error ? (
        <Text role="alert" variant="small" tone="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </View>
  );
}
