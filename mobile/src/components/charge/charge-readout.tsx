import { chargeModel } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Readout } from '@/components/worksheet/readout';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

/** A charge's cost, or what to do to a bath. */
export function ChargeReadout(): ReactNode {
  const sheet = useWorksheet(chargeModel);
  const awaiting = useWatch(sheet, ({ outcome }) => (outcome.solving ? 'Working out the mix…' : outcome.obstacle));
  const ids = useWatch(sheet, ({ outcome: { plan } }) => {
    if (!plan?.request.blend.bath) return ['costPerKg', 'addedKg'];
    return plan.pourOffKg > 0 || plan.lines.length !== 1 ? ['pourOffKg', 'addedKg'] : [plan.lines[0].figure.id];
  });
  return <Readout ids={ids} awaiting={awaiting} />;
}
