import { SHAPES, type SectionEntries, type ShapeId } from '@billetwise/core';
import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Grid } from '@/components/patterns/grid';
import { Text } from '@/components/ui/text';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { colors } from '@/lib/theme';
import { SectionThumbnail } from './section-thumbnail';

const EVERY_SHAPE = Object.values(SHAPES).map(({ id }) => id);

interface Props<I> {
  shapes?: readonly ShapeId[];
  /** For a tool where a change of shape changes other inputs too. */
  write?: (inputs: I, shape: ShapeId) => I;
}

/** Chooses the shape in any worksheet whose inputs hold a section. */
export function ShapePicker<I extends SectionEntries>({
  shapes = EVERY_SHAPE,
  write = (inputs, shape) => ({ ...inputs, shape }),
}: Props<I>): ReactNode {
  const sheet = useWorksheet<I>();
  const current = useWatch(sheet, ({ inputs }) => inputs.shape);
  return (
    <View role="radiogroup" aria-label="Shape">
      <Grid least={48} most={5} gap={6}>
        {shapes.map((shape) => {
          const chosen = shape === current;
          return (
            <Pressable
              key={shape}
              role="radio"
              aria-checked={chosen}
              onPress={() => sheet.update((inputs) => (chosen ? inputs : write(inputs, shape)))}
              className={cx(
                'min-h-11 items-center gap-0.5 rounded-control border pb-0.5 pt-1.5 active:bg-pressed',
                chosen ? 'border-action bg-chosen' : 'border-hairline',
              )}
            >
              <SectionThumbnail
                picture={SHAPES[shape].sample}
                size={22}
                colour={chosen ? colors.brass : colors.quiet}
              />
              <Text variant="small" tone={chosen ? 'action' : 'ink'}>
                {SHAPES[shape].label}
              </Text>
            </Pressable>
          );
        })}
      </Grid>
    </View>
  );
}
