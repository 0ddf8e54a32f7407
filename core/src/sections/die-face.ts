import { boundsOf, movePoint, type Point, type Ring } from '../geometry';
import { isAbove, sizeText, SMALLEST_SIZE_MM, type Unit } from '../numbers';
import { DRAWING_MARK, type CavityPlace, type DieFace } from './picture';
import { rememberRecent } from './remember';
import type { Section } from './shape';
import { across } from './shape-rules';

const CENTRE: CavityPlace = { x: 0, y: 0, turnDegrees: 0 };
const UP: Point = { x: 0, y: 1 };
const RIGHT: Point = { x: 1, y: 0 };

/** How far the outline reaches in a direction. */
function reach(outline: Ring, x: number, y: number): number {
  return outline.reduce((far, point) => Math.max(far, point.x * x + point.y * y), -Infinity);
}

/** Cavities round a pitch circle, as near the centre as they go without entering each other or the radius `clearMm`. */
function onPitchCircle(outline: Ring, count: number, out: Point, clearMm?: number): CavityPlace[] {
  if (count === 1) return [CENTRE];
  const [sin, cos] = [Math.sin(Math.PI / count), Math.cos(Math.PI / count)];
  const towardsNeighbours =
    reach(outline, out.y * cos - out.x * sin, -out.x * cos - out.y * sin) +
    reach(outline, -out.y * cos - out.x * sin, out.x * cos - out.y * sin);
  const pastCore = clearMm === undefined ? 0 : clearMm + reach(outline, -out.x, -out.y);
  const radius = Math.max(towardsNeighbours / (2 * sin), pastCore, SMALLEST_SIZE_MM);
  return Array.from({ length: count }, (_, i) => ({
    x: out.x * radius,
    y: out.y * radius,
    turnDegrees: (360 * i) / count,
  }));
}

function onTwoCircles(outline: Ring, count: number): CavityPlace[] {
  const core = onPitchCircle(outline, Math.max(1, count - 9), UP);
  const coreMm = outline.reduce((far, { x, y }) => Math.max(far, Math.hypot(x, y + core[0].y)), 0);
  return [...core, ...onPitchCircle(outline, count - core.length, UP, coreMm)];
}

function inColumns(outline: Ring, count: number, columns: number): CavityPlace[] {
  const { width, height } = boundsOf(outline);
  const rows = Math.ceil(count / columns);
  return Array.from({ length: count }, (_, i) => {
    const row = Math.floor(i / columns);
    const inRow = Math.min(columns, count - row * columns);
    return { x: ((i % columns) - (inRow - 1) / 2) * width, y: ((rows - 1) / 2 - row) * height, turnDegrees: 0 };
  });
}

/** Packed until the cavities touch, in the order that a die maker prefers: one pitch circle gives the most even flow. */
function tightLayouts(outline: Ring, count: number): (() => CavityPlace[])[] {
  return [
    () => onPitchCircle(outline, count, UP),
    () => onPitchCircle(outline, count, RIGHT),
    ...(count >= 7 ? [() => onTwoCircles(outline, count)] : []),
    ...[1, 2, 3, count].map((columns) => () => inColumns(outline, count, Math.min(columns, count))),
  ];
}

/** By what factor the places can move out from the centre before a cavity meets the rim. */
function roomToSpread(outline: Ring, places: CavityPlace[], dieRadiusMm: number): number {
  let factor = Infinity;
  // A turned cavity is a copy of an unturned one, as far from the rim.
  for (const { x, y } of places.filter(({ turnDegrees }) => turnDegrees === 0)) {
    const squared = x * x + y * y;
    if (squared === 0) continue;
    for (const point of outline) {
      const along = point.x * x + point.y * y;
      const inside = dieRadiusMm * dieRadiusMm - point.x * point.x - point.y * point.y;
      factor = Math.min(factor, (Math.sqrt(Math.max(0, along * along + squared * inside)) - along) / squared);
    }
  }
  return factor;
}

function arrange(outline: Ring, count: number, dieRadiusMm: number): Pick<DieFace, 'cavities' | 'fits'> {
  let nearest = { cavities: [CENTRE], room: -Infinity };
  for (const layout of tightLayouts(outline, count)) {
    const cavities = layout();
    const room = roomToSpread(outline, cavities, dieRadiusMm);
    if (isAbove(room, 1)) {
      const spread = (1 + room) / 2;
      return {
        cavities: cavities.map((place) => ({ ...place, x: place.x * spread, y: place.y * spread })),
        fits: true,
      };
    }
    if (room > nearest.room) nearest = { cavities, room };
  }
  return { cavities: nearest.cavities, fits: false };
}

const centred = rememberRecent<Ring>();
const faces = rememberRecent<DieFace>();

/** Lays the cavities out on a circle of the billet's diameter, halfway between touching each other and the rim. */
export function layOutDie(section: Section, count: number, diameterMm: number, unit: Unit): DieFace {
  return faces([section, count, diameterMm, unit], () => {
    const { centre, radius } = section.circumscribingCircle;
    const outline = centred([section], () =>
      section.picture.contours.outline.map((point) => movePoint(point, centre, -1)),
    );
    const { cavities, fits } =
      count === 1 ? { cavities: [CENTRE], fits: true } : arrange(outline, count, diameterMm / 2);
    return {
      diameterMm,
      sectionCentre: centre,
      cavities,
      fits: fits && !isAbove(2 * radius, diameterMm),
      mark: {
        ...across('left', diameterMm),
        field: 'billetDiameter',
        text: `Ø${sizeText(diameterMm, unit)}${DRAWING_MARK[unit]}`,
      },
    };
  });
}
