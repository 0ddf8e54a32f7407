import { arcPoints, pointOnCircle } from '../../geometry';
import { across, FILLET_AREA } from '../shape-rules';
import { sizedShape } from '../sized-shape';

/** The foot of the web is at the origin, and the flange is on top. */
export const tee = sizedShape<'width' | 'height' | 'flangeThickness' | 'webThickness' | 'rootRadius'>({
  id: 'T',
  label: 'T',
  fields: [
    { name: 'width', label: 'Width' },
    { name: 'height', label: 'Height (overall)' },
    { name: 'flangeThickness', label: 'Flange thickness' },
    { name: 'webThickness', label: 'Web thickness' },
    { name: 'rootRadius', label: 'Root radius', optional: true },
  ],
  sample: { width: 30, height: 30, flangeThickness: 8, webThickness: 8, rootRadius: 2 },
  bounds: ({ width, height, flangeThickness, webThickness }) => [
    { field: 'flangeThickness', must: 'under', limitMm: height, of: 'the height' },
    { field: 'webThickness', must: 'under', limitMm: width, of: 'the width' },
    { field: 'rootRadius', must: 'at most', limitMm: (width - webThickness) / 2, of: 'the overhang of the flange' },
    { field: 'rootRadius', must: 'at most', limitMm: height - flangeThickness, of: 'the web below the flange' },
  ],
  areaMm2: ({ width, height, flangeThickness, webThickness, rootRadius }) =>
    width * flangeThickness + (height - flangeThickness) * webThickness + 2 * FILLET_AREA * rootRadius ** 2,
  formula: ({ width, height, flangeThickness, webThickness, rootRadius }) =>
    `${width} × ${flangeThickness} + (${height} − ${flangeThickness}) × ${webThickness} + 2 × (1 − π/4) × ${rootRadius}²`,
  outline: ({ width, height, flangeThickness, webThickness, rootRadius: root }) => {
    const underside = height - flangeThickness;
    const right = [
      { x: webThickness / 2, y: 0 },
      ...arcPoints({ x: webThickness / 2 + root, y: underside - root }, root, Math.PI, Math.PI / 2),
      { x: width / 2, y: underside },
      { x: width / 2, y: height },
    ];
    return [...right, ...right.map(({ x, y }) => ({ x: -x, y })).reverse()];
  },
  marks: ({ width, height, flangeThickness, webThickness, rootRadius: root }) => {
    const underside = height - flangeThickness;
    const rootCentre = { x: webThickness / 2 + root, y: underside - root };
    return {
      width: across('top', width, height),
      height: { from: { x: -webThickness / 2, y: 0 }, to: { x: -width / 2, y: height }, side: 'left' },
      flangeThickness: { from: { x: width / 2, y: underside }, to: { x: width / 2, y: height }, side: 'right' },
      webThickness: across('bottom', webThickness),
      rootRadius: { at: pointOnCircle(rootCentre, root, 0.75 * Math.PI), towards: { x: 1, y: -1 }, sign: 'R' },
    };
  },
});
