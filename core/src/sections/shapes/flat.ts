import { rectangleRing } from '../../geometry';
import { across, uprightRoom } from '../shape-rules';
import { sizedShape } from '../sized-shape';

export const flat = sizedShape<'width' | 'thickness'>({
  id: 'flat',
  label: 'Flat',
  fields: [
    { name: 'width', label: 'Width' },
    { name: 'thickness', label: 'Thickness' },
  ],
  sample: { width: 30, thickness: 11 },
  areaMm2: ({ width, thickness }) => width * thickness,
  formula: ({ width, thickness }) => `${width} × ${thickness}`,
  outline: ({ width, thickness }) => rectangleRing(width, thickness),
  marks: ({ width, thickness }) => ({
    width: across('top', width, thickness / 2),
    thickness: across('left', thickness, -width / 2),
  }),
  hollow: {
    bores: ['round', 'same'],
    room: ({ width, thickness }) =>
      thickness <= width
        ? uprightRoom('thickness', thickness)
        : { within: 'width', innerSide: 'bottom', wall: { at: { x: width / 2, y: 0 }, towards: { x: 1, y: -1 } } },
  },
});
