import { SHAPES, type SectionEntries, type ShapeId } from '@billetwise/core';
import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useTextWidth } from '@/hooks/use-text-width';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { colors } from '@/lib/theme';
import { SectionThumbnail } from './section-thumbnail';

const EVERY_SHAPE = Object.values(SHAPES).map(({ id }) => id);

/** Chooses the shape in any worksheet whose inputs hold a section. */
export function ShapePicker({ shapes = EVERY_SHAPE }: { shapes?: readonly ShapeId[] }): ReactNode {
  const sheet = useWorksheet<SectionEntries>();
  const current = useWatch(sheet, ({ inputs }) => inputs.shape);
  const flexBasis = useTextWidth(52);
  return (
    <View role="radiogroup" aria-label="Shape" className="flex-row flex-wrap gap-1.5">
      {shapes.map((shape) => {
        const chosen = shape === current;
        return (
          <Pressable
            key={shape}
            role="radio"
            aria-checked={chosen}
            onPress={() => sheet.update((inputs) => (chosen ? inputs : { ...inputs, shape }))}
            className={cx(
              'min-h-11 grow items-center gap-0.5 rounded-control border pb-0.5 pt-1.5 active:bg-pressed',
              chosen ? 'border-action bg-chosen' : 'border-hairline',
            )}
            style={{ flexBasis }}
          >
            <SectionThumbnail picture={SHAPES[shape].sample} size={22} colour={chosen ? colors.brass : colors.quiet} />
            <Text variant="small" tone={chosen ? 'action' : 'ink'}>
              {SHAPES[shape].label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
