import {
  type Box,
  boxArea,
  boxCentre,
  boxGap,
  boxHeight,
  boxWidth,
  joinBoxes,
  longSide,
  transposeBox,
} from '../raster/box';
import type { Component, Labelled } from '../raster/components';
import { cluster } from '../raster/groups';
import { ratio } from '../raster/statistics';

/** Free-standing pieces of ink that line up as text does. The detector misses lone digits and turned numbers. */
export interface GlyphRow {
  glyphs: Component[];
  /** Points, commas, dashes and inch marks beside them. */
  marks: Component[];
  angleDeg: number;
}

/** Lettering under this height cannot be read, and none is taller than this share of the page. */
const SMALLEST_GLYPH_PX = 8;
const LARGEST_GLYPH_SHARE = 0.13;
/** A page with more pieces than this is not a drawing of one section, and pairing them all would take too long. */
const MOST_PIECES = 2500;
/** An "m" is shorter than the digit beside it, and a Ø taller. */
const HEIGHT_RATIO = 1.75;
/** Gaps within a number, in glyph heights: up to a word space, or wider around a fixed-pitch decimal point. */
const LETTER_GAP = 0.72;
const POINT_GAP = 1.35;
/** No glyph is wider than this for its height, even two run together. An arrow is. */
const WIDEST_GLYPH = 3.6;
/** A dash of a centre line is slimmer than this, and a "1" with its flag is not. */
const DASH_SLIMNESS = 6;

/** Lettering inks more of its box than this. The corner of a dimension bracket inks less. */
const LEAST_COVER = 0.1;
/** A "1" is no taller than the digits beside it, and an extension line may be. */
const TALLEST_ONE = 1.15;

const isDash = ({ box, area }: Component): boolean =>
  ratio(boxWidth(box), boxHeight(box)) > DASH_SLIMNESS || area < longSide(box);

export const isSlight = (piece: Component): boolean => isDash(piece) || piece.area < LEAST_COVER * boxArea(piece.box);

function isMarkOf(mark: Box, row: Box): boolean {
  const height = boxHeight(row);
  const { y } = boxCentre(mark);
  const isSmall = boxHeight(mark) <= height / HEIGHT_RATIO && boxWidth(mark) <= height / HEIGHT_RATIO;
  return isSmall && y > row.top - 0.1 * height && y < row.bottom + 0.2 * height && boxGap(mark, row) <= height / 2;
}

function follows(a: Box, b: Box, pieces: Box[]): boolean {
  const height = Math.max(boxHeight(a), boxHeight(b));
  const gap = Math.max(a.left, b.left) - Math.min(a.right, b.right);
  if (gap > POINT_GAP * height || ratio(boxHeight(a), boxHeight(b)) > HEIGHT_RATIO) return false;
  const shared = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  if (shared < 0.7 * Math.min(boxHeight(a), boxHeight(b))) return false;
  return (
    gap <= LETTER_GAP * height ||
    pieces.some(
      (mark) =>
        isMarkOf(mark, joinBoxes([a, b])) &&
        mark.left >= Math.min(a.right, b.right) &&
        mark.right <= Math.max(a.left, b.left),
    )
  );
}

function rowsAlong(angleDeg: 0 | -90, glyphs: Component[], pieces: Component[]): GlyphRow[] {
  const level = (piece: Component): { piece: Component; box: Box } => ({
    piece,
    box: angleDeg === 0 ? piece.box : transposeBox(piece.box),
  });
  const all = pieces.map(level);
  const boxes = all.map(({ box }) => box);
  const upright = glyphs
    .map(level)
    .filter(
      ({ piece, box }) =>
        boxHeight(box) >= SMALLEST_GLYPH_PX && boxWidth(box) <= (isSlight(piece) ? 0.8 : WIDEST_GLYPH) * boxHeight(box),
    );
  const towers = (a: (typeof all)[0], b: (typeof all)[0]): boolean =>
    isSlight(a.piece) && boxHeight(a.box) > TALLEST_ONE * boxHeight(b.box);
  return cluster(upright, (a, b) => follows(a.box, b.box, boxes) && !towers(a, b) && !towers(b, a))
    .filter((row) => row.length > 1 || boxHeight(row[0].box) >= 0.6 * boxWidth(row[0].box))
    .map((row) => {
      const bounds = joinBoxes(row.map(({ box }) => box));
      const inRow = row.map(({ piece }) => piece);
      const marks = all.filter(({ piece, box }) => isMarkOf(box, bounds) && !inRow.includes(piece));
      return { glyphs: inRow, marks: marks.map(({ piece }) => piece), angleDeg };
    });
}

/** Text along a sloping dimension line or leader. */
function slopingRows(glyphs: Component[], pieces: Component[]): GlyphRow[] {
  const near = (a: Component, b: Component): boolean => boxGap(a.box, b.box) <= 0.35 * longSide(a.box);
  const alike = (a: Component, b: Component): boolean => ratio(longSide(a.box), longSide(b.box)) <= HEIGHT_RATIO;
  return cluster(glyphs, (a, b) => alike(a, b) && near(a, b)).flatMap((row) => {
    const centres = row.map(({ box }) => boxCentre(box)).sort((a, b) => a.x - b.x);
    const [first, last] = [centres[0], centres[centres.length - 1]];
    const angle = Math.atan2(last.y - first.y, last.x - first.x);
    const strays = centres.some(
      ({ x, y }) =>
        Math.abs((y - first.y) * Math.cos(angle) - (x - first.x) * Math.sin(angle)) > 0.25 * longSide(row[0].box),
    );
    const angleDeg = (angle * 180) / Math.PI;
    if (strays || Math.abs(angleDeg) < 14 || Math.abs(angleDeg) > 76) return [];
    const marks = pieces.filter(
      (piece) =>
        !row.includes(piece) &&
        row.some((glyph) => near(glyph, piece) && longSide(piece.box) < longSide(glyph.box) / 2),
    );
    return [{ glyphs: row, marks, angleDeg }];
  });
}

/** Every way that the free ink might be text, the likeliest first. A glyph may be in several. */
export function findGlyphRows({ width, height, components }: Labelled): GlyphRow[] {
  const pieces = components.filter(
    ({ box, area }) => area > 2 && longSide(box) <= LARGEST_GLYPH_SHARE * Math.max(width, height),
  );
  if (pieces.length > MOST_PIECES) return [];
  const glyphs = pieces.filter(({ box }) => longSide(box) >= SMALLEST_GLYPH_PX);
  // Digits are taller than they are wide.
  const likelihood = (row: GlyphRow): number =>
    row.glyphs.filter((glyph) => !isSlight(glyph)).length +
    row.glyphs.filter(({ box }) => boxHeight(box) > boxWidth(box) === Math.abs(row.angleDeg) < 45).length;
  return [...rowsAlong(0, glyphs, pieces), ...rowsAlong(-90, glyphs, pieces), ...slopingRows(glyphs, pieces)]
    .filter((row) => !row.glyphs.every(isDash))
    .sort((a, b) => likelihood(b) - likelihood(a));
}
