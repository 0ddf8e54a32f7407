import { circleArea, circleRing, enclosingCircle, withoutRepeats, type Ring } from '../geometry';
import { formatArea, formatPlain, formatSize, sizeText, UNIT_MARK, type Unit } from '../numbers';
import type { Fact } from '../tools';
import { BORE_KIND_LABELS, BORE_LABELS } from './bore';
import { DRAWING_MARK, type DimensionMark } from './picture';
import type { Bore, Section, ShapeField } from './shape';
import { acrossRing, type Dims, type MarkPlace, type ShapeRules } from './shape-rules';

interface Sized<Name extends string> {
  rules: ShapeRules<Name>;
  dims: Dims<Name>;
  bore?: Bore;
  unit: Unit;
}

function byField<Name extends string, T>(
  rules: ShapeRules<Name>,
  make: (field: ShapeField<Name>) => T,
): Record<Name, T> {
  return Object.fromEntries(rules.fields.map((field) => [field.name, make(field)])) as Record<Name, T>;
}

function formulaInWords<Name extends string>(rules: ShapeRules<Name>): string {
  return rules.formula(byField(rules, ({ label }) => label[0].toLowerCase() + label.slice(1).replace(/ \(.*/, '')));
}

function formulaWithNumbers<Name extends string>(rules: ShapeRules<Name>, dims: Dims<Name>): string {
  const numbers = byField(rules, ({ name }) => formatPlain(dims[name]));
  return rules.formula(numbers, dims);
}

interface Hole {
  ring: Ring;
  areaMm2: number;
  words: string;
  numbers(): string;
}

function holeOf<Name extends string>({ rules, dims }: Sized<Name>, { kind, innerMm, wallMm }: Bore): Hole {
  if (kind === 'round') {
    const numbers = (): string => `π/4 × ${formatPlain(innerMm)}²`;
    return { ring: circleRing(innerMm), areaMm2: circleArea(innerMm), words: 'π/4 × inner size²', numbers };
  }
  const inner = byField(rules, ({ name }) => dims[name] - 2 * wallMm);
  const numbers = (): string => formulaWithNumbers(rules, inner);
  return { ring: rules.outline(inner), areaMm2: rules.areaMm2(inner), words: 'the same inside the walls', numbers };
}

function marksOf<Name extends string>({ rules, dims, bore, unit }: Sized<Name>, hole?: Hole): DimensionMark[] {
  const mark = (field: string, sizeMm: number, { sign, ...place }: MarkPlace): DimensionMark => ({
    ...place,
    field,
    text: `${sign ?? ''}${sizeText(sizeMm, unit)}${DRAWING_MARK[unit]}`,
  });
  const places = rules.marks(dims);
  const outer = rules.fields
    .filter(({ name }) => dims[name] > 0)
    .map(({ name }) => mark(name, dims[name], places[name]));
  if (!bore || !hole || !rules.hollow) return outer;
  const room = rules.hollow.room(dims);
  const sign = bore.kind === 'round' ? 'Ø' : undefined;
  const wall = mark('wall', bore.wallMm, room.wall);
  return [
    ...outer,
    mark('inner', bore.innerMm, { ...acrossRing(room.innerSide, hole.ring), sign }),
    { ...wall, text: `${wall.text} wall` },
  ];
}

function nameOf<Name extends string>({ rules, dims, bore, unit }: Sized<Name>): string {
  const sizes = rules.fields.filter(({ optional }) => !optional).map(({ name }) => sizeText(dims[name], unit));
  const solid = `${rules.label} ${sizes.join(' × ')} ${UNIT_MARK[unit]}`;
  if (!bore) return solid;
  return bore.kind === 'round'
    ? `${solid}, bore ${sizeText(bore.innerMm, unit)}`
    : `${solid}, wall ${sizeText(bore.wallMm, unit)}`;
}

function factsOf<Name extends string>({ rules, dims, bore, unit }: Sized<Name>): Fact[] {
  const size = (label: string, sizeMm: number): Fact => ({ label, text: formatSize(sizeMm, unit) });
  const outer = rules.fields.filter(({ name }) => dims[name] > 0).map(({ name, label }) => size(label, dims[name]));
  if (!bore) return [{ label: 'Shape', text: rules.label }, ...outer];
  return [
    { label: 'Shape', text: `${rules.label}, hollow` },
    ...outer,
    { label: 'Bore', text: BORE_KIND_LABELS[bore.kind] },
    size(BORE_LABELS.inner, bore.innerMm),
    size(BORE_LABELS.wall, bore.wallMm),
  ];
}

/** The section that checked sizes give. */
export function sizedSection<Name extends string>(sized: Sized<Name>): Section {
  const { rules, dims, bore } = sized;
  const hole = bore && holeOf(sized, bore);
  const outline = withoutRepeats(rules.outline(dims));
  const areaMm2 = rules.areaMm2(dims) - (hole?.areaMm2 ?? 0);
  const name = nameOf(sized);
  return {
    name,
    dims,
    bore,
    areaMm2,
    circumscribingCircle: enclosingCircle(outline),
    picture: { name, contours: { outline, holes: hole ? [hole.ring] : [] }, marks: marksOf(sized, hole) },
    facts: () => factsOf(sized),
    areaWorking: () => [
      `${formulaInWords(rules)}${hole ? ` − ${hole.words}` : ''}, with sizes in mm`,
      `= ${formulaWithNumbers(rules, dims)}${hole ? ` − ${hole.numbers()}` : ''}`,
      `= ${formatArea(areaMm2)} mm²`,
    ],
  };
}
