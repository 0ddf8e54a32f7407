import { boxWidth } from '../raster/box';
import { labelComponents, pixelsOf } from '../raster/components';
import { blank, type Grey } from '../raster/raster';

/** A straight edge y = offset + slope · x, measured from the image's centre. */
export interface Edge {
  offset: number;
  slope: number;
  length: number;
}

/** Grey levels across two pixels: above a photo's noise, below a faint line. */
const LEAST_CONTRAST = 24;
/** One pixel's edge may slope by 22 degrees, and a whole edge by 15. Hatching slopes more. */
const STEEPEST = 0.4;
const MOST_TILT = 0.27;
/** Longer than the strokes of lettering. */
const SHORTEST_PX = 28;
/** The most that an edge may bow from end to middle, as a share of its length. An arc bows more. */
const MOST_BOW = 0.008;

function fitEdge(pixels: number[], weights: Uint8Array, { width, height }: Grey): Omit<Edge, 'length'> {
  let [sum, sumX, sumY, sumXX, sumXY] = [0, 0, 0, 0, 0];
  for (const i of pixels) {
    const x = (i % width) + 0.5 - width / 2;
    const y = Math.floor(i / width) + 0.5 - height / 2;
    sum += weights[i];
    sumX += weights[i] * x;
    sumY += weights[i] * y;
    sumXX += weights[i] * x * x;
    sumXY += weights[i] * x * y;
  }
  const slope = (sum * sumXY - sumX * sumY) / (sum * sumXX - sumX * sumX);
  return { slope, offset: (sumY - slope * sumX) / sum };
}

/** The straight, nearly level edges of an image. */
export function levelEdges(grey: Grey): Edge[] {
  const { width, data } = grey;
  return [1, -1].flatMap((sign) => {
    const contrast = blank(grey);
    for (let i = width; i < data.length - width; i++) {
      const down = sign * (data[i + width] - data[i - width]);
      if (down >= LEAST_CONTRAST && Math.abs(data[i + 1] - data[i - 1]) < STEEPEST * down) contrast.data[i] = down;
    }
    const labelled = labelComponents(contrast);
    return labelled.components.flatMap((component) => {
      const length = boxWidth(component.box);
      if (length < SHORTEST_PX) return [];
      const pixels = pixelsOf(labelled, component);
      const [left, right] = [true, false].map((isLeft) => {
        const half = pixels.filter((i) => i % width < component.box.left + length / 2 === isLeft);
        return fitEdge(half, contrast.data, grey).slope;
      });
      const edge = { ...fitEdge(pixels, contrast.data, grey), length };
      return Math.abs(left - right) / 4 <= MOST_BOW && Math.abs(edge.slope) <= MOST_TILT ? [edge] : [];
    });
  });
}
