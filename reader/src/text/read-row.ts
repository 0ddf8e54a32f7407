import type { Point } from '@billetwise/core';
import { type Box, boxAround, boxCentre, boxHeight, boxWidth, growBox, joinBoxes, touchesEdge } from '../raster/box';
import { type Component, labelComponents, type Labelled, maskOf, pixelsOf } from '../raster/components';
import { dilate } from '../raster/morphology';
import { crop, darkerThan, type Grey, invert, levelAtShare, mapValues, WHITE } from '../raster/raster';
import { median, ratio } from '../raster/statistics';
import type { GlyphRow } from './glyph-rows';
import { CERTAIN, digitsOf } from './judge-word';
import { type Reading, recognise } from './recognise';
import type { Word } from './word';

/** Paper left around the glyphs, in their height, as in the lines that the recogniser was trained on. */
const MARGIN = 0.22;
/** Narrow lettering reads better widened. */
const SECOND_STRETCH = 1.2;
/** Keeps a glyph's soft edge. */
const FRINGE_PX = 2;
/** The two openings of an 8 are one above the other, within the lean of italics. Those of a Ø lean further. */
const DIAMETER_LEAN = 0.55;
/** A zero is narrow, and no taller than the next digit. The slash of a Ø stands out. */
const WIDEST_ZERO = 0.7;
const TALLEST_ZERO = 1.06;
/** The gap between two digits that means a space, in their height. */
const SPACE = { possible: 0.33, certain: 0.42 };

