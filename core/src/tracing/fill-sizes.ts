import { setEntry, sizeText, type Entries } from '../numbers';

/** Writes sizes into their fields, as the user would have typed them. An unknown one empties its field. */
export function fillSizes<T extends Entries>(entries: T, sizesMm: Record<string, number | undefined>): T {
  return Object.entries(sizesMm).reduce(
    (filled, [field, sizeMm]) => setEntry(filled, field, sizeMm === undefined ? '' : sizeText(sizeMm, entries.unit)),
    entries,
  );
}
