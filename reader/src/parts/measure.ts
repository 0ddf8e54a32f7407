import { roundTo } from '@billetwise/core';
import { bestOf, sumOf } from '../raster/statistics';
import { extentOf } from '../scale/span';
import { countVotes, type Match } from '../scale/vote';
import type { PrintedNumber } from '../text/numbers';
import type { Annotations } from './annotations';
import { type Clue, findClues, isPlain } from './clues';
import type { Overall, Layout } from './layouts';
import { leewayPx } from './view';

/** A number fits a scale within this share of its length, plus these pixels. A photo's slant needs more. */
const FITS_SHARE = { flat: 0.01, photo: 0.035 };
const FITS_PX = 2;
/** A size this many times longer than another fixes the scale well enough to show that the other was rounded. */
const FAR_LONGER = 5;
/** A clue weaker than this cannot propose a scale. */
const LEAST_PROPOSER = 0.3;
/** An overall size that is the sum of a chain counts for this, beside 1 for one printed on its own line. */
const CHAIN_WEIGHT = 0.5;
/** The part's other dimensions add this share of their weight, up to one dimension's worth. */
const OTHERS_SHARE = 0.2;

interface Size {
  /** In the drawing's unit. */
  value: number;
  /** Printed, the sum of printed sizes, or only scaled off the page. */
  source: 'printed' | 'chained' | 'scaled';
  clue?: Clue;
}

/** A layout at one scale. */
export interface Measured extends Layout {
  /** One for each overall. */
  sizes: Size[];
  /** The drawing's units to a pixel. */
  scale: number;
  /** Every dimension that agrees with the scale. */
  matches: Match[];
  /** Every number that agrees with it, and how firmly. */
  witnesses: Map<PrintedNumber, number>;
  score: number;
}

/** Walks from one end of a view to the other along dimensions that meet end to end. */
function sumOfChain({ shownIn, px }: Overall, matches: Match[]): number | undefined {
  for (const { view, axis } of shownIn) {
    const { from, to } = extentOf(view.box, axis);
    const links = matches
      .filter(({ span }) => span.axis === axis && span.isStrong && isPlain(span.number))
      .flatMap(({ span, value }) => [
        { from: span.from, to: span.to, value },
        { from: span.to, to: span.from, value: -value },
      ]);
    const reached = [{ position: from, total: 0 }];
    const isAt = (a: number, b: number): boolean => Math.abs(a - b) <= leewayPx(px / 4);
    for (const { position, total } of reached) {
      if (isAt(position, to)) return roundTo(total, 6);
      for (const link of links) {
        if (isAt(link.from, position) && !reached.some((other) => isAt(other.position, link.to)))
          reached.push({ position: link.to, total: total + link.value });
      }
    }
  }
  return undefined;
}

/** A drawing in whole numbers prints a washer 1.6 thick as 2. */
function roundingPx({ number, span, px }: Clue, proposer: Clue): number {
  const isRounded =
    span?.isStrong && number.isSure && [number, proposer.number].every(({ digits }) => /^\d+$/.test(digits));
  return isRounded && proposer.px >= FAR_LONGER * px ? proposer.px / proposer.value / 2 : 0;
}

function measureAt(proposer: Clue, layout: Layout, clues: Clue[][], { spans, linework }: Annotations): Measured {
  const scale = proposer.value / proposer.px;
  const share = FITS_SHARE[linework.isPhoto ? 'photo' : 'flat'];
  const miss = (clue: Clue): number =>
    Math.abs(clue.value / scale - clue.px) / Math.max(share * clue.px + FITS_PX, roundingPx(clue, proposer));
  const { matches } = countVotes(spans, { x: scale, y: scale });

  const partial = matches.filter(({ span }) => span.isStrong && !clues.flat().some((clue) => clue.span === span));
  const isTaken = ({ number, span }: Clue): boolean =>
    !span && isPlain(number) && partial.some((match) => match.span.number === number);

  const sizes = layout.overalls.map((overall, i): Size => {
    const clue = bestOf(
      clues[i].filter((one) => miss(one) <= 1 && !isTaken(one)),
      (one) => one.weight * (1 - miss(one) / 4),
    );
    if (clue) return { value: clue.value, source: 'printed', clue };
    const total = sumOfChain(overall, matches);
    return total ? { value: total, source: 'chained' } : { value: overall.px * scale, source: 'scaled' };
  });
  const overall = new Map(sizes.flatMap(({ clue }) => (clue ? [[clue.number, clue.weight] as const] : [])));
  const others = matches.filter(({ span }) => !overall.has(span.number));
  const score =
    sumOf([...overall.values()], (weight) => weight) +
    CHAIN_WEIGHT * sizes.filter(({ source }) => source === 'chained').length +
    Math.min(1, OTHERS_SHARE * sumOf(others, (match) => match.score));
  const witnesses = new Map([...overall, ...others.map((match) => [match.span.number, match.score] as const)]);
  return { ...layout, sizes, scale, matches, witnesses, score };
}

/** A layout finds its scales from its own overall sizes, so an enlarged detail cannot outvote the part. */
export function measure(layout: Layout, annotations: Annotations): Measured[] {
  const clues = layout.overalls.map((overall) => findClues(overall, annotations));
  return clues
    .flat()
    .filter(({ weight }) => weight >= LEAST_PROPOSER)
    .sort((a, b) => b.px - a.px)
    .map((proposer) => measureAt(proposer, layout, clues, annotations));
}
