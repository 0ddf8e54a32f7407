import { arcPoints, ORIGIN, pointOnCircle, type Point } from '../../geometry';
import { FILLET_AREA } from '../shape-rules';
import { sizedShape } from '../sized-shape';

const QUARTER = Math.PI / 2;

/**
 * The toe of a flat leg. Standards give thin angles a toe radius above their thickness, which no quarter circle fits, so
 * that one is drawn as the quarter ellipse that takes off the same area.
 */
function toePoints(leg: number, thickness: number, toe: number): Point[] {
  const squash = Math.min(1, thickness / toe);
  return arcPoints({ x: -toe, y: -toe }, toe, 0, QUARTER).map(({ x, y }) => ({
    x: leg + x / squash,
    y: thickness + y * squash,
  }));
}

function upright(points: Point[]): Point[] {
  return points.map(({ x, y }) => ({ x: y, y: x })).reverse();
}

/** The heel is at the origin. Leg A stands upright and leg B lies flat. */
export const angle = sizedShape<'legA' | 'legB' | 'thickness' | 'rootRadius' | 'toeRadius'>({
  id: 'L',
  label: 'L',
  fields: [
    { name: 'legA', label: 'Leg A' },
    { name: 'legB', label: 'Leg B' },
    { name: 'thickness', label: 'Thickness' },
    { name: 'rootRadius', label: 'Root radius', optional: true },
    { name: 'toeRadius', label: 'Toe radius', optional: true },
  ],
  sample: { legA: 32, legB: 30, thickness: 8, rootRadius: 4, toeRadius: 3 },
  bounds: ({ legA, legB, thickness, rootRadius }) => {
    const shorter = Math.min(legA, legB);
    const room = Math.max(0, shorter - thickness - rootRadius);
    return [
      { field: 'thickness', must: 'under', limitMm: shorter, of: 'the shorter leg' },
      { field: 'rootRadius', must: 'at most', limitMm: shorter - thickness, of: 'the inside of the shorter leg' },
      { field: 'toeRadius', must: 'at most', limitMm: 2 * thickness, of: 'twice the thickness' },
      {
        field: 'toeRadius',
        must: 'at most',
        limitMm: Math.min(room, Math.sqrt(room * thickness)),
        of: 'what the root leaves of the leg',
      },
    ];
  },
  areaMm2: ({ legA, legB, thickness, rootRadius, toeRadius }) =>
    thickness * (legA + legB - thickness) + FILLET_AREA * (rootRadius ** 2 - 2 * toeRadius ** 2),
  formula: ({ legA, legB, thickness, rootRadius, toeRadius }) =>
    `${thickness} × (${legA} + ${legB} − ${thickness}) + (1 − π/4) × (${rootRadius}² − 2 × ${toeRadius}²)`,
  outline: ({ legA, legB, thickness, rootRadius: root, toeRadius: toe }) => [
    ORIGIN,
    { x: legB, y: 0 },
    ...toePoints(legB, thickness, toe),
    ...arcPoints({ x: thickness + root, y: thickness + root }, root, 3 * QUARTER, 2 * QUARTER),
    ...upright(toePoints(legA, thickness, toe)),
    { x: 0, y: legA },
  ],
  marks: ({ legA, legB, thickness, rootRadius: root, toeRadius: toe }) => {
    const uprightToe = upright(toePoints(legA, thickness, toe));
    // The longer leg's toe is the one far enough from the root for both labels.
    const markedToe = legA > legB ? uprightToe : toePoints(legB, thickness, toe);
    const rootCentre = { x: thickness + root, y: thickness + root };
    const towards = { x: 1, y: 1 };
    return {
      legA: { from: ORIGIN, to: { x: 0, y: legA }, side: 'left' },
      legB: { from: ORIGIN, to: { x: legB, y: 0 }, side: 'bottom' },
      thickness: { from: { x: 0, y: legA }, to: uprightToe[0], side: 'top' },
      rootRadius: { at: pointOnCircle(rootCentre, root, 2.5 * QUARTER), towards, sign: 'R' },
      toeRadius: { at: markedToe[(markedToe.length - 1) / 2], towards, sign: 'R' },
    };
  },
});
