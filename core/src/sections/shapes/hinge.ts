import { arcPoints, circleArea, ORIGIN } from '../../geometry';
import { formatPlain } from '../../numbers';
import { pinHole } from '../pin-hole';
import { across, type Dims } from '../shape-rules';
import { sizedShape } from '../sized-shape';

type Name = 'width' | 'knuckleDiameter' | 'thickness';

/** The angle at the knuckle's centre, from its lowest point round to the top of the leaf. */
function jointRadians({ knuckleDiameter, thickness }: Dims<Name>): number {
  return Math.acos(1 - (2 * thickness) / knuckleDiameter);
}

/** The leaf starts under the knuckle's centre, so the two share half a segment of the circle. */
function overlapMm2(dims: Dims<Name>): number {
  const joint = jointRadians(dims);
  return (dims.knuckleDiameter ** 2 / 8) * (joint - Math.sin(joint) * Math.cos(joint));
}

/** The knuckle is centred on the origin, and the leaf runs right, flush with its underside. */
export const hinge = sizedShape<Name>({
  id: 'hinge',
  label: 'Hinge',
  fields: [
    { name: 'width', label: 'Width (overall)' },
    { name: 'knuckleDiameter', label: 'Knuckle diameter' },
    { name: 'thickness', label: 'Thickness' },
  ],
  sample: { width: 30, knuckleDiameter: 14, thickness: 5 },
  hollow: pinHole('knuckleDiameter'),
  bounds: ({ width, knuckleDiameter }) => [
    { field: 'knuckleDiameter', must: 'under', limitMm: width, of: 'the width' },
    { field: 'thickness', must: 'at most', limitMm: knuckleDiameter, of: 'the knuckle diameter' },
  ],
  areaMm2: (dims) =>
    circleArea(dims.knuckleDiameter) + (dims.width - dims.knuckleDiameter / 2) * dims.thickness - overlapMm2(dims),
  formula: ({ width, knuckleDiameter, thickness }, dims) =>
    `π/4 × ${knuckleDiameter}² + (${width} − ${knuckleDiameter} ÷ 2) × ${thickness} − ${dims ? formatPlain(overlapMm2(dims)) : 'overlap'}`,
  outline: (dims) => {
    const radius = dims.knuckleDiameter / 2;
    const knuckle = arcPoints(ORIGIN, radius, jointRadians(dims) - Math.PI / 2, 1.5 * Math.PI);
    return [...knuckle, { x: dims.width - radius, y: -radius }, { x: dims.width - radius, y: dims.thickness - radius }];
  },
  marks: ({ width, knuckleDiameter, thickness }) => {
    const radius = knuckleDiameter / 2;
    const tip = { x: width - radius, y: thickness - radius };
    return {
      width: { from: { x: -radius, y: 0 }, to: tip, side: 'top' },
      knuckleDiameter: { ...across('left', knuckleDiameter), sign: 'Ø' },
      thickness: { from: { x: tip.x, y: -radius }, to: tip, side: 'right' },
    };
  },
});
