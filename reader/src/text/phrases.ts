import { type Box, boxCentre, joinBoxes, transposeBox } from '../raster/box';
import { cluster } from '../raster/groups';
import type { Word } from './word';

/** In text heights: a space in a fixed-pitch font, or an equals sign with its spaces. */
const WORD_GAP = 1.7;
const SAME_LINE = 0.4;

const levelBox = ({ box, angleDeg }: Word): Box => (Math.abs(angleDeg) === 90 ? transposeBox(box) : box);

function areNeighbours(a: Word, b: Word): boolean {
  const [first, second] = [levelBox(a), levelBox(b)];
  const heightPx = Math.max(a.heightPx, b.heightPx);
  const gap = Math.max(first.left, second.left) - Math.min(first.right, second.right);
  return (
    a.angleDeg === b.angleDeg &&
    gap <= WORD_GAP * heightPx &&
    Math.abs(boxCentre(first).y - boxCentre(second).y) <= SAME_LINE * heightPx
  );
}

/** The words that stand together on each line, in reading order. */
export function findPhrases(words: Word[]): Word[][] {
  return cluster(words, areNeighbours).map((phrase) =>
    phrase.sort((a, b) => (levelBox(a).left - levelBox(b).left) * (a.angleDeg === -90 ? -1 : 1)),
  );
}

export function joinWords(words: Word[]): Word {
  return {
    text: words.map(({ text }) => text).join(' '),
    confidence: Math.min(...words.map(({ confidence }) => confidence)),
    box: joinBoxes(words.map(({ box }) => box)),
    angleDeg: words[0].angleDeg,
    heightPx: Math.max(...words.map(({ heightPx }) => heightPx)),
    isWhole: words.every(({ isWhole }) => isWhole),
  };
}
