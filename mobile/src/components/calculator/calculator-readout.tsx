import { calculatorModel } from '@billetwise/core';
import { useEffect, useState, type ReactNode } from 'react';
import { figureOf } from '@/components/worksheet/figure-value';
import { Readout } from '@/components/worksheet/readout';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

const OF_THE_SECTION = ['kgPerM', 'areaMm2', 'kgPerFt'];

/** The results that each field is typed for, the most telling first. */
const ANSWERS: Record<string, string[]> = {
  billetDiameter: ['lengthPerBilletM'],
  billetLength: ['lengthPerBilletM'],
  discard: ['lengthPerBilletM'],
  cavities: ['lengthPerCavityM'],
  containerDiameter: ['extrusionRatio'],
  barLength: ['barsPerBillet', 'pieceKg'],
  pieces: ['lotKg'],
};

/** The weight per metre, and beside it the answer to the field that was changed last. */
export function CalculatorReadout(): ReactNode {
  const sheet = useWorksheet(calculatorModel);
  const [field, setField] = useState('');
  useEffect(
    () =>
      sheet.subscribe(({ inputs }, before) => {
        if (inputs === before.inputs) return;
        const changed = Object.keys(inputs.rawEntries).filter(
          (name) => inputs.rawEntries[name] !== before.inputs.rawEntries[name],
        );
        setField(changed.length === 1 ? changed[0] : '');
      }),
    [sheet],
  );
  const answer = useWatch(sheet, ({ outcome }) => ANSWERS[field]?.find((id) => figureOf(outcome, id)));
  return <Readout ids={answer ? ['kgPerM', answer] : OF_THE_SECTION} />;
}
