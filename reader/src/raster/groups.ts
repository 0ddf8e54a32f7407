/** Union-find over the numbers from 0. A group's root is its lowest member. */
export class Groups {
  private readonly parents: Int32Array;

  constructor(count: number) {
    this.parents = new Int32Array(count).map((_, member) => member);
  }

  rootOf(member: number): number {
    const { parents } = this;
    while (parents[member] !== member) member = parents[member] = parents[parents[member]];
    return member;
  }

  join(a: number, b: number): void {
    const first = this.rootOf(a);
    const second = this.rootOf(b);
    this.parents[Math.max(first, second)] = Math.min(first, second);
  }

  /** Sorts items into one list for each group. */
  split<T>(items: readonly T[], memberOf: (item: T, index: number) => number): T[][] {
    const lists: T[][] = [];
    items.forEach((item, index) => (lists[this.rootOf(memberOf(item, index))] ??= []).push(item));
    return Object.values(lists);
  }
}

/** Splits items into the sets that chains of linked pairs hold together. Every pair is tried. */
export function cluster<T>(items: readonly T[], linked: (a: T, b: T) => boolean): T[][] {
  const groups = new Groups(items.length);
  for (let i = 0; i < items.length; i++) for (let j = 0; j < i; j++) if (linked(items[j], items[i])) groups.join(i, j);
  return groups.split(items, (_, index) => index);
}