function turn({ x, y }: Point, angleDeg: number): Point {
  const angle = (angleDeg * Math.PI) / 180;
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

/** A piece's bounds once the page is turned so that its row is level. */
function levelBox(ink: Labelled, piece: Component, angleDeg: number): Box {
  const centres = pixelsOf(ink, piece).map((i) => ({ x: (i % ink.width) + 0.5, y: Math.floor(i / ink.width) + 0.5 }));
  return growBox(boxAround(centres.map((centre) => turn(centre, -angleDeg))), 0.5);
}

/** The pieces alone, black on white, without the lines that pass by them. */
function isolate(grey: Grey, ink: Labelled, pieces: Component[]): { alone: Grey; box: Box } {
  const box = growBox(joinBoxes(pieces.map((piece) => piece.box)), FRINGE_PX);
  const alone = crop(grey, box, WHITE);
  const paper = levelAtShare(alone, 0.9);
  dilate(maskOf(ink, pieces, box), FRINGE_PX).data.forEach((kept, i) => {
    if (!kept) alone.data[i] = paper;
  });
  const black = levelAtShare(alone, 0.02);
  return { alone: mapValues(alone, (value) => (WHITE * (value - black)) / Math.max(1, paper - black)), box };
}

/** The recogniser drops a Ø or takes it for a digit, so it is told by its two openings. */
function isDiameterSign(grey: Grey, ink: Labelled, glyph: Component, angleDeg: number): boolean {
  const { alone } = isolate(grey, ink, [glyph]);
  return [0.75, 0.5, 0.3].some((level) => {
    const spaces = labelComponents(invert(darkerThan(alone, level * WHITE)), 4);
    const openings = spaces.components.filter(({ box, area }) => area > 2 && !touchesEdge(box, alone));
    if (openings.length !== 2 || ratio(openings[0].area, openings[1].area) > 2) return false;
    const [a, b] = openings.map((opening) => levelBox(spaces, opening, angleDeg)).sort((p, q) => p.left - q.left);
    const [across, down] = [boxCentre(b).x - boxCentre(a).x, boxCentre(b).y - boxCentre(a).y];
    const both = joinBoxes([a, b]);
    return down > -1 && across > DIAMETER_LEAN * down && boxWidth(both) < 1.4 * boxHeight(both);
  });
}

/** Puts back a decimal point that is on the paper and not in the reading. */
function withPoint(text: string, glyphs: Box[], marks: Box[]): string {
  const digits = /^\d+/.exec(text)?.[0].length ?? 0;
  if (/\d[.,]\d|^[.,]/.test(text) || digits === 0 || digits > glyphs.length) return text;
  const height = boxHeight(glyphs[0]);
  const places = marks
    .filter(
      (mark) =>
        Math.abs(boxCentre(mark).y - glyphs[0].bottom) < 0.2 * height &&
        boxWidth(mark) < 0.35 * height &&
        boxHeight(mark) > 0.07 * height,
    )
    .map((mark) => glyphs.filter((glyph) => boxCentre(glyph).x < boxCentre(mark).x).length)
    .filter((place) => place < digits);
  return places.length === 1 ? `${text.slice(0, places[0])}.${text.slice(places[0])}` : text;
}

/** "15/16" and "1 5/16" differ by a space that the recogniser often drops. An unclear gap gives both. */
function withSpace(text: string, [first, second]: Box[]): string[] {
  if (!second || !/^\d\d+\//.test(text)) return [text];
  const gap = (second.left - first.right) / boxHeight(first);
  const spaced = `${text[0]} ${text.slice(1)}`;
  return gap > SPACE.certain ? [spaced] : gap > SPACE.possible ? [text, spaced] : [text];
}

/** A doubtful number is read again, framed otherwise. Two readings that agree are surer than either. */
async function readTwice(
  read: (margin: number, stretch: number) => Promise<Reading>,
): Promise<Reading & { rival?: string }> {
  const first = await read(MARGIN, 1);
  if (first.confidence >= CERTAIN || digitsOf(first) === '') return first;
  const second = await read(MARGIN / 2, SECOND_STRETCH);
  const [better, worse] = first.confidence > second.confidence ? [first, second] : [second, first];
  if (digitsOf(first) !== digitsOf(second)) return { ...better, rival: worse.text };
  return { ...better, confidence: 1 - (1 - better.confidence) * (1 - worse.confidence / 2) };
}

export async function readRow(grey: Grey, ink: Labelled, row: GlyphRow): Promise<Word> {
  const { angleDeg } = row;
  const glyphs = row.glyphs
    .map((piece) => ({ piece, box: levelBox(ink, piece, angleDeg) }))
    .sort((a, b) => a.box.left - b.box.left);
  const marks = row.marks.map((piece) => levelBox(ink, piece, angleDeg));
  // A slashed zero looks the same, but is narrow, and can only lead a number when a point follows it.
  const mayBeZero = ([{ box }, next]: typeof glyphs): boolean =>
    boxWidth(box) < WIDEST_ZERO * boxHeight(box) &&
    boxHeight(box) < TALLEST_ZERO * boxHeight(next.box) &&
    marks.some((mark) => mark.left > boxCentre(box).x && mark.right < boxCentre(next.box).x);
  const isDiameter = glyphs.length > 1 && !mayBeZero(glyphs) && isDiameterSign(grey, ink, glyphs[0].piece, angleDeg);
  if (isDiameter) glyphs.shift();

  const boxes = glyphs.map((glyph) => glyph.box);
  const level = joinBoxes([...boxes, ...marks]);
  const { alone, box } = isolate(grey, ink, [...glyphs.map(({ piece }) => piece), ...row.marks]);
  const centre = turn(boxCentre(level), angleDeg);
  const read = (margin: number, stretch: number): Promise<Reading> =>
    recognise(
      alone,
      {
        centre: { x: centre.x - box.left, y: centre.y - box.top },
        lengthPx: boxWidth(level) + 4 * margin * boxHeight(level),
        heightPx: (1 + 2 * margin) * boxHeight(level),
        angleDeg,
      },
      stretch,
    );
  const reading = await readTwice(read);
  const [text, rival = reading.rival] = withSpace(reading.text, boxes);
  // The recogniser often skips a leading point, but one that it skipped between digits may be a speck.
  const pointed = withPoint(text, boxes, marks);
  return {
    text: (isDiameter ? 'Ø' : '') + pointed,
    rival: pointed === text || pointed.startsWith('.') ? rival : text,
    confidence: reading.confidence,
    box: joinBoxes([...row.glyphs, ...row.marks].map((piece) => piece.box)),
    angleDeg,
    heightPx: Math.max(boxHeight(boxes[0]), median(boxes.map(boxHeight))),
    isWhole: text.replace(/[\s.,"'″”°-]/g, '').length >= glyphs.length,
  };
}
