import { sum } from '@billetwise/core';
import { type Box, growBox, touchesEdge } from '../raster/box';
import { fillHoles, labelComponents, maskOf } from '../raster/components';
import { dilate, erode } from '../raster/morphology';
import { blank, countSet, levelAtShare, type Mask, type Raster } from '../raster/raster';
import { sumOf } from '../raster/statistics';
import type { Photo, Planes } from './load-photo';

/** A soft edge is as steep after the coarse blur as before it, give or take this factor. A sharp one is far less so. */
const SOFT_EDGE_ALLOWANCE = 1.3;
/** In grey levels: from just above the noise of paper to just above the grain of a rough bench. */
const EDGE_LEVELS = [3, 4, 5, 7, 9, 12, 16, 21, 27, 35];
/** A shadow keeps each colour's share of the ground's light to within this, and is never brighter by this factor. */
const SHADOW = { tint: 0.045, brightness: 1.8 };
/** Added to each colour before they are compared, since near black they are all noise. */
const BLACK_LEVEL = 28;
/** Bright metal mirrors the paper, which leaves gaps of up to twice this in its edge. */
const BRIDGE_PX = 4;
/** An edge shows this far outside the metal. */
const EDGE_SPREAD_PX = 1;
/** Scratches, hairs and the rules of squared paper are under twice this wide. */
const SCRATCH_PX = 3;
/** A smaller share of the photo than this is too few pixels to measure. */
const LEAST_SHARE = 0.004;
/** A coin or a second part may lie beside the part, and may be the larger. */
const MOST_OBJECTS = 3;

/** Something that lies wholly in the photo. */
export interface Cutout {
  mask: Mask;
  box: Box;
  area: number;
  /** The share of the rest of the photo that is not plain ground. */
  clutter: number;
}

function steepness(planes: Planes, i: number): number {
  let most = 0;
  for (const { data, width } of planes) {
    most = Math.max(most, (data[i + 1] - data[i - 1]) ** 2 + (data[i + width] - data[i - width]) ** 2);
  }
  return Math.sqrt(most);
}

/** Metal can be any tone, the ground's included. What sets it apart from its shadow is that its edges are sharp. */
export function sharpEdges({ fine, coarse }: Photo): Raster {
  const edges = blank(fine[0]);
  const { width, height, data } = edges;
  for (let y = 1; y < height - 1; y++) {
    for (let i = y * width + 1; i < (y + 1) * width - 1; i++) {
      data[i] = Math.max(0, steepness(fine, i) - SOFT_EDGE_ALLOWANCE * steepness(coarse, i));
    }
  }
  return edges;
}

/** What can be neither the ground nor a shadow on it. The ground is taken to fill most of the photo. */
function unlikeGround(planes: Planes): Mask {
  const ground = planes.map((plane) => levelAtShare(plane, 0.5) + BLACK_LEVEL);
  const groundLight = sum(ground);
  const mask = blank(planes[0]);
  for (let i = 0; i < mask.data.length; i++) {
    const light = sumOf(planes, ({ data }) => data[i] + BLACK_LEVEL);
    const isTinted = planes.some(
      ({ data }, colour) => Math.abs((data[i] + BLACK_LEVEL) / light - ground[colour] / groundLight) > SHADOW.tint,
    );
    mask.data[i] = Number(isTinted || light > SHADOW.brightness * groundLight);
  }
  return mask;
}

function cutOutAt(marks: Mask): Cutout[] {
  const enclosed = fillHoles(dilate(marks, BRIDGE_PX));
  const solid = dilate(erode(enclosed, BRIDGE_PX + EDGE_SPREAD_PX + SCRATCH_PX), SCRATCH_PX);
  const covered = countSet(solid);
  const pieces = labelComponents(solid);
  return pieces.components
    .filter(
      ({ area, box }) => area >= LEAST_SHARE * solid.data.length && !touchesEdge(growBox(box, EDGE_SPREAD_PX), solid),
    )
    .sort((a, b) => b.area - a.area)
    .slice(0, MOST_OBJECTS)
    .map((piece) => ({
      ...piece,
      mask: maskOf(pieces, [piece]),
      clutter: (covered - piece.area) / (solid.data.length - piece.area),
    }));
}

/** The objects that sharp edges enclose, once for each idea of how sharp an edge must be. */
export function cutOut(planes: Planes, edges: Raster): Cutout[] {
  const unlike = unlikeGround(planes);
  return EDGE_LEVELS.flatMap((level) =>
    cutOutAt({ ...unlike, data: unlike.data.map((isUnlike, i) => isUnlike | Number(edges.data[i] >= level)) }),
  );
}
