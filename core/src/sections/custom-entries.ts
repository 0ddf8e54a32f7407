import { mapContours, NO_CONTOURS, type Contours } from '../geometry';
import { roundTo, setEntry } from '../numbers';
import { formatPointList, LONGEST_LIST, parsePointList } from './point-list';
import { rememberRecent } from './remember';
import type { SectionEntries } from './section-entries';

export const POINTS_FIELD = 'points';

const parsed = rememberRecent<Contours | string>();
const formatted = rememberRecent<string>();

/** A custom shape's contours in mm, typed or drawn and not yet checked, or why its list cannot be read. */
export function customContours({
  rawEntries,
  unit,
  pointsUnit = unit,
  outline,
  holes,
}: SectionEntries): Contours | string {
  const text = rawEntries[POINTS_FIELD] ?? '';
  if (!/\S/.test(text)) return { outline: outline ?? NO_CONTOURS.outline, holes: holes ?? NO_CONTOURS.holes };
  return parsed([text, pointsUnit], () => parsePointList(text, pointsUnit));
}

/** The list as it was typed or, for a drawn outline and after a switch of unit, written out afresh. */
export function pointListText(entries: SectionEntries): string {
  const { rawEntries, unit, pointsUnit = unit } = entries;
  const text = rawEntries[POINTS_FIELD] ?? '';
  if (text !== '' && pointsUnit === unit) return text;
  const contours = customContours(entries);
  if (typeof contours === 'string') return text;
  return formatted([contours.outline, contours.holes, unit], () => formatPointList(contours, unit));
}

export function setPointList<T extends SectionEntries>(entries: T, text: string): T {
  // A paste far past the limit is still refused after this cut, and no longer too large for a draft.
  const kept = text.slice(0, 2 * LONGEST_LIST);
  return { ...setEntry(entries, POINTS_FIELD, kept), pointsUnit: entries.unit, outline: undefined, holes: undefined };
}

/** Makes the section a custom one with these contours, in mm. */
export function setContours<T extends SectionEntries>(entries: T, contours: Contours): T {
  const rounded = mapContours(contours, ({ x, y }) => ({ x: roundTo(x, 6), y: roundTo(y, 6) }));
  return { ...setEntry(entries, POINTS_FIELD, ''), ...rounded, shape: 'custom', pointsUnit: undefined };
}
