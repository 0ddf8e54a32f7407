import { circleRing } from '@billetwise/core';
import type { Dimension } from '../kit/dimensions';
import type { Random } from '../kit/random';
import type { Fill } from '../kit/sheet';
import { at, type Draughtsman, rectangle } from './draughtsman';
import type { Envelope, Sizer } from './part';

/** A drilled block, perhaps with a corner milled away: its face, and a view from its end. */
export function drawBlock(pen: Draughtsman, envelope: Envelope, fill: Fill, random: Random, pick: Sizer): void {
  const { length, size: width, thickness = width } = envelope;
  const notch = random.chance(0.4) ? at(pick(0.65 * length, 0.8 * length), pick(0.25 * width, 0.5 * width)) : undefined;
  const hole = {
    centre: at(pick(0.25 * length, 0.45 * length), pick(0.4 * width, 0.6 * width)),
    diameterMm: pick(0.2 * width, 0.4 * width),
  };
  const face = rectangle(0, 0, length, width);
  if (notch) face.splice(1, 1, at(notch.x, 0), notch, at(length, notch.y));
  pen.body([face, circleRing(hole.diameterMm, hole.centre)], fill.kind === 'tint' ? fill : undefined);

  const { x, y } = hole.centre;
  const radius = hole.diameterMm / 2;
  const dimensions: Dimension[] = [
    { from: at(0, width), to: at(length, width), side: 'bottom', text: pen.spell(length) },
    { from: at(0, width), to: hole.centre, side: 'bottom', text: pen.spell(x) },
    { from: at(0, 0), to: at(0, width), side: 'left', text: pen.spell(width) },
    { from: at(x - radius, y), to: at(x + radius, y), side: 'top', text: `Ø${pen.spell(hole.diameterMm)}` },
  ];
  if (random.chance(0.5)) dimensions.push({ from: at(0, 0), to: hole.centre, side: 'left', text: pen.spell(y) });
  if (notch) dimensions.push({ from: at(0, 0), to: at(notch.x, 0), side: 'top', text: pen.spell(notch.x) });
  pen.dimensions(face, dimensions);

  pen.nextView(0);
  const end = rectangle(0, 0, thickness, width);
  if (fill.kind === 'hatch') {
    pen.body([rectangle(0, 0, thickness, y - radius), rectangle(0, y + radius, thickness, width)], fill);
    pen.body([end]);
  } else {
    pen.body([end], fill);
    for (const side of [y - radius, y + radius]) pen.hiddenEdge(at(0, side), at(thickness, side));
  }
  pen.dimensions(end, [{ from: end[3], to: end[2], side: 'bottom', text: pen.spell(thickness) }]);
}
