import { chargeModel, startCorrection, type Alloy, type AlloyReading } from '@billetwise/core';
import Blend from 'lucide-react-native/icons/blend';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useHasTool } from '@/hooks/use-tools';
import { useDrafts } from '@/providers/drafts';

/** `getMelt` is read at the press, so that typing does not redraw the button. */
export function CorrectMeltButton({ getMelt }: { getMelt: () => { alloy: Alloy; reading: AlloyReading } }): ReactNode {
  const drafts = useDrafts();
  if (!useHasTool('ChargeMix')) return null;

  function correct(): void {
    const { alloy, reading } = getMelt();
    drafts.open(chargeModel, startCorrection(drafts.of(chargeModel).getState().inputs, alloy, reading));
  }

  return <Button label="Correct this melt" variant="ghost" icon={Blend} className="self-start" onPress={correct} />;
}
