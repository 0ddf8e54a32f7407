import { Groups } from '../raster/groups';
import { sumOf } from '../raster/statistics';
import type { Faces } from './faces';

/** Switching single faces settles within a few rounds. */
const MOST_ROUNDS = 8;

/** Calls each face metal or air so that as much evidence as possible lies between the two: a greedy maximum cut. */
export function metalFaces(faces: Faces, groups: Groups, evidence: number[]): Set<number> {
  const count = faces.components.length + 1;
  const links = Array.from({ length: count }, () => new Map<number, number>());
  faces.borders.forEach(({ between }, i) => {
    const [a, b] = between.map((face) => groups.rootOf(face));
    if (a === b) return;
    const gain = (links[a].get(b) ?? 0) + evidence[i];
    links[a].set(b, gain);
    links[b].set(a, gain);
  });

  // Member 2n stands for "n is air" and 2n + 1 for "n is metal". Joined members are true together.
  const truths = new Groups(2 * count);
  const pairs = links.flatMap((others, a) => [...others].filter(([b]) => a < b).map(([b, gain]) => ({ a, b, gain })));
  for (const { a, b, gain } of pairs.sort((p, q) => Math.abs(q.gain) - Math.abs(p.gain))) {
    const differ = Number(gain > 0);
    if (truths.rootOf(2 * a) === truths.rootOf(2 * b + 1 - differ)) continue;
    truths.join(2 * a, 2 * b + differ);
    truths.join(2 * a + 1, 2 * b + 1 - differ);
  }
  const isMetal = links.map((_, face) => truths.rootOf(2 * face + 1) === 0);
  for (let round = 0; round < MOST_ROUNDS; round++) {
    for (let face = 1; face < count; face++) {
      if (sumOf([...links[face]], ([other, gain]) => (isMetal[other] === isMetal[face] ? gain : -gain)) > 0)
        isMetal[face] = !isMetal[face];
    }
  }
  return new Set([...links.keys()].filter((face) => isMetal[groups.rootOf(face)]));
}
