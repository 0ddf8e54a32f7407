import { FRACTION_KEYS, pressFractionKey, type Unit } from '@billetwise/core';
import { use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { InSheetContext } from '@/components/ui/input';
import { Field, type FieldProps } from './field';
import { useKeyTarget } from './fraction-keys';

/** Keys that a number pad lacks, and what each makes of a field's text. */
export interface KeySet {
  name: string;
  keys: readonly string[];
  press: (text: string, key: string) => string;
}

const FRACTIONS: KeySet = { name: 'Fraction keys', keys: FRACTION_KEYS, press: pressFractionKey };

const SIGN_KEY = '+/−';

/** Adds the minus sign, which number pads lack too. The other keys work on what follows it. */
function withSign({ name, keys, press }: KeySet): KeySet {
  return {
    name,
    keys: [SIGN_KEY, ...keys],
    press(text, key) {
      const size = text.replace(/^\s*[-−]/, '');
      const negative = size !== text;
      if (key === SIGN_KEY) return negative ? size : `-${size}`;
      return (negative ? '-' : '') + press(size, key);
    },
  };
}

/** For a coordinate, by its unit. */
export const SIGNED_KEYS: Record<Unit, KeySet> = {
  mm: withSign({ name: 'Sign key', keys: [], press: (text) => text }),
  inch: withSign(FRACTIONS),
};

export interface NumberFieldProps extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Offers the fraction keys while it has the focus. */
  fractions?: boolean;
  /** Offers these keys instead. */
  keySet?: KeySet;
}

export function NumberField({
  fractions,
  keySet = fractions ? FRACTIONS : undefined,
  onFocus,
  onBlur,
  ...field
}: NumberFieldProps): ReactNode {
  const inSheet = use(InSheetContext);
  const [focused, setFocused] = useState(false);
  const type = useEffectEvent((key: string) => keySet && field.onChangeText(keySet.press(field.value, key)));

  useEffect(() => {
    if (!focused || !keySet) return;
    const target = { ...keySet, press: (key: string): void => type(key), inSheet };
    useKeyTarget.setState({ target });
    return () => useKeyTarget.setState((state) => (state.target === target ? { target: undefined } : state));
  }, [focused, keySet, inSheet]);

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
