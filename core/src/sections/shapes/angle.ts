import { arcPoints, ORIGIN, pointOnCircle } from '../../geometry';
import { FILLET_AREA } from '../shape-rules';
import { sizedShape } from '../sized-shape';

const QUARTER = Math.PI / 2;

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
    return [
      { field: 'thickness', must: 'under', limitMm: shorter, of: 'the shorter leg' },
      { field: 'rootRadius', must: 'at most', limitMm: shorter - thickness, of: 'the inside of the shorter leg' },
      { field: 'toeRadius', must: 'at most', limitMm: thickness, of: 'the thickness' },
      {
        field: 'toeRadius',
        must: 'at most',
        limitMm: shorter - thickness - rootRadius,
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
    ...arcPoints({ x: legB - toe, y: thickness - toe }, toe, 0, QUARTER),
    ...arcPoints({ x: thickness + root, y: thickness + root }, root, 3 * QUARTER, 2 * QUARTER),
    ...arcPoints({ x: thickness - toe, y: legA - toe }, toe, 0, QUARTER),
    { x: 0, y: legA },
  ],
  marks: ({ legA, legB, thickness, rootRadius: root, toeRadius: toe }) => {
    // The longer leg's toe is the one far enough from the root for both labels.
    const toeCentre = legA > legB ? { x: thickness - toe, y: legA - toe } : { x: legB - toe, y: thickness - toe };
    const rootCentre = { x: thickness + root, y: thickness + root };
    const towards = { x: 1, y: 1 };
    return {
      legA: { from: ORIGIN, to: { x: 0, y: legA }, side: 'left' },
      legB: { from: ORIGIN, to: { x: legB, y: 0 }, side: 'bottom' },
      thickness: { from: { x: 0, y: legA }, to: { x: thickness, y: legA - toe }, side: 'top' },
      rootRadius: { at: pointOnCircle(rootCentre, root, 2.5 * QUARTER), towards, sign: 'R' },
      toeRadius: { at: pointOnCircle(toeCentre, toe, QUARTER / 2), towards, sign: 'R' },
    };
  },
});
