import {
  BORE_KIND_LABELS,
  BORE_LABELS,
  boreText,
  setBoreEntry,
  SHAPES,
  type BoreField,
  type SectionEntries,
} from '@billetwise/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Columns } from '@/components/patterns/columns';
import { Checkbox } from '@/components/ui/checkbox';
import { ChoiceField } from '@/components/worksheet/choice-field';
import { EntryField } from '@/components/worksheet/entry-field';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

function BoreEntry({ field }: { field: BoreField }): ReactNode {
  return (
    <EntryField<SectionEntries>
      field={field}
      label={BORE_LABELS[field]}
      read={(inputs) => boreText(inputs, field)}
      write={(inputs, _, typed) => setBoreEntry(inputs, field, typed)}
    />
  );
}

/** The Hollow box, with `beside` in its row, and then the bore's fields. A shape with no bore shows only `beside`. */
export function HollowControls({ beside }: { beside?: ReactNode }): ReactNode {
  const sheet = useWorksheet<SectionEntries>();
  const [shape, hollow, kind] = useWatch(sheet, ({ inputs }) => [inputs.shape, inputs.hollow, inputs.bore] as const);
  const { bores, hollowHint } = SHAPES[shape];
  if (bores.length === 0 && !beside) return null;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        {bores.length > 0 && (
          <Checkbox
            label={hollowHint ? `Hollow (${hollowHint})` : 'Hollow'}
            checked={hollow}
            onChange={(checked) => sheet.update((inputs) => ({ ...inputs, hollow: checked }))}
          />
        )}
        <View className="ml-auto flex-row items-center gap-2">{beside}</View>
      </View>
      {hollow && bores.length > 1 && (
        <ChoiceField
          label="Bore"
          options={bores.map((value) => ({ value, label: BORE_KIND_LABELS[value] }))}
          value={kind ?? 'round'}
          onChange={(bore) => sheet.update((inputs) => ({ ...inputs, bore }))}
        />
      )}
      {hollow && bores.length > 0 && (
        <Columns>
          <BoreEntry field="inner" />
          <BoreEntry field="wall" />
        </Columns>
      )}
    </>
  );
}
