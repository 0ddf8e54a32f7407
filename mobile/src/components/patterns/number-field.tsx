import { pressFractionKey } from '@billetwise/core';
import { use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { InSheetContext } from '@/components/ui/input';
import { Field, type FieldProps } from './field';
import { useKeyTarget } from './fraction-keys';

export interface NumberFieldProps extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Offers the fraction keys while it has the focus. */
  fractions?: boolean;
}

export function NumberField({ fractions, onFocus, onBlur, ...field }: NumberFieldProps): ReactNode {
  const inSheet = use(InSheetContext);
  const [focused, setFocused] = useState(false);
  const type = useEffectEvent((key: string) => field.onChangeText(pressFractionKey(field.value, key)));

  useEffect(() => {
    if (!focused || !fractions) return;
    const target = { press: (key: string): void => type(key), inSheet };
    useKeyTarget.setState({ target });
    return () => useKeyTarget.setState((state) => (state.target === target ? { target: undefined } : state));
  }, [focused, fractions, inSheet]);

  return (
    <Field
      mono
      inputMode="decimal"
      autoComplete="off"
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      {...field}
    />
  );
}
