import { type ComponentResult, distanceBetween, type Point, roundTo } from '@billetwise/core';
import type { Page } from '../page/page';
import { boxCentre } from '../raster/box';
import { type Axis, pointAt, extentOf, otherAxis } from '../scale/span';
import { findUnit } from '../text/units';
import type { Annotations } from './annotations';
import type { Answer } from './choose';
import type { Measured } from './measure';

/** Printed sizes confirm a shape. Two views that merely line up make it likely. */
const CONFIDENCE = { proven: 0.9, likely: 0.6 };

/** The view that shows the part's length, in the uploaded image. */
function boxOf({ overalls, sizes }: Measured, length: number, page: Page): ComponentResult['box'] {
  const { view, axis } = overalls[sizes.findIndex(({ value }) => value === length)].shownIn[0];
  const centre = boxCentre(view.box);
  const ends = (along: Axis): Point[] => {
    const { from, to } = extentOf(view.box, along);
    return [from, to].map((position) => page.toImage(pointAt(along, position, centre[otherAxis(along)])));
  };
  const [[from, to], [left, right]] = [ends(axis), ends(otherAxis(axis))];
  const angleDeg = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
  return {
    centre: page.toImage(centre),
    lengthPx: distanceBetween(from, to),
    sizePx: distanceBetween(left, right),
    angleDeg,
  };
}

/** Millimetres need proven sizes in a known unit. Anything less is given in pixels, for the user to scale. */
export function toResult({ measured, envelope, isProven }: Answer, { words, linework }: Annotations): ComponentResult {
  const { unit, mmPerUnit, isKnown } = findUnit([...measured.witnesses.keys()], words);
  const box = boxOf(measured, envelope.length, linework);
  const isScaled = isProven && isKnown;
  const convert = (value: number): number =>
    roundTo(value * (isScaled ? mmPerUnit : box.lengthPx / envelope.length), 4);
  return {
    source: 'drawing',
    unit: isScaled ? 'mm' : 'px',
    printedUnit: isKnown ? unit : undefined,
    stockShape: envelope.stockShape,
    size: convert(envelope.size),
    thickness: envelope.thickness && convert(envelope.thickness),
    length: convert(envelope.length),
    box,
    image: linework.image,
    confidence: isProven ? CONFIDENCE.proven : CONFIDENCE.likely,
  };
}
