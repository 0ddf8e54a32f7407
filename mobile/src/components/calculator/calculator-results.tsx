import Ruler from 'lucide-react-native/icons/ruler';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { FigureLines } from '@/components/worksheet/figure-lines';
import { FigureTiles, type TileLook } from '@/components/worksheet/figure-tiles';
import { Remarks } from '@/components/worksheet/remarks';

const LENGTHS: Record<string, TileLook> = {
  lengthPerBilletM: { icon: Ruler, tone: 'brass', alsoIn: ['lengthPerBilletFt', 'lengthPerBilletMm'] },
  lengthPerCavityM: { icon: Split, tone: 'brass', alsoIn: ['lengthPerCavityFt', 'lengthPerCavityMm'] },
};
const OF_THE_BILLET = ['billetKg', 'usableKg', 'extrusionRatio'];
const OF_THE_BAR = ['kgPerM', 'kgPerFt', 'lbPerFt', 'areaMm2', 'circumscribingCircleMm'];

export function CalculatorResults(): ReactNode {
  return (
    <>
      <Remarks />
      <FigureTiles tiles={LENGTHS} />
      <FigureLines title="At the press" ids={OF_THE_BILLET} />
      <FigureLines title="The bar" ids={OF_THE_BAR} />
    </>
  );
}
