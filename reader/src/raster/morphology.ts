import { type Grey, invert, type Mask } from './raster';

/** Chamfer steps: 7 to 5 is within 1 % of a diagonal to a side. */
const SIDE = 5;
const DIAGONAL = 7;
const FAR = 60_000;

/** Two sweeps that turn 0 at the seeds and FAR elsewhere into distances, carrying the seeds' labels along if given. */
function sweep(steps: Uint16Array, width: number, labels?: Int32Array | Uint8Array): void {
  const height = steps.length / width;
  for (const way of [1, -1]) {
    const rowBack = way * width;
    for (let y = 0, i = way > 0 ? 0 : steps.length - 1; y < height; y++) {
      for (let x = 0; x < width; x++, i += way) {
        let least = steps[i];
        if (least === 0) continue;
        let from = i;
        if (x > 0 && steps[i - way] + SIDE < least) least = steps[(from = i - way)] + SIDE;
        if (y > 0) {
          const back = i - rowBack;
          if (steps[back] + SIDE < least) least = steps[(from = back)] + SIDE;
          if (x > 0 && steps[back - way] + DIAGONAL < least) least = steps[(from = back - way)] + DIAGONAL;
          if (x < width - 1 && steps[back + way] + DIAGONAL < least) least = steps[(from = back + way)] + DIAGONAL;
        }
        steps[i] = least;
        if (labels) labels[i] = labels[from];
      }
    }
  }
}

function seeded(seeds: Int32Array | Uint8Array): Uint16Array {
  const steps = new Uint16Array(seeds.length);
  for (let i = 0; i < steps.length; i++) if (!seeds[i]) steps[i] = FAR;
  return steps;
}

/** Each pixel's distance to the nearest set pixel. For the depth inside a mask, pass its inverse. */
export function distanceTo(mask: Mask): Float32Array {
  const steps = seeded(mask.data);
  sweep(steps, mask.width);
  const distances = new Float32Array(steps.length);
  for (let i = 0; i < steps.length; i++) distances[i] = steps[i] / SIDE;
  return distances;
}

/** Gives each pixel labelled 0 the label of the nearest labelled pixel, in place. */
export function spreadLabels(labels: Int32Array | Uint8Array, width: number): void {
  sweep(seeded(labels), width, labels);
}

export function dilate({ width, height, data: seeds }: Mask, radiusPx: number): Mask {
  const steps = seeded(seeds);
  sweep(steps, width);
  const data = new Uint8Array(steps.length);
  const limit = radiusPx * SIDE;
  for (let i = 0; i < data.length; i++) if (steps[i] <= limit) data[i] = 1;
  return { width, height, data };
}

export function erode(mask: Mask, radiusPx: number): Mask {
  return invert(dilate(invert(mask), radiusPx));
}

/** Removes whatever is no wider than twice the radius. */
export function open(mask: Mask, radiusPx: number): Mask {
  return dilate(erode(mask, radiusPx), radiusPx);
}

/** Fills gaps no wider than twice the radius. */
export function close(mask: Mask, radiusPx: number): Mask {
  return erode(dilate(mask, radiusPx), radiusPx);
}

/** Each pixel becomes the lightest or darkest in a window around it. The window's side is a power of two. */
function extremeNear({ width, height, data: source }: Grey, windowPx: number, extreme: 'lightest' | 'darkest'): Grey {
  // An even window is off centre. The two kinds lean opposite ways, so that one undoes the other.
  const lead = (windowPx / 2 - Number(extreme === 'lightest')) * (width + 1);
  const data = new Uint8Array(lead + source.length).fill(source[0], 0, lead);
  data.set(source, lead);
  for (let side = 1; side < windowPx; side *= 2) {
    for (const shift of [side, side * width]) {
      const end = data.length - shift;
      if (extreme === 'lightest') for (let i = 0; i < end; i++) data[i] = Math.max(data[i], data[i + shift]);
      else for (let i = 0; i < end; i++) data[i] = Math.min(data[i], data[i + shift]);
    }
  }
  return { width, height, data: data.subarray(0, source.length) };
}

export function darkestNear(grey: Grey, windowPx: number): Grey {
  return extremeNear(grey, windowPx, 'darkest');
}

/** A grey closing: dark strokes narrower than the window take the tone on either side of them. */
export function withoutStrokes(grey: Grey, windowPx: number): Grey {
  return darkestNear(extremeNear(grey, windowPx, 'lightest'), windowPx);
}
