import type { ComponentResult } from '@billetwise/core';
import { type Outcome, rejected } from '../outcome';
import { loadImage } from '../page/load';
import { preparePage } from '../page/page';
import { readPhoto } from '../photos';
import { readAnnotations } from './annotations';
import { chooseAnswer } from './choose';
import { findViews } from './find-views';
import { isDocument, isWriting, mayBeDrawing } from './is-drawing';
import { toResult } from './to-result';

/** A part's envelope, from its drawing or from a photo of the part itself. */
export async function readPart(file: Buffer): Promise<Outcome<ComponentResult>> {
  const loaded = await loadImage(file);
  const page = await preparePage(loaded);
  const annotations = page && mayBeDrawing(page) && (await readAnnotations(page));
  if (!annotations || !isDocument(annotations)) {
    const outcome = await readPhoto(file, loaded.image);
    return outcome.status === 'done' && (await isWriting(loaded.grey)) ? rejected('This is a page of text.') : outcome;
  }

  const answer = chooseAnswer(findViews(annotations), annotations);
  return answer
    ? { status: 'done', result: toResult(answer, annotations) }
    : rejected('No view on the sheet matches the sizes printed on it.');
}
