import { formatAmount, formatArea, formatFixed, formatPlain } from '../numbers';
import type { DrawingInputs } from './inputs';

/** A careful trace of a clean drawing is this near the true area. */
const AGREES_WITHIN_PCT = 3;

/** A figure that is printed on the drawing, beside ours. */
export interface CrossCheck {
  label: string;
  printed: string;
  ours: string;
  agrees: boolean;
  /** "Ours is 9.1 % higher." */
  verdict: string;
}

function compare(printed: number, ours: number): Pick<CrossCheck, 'agrees' | 'verdict'> {
  const offPct = Math.abs(ours / printed - 1) * 100;
  const off = `Ours is ${formatFixed(offPct, 1)} % ${ours > printed ? 'higher' : 'lower'}.`;
  return { agrees: offPct <= AGREES_WITHIN_PCT, verdict: offPct < 0.05 ? 'Ours is the same.' : off };
}

export function crossChecks(reading: DrawingInputs['reading'], areaMm2: number, kgPerM?: number): CrossCheck[] {
  const checks: CrossCheck[] = [];
  if (reading?.printedKgPerM && kgPerM !== undefined) {
    const { agrees, verdict } = compare(reading.printedKgPerM, kgPerM);
    // Catalogue drawings are often for another metal, which this density gives away.
    const density = formatFixed((reading.printedKgPerM / areaMm2) * 1000, 2);
    checks.push({
      label: 'Weight per metre',
      printed: `${formatPlain(reading.printedKgPerM)} kg/m`,
      ours: `${formatAmount(kgPerM)} kg/m`,
      agrees,
      verdict: agrees ? verdict : `${verdict} The printed weight would need a density of ${density} g/cm³.`,
    });
  }
  if (reading?.printedAreaMm2) {
    const [printed, ours] = [`${formatPlain(reading.printedAreaMm2, 2)} mm²`, `${formatArea(areaMm2)} mm²`];
    checks.push({ label: 'Area', printed, ours, ...compare(reading.printedAreaMm2, areaMm2) });
  }
  return checks;
}
