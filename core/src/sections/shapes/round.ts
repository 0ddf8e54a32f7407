import { circleArea, circleRing } from '../../geometry';
import { across, uprightRoom } from '../shape-rules';
import { sizedShape } from '../sized-shape';

export const round = sizedShape({
  id: 'round',
  label: 'Round',
  fields: [{ name: 'diameter', label: 'Diameter' }],
  sample: { diameter: 20 },
  areaMm2: ({ diameter }) => circleArea(diameter),
  formula: ({ diameter }) => `π/4 × ${diameter}²`,
  outline: ({ diameter }) => circleRing(diameter),
  marks: ({ diameter }) => ({ diameter: { ...across('left', diameter), sign: 'Ø' } }),
  hollow: { bores: ['round'], room: ({ diameter }) => uprightRoom('diameter', diameter) },
});
