import { chargeModel } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/text';
import { Readout } from '@/components/worksheet/readout';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

/** What to pour off leads, as the additions would overfill the furnace without it. */
const HEADLINE = ['pourOffKg', 'costPerKg', 'addedKg'];

/** Larger, the pinned additions would leave no room over the keyboard. The page lists them at full size. */
const MOST_TEXT_SCALE = 1.3;

/** Keeps its line while it is empty, so that the fields below stay still. */
function Additions(): ReactNode {
  const additions = useWatch(useWorksheet(chargeModel), ({ inputs, outcome }) => {
    if (inputs.job !== 'correct') return undefined;
    return (
      outcome.plan?.lines.map(({ figure }) => [figure.label, figure.text, figure.unit].join('\u00a0')).join(' · ') ||
      '\u00a0'
    );
  });
  return additions ? (
    <Text variant="strong" maxFontSizeMultiplier={MOST_TEXT_SCALE} className="px-4 pb-2">
      {additions}
    </Text>
  ) : null;
}

/** A charge's cost, or what to do to a bath. */
export function ChargeReadout(): ReactNode {
  const awaiting = useWatch(useWorksheet(chargeModel), ({ outcome }) =>
    outcome.solving ? 'Working out the mix…' : outcome.obstacle,
  );
  return (
    <>
      <Readout ids={HEADLINE} awaiting={awaiting} />
      <Additions />
    </>
  );
}
