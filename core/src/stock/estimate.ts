import type { ComponentResult } from '../api';
import {
  fillSizes,
  formatSize,
  fromMm,
  otherUnit,
  parseSizeEntry,
  setEntry,
  switchUnit,
  toMm,
  type Unit,
} from '../numbers';
import { SECTION_SIZE_FIELDS, SHAPES, type ShapeId } from '../sections';
import type { PixelSize } from '../tracing/viewport';
import { COMPONENT_SIZE_FIELDS, type ComponentInputs, type Envelope } from './inputs';
import { centredBox, type PartBox } from './part-box';
import { nextStockSizeMm } from './stock-sizes';

type Measured = NonNullable<ComponentInputs['measured']>;

/** The part's own sizes in millimetres. An image with no scale has none until the user gives one. */
export function partEnvelopeMm(inputs: ComponentInputs): Envelope | undefined {
  const { measured } = inputs;
  if (!measured?.known) return measured?.envelope;
  const { envelope, known } = measured;
  const typed = parseSizeEntry(inputs, 'knownSize');
  if (typed.status !== 'ok') return undefined;
  // Proportions off a photo are good to three digits at best, in the unit that the size was typed in.
  const unit = inputs.typedBefore?.knownSize ? otherUnit(inputs.unit) : inputs.unit;
  const scaled = (px: number): number =>
    toMm(Number(fromMm((px * typed.value) / envelope[known], unit).toPrecision(3)), unit);
  const { size, length, thickness } = envelope;
  const estimate = {
    size: scaled(size),
    length: scaled(length),
    thickness: thickness && scaled(thickness),
  };
  return { ...estimate, [known]: typed.value };
}

/** "16.8 mm by 30 mm long". */
export function envelopeText({ size, thickness, length }: Envelope, unit: Unit): string {
  const across = formatSize(size, unit) + (thickness ? ` by ${formatSize(thickness, unit)}` : '');
  return `${across} by ${formatSize(length, unit)} long`;
}

function fillStockSize(inputs: ComponentInputs): ComponentInputs {
  const part = partEnvelopeMm(inputs);
  const [size, thickness] = SHAPES[inputs.shape].fields;
  const stock = (partMm?: number): number | undefined => partMm && nextStockSizeMm(partMm, inputs.unit);
  const sized = fillSizes(inputs, { [size.name]: stock(part?.size) });
  // A photo from above shows no thickness, so the one that the user typed stays.
  return thickness && inputs.measured?.envelope.thickness
    ? fillSizes(sized, { [thickness.name]: stock(part?.thickness) })
    : sized;
}

function estimate(inputs: ComponentInputs, change: Partial<Measured> = {}): ComponentInputs {
  if (!inputs.measured) return inputs;
  const changed = { ...inputs, measured: { ...inputs.measured, ...change } };
  return fillSizes(fillStockSize(changed), { partLength: partEnvelopeMm(changed)?.length });
}

/** A new photo starts a new part. The batch, the material and the bars stay as they were typed. */
export function componentToType(before: ComponentInputs, photoId: string | undefined): ComponentInputs {
  const fields = [...SECTION_SIZE_FIELDS, 'knownSize', 'partLength', 'finishedWeight'];
  const emptied = fields.reduce((inputs, field) => setEntry(inputs, field, ''), before);
  return { ...emptied, hollow: false, photoId, measured: undefined };
}

/** Ready for the user to put the box round the part on their photo. */
export function componentToMeasure(before: ComponentInputs, photoId: string, photo: PixelSize): ComponentInputs {
  const box = centredBox(photo);
  const envelope = { size: box.sizePx, length: box.lengthPx };
  return { ...componentToType(before, photoId), measured: { by: 'user', box, envelope, known: 'length' } };
}

export function componentFromResult(
  before: ComponentInputs,
  photoId: string,
  result: ComponentResult,
): ComponentInputs {
  const { stockShape: shape, size, length, thickness, box, printedUnit = before.unit } = result;
  const known = result.unit === 'px' ? 'length' : undefined;
  const measured: Measured = { by: 'reader', box, envelope: { size, length, thickness }, known };
  const blank = switchUnit(componentToType(before, photoId), printedUnit, COMPONENT_SIZE_FIELDS);
  return estimate({ ...blank, shape, measured });
}

export function setKnownSize(inputs: ComponentInputs, text: string): ComponentInputs {
  return estimate(setEntry(inputs, 'knownSize', text));
}

export function setKnownSide(inputs: ComponentInputs, known: Measured['known']): ComponentInputs {
  return estimate(inputs, { known });
}

export function setPartBox(inputs: ComponentInputs, box: PartBox): ComponentInputs {
  if (!inputs.measured) return inputs;
  const { envelope, box: before } = inputs.measured;
  const size = (envelope.size * box.sizePx) / before.sizePx;
  const length = (envelope.length * box.lengthPx) / before.lengthPx;
  return estimate(inputs, { box, envelope: { ...envelope, size, length } });
}

/** A measured part takes its size along to another stock shape. */
export function setStockShape(inputs: ComponentInputs, shape: ShapeId): ComponentInputs {
  return partEnvelopeMm(inputs) ? fillStockSize({ ...inputs, shape }) : { ...inputs, shape };
}
