import { solve } from 'ml-matrix';
import { ratio, sumOf } from '../raster/statistics';
import { AXES, type Axis, type Extent, lengthOf, perAxis } from '../scale/span';
import type { Scale } from '../scale/vote';
import { type Levels, middlesOf, nearestLevel } from './levels';

/** An extent of the page with the size that is printed for it. One that is not firm may be a chance match. */
export type Size = Extent & { value: number; isFirm: boolean };

/** Two extents whose sizes are in a fixed ratio, as a circle's width and height are. */
export interface Tie {
  first: Extent;
  second: Extent;
  times: number;
}

/** From a position on the page to the drawing's own unit. */
export type Ruler = (axis: Axis, position: number) => number;

/** How hard each kind of rule pulls. Each gives way almost wholly to the one before it. */
const PULL = { firm: 1e4, tied: 2e3, matched: 400, mirrored: 100, alike: 10, drawn: 1 };
/** Gaps drawn alike to within this are meant to be equal. */
const ALIKE_PX = 1.6;
const ALIKE_SHARE = 0.012;

/** A dimensioned corner moves as an edge does. A centre line stays midway between its edges. */
function withEnds(edges: number[], sizes: Size[]): number[] {
  const middles = middlesOf(edges);
  const all = [...edges];
  for (const end of sizes.flatMap(({ from, to }) => [from, to]))
    if (nearestLevel([...all, ...middles], end, ALIKE_PX) === undefined) all.push(end);
  return all.sort((a, b) => a - b);
}

/**
 * Spaces an outline's edges so that the printed sizes hold. The unknowns are the gaps between neighbouring edges:
 * those drawn alike stay alike, as a wall dimensioned once does, and the rest keep their drawn size.
 * `doubt` stretches the drawn sizes unevenly, to show how much depends on them.
 */
export function solveGrid(levels: Levels, sizes: Size[], ties: Tie[], scale: Scale, doubt = 0): Ruler {
  const edges = perAxis((axis) =>
    withEnds(
      levels.edges[axis],
      sizes.filter((size) => size.axis === axis),
    ),
  );
  const gaps = AXES.flatMap((axis) =>
    edges[axis].slice(1).map((to, i): Extent => ({ axis, from: edges[axis][i], to })),
  );
  const shares = ({ axis, from, to }: Extent): number[] =>
    gaps.map((gap) =>
      gap.axis === axis ? Math.max(0, Math.min(to, gap.to) - Math.max(from, gap.from)) / lengthOf(gap) : 0,
    );
  const drawn = (extent: Extent): number => lengthOf(extent) * scale[extent.axis];
  const rows: number[][] = [];
  const values: number[][] = [];
  const pull = (strength: number, row: number[], value: number): void => {
    rows.push(row.map((share) => share * strength));
    values.push([value * strength]);
  };
  const tie = (strength: number, { first, second, times }: Tie): void => {
    const others = shares(second);
    pull(
      strength,
      shares(first).map((share, i) => share * times - others[i]),
      0,
    );
  };

  for (const size of sizes) pull(size.isFirm ? PULL.firm : PULL.matched, shares(size), size.value);
  for (const fixed of ties) tie(PULL.tied, fixed);
  gaps.forEach((first, i) => {
    // A long gap takes up more of any misfit than a short one.
    const give = Math.sqrt(lengthOf(first));
    pull(PULL.drawn / give, shares(first), drawn(first) * (1 + doubt * (1 + Math.sin(i * i))));
    const alike = gaps
      .slice(0, i)
      .filter(
        (gap) =>
          ratio(drawn(gap), drawn(first)) <= 1 + ALIKE_SHARE || Math.abs(lengthOf(gap) - lengthOf(first)) <= ALIKE_PX,
      );
    const ends = edges[first.axis][0] + edges[first.axis][edges[first.axis].length - 1];
    for (const second of alike.slice(-4)) {
      const isMirrored = second.axis === first.axis && Math.abs(first.to + second.from - ends) <= 2 * ALIKE_PX;
      tie((isMirrored ? PULL.mirrored : PULL.alike) / give, { first, second, times: 1 });
    }
  });

  const solved = solve(rows, values).to1DArray();
  return (axis, position) => {
    const [first, last] = [edges[axis][0], edges[axis][edges[axis].length - 1]];
    const beyond = (Math.min(0, position - first) + Math.max(0, position - last)) * scale[axis];
    const within = shares({ axis, from: first, to: position });
    return beyond + sumOf([...gaps.keys()], (i) => within[i] * solved[i]);
  };
}
