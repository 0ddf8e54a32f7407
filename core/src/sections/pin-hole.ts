import { ORIGIN, pointOnCircle } from '../geometry';
import type { HollowRules } from './shape-rules';

/** The bore of a bulb or a knuckle, whose diameter is the field `within`. */
export function pinHole<Name extends string>(within: Name): HollowRules<Name> {
  return {
    bores: ['round'],
    hint: 'pin',
    room: (dims) => ({
      within,
      innerSide: 'bottom',
      wall: { at: pointOnCircle(ORIGIN, dims[within] / 2, Math.PI / 3), towards: { x: 1, y: 0.1 } },
    }),
  };
}
