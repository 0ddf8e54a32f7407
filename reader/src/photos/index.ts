import type { ComponentResult } from '@billetwise/core';
import { type Outcome, rejected } from '../outcome';
import { chooseSubject } from './choose';
import { findStock } from './facets';
import { loadPhoto } from './load-photo';
import { whyNotMachined } from './machined';
import { cutOut, sharpEdges } from './separate';

/** One view of a shiny part makes its shape likely, and never certain. */
const CONFIDENCE = 0.6;

/** A part lying on its side on a plain ground. A photo holds no scale, so the result is in its pixels. */
export async function readPhoto(file: Buffer, image: ComponentResult['image']): Promise<Outcome<ComponentResult>> {
  const photo = await loadPhoto(file);
  const edges = sharpEdges(photo);
  const subject = chooseSubject(cutOut(edges));
  if (!subject) return rejected('No part or part drawing was found.');
  const objection = whyNotMachined(photo.fine, edges, subject);
  if (objection) return rejected(objection);

  const { widths, angleDeg, toPhoto } = subject.profile;
  const enlargement = image.widthPx / edges.width;
  const { stockShape, sizePx } = findStock(photo.fine, subject.profile);
  const [size, length] = [sizePx * enlargement, widths.length * enlargement];
  const middle = toPhoto(widths.length / 2, 0);
  const centre = { x: middle.x * enlargement, y: middle.y * enlargement };
  const box = { centre, lengthPx: length, sizePx: size, angleDeg };
  return {
    status: 'done',
    result: { source: 'photo', unit: 'px', stockShape, size, length, box, image, confidence: CONFIDENCE },
  };
}
