import { roundTo } from '@billetwise/core';
import { bestOf, sumOf } from '../raster/statistics';
import { countVotes, type Match } from '../scale/vote';
import type { PrintedNumber } from '../text/numbers';
import type { Annotations } from './annotations';
import { type Clue, findClues } from './clues';
import type { Extent, Layout } from './layouts';
import { intervalOf, leewayPx } from './view';

/** A number fits a scale within this share of its length, plus these pixels. A photo's slant needs more. */
const FITS_SHARE = { flat: 0.01, photo: 0.035 };
const FITS_PX = 2;
/** A clue weaker than this cannot propose a scale. */
const LEAST_PROPOSER = 0.3;
/** An overall size that is the sum of a chain counts for this, beside 1 for one printed on its own line. */
const CHAIN_WEIGHT = 0.5;
/** The part's other dimensions add this share of their weight, up to one dimension's worth. */
const OTHERS_SHARE = 0.2;

export interface Size {
  /** In the drawing's unit. */
  value: number;
  /** Printed, the sum of printed sizes, or only scaled off the page. */
  source: 'printed' | 'chained' | 'scaled';
  clue?: Clue;
}

/** A layout at one scale. */
export interface Measured extends Layout {
  /** One for each extent. */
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
function sumOfChain({ shownIn, px }: Extent, matches: Match[]): number | undefined {
  for (const { view, axis } of shownIn) {
    const { from, to } = intervalOf(view.box, axis);
    const links = matches
      .filter(({ span }) => span.axis === axis && span.isStrong)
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

function measureAt(proposer: Clue, layout: Layout, clues: Clue[][], { spans, bare }: Annotations): Measured {
  const scale = proposer.value / proposer.px;
  const share = FITS_SHARE[bare.isPhoto ? 'photo' : 'flat'];
  const miss = ({ value, px }: Clue): number => Math.abs(value / scale - px) / (share * px + FITS_PX);
  const { matches } = countVotes(spans, { x: scale, y: scale });

  const sizes = layout.extents.map((extent, i): Size => {
    const clue = bestOf(
      clues[i].filter((one) => miss(one) <= 1),
      (one) => one.weight * (1 - miss(one) / 4),
    );
    if (clue) return { value: clue.value, source: 'printed', clue };
    const total = sumOfChain(extent, matches);
    return total ? { value: total, source: 'chained' } : { value: extent.px * scale, source: 'scaled' };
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

/** Each layout finds its own scale from its own overall sizes, so an enlarged detail cannot outvote the part. */
export function measure(layout: Layout, annotations: Annotations): Measured | undefined {
  const clues = layout.extents.map((extent) => findClues(extent, annotations));
  const proposers = clues
    .flat()
    .filter(({ weight }) => weight >= LEAST_PROPOSER)
    .sort((a, b) => b.px - a.px);
  return bestOf(
    proposers.map((proposer) => measureAt(proposer, layout, clues, annotations)),
    ({ score }) => score,
  );
}
