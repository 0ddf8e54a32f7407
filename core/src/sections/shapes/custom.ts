import {
  boundsOf,
  contoursArea,
  countPoints,
  enclosingCircle,
  findOutlineFault,
  ringArea,
  withoutRepeats,
  type Contours,
} from '../../geometry';
import { formatArea, formatCount, formatPlain, fromMm, roundTo, UNIT_MARK, type Unit } from '../../numbers';
import { customContours, POINTS_FIELD } from '../custom-entries';
import { DRAWING_MARK, type DimensionMark, type MarkSide } from '../picture';
import { pointText } from '../point-list';
import { rememberRecent } from '../remember';
import type { Section, Shape } from '../shape';
import { acrossRing } from '../shape-rules';

/** Sizes taken from an outline were not typed, so their digits stop at what a drawing would give. */
function overallText(sizeMm: number, unit: Unit): string {
  return formatPlain(fromMm(sizeMm, unit), unit === 'mm' ? 2 : 3);
}

function sectionOf(contours: Contours, unit: Unit): Section {
  const { width, height } = boundsOf(contours.outline);
  const overall = `${overallText(width, unit)} × ${overallText(height, unit)} ${UNIT_MARK[unit]}`;
  const name = `Custom ${overall}`;
  const areaMm2 = contoursArea(contours);
  const holes = contours.holes.length;
  const mark = (field: string, side: MarkSide, sizeMm: number): DimensionMark => ({
    ...acrossRing(side, contours.outline),
    field,
    text: overallText(sizeMm, unit) + DRAWING_MARK[unit],
  });
  return {
    name,
    dims: { width: roundTo(width, 6), height: roundTo(height, 6) },
    areaMm2,
    circumscribingCircle: enclosingCircle(contours.outline),
    picture: { name, contours, marks: [mark('width', 'bottom', width), mark('height', 'left', height)] },
    facts: () => [
      { label: 'Shape', text: `Custom, ${formatCount(countPoints(contours))} points` },
      { label: 'Overall size', text: overall },
      ...(holes > 0 ? [{ label: 'Holes', text: formatCount(holes) }] : []),
    ],
    areaWorking: () => {
      const outerMm2 = ringArea(contours.outline);
      return [
        `½ × |Σ (x × next y − next x × y)| round the outline${holes > 0 ? ' − the same round each hole' : ''}`,
        `= ½ × ${formatPlain(2 * outerMm2)}${holes > 0 ? ` − ½ × ${formatPlain(2 * (outerMm2 - areaMm2))}` : ''}`,
        `= ${formatArea(areaMm2)} mm²`,
      ];
    },
  };
}

function checked(contours: Contours, unit: Unit): Section | string {
  const fault = findOutlineFault(contours);
  if (!fault)
    return sectionOf({ outline: withoutRepeats(contours.outline), holes: contours.holes.map(withoutRepeats) }, unit);
  const at = fault.kind === 'too-few-points' || fault.kind === 'no-area' ? undefined : fault.at;
  return `Invalid outline: ${fault.cause}${at ? ` at (${pointText(at, unit, 3)})` : ''}`;
}

/** A lipped channel. */
const SAMPLE_X = [0, 30, 30, 19, 19, 24, 24, 6, 6, 11, 11, 0];
const SAMPLE_Y = [0, 0, 26, 26, 20, 20, 6, 6, 20, 20, 26, 26];

const remembered = rememberRecent<Section | string>();

export const custom: Shape = {
  id: 'custom',
  label: 'Custom',
  fields: [],
  bores: [],
  drawn: true,
  sample: {
    name: 'Custom',
    contours: { outline: SAMPLE_X.map((x, i) => ({ x, y: SAMPLE_Y[i] })), holes: [] },
    marks: [],
  },
  read(entries, reader) {
    const contours = customContours(entries);
    if (typeof contours === 'string') return reader.refuse(POINTS_FIELD, contours);
    if (countPoints(contours) === 0) return void reader.needed.push('Points');
    const section = remembered([contours.outline, contours.holes, entries.unit], () => checked(contours, entries.unit));
    return typeof section === 'string' ? reader.refuse(POINTS_FIELD, section) : section;
  },
};
