import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './chip';

interface Props<T> {
  /** The set's name for a screen reader. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  /** One row that scrolls sideways, in place of rows that share the width. */
  scroll?: boolean;
  /** For a set that shares a row. On a phone, options that may grow take the whole of it. */
  snug?: boolean;
  /** What scrolls ahead of the options. */
  leading?: ReactNode;
}

/** Exactly one of a few options. */
export function Choices<T>({ label, options, value, onChange, scroll, snug, leading }: Props<T>): ReactNode {
  const chips = (
    <View role="radiogroup" aria-label={label} className={cx('flex-row gap-2', !scroll && 'flex-wrap')}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          className={scroll || snug ? undefined : 'grow'}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      {leading}
      {chips}
    </ScrollView>
  );
}
