import { STANDARDS, type AlloyFilter } from '@billetwise/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Columns } from '@/components/patterns/columns';
import { Choices } from '@/components/ui/choices';

export const STANDARD_OPTIONS = STANDARDS.map((standard) => ({ value: standard, label: standard }));
export const FAMILY_OPTIONS = [
  { value: 'brass', label: 'Brass' },
  { value: 'copper', label: 'Copper' },
] as const;

interface Props {
  filter: AlloyFilter;
  onChange: (filter: AlloyFilter) => void;
}

export function LibraryFilters({ filter, onChange }: Props): ReactNode {
  return (
    <View className="border-b border-hairline px-4 pb-3">
      <Columns least={320}>
        <Choices<AlloyFilter['standard']>
          label="Standard"
          options={[{ value: undefined, label: 'All' }, ...STANDARD_OPTIONS]}
          value={filter.standard}
          onChange={(standard) => onChange({ ...filter, standard })}
        />
        <Choices<AlloyFilter['family']>
          label="Family"
          options={[{ value: undefined, label: 'Any family' }, ...FAMILY_OPTIONS]}
          value={filter.family}
          onChange={(family) => onChange({ ...filter, family })}
        />
      </Columns>
    </View>
  );
}
