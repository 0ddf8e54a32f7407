import type { Page } from '../page/page';
import { type Dimensioned, readDimensions } from '../scale/read-dimensions';
import type { Span } from '../scale/span';
import type { Dimensioning } from '../scale/spans';

/** Everything that a drawing says about its views. */
export interface Annotations extends Dimensioned, Dimensioning {
  /** The spans that are plainly their number's own. */
  strong: Span[];
}

/** Undefined for a page with no size on it. */
export async function readAnnotations(page: Page): Promise<Annotations | undefined> {
  const read = await readDimensions(page);
  return read && { ...read, ...read.dimensioning, strong: read.dimensioning.spans.filter(({ isStrong }) => isStrong) };
}
