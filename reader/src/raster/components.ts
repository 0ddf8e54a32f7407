import { type Box, boxHeight, boxWidth, touchesEdge } from './box';
import { Groups } from './groups';
import { blank, invert, type Mask } from './raster';

export interface Component {
  /** From 1. It is `components[label - 1]`. */
  label: number;
  area: number;
  box: Box;
}

export interface Labelled {
  width: number;
  height: number;
  /** Each pixel's component, or 0 outside the mask. */
  labels: Int32Array;
  components: Component[];
}

/** Each unbroken stretch of set pixels in a row, as its first index and the index past its last. */
export function findRuns({ width, data }: Mask): { starts: number[]; ends: number[] } {
  const starts: number[] = [];
  const ends: number[] = [];
  for (let row = 0; row < data.length; row += width) {
    for (let i = row; i < row + width; i++) {
      if (!data[i]) continue;
      starts.push(i);
      while (i < row + width && data[i]) i++;
      ends.push(i);
    }
  }
  return { starts, ends };
}

/** Ink holds together across corners (8 neighbours). The spaces between ink must not (4). */
export function labelComponents(mask: Mask, neighbours: 4 | 8 = 8): Labelled {
  const { width, height } = mask;
  const { starts, ends } = findRuns(mask);
  const reach = neighbours === 8 ? 1 : 0;
  const groups = new Groups(starts.length);
  for (let run = 0, first = 0; run < starts.length; run++) {
    const rowStart = starts[run] - (starts[run] % width);
    const from = Math.max(rowStart, starts[run] - reach) - width;
    const to = Math.min(rowStart + width, ends[run] + reach) - width;
    while (ends[first] <= from) first++;
    for (let above = first; starts[above] < to; above++) groups.join(run, above);
  }

  const labels = new Int32Array(width * height);
  const components: Component[] = [];
  starts.forEach((start, run) => {
    const left = start % width;
    const top = (start - left) / width;
    const right = left + ends[run] - start;
    const root = groups.rootOf(run);
    if (root === run)
      components.push({ label: components.length + 1, area: 0, box: { left, top, right, bottom: top } });
    const component = components[root === run ? components.length - 1 : labels[starts[root]] - 1];
    component.area += right - left;
    component.box.left = Math.min(component.box.left, left);
    component.box.right = Math.max(component.box.right, right);
    component.box.bottom = top + 1;
    labels.fill(component.label, start, ends[run]);
  });
  return { width, height, labels, components };
}

/** The chosen components alone: over the whole image, or within a box that may reach past its edges. */
export function maskOf(labelled: Labelled, chosen: readonly Component[], within?: Box): Mask {
  const { width, height, labels } = labelled;
  const box = within ?? { left: 0, top: 0, right: width, bottom: height };
  const wanted = new Uint8Array(labelled.components.length + 1);
  for (const { label } of chosen) wanted[label] = 1;
  const mask = blank({ width: boxWidth(box), height: boxHeight(box) });
  const right = Math.min(width, box.right);
  for (let y = Math.max(0, box.top); y < Math.min(height, box.bottom); y++) {
    const offset = (y - box.top) * mask.width - box.left;
    for (let x = Math.max(0, box.left); x < right; x++) mask.data[offset + x] = wanted[labels[y * width + x]];
  }
  return mask;
}

/** The index of each of a component's pixels. */
export function pixelsOf({ width, labels }: Labelled, { label, box }: Component): number[] {
  const pixels: number[] = [];
  for (let y = box.top; y < box.bottom; y++) {
    for (let i = y * width + box.left; i < y * width + box.right; i++) if (labels[i] === label) pixels.push(i);
  }
  return pixels;
}

/** Fills the enclosed spaces of a mask: all of them, or those that `shouldFill` picks. */
export function fillHoles(mask: Mask, shouldFill: (hole: Component) => boolean = () => true): Mask {
  const spaces = labelComponents(invert(mask), 4);
  const kept = spaces.components.filter((space) => touchesEdge(space.box, mask) || !shouldFill(space));
  return invert(maskOf(spaces, kept));
}
