import { Checkbox as Box } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { colors } from '@/lib/theme';
import { CheckRow } from './check-row';
import { Text } from './text';

const SIZE = { width: 20, height: 20 };

interface Props {
  label: string;
  /** A fuller name for a screen reader, which starts with the label. */
  name?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, name = label, checked, onChange }: Props): ReactNode {
  return (
    <CheckRow
      name={name}
      checked={checked}
      onChange={onChange}
      className="min-h-11 flex-row items-center gap-2.5 rounded-control pr-2 active:bg-pressed"
      box={<Box value={checked} onValueChange={onChange} color={checked ? colors.tick : colors.edge} style={SIZE} />}
    >
      <Text className="shrink">{label}</Text>
    </CheckRow>
  );
}
