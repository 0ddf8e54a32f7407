import { rectangleRing } from '../../geometry';
import { across, uprightRoom } from '../shape-rules';
import { sizedShape } from '../sized-shape';

export const square = sizedShape({
  id: 'square',
  label: 'Square',
  fields: [{ name: 'side', label: 'Side' }],
  sample: { side: 20 },
  areaMm2: ({ side }) => side ** 2,
  formula: ({ side }) => `${side}²`,
  outline: ({ side }) => rectangleRing(side, side),
  marks: ({ side }) => ({ side: across('left', side, -side / 2) }),
  hollow: { bores: ['round', 'same'], room: ({ side }) => uprightRoom('side', side) },
});
