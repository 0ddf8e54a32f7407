import { boxArea, touchesEdge } from '../raster/box';
import { labelComponents, pixelsOf } from '../raster/components';
import { distanceTo, spreadLabels } from '../raster/morphology';
import { blank, type Grey, levelAtShare, mapValues, type Mask, valueAt, WHITE } from '../raster/raster';
import { bestOf, median } from '../raster/statistics';
import { resize } from './load';

/** An export or a scan has at least this share of pure white. A photo never does. */
const CLEAN_WHITE_SHARE = 0.4;
const PURE_WHITE = 252;
/** Light is judged in cells large enough to average out sensor noise. */
const CELL_PX = 8;
/** A shadow changes by less than this from cell to cell, and a line or the edge of a fill by more. */
const SMOOTH_STEP = 0.035;
/** A patch is paper when it is at least this bright beside the paper next to it. */
const SAME_PAPER = 0.955;
/** A section never runs off the image, so a patch that does is a hard shadow, unless it is as dark as a desk. */
const SHADOWED_PAPER = 0.5;
/** In cells: enough to look across a thick line. */
const NEXT_TO = 6;
/** Patches lie this many lines deep: frame, dimensions, wall, bore. */
const NESTING = 5;
const SMOOTHING_ROUNDS = 60;
/** The darkest ink is this share of the page. It is made black, within a gain that keeps noise from becoming ink. */
const DARKEST_SHARE = 0.001;
const MOST_GAIN = 1.8;

function smoothCells(cells: Grey): Mask {
  const smooth = blank(cells);
  cells.data.forEach((value, i) => {
    const x = i % cells.width;
    const y = Math.floor(i / cells.width);
    const step = (dx: number, dy: number): number => Math.abs(valueAt(cells, x + dx, y + dy, value) - value);
    smooth.data[i] = Number(Math.max(step(1, 0), step(-1, 0), step(0, 1), step(0, -1)) <= SMOOTH_STEP * value);
  });
  return smooth;
}

/** The brightness of the cells that are bare paper, and 0 elsewhere. A fill of any size is left out. */
function paperCells(cells: Grey): Grey {
  const labelled = labelComponents(smoothCells(cells), 4);
  let patches = labelled.components.map((patch) => ({ box: patch.box, at: pixelsOf(labelled, patch) }));
  const sheet = bestOf(
    patches,
    ({ box, at }) => Math.sqrt(boxArea(box) * at.length) * median(at.map((i) => cells.data[i])) ** 3,
  );
  const paper = blank(cells);
  for (const i of sheet?.at ?? []) paper.data[i] = cells.data[i];

  for (let round = 0; round < NESTING; round++) {
    const distances = distanceTo(paper);
    const nearest = Uint8Array.from(paper.data);
    spreadLabels(nearest, paper.width);
    patches = patches.filter(({ box, at }) => {
      const closest = at.reduce((least, i) => Math.min(least, distances[i]), Infinity);
      if (closest > NEXT_TO && round < NESTING - 2) return true;
      const rim = at.filter((i) => distances[i] <= closest + NEXT_TO / 2);
      const brightness = median(rim.map((i) => cells.data[i] / nearest[i]));
      if (brightness < (touchesEdge(box, cells) ? SHADOWED_PAPER : SAME_PAPER)) return true;
      for (const i of at) paper.data[i] = cells.data[i];
      return false;
    });
  }
  return paper;
}

/** Carries the paper's brightness smoothly under the ink. */
function lightOver(paper: Grey): Grey {
  const { width, data } = paper;
  const nearest = Uint8Array.from(data);
  spreadLabels(nearest, width);
  const light = Float32Array.from(nearest);
  for (let round = 0; round < SMOOTHING_ROUNDS; round++) {
    for (let i = width; i < light.length - width; i++) {
      if (data[i] || (i + 1) % width <= 1) continue;
      light[i] = (light[i - 1] + light[i + 1] + light[i - width] + light[i + width]) / 4;
    }
  }
  return { ...paper, data: Uint8Array.from(light, Math.round) };
}

/** Takes out the paper's colour and the shadows on it, leaving dark ink on white. */
export async function flatten(grey: Grey): Promise<{ grey: Grey; isPhoto: boolean }> {
  if (levelAtShare(grey, 1 - CLEAN_WHITE_SHARE) >= PURE_WHITE) return { grey, isPhoto: false };

  const cells = await resize(grey, Math.ceil(grey.width / CELL_PX), Math.ceil(grey.height / CELL_PX));
  const lightCells = lightOver(paperCells(cells));
  const light = await resize(lightCells, grey.width, grey.height);
  const flat = blank(grey);
  for (let i = 0; i < flat.data.length; i++) flat.data[i] = Math.min(1, grey.data[i] / (light.data[i] || 1)) * 255;

  const gain = Math.min(MOST_GAIN, WHITE / (WHITE - levelAtShare(flat, DARKEST_SHARE)));
  const isEvenlyLit = levelAtShare(lightCells, 0.9) - levelAtShare(lightCells, 0.1) <= WHITE - PURE_WHITE;
  return { grey: mapValues(flat, (value) => WHITE - (WHITE - value) * gain), isPhoto: !isEvenlyLit };
}
