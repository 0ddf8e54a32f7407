import { CALCULATOR_LABELS as LABELS, calculatorModel } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Columns } from '@/components/patterns/columns';
import { Fold } from '@/components/patterns/fold';
import { EntryField } from '@/components/worksheet/entry-field';
import { FigureLines } from '@/components/worksheet/figure-lines';
import { useWorksheet } from '@/hooks/use-worksheet';

const FIGURES = ['pieceKg', 'lotKg', 'barsPerBillet', 'offcutMm', 'shortestBilletMm', 'billetsForLot'];

export function CutBars(): ReactNode {
  const { barLength, pieces } = useWorksheet(calculatorModel).getState().inputs.rawEntries;
  return (
    <Fold title="Cut bars" hint="Piece weight, bars per billet and offcut" startOpen={Boolean(barLength || pieces)}>
      <Columns>
        <EntryField field="barLength" label={LABELS.barLength} />
        <EntryField field="pieces" label={LABELS.pieces} inputMode="numeric" />
      </Columns>
      <FigureLines ids={FIGURES} />
    </Fold>
  );
}
