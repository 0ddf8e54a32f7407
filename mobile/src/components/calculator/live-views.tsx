import { calculatorModel, SHAPES } from '@billetwise/core';
import { useMemo, type ReactNode } from 'react';
import { SectionViews } from '@/components/section/section-views';
import { useAfterPaint } from '@/hooks/use-after-paint';
import { useWorksheet } from '@/hooks/use-worksheet';

/** The section as typed. Until its sizes are there, a faint one shows which size is which. */
export function LiveViews(): ReactNode {
  const { inputs, outcome, focusedField, withheld } = useAfterPaint(useWorksheet(calculatorModel));
  const { shape, material } = inputs;
  const guide = useMemo(() => ({ ...SHAPES[shape].sample, metal: material.family }), [shape, material.family]);
  return (
    <SectionViews
      offerDie
      picture={outcome.picture ?? guide}
      faint={withheld || !outcome.picture}
      litField={focusedField}
    />
  );
}
