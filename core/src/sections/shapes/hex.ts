import { ORIGIN, pointOnCircle } from '../../geometry';
import { across, uprightRoom } from '../shape-rules';
import { sizedShape } from '../sized-shape';

const ROOT_3 = Math.sqrt(3);

export const hex = sizedShape({
  id: 'hex',
  label: 'Hex',
  fields: [{ name: 'acrossFlats', label: 'Across flats' }],
  sample: { acrossFlats: 17 },
  areaMm2: ({ acrossFlats }) => (ROOT_3 / 2) * acrossFlats ** 2,
  formula: ({ acrossFlats }) => `√3/2 × ${acrossFlats}²`,
  outline: ({ acrossFlats }) =>
    [0, 1, 2, 3, 4, 5].map((i) => pointOnCircle(ORIGIN, acrossFlats / ROOT_3, (i * Math.PI) / 3)),
  marks: ({ acrossFlats }) => ({ acrossFlats: across('left', acrossFlats, -acrossFlats / ROOT_3 / 2) }),
  hollow: { bores: ['round', 'same'], room: ({ acrossFlats }) => uprightRoom('acrossFlats', acrossFlats) },
});
