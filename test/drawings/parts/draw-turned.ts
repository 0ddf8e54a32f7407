import { circleRing, pointOnCircle, type Ring, sum } from '@billetwise/core';
import type { Dimension } from '../kit/dimensions';
import type { Random } from '../kit/random';
import type { Fill } from '../kit/sheet';
import { at, type Draughtsman } from './draughtsman';
import type { TurnedPart } from './part';

const CORNERS_PER_FLAT = 2 / Math.sqrt(3);

interface TurnedLook {
  /** A hatched side view is a section. */
  fill: Fill;
  hasEndView: boolean;
  /** Whether the side view shows a hex across its corners or across its flats. */
  showsCorners: boolean;
}

const mirrored = (ring: Ring): Ring => ring.map(({ x, y }) => at(x, -y)).reverse();

function drawSideView(
  pen: Draughtsman,
  { steps, boreMm, envelope }: TurnedPart,
  look: TurnedLook,
  random: Random,
): void {
  const { length, size } = envelope;
  const laid = steps.map((step, i) => {
    const from = sum(steps.slice(0, i).map(({ lengthMm }) => lengthMm));
    const half = (step.sizeMm / 2) * (step.isHex && look.showsCorners ? CORNERS_PER_FLAT : 1);
    return { ...step, from, to: from + step.lengthMm, half };
  });
  const chamfer = random.pick([0, 0.03, 0.05]) * size;
  const [first, last] = [laid[0].half, laid[laid.length - 1].half];
  const shoulders = laid.flatMap(({ from, to, half }) => [at(from, half), at(to, half)]).slice(1, -1);
  const flank = [
    at(0, first - chamfer),
    at(chamfer, first),
    ...shoulders,
    at(length - chamfer, last),
    at(length, last - chamfer),
  ];
  const outline = [...flank, ...mirrored(flank)];

  if (look.fill.kind === 'hatch') {
    const wall = [...flank, at(length, boreMm / 2), at(0, boreMm / 2)];
    pen.body(boreMm ? [wall, mirrored(wall)] : [outline], look.fill);
    pen.body([outline]);
  } else {
    pen.body([outline], look.fill);
    for (const { x, y } of shoulders) pen.edge(at(x, y), at(x, -y));
    for (const { from, to, half } of laid.filter(({ isHex }) => isHex)) {
      for (const y of look.showsCorners ? [half / 2, -half / 2] : [0]) pen.edge(at(from, y), at(to, y));
    }
    if (boreMm) for (const y of [boreMm / 2, -boreMm / 2]) pen.hiddenEdge(at(0, y), at(length, y));
  }
  if (random.chance(0.7)) pen.centreLine(at(-0.025 * length, 0), at(1.025 * length, 0));

  const widest = laid.findIndex(({ sizeMm }) => sizeMm === size);
  const isChained = random.chance(0.5);
  const lengths = laid.slice(0, -1).map(({ from, to, half }): Dimension => {
    const start = isChained && from > 0 ? at(from, half) : flank[0];
    return { from: start, to: at(to, half), side: 'bottom', text: pen.spell(to - start.x) };
  });
  const diameters = laid.flatMap(({ from, to, half, sizeMm, isHex }, i): Dimension[] => {
    if (look.hasEndView && i === widest) return [];
    const x = i <= widest ? Math.max(from, chamfer) : Math.min(to, length - chamfer);
    const text = isHex
      ? random.pick(['# A/F', 'HEX #', 'SW #']).replace('#', pen.spell(sizeMm))
      : `Ø${pen.spell(sizeMm)}`;
    return [{ from: at(x, -half), to: at(x, half), side: i <= widest ? 'left' : 'right', text }];
  });
  if (boreMm)
    diameters.push({
      from: at(length, -boreMm / 2),
      to: at(length, boreMm / 2),
      side: 'right',
      text: `Ø${pen.spell(boreMm)}`,
    });
  pen.dimensions(outline, [
    ...lengths,
    ...diameters,
    { from: flank[0], to: flank[flank.length - 1], side: 'bottom', text: pen.spell(length) },
  ]);
}

function drawEndView(
  pen: Draughtsman,
  { steps, boreMm, envelope }: TurnedPart,
  look: TurnedLook,
  random: Random,
): void {
  const { size, stockShape } = envelope;
  const corner = (i: number) =>
    pointOnCircle(at(0, 0), (size / 2) * CORNERS_PER_FLAT, ((i + (look.showsCorners ? 0.5 : 0)) * Math.PI) / 3);
  const outline = stockShape === 'hex' ? [0, 1, 2, 3, 4, 5].map(corner) : circleRing(size);
  const reach = 0.62 * size;
  pen.nextView(-reach);
  pen.body([outline], look.fill.kind === 'tint' ? look.fill : undefined);
  const facing = steps.slice(steps.findIndex(({ sizeMm }) => sizeMm === size) + 1).map(({ sizeMm }) => sizeMm);
  for (const diameterMm of [...facing, boreMm].filter(Boolean)) pen.body([circleRing(diameterMm)]);
  if (random.chance(0.6)) {
    pen.centreLine(at(-reach, 0), at(reach, 0));
    pen.centreLine(at(0, -reach), at(0, reach));
  }

  if (stockShape === 'hex') {
    const text = pen.spell(size) + random.pick(['', '', ' A/F']);
    const flats = look.showsCorners
      ? ({ from: corner(3), to: corner(5), side: 'top' } as const)
      : ({ from: corner(5), to: corner(1), side: 'right' } as const);
    pen.dimensions(outline, [{ ...flats, text }]);
  } else if (random.chance(0.5))
    pen.leader(pointOnCircle(at(0, 0), size / 2, -random.between(0.5, 1.1)), `Ø${pen.spell(size)}`);
  else
    pen.dimensions(outline, [
      { from: at(-size / 2, 0), to: at(size / 2, 0), side: 'top', text: `Ø${pen.spell(size)}` },
    ]);
}

export function drawTurned(pen: Draughtsman, part: TurnedPart, look: TurnedLook, random: Random): void {
  drawSideView(pen, part, look, random);
  if (look.hasEndView) drawEndView(pen, part, look, random);
}
