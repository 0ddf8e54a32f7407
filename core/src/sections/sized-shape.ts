import { withoutRepeats } from '../geometry';
import { formatSize, isAbove, isBelow, type EntryReader, type Unit } from '../numbers';
import { fitBore, readTypedBore } from './bore';
import type { SectionPicture } from './picture';
import { rememberRecent } from './remember';
import type { SectionEntries } from './section-entries';
import type { Bore, Section, Shape } from './shape';
import type { Dims, MarkPlace, ShapeRules } from './shape-rules';
import { sizedSection } from './sized-section';

const PLAIN_ON_A_DRAWING = / (\(overall\)|thickness|diameter|radius)$/;

function readDims<Name extends string>(
  rules: ShapeRules<Name>,
  reader: EntryReader,
  unit: Unit,
): Dims<Name> | undefined {
  const sizes = rules.fields.map(
    ({ name, label, optional }) =>
      [name, reader.size(name, optional ? { zero: true, otherwise: 0 } : { need: label })] as const,
  );
  if (sizes.some(([, sizeMm]) => sizeMm === undefined)) return undefined;
  const dims = Object.fromEntries(sizes) as Dims<Name>;
  const broken = rules
    .bounds?.(dims)
    .find(({ field, must, limitMm }) =>
      must === 'under' ? !isBelow(dims[field], limitMm) : isAbove(dims[field], limitMm),
    );
  if (!broken) return dims;
  const { field, must, of, limitMm } = broken;
  return reader.refuse(field, `Invalid size: it must be ${must} ${of} (${formatSize(limitMm, unit)})`);
}

function sampleOf<Name extends string>({ label, fields, sample, outline, marks }: ShapeRules<Name>): SectionPicture {
  const places: Record<string, MarkPlace> = marks(sample);
  return {
    name: label,
    contours: { outline: withoutRepeats(outline(sample)), holes: [] },
    marks: fields.map(({ name, label }) => ({
      ...places[name],
      field: name,
      text: label.replace(PLAIN_ON_A_DRAWING, ''),
    })),
  };
}

/** Makes a shape from its rules. Reading, checking and boring out are the same for all of them. */
export function sizedShape<Name extends string>(rules: ShapeRules<Name>): Shape {
  const { id, label, fields, hollow } = rules;
  const remembered = rememberRecent<Section>();

  function sectionOf(dims: Dims<Name>, unit: Unit, bore?: Bore): Section {
    const key = [unit, bore?.kind, bore?.innerMm, ...Object.values(dims)];
    return remembered(key, () => sizedSection({ rules, dims, bore, unit }));
  }

  function read(entries: SectionEntries, reader: EntryReader): Section | undefined {
    const dims = readDims(rules, reader, entries.unit);
    if (!entries.hollow || !hollow) return dims && sectionOf(dims, entries.unit);

    const typed = readTypedBore(reader);
    if (!dims || !typed) return undefined;
    const { within } = hollow.room(dims);
    const outer = { label: fields.filter(({ name }) => name === within)[0].label, sizeMm: dims[within] };
    const bore = fitBore(typed, hollow.bores.find((kind) => kind === entries.bore) ?? 'round', outer, entries.unit);
    return typeof bore === 'string'
      ? reader.refuse(typed.field, `Invalid size: ${bore}`)
      : sectionOf(dims, entries.unit, bore);
  }

  return { id, label, fields, bores: hollow?.bores ?? [], hollowHint: hollow?.hint, sample: sampleOf(rules), read };
}
