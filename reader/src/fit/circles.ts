import { type Contours, type Ring, ringArea, ringsOf } from '@billetwise/core';
import { type Box, boxAround, boxCentre, boxHeight, boxWidth } from '../raster/box';
import { quantile, ratio, sumOf } from '../raster/statistics';

/** A photo taken at a slant flattens a circle by up to this. */
const MOST_FLATTENING = 1.08;
/** All but the nicks of a circle lie within this of its radius. */
const ROUND_PX = 1.2;
const ROUND_SHARE = 0.015;

function circleBox(ring: Ring): Box[] {
  const box = boxAround(ring);
  const aspect = boxWidth(box) / boxHeight(box);
  const radius = Math.sqrt(ringArea(ring) / Math.PI);
  const [across, down] = [radius * Math.sqrt(aspect), radius / Math.sqrt(aspect)];
  const x = (boxCentre(box).x + sumOf(ring, (point) => point.x) / ring.length) / 2;
  const y = (boxCentre(box).y + sumOf(ring, (point) => point.y) / ring.length) / 2;
  const strays = ring.map((point) => Math.abs(Math.hypot((point.x - x) / across, (point.y - y) / down) - 1) * radius);
  const isRound = ratio(aspect, 1) <= MOST_FLATTENING && quantile(strays, 0.9) <= ROUND_PX + ROUND_SHARE * radius;
  return isRound ? [{ left: x - across, top: y - down, right: x + across, bottom: y + down }] : [];
}

/** The bounds of each ring that is a circle. */
export function findCircles(contours: Contours): Box[] {
  return ringsOf(contours).flatMap(circleBox);
}
