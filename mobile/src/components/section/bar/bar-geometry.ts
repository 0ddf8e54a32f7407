import {
  barMeasures,
  directionTo,
  distanceBetween,
  mapContours,
  movePoint,
  ORIGIN,
  ringArea,
  ringsOf,
  signedRingArea,
  type Contours,
  type Point,
  type Ring,
} from '@billetwise/core';
import { BufferGeometry, Float32BufferAttribute, ShapeUtils, Vector2 } from 'three';

/** Facets that meet at under 20° are shaded as one curve. */
const SMOOTH_COSINE = Math.cos(Math.PI / 9);
/** No drawn bar has a knife edge. Shading this much of each face as rounded gives its corners their glint. */
const CORNER_WIDTH = 0.016;

interface Surface {
  positions: number[];
  normals: number[];
  /** For each vertex in a hole, the hole's width. Light fades with depth in it. */
  bores: number[];
  triangles: number[];
}

/** The points round a ring at which the shading is given, each with its outward normal. */
function shadedRing(ring: Ring): { point: Point; normal: Point }[] {
  return ring.flatMap((point, i) => {
    const [before, after] = [ring[(i || ring.length) - 1], ring[(i + 1) % ring.length]];
    const [arriving, leaving] = [directionTo(before, point), directionTo(point, after)];
    const outwards = ({ x, y }: Point): Point => ({ x: y, y: -x });
    const middle = { point, normal: outwards(directionTo(ORIGIN, movePoint(arriving, leaving))) };
    if (arriving.x * leaving.x + arriving.y * leaving.y > SMOOTH_COSINE) return [middle];
    const widthTo = (neighbour: Point): number => Math.min(CORNER_WIDTH, distanceBetween(point, neighbour) / 3);
    return [
      { point: movePoint(point, arriving, -widthTo(before)), normal: outwards(arriving) },
      middle,
      { point: movePoint(point, leaving, widthTo(after)), normal: outwards(leaving) },
    ];
  });
}

function addSides({ positions, normals, bores, triangles }: Surface, ring: Ring, bore: number, endZ: number): void {
  const first = bores.length;
  shadedRing(ring).forEach(({ point, normal }, i, all) => {
    positions.push(point.x, point.y, endZ, point.x, point.y, -endZ);
    normals.push(normal.x, normal.y, 0, normal.x, normal.y, 0);
    bores.push(bore, bore);
    const [here, next] = [first + 2 * i, first + 2 * ((i + 1) % all.length)];
    triangles.push(here, here + 1, next + 1, here, next + 1, next);
  });
}

function addEnds({ positions, normals, bores, triangles }: Surface, rings: Ring[], endZ: number): void {
  const first = bores.length;
  const [outline, ...holes] = rings.map((ring) => ring.map(({ x, y }) => new Vector2(x, y)));
  for (const { x, y } of rings.flat()) {
    positions.push(x, y, endZ, x, y, -endZ);
    normals.push(0, 0, 1, 0, 0, -1);
    bores.push(0, 0);
  }
  for (const corners of ShapeUtils.triangulateShape(outline, holes)) {
    const [a, b, c] = corners.map((corner) => first + 2 * corner);
    triangles.push(a, b, c, c + 1, b + 1, a + 1);
  }
}

/** A length of the section, centred on the origin and scaled so that the section's larger side is 1. */
export function barGeometry(contours: Contours): BufferGeometry {
  const { centre, sizeMm, halfLengthMm } = barMeasures(contours.outline);
  const endZ = halfLengthMm / sizeMm;
  const scaled = mapContours(contours, ({ x, y }) => ({ x: (x - centre.x) / sizeMm, y: (y - centre.y) / sizeMm }));
  // The metal lies to the left of every ring: the outline runs anticlockwise, and the holes clockwise.
  const rings = ringsOf(scaled).map((ring, i) => (signedRingArea(ring) > 0 === (i === 0) ? ring : ring.reverse()));

  const surface: Surface = { positions: [], normals: [], bores: [], triangles: [] };
  rings.forEach((ring, i) => addSides(surface, ring, i === 0 ? 0 : Math.sqrt(ringArea(ring)), endZ));
  addEnds(surface, rings, endZ);
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(surface.positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(surface.normals, 3))
    .setAttribute('bore', new Float32BufferAttribute(surface.bores, 1))
    .setIndex(surface.triangles);
}
