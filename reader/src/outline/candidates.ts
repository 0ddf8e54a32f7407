import type { Page } from '../page/page';

import type { Dimensioning } from '../scale/spans';
import type { PrintedNumber } from '../text/numbers';
import type { Candidate } from './candidate';
import { largestBodies, bodyCandidate, findFaces } from './faces';
import { withoutFatInk } from './fat-ink';
import { hatchedFaces } from './hatched';
import { outlinedBodies } from './outlined';
import { solidCandidates } from './solid';
import { isPenLine, widestPenPx } from './pen-line';
import { tintedCandidates } from './tinted';

/** Bounds the time on a crowded sheet. */
const MOST_OUTLINED = 10;

/** Every reading of the page, with its text erased, as a section. No one method covers every style. */
export function findCandidates(page: Page, dimensioning: Dimensioning, numbers: PrintedNumber[]): Candidate[] {
  const { textPx, thinPx } = dimensioning;
  const faces = findFaces(page);
  return [
    ...solidCandidates(page, thinPx, textPx)
      .filter((candidate) => !isPenLine(candidate, dimensioning))
      .map((solid) => (page.isPhoto ? solid : withoutFatInk(solid, dimensioning))),
    ...tintedCandidates(page, textPx),
    ...largestBodies(faces, hatchedFaces(faces), dimensioning).flatMap((body) =>
      bodyCandidate('hatched', page, faces, body, textPx),
    ),
    ...outlinedBodies(page.ink, faces, dimensioning, numbers)
      .slice(0, MOST_OUTLINED)
      .flatMap(({ body, strayPx }) =>
        bodyCandidate('outlined', page, faces, body, textPx).map((one) => ({ ...one, strayPx })),
      )
      .filter(({ strokePx }) => strokePx <= widestPenPx(thinPx)),
  ];
}
