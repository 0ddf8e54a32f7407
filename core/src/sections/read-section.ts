import { EntryReader, sizeText } from '../numbers';
import type { BoreField } from './bore';
import { POINTS_FIELD } from './custom-entries';
import type { SectionEntries, ShapeId } from './section-entries';
import type { Section, Shape } from './shape';
import { angle } from './shapes/angle';
import { bulb } from './shapes/bulb';
import { custom } from './shapes/custom';
import { flat } from './shapes/flat';
import { hex } from './shapes/hex';
import { hinge } from './shapes/hinge';
import { round } from './shapes/round';
import { square } from './shapes/square';
import { tee } from './shapes/tee';

/** In the order that the picker shows them. */
export const SHAPES: Record<ShapeId, Shape> = { round, hex, square, flat, T: tee, L: angle, bulb, hinge, custom };

/** Every field of every shape that is typed in mm or inch. */
export const SECTION_SIZE_FIELDS: readonly string[] = [
  ...new Set(Object.values(SHAPES).flatMap(({ fields }) => fields.map(({ name }) => name))),
  'inner',
  'wall',
];

/** Pass a tool's own reader to gather the section's problems and missing fields with the rest. */
export function readSection(entries: SectionEntries, reader = new EntryReader(entries)): Section | undefined {
  return SHAPES[entries.shape].read(entries, reader);
}

/** What the Inner size or the Wall field shows: its typed text, or the size that the other one gives it. */
export function boreText(entries: SectionEntries, field: BoreField): string {
  const typed = entries.rawEntries[field] ?? '';
  const bore = typed === '' ? readSection(entries)?.bore : undefined;
  return bore ? sizeText(field === 'inner' ? bore.innerMm : bore.wallMm, entries.unit) : typed;
}

/** Only the section, out of the inputs of a tool that holds one. */
export function sectionEntriesOf(inputs: SectionEntries): SectionEntries {
  const { unit, shape, hollow, bore, outline, holes, pointsUnit, rawEntries, typedBefore } = inputs;
  const own = (texts: Record<string, string>): Record<string, string> =>
    Object.fromEntries(
      Object.entries(texts).filter(([name]) => name === POINTS_FIELD || SECTION_SIZE_FIELDS.includes(name)),
    );
  const typed = { rawEntries: own(rawEntries), typedBefore: typedBefore && own(typedBefore) };
  return { unit, shape, hollow, bore, outline, holes, pointsUnit, ...typed };
}
