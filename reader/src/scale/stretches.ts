import { distanceBetween } from '@billetwise/core';
import type { Box } from '../raster/box';
import { cluster } from '../raster/groups';
import type { Mask } from '../raster/raster';
import { levelAt, type Line } from './lines';
import { type Axis, endPoints, type Stretch } from './span';
import { findStops, type Stop } from './stops';

/** A stretch, with what decides whether a number belongs to it. */
export interface LinedStretch extends Stretch {
  /** Where its line starts and ends, tails included. */
  extent: [number, number];
  /** Where its line is missing between the ends. A number may stand there. */
  breaks: [number, number][];
  /** Stops between its ends. */
  passes: number;
  /** The nearest arrows or ticks beyond its ends. A number past them is another dimension's. */
  fences: [number, number];
}

type LineStop = Stop & { line: Line };

/** Pieces of one dimension line are level to within this, plus a little for the distance between them. */
const COLLINEAR_PX = 2.5;
const COLLINEAR_SLOPE = 0.006;
/** A bare dimension line is crossed by few others. */
const MOST_PASSES = 4;
/** More lines than this are a texture, and pairing them would take too long. */
const MOST_LINES = 1500;

const isTerminator = (stop: Stop): boolean => stop.hasTick || stop.arrowBefore + stop.arrowAfter > 0;

function areCollinear(a: Line, b: Line): boolean {
  const [first, second] = a.from < b.from ? [a, b] : [b, a];
  const gap = second.from - first.to;
  return (
    gap > -COLLINEAR_PX &&
    Math.abs(levelAt(first, first.to) - levelAt(second, second.from)) <=
      COLLINEAR_PX + COLLINEAR_SLOPE * Math.min(gap, 300)
  );
}

function endsOf(a: Stop, b: Stop): Stretch['ends'] | undefined {
  if (a.arrowAfter && b.arrowBefore) return 'arrows';
  if (a.arrowBefore && b.arrowAfter && !a.arrowAfter && !b.arrowBefore) return 'outer-arrows';
  if ((a.hasTick && isTerminator(b)) || (b.hasTick && isTerminator(a))) return 'ticks';
  return [a, b].every((stop) => stop.isCrossed || isTerminator(stop)) ? 'plain' : undefined;
}

function stretchesOnTrack(axis: Axis, lines: Line[], stops: LineStop[]): LinedStretch[] {
  const gaps = lines.slice(1).map((line, i): [number, number] => [lines[i].to, line.from]);
  const between = (i: number, j: number, ends: Stretch['ends'], passes: number): LinedStretch => {
    const [a, b] = [stops[i], stops[j]];
    // Two arrows that meet on one thick stroke give the thickness of that stroke.
    const [from, to] = i === j ? [a.position - a.slackPx, a.position + a.slackPx] : [a.position, b.position];
    return {
      axis,
      from,
      to,
      level: (levelAt(a.line, from) + levelAt(b.line, to)) / 2,
      slackPx: i === j ? 0 : a.slackPx + b.slackPx,
      ends,
      thicknessPx: Math.min(a.line.thicknessPx, b.line.thicknessPx),
      extent: [Math.min(from, a.line.from), Math.max(to, b.line.to)],
      breaks: gaps.filter(([start, end]) => start >= from && end <= to),
      passes,
      fences: [
        stops.slice(0, i).findLast(isTerminator)?.position ?? -Infinity,
        stops.slice(j + 1).find(isTerminator)?.position ?? Infinity,
      ],
    };
  };

  return stops.flatMap((first, i) => {
    const found: LinedStretch[] = [];
    const isChained =
      stops.slice(0, i).findLast(isTerminator)?.arrowAfter || stops.slice(i + 1).find(isTerminator)?.arrowBefore;
    if (first.arrowBefore && first.arrowAfter && first.slackPx > 0 && !isChained)
      found.push(between(i, i, 'outer-arrows', 0));
    for (let j = i + 1, passes = 0; j < stops.length; j++) {
      const ends = stops[j].position - first.position > 2 ? endsOf(first, stops[j]) : undefined;
      if (ends && (ends !== 'plain' || passes <= MOST_PASSES)) found.push(between(i, j, ends, passes));
      if (isTerminator(stops[j])) break;
      passes += Number(stops[j].isCrossed);
    }
    return found;
  });
}

/** Every stretch of the level lines that runs from one stop to another. */
export function findStretches(axis: Axis, ink: Mask, lines: Line[], textPx: number, stuckText: Box[]): LinedStretch[] {
  const isLettering = ({ position, line, arrowBefore, arrowAfter, isCrossed }: LineStop): boolean =>
    !(isCrossed && arrowBefore + arrowAfter > textPx / 2) &&
    stuckText.some(
      ({ left, top, right, bottom }) =>
        position > left && position < right && levelAt(line, position) > top && levelAt(line, position) < bottom,
    );
  return cluster(lines.slice(0, MOST_LINES), areCollinear).flatMap((track) => {
    const stops = track.flatMap((line) => findStops(ink, line, textPx).map((stop) => ({ ...stop, line })));
    return stretchesOnTrack(
      axis,
      track.sort((a, b) => a.from - b.from),
      stops.filter((stop) => !isLettering(stop)).sort((a, b) => a.position - b.position || a.line.from - b.line.from),
    );
  });
}

/** The extension lines of two ticked dimensions, with an edge of the outline between them, look like a third. */
export function withoutBorrowedTicks(stretches: LinedStretch[]): LinedStretch[] {
  const ticked = stretches.filter(({ ends }) => ends === 'ticks');
  const isBorrowed = (stretch: LinedStretch): boolean => {
    const owners = ticked
      .filter(({ axis, passes }) => axis !== stretch.axis && passes < stretch.passes)
      .flatMap(endPoints);
    return endPoints(stretch).every((end) => owners.some((other) => distanceBetween(end, other) <= 2 * COLLINEAR_PX));
  };
  return stretches.filter((stretch) => stretch.ends !== 'ticks' || !isBorrowed(stretch));
}
