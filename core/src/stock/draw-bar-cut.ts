import { formatCount, formatSize, isAbove, type Unit } from '../numbers';
import type { DrawingFrame } from '../sections';
import { pageNumber } from '../sections/drawing/paths';
import type { BarCut } from './bars';

/** Narrower blocks blur into one, so each then stands for several parts. */
const NARROWEST_BLOCK = 3;
const GAP = 1;

interface BarStretch {
  label: 'Parts' | 'Offcut' | 'Remnant';
  text: string;
  /** An SVG path to fill. */
  path: string;
}

/** One bar to scale along its length: the parts, what is too short for another, and the remnant. */
export function drawBarCut(cut: BarCut, unit: Unit, { width, height }: DrawingFrame): BarStretch[] {
  const { barLengthMm, cutLengthMm, partsPerBar, offcutMm, remnantMm } = cut;
  const scale = width / barLengthMm;
  const block = (fromMm: number, lengthMm: number): string => {
    const left = pageNumber(fromMm * scale);
    return `M${left} 0h${pageNumber(Math.max(GAP, lengthMm * scale - GAP))}V${height}H${left}Z`;
  };

  const partsMm = partsPerBar * cutLengthMm;
  const blocks = Math.min(partsPerBar, Math.ceil((partsMm * scale) / NARROWEST_BLOCK));
  const path = Array.from({ length: blocks }, (_, i) => block((partsMm * i) / blocks, partsMm / blocks)).join('');
  const rest = (label: BarStretch['label'], fromMm: number, lengthMm: number): BarStretch[] =>
    isAbove(lengthMm, 0) ? [{ label, text: formatSize(lengthMm, unit), path: block(fromMm, lengthMm) }] : [];
  return [
    { label: 'Parts', text: `${formatCount(partsPerBar)} × ${formatSize(cutLengthMm, unit)}`, path },
    ...rest('Offcut', partsMm, offcutMm),
    ...rest('Remnant', partsMm + offcutMm, remnantMm),
  ];
}
