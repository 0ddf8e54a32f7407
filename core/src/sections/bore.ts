import { formatSize, isBelow, roundTo, setEntry, type EntryReader, type Unit } from '../numbers';
import type { BoreKind, SectionEntries } from './section-entries';
import type { Bore } from './shape';

const THINNEST_WALL_MM = 0.1;

export type BoreField = 'inner' | 'wall';
export const BORE_LABELS: Record<BoreField, string> = { inner: 'Inner size', wall: 'Wall' };
export const BORE_KIND_LABELS: Record<BoreKind, string> = { round: 'Round', same: 'Same shape' };

/** Only the one that was typed is kept, so the other follows when an outer size changes. */
export function setBoreEntry<T extends SectionEntries>(entries: T, field: BoreField, text: string): T {
  return setEntry(setEntry(entries, field === 'inner' ? 'wall' : 'inner', ''), field, text);
}

interface TypedBore {
  field: BoreField;
  sizeMm: number;
}

export function readTypedBore(reader: EntryReader): TypedBore | undefined {
  const field = reader.isEmpty('inner') ? 'wall' : 'inner';
  const sizeMm = reader.size(field, { need: `${BORE_LABELS.inner} or ${BORE_LABELS.wall}` });
  return sizeMm === undefined ? undefined : { field, sizeMm };
}

/** The bore inside the outer size that limits it, or the cause why it does not fit. */
export function fitBore(
  { field, sizeMm }: TypedBore,
  kind: BoreKind,
  outer: { label: string; sizeMm: number },
  unit: Unit,
): Bore | string {
  const innerMm = field === 'inner' ? sizeMm : roundTo(outer.sizeMm - 2 * sizeMm, 6);
  const wallMm = field === 'wall' ? sizeMm : roundTo((outer.sizeMm - sizeMm) / 2, 6);
  if (innerMm <= 0 || wallMm <= 0) {
    const limit = `the ${outer.label.toLowerCase()} (${formatSize(outer.sizeMm, unit)})`;
    return field === 'inner' ? `it must be under ${limit}` : `it must be under half ${limit}`;
  }
  if (isBelow(wallMm, THINNEST_WALL_MM)) return `the wall must be at least ${THINNEST_WALL_MM} mm`;
  return { kind, innerMm, wallMm };
}
