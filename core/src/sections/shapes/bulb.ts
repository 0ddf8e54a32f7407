import { arcPoints, circleArea, ORIGIN } from '../../geometry';
import { formatPlain } from '../../numbers';
import { pinHole } from '../pin-hole';
import { across, type Dims } from '../shape-rules';
import { sizedShape } from '../sized-shape';

type Name = 'width' | 'bulbDiameter' | 'thickness';

/** The part of the web, which starts at the bulb's centre, that lies inside the bulb. */
function overlapMm2({ bulbDiameter, thickness }: Dims<Name>): number {
  const [radius, half] = [bulbDiameter / 2, thickness / 2];
  return half * Math.sqrt(radius ** 2 - half ** 2) + radius ** 2 * Math.asin(half / radius);
}

/** The bulb is centred on the origin, and the web runs right along its centre line. */
export const bulb = sizedShape<Name>({
  id: 'bulb',
  label: 'Bulb',
  fields: [
    { name: 'width', label: 'Width (overall)' },
    { name: 'bulbDiameter', label: 'Bulb diameter' },
    { name: 'thickness', label: 'Thickness' },
  ],
  sample: { width: 30, bulbDiameter: 14, thickness: 5 },
  bounds: ({ width, bulbDiameter }) => [
    { field: 'bulbDiameter', must: 'under', limitMm: width, of: 'the width' },
    { field: 'thickness', must: 'at most', limitMm: bulbDiameter, of: 'the bulb diameter' },
  ],
  areaMm2: (dims) =>
    circleArea(dims.bulbDiameter) + (dims.width - dims.bulbDiameter / 2) * dims.thickness - overlapMm2(dims),
  formula: ({ width, bulbDiameter, thickness }, dims) =>
    `π/4 × ${bulbDiameter}² + (${width} − ${bulbDiameter} ÷ 2) × ${thickness} − ${dims ? formatPlain(overlapMm2(dims)) : 'overlap'}`,
  outline: ({ width, bulbDiameter, thickness }) => {
    const end = width - bulbDiameter / 2;
    const joint = Math.asin(thickness / bulbDiameter);
    return [
      ...arcPoints(ORIGIN, bulbDiameter / 2, joint, 2 * Math.PI - joint),
      { x: end, y: -thickness / 2 },
      { x: end, y: thickness / 2 },
    ];
  },
  marks: ({ width, bulbDiameter, thickness }) => {
    const end = width - bulbDiameter / 2;
    return {
      width: { from: { x: -bulbDiameter / 2, y: 0 }, to: { x: end, y: thickness / 2 }, side: 'top' },
      bulbDiameter: { ...across('left', bulbDiameter), sign: 'Ø' },
      thickness: across('right', thickness, end),
    };
  },
  hollow: pinHole('bulbDiameter'),
});
