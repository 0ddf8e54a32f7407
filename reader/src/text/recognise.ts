import type { Point } from '@billetwise/core';
import { type Box, boxCentre, boxHeight, boxWidth } from '../raster/box';
import { type Grey, warp } from '../raster/raster';
import { resize } from '../page/load';
import { ocrModels, runModel } from './models';

/** A rectangle around a line of text that runs at `angleDeg`, clockwise from level: -90 reads from the bottom up. */
export interface Strip {
  centre: Point;
  lengthPx: number;
  heightPx: number;
  angleDeg: number;
}

export interface Reading {
  text: string;
  /** That of the least certain digit, or the mean where there is none. */
  confidence: number;
}

/** The height that the recogniser was trained on. */
const INPUT_HEIGHT_PX = 48;
/** The recogniser steps by 8 pixels. Few distinct widths also keep its memory from fragmenting. */
const WIDTH_MULTIPLE = 16;
const WIDEST_INPUT_PX = 640;
/** Of its 6,600 characters, those that a drawing's sizes are written in. The rest are only ever misreadings. */
const EXPECTED = /^[ -~°±×ØøΦφ″”²]?$/;

let expectedClasses: number[] | undefined;

/** For level or upright text. */
export function stripOf(box: Box, angleDeg: number): Strip {
  const [lengthPx, heightPx] = angleDeg === 0 ? [boxWidth(box), boxHeight(box)] : [boxHeight(box), boxWidth(box)];
  return { centre: boxCentre(box), lengthPx, heightPx, angleDeg };
}

function cutOut(grey: Grey, { centre, lengthPx, heightPx, angleDeg }: Strip, stretch: number): Promise<Grey> {
  const cos = Math.cos((angleDeg * Math.PI) / 180);
  const sin = Math.sin((angleDeg * Math.PI) / 180);
  const level = warp(grey, Math.ceil(lengthPx), Math.ceil(heightPx), (x, y) => ({
    x: centre.x + (x - lengthPx / 2) * cos - (y - heightPx / 2) * sin,
    y: centre.y + (x - lengthPx / 2) * sin + (y - heightPx / 2) * cos,
  }));
  const width = Math.ceil((INPUT_HEIGHT_PX * lengthPx * stretch) / heightPx / WIDTH_MULTIPLE) * WIDTH_MULTIPLE;
  return resize(level, Math.min(WIDEST_INPUT_PX, width), INPUT_HEIGHT_PX);
}

export async function recognise(grey: Grey, strip: Strip, stretch = 1): Promise<Reading> {
  const { recogniser, alphabet } = await ocrModels();
  const scores = await runModel(recogniser, await cutOut(grey, strip, stretch));
  expectedClasses ??= [...alphabet.keys()].filter((index) => EXPECTED.test(alphabet[index]));

  const read: { character: string; score: number }[] = [];
  for (let step = 0, last = 0; step < scores.length; step += alphabet.length) {
    const best = expectedClasses.reduce((a, b) => (scores[step + b] > scores[step + a] ? b : a));
    if (best !== 0 && best !== last) read.push({ character: alphabet[best], score: scores[step + best] });
    last = best;
  }
  const digitScores = read.filter(({ character }) => /\d/.test(character)).map(({ score }) => score);
  return {
    text: read
      .map(({ character }) => character)
      .join('')
      .trim(),
    confidence:
      digitScores.length > 0 ? Math.min(...digitScores) : read.reduce((sum, { score }) => sum + score / read.length, 0),
  };
}
