import type { ComponentResult } from '@billetwise/core';
import { type Outcome, rejected } from '../outcome';
import { chooseSubject, type Subject } from './choose';
import { findStock, type Stock } from './facets';
import { loadPhoto, type Photo } from './load-photo';
import { whyNotMachined } from './machined';
import { profileAlong } from './profile';
import { cutOut, sharpEdges } from './separate';

/** One view of a shiny part makes its shape likely, and never certain. */
const CONFIDENCE = 0.6;

/** A short bush is even along its axis, which is its shorter way, and so passes for a flat until seen that way. */
function stockOf(photo: Photo, { outline, profile }: Subject): Stock | undefined {
  const lengthwise = findStock(photo, profile);
  if (lengthwise && lengthwise.stockShape !== 'flat') return lengthwise;
  const crosswise = findStock(photo, profileAlong(outline, profile.angleDeg + 90));
  return crosswise && crosswise.stockShape !== 'flat' ? crosswise : lengthwise;
}

/** A part lying on its side on a plain ground. A photo holds no scale, so the result is in its pixels. */
export async function readPhoto(file: Buffer, image: ComponentResult['image']): Promise<Outcome<ComponentResult>> {
  const photo = await loadPhoto(file);
  const edges = sharpEdges(photo);
  const subject = chooseSubject(cutOut(photo.fine, edges), edges);
  const stock = subject && stockOf(photo, subject);
  if (!stock) return rejected('No part or part drawing was found.');
  const objection = whyNotMachined(photo.fine, edges, subject, stock.profile);
  if (objection) return rejected(objection);

  const { widths, angleDeg, toPhoto } = stock.profile;
  const enlargement = image.widthPx / edges.width;
  const { stockShape, sizePx } = stock;
  const [size, length] = [sizePx * enlargement, widths.length * enlargement];
  const middle = toPhoto(widths.length / 2, 0);
  const centre = { x: middle.x * enlargement, y: middle.y * enlargement };
  const box = { centre, lengthPx: length, sizePx: size, angleDeg };
  return {
    status: 'done',
    result: { source: 'photo', unit: 'px', stockShape, size, length, box, image, confidence: CONFIDENCE },
  };
}
