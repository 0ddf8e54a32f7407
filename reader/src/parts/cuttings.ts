import { cutThrough } from '../outline/annotation';
import { faceAt, type Faces } from '../outline/faces';
import { boxCentre } from '../raster/box';
import type { Groups } from '../raster/groups';
import { transpose } from '../raster/raster';
import { levelAt } from '../scale/lines';
import { AXES, isMarked, type Stretch } from '../scale/span';
import { findStops } from '../scale/stops';
import type { Annotations } from './annotations';

/** In text heights. Where hatching meets an outline it makes shorter wedges than this. */
const SHORTEST_ARROW = 0.6;

/** The line just behind each arrowhead. An ordinate has one head only, so it never counts as a dimension line. */
export function findShafts({ lines, linework, textPx }: Annotations): Stretch[] {
  return AXES.flatMap((axis) => {
    const ink = axis === 'x' ? linework.ink : transpose(linework.ink);
    return lines[axis].flatMap((line) =>
      findStops(ink, line, textPx).flatMap(({ position, arrowBefore, arrowAfter }) =>
        [-arrowBefore, arrowAfter]
          .filter((arrow) => Math.abs(arrow) >= SHORTEST_ARROW * textPx)
          .map((arrow): Stretch => {
            const [from, to] = [position + arrow, position + 1.5 * arrow];
            return {
              axis,
              from,
              to,
              level: levelAt(line, from),
              slackPx: 0,
              ends: 'arrows',
              thicknessPx: line.thicknessPx,
            };
          }),
      ),
    );
  });
}

/**
 * Dimensions fence off paper beside a view, so they are cut to let the open air in. A timid cutting may leave some
 * paper on a view and a bold one may open the view itself, so each is offered. Group 0 is the air.
 */
export function findCuttings(
  faces: Faces,
  shafts: Stretch[],
  { strong, dimensionLines, numbers }: Annotations,
): Groups[] {
  const cuts = [
    strong.filter((span) => isMarked(span) && span.number.isSure),
    [...strong, ...dimensionLines],
    strong,
    [...strong, ...dimensionLines, ...shafts],
  ];
  return cuts.map((lines, boldness) => {
    const air = cutThrough(faces, lines, numbers);
    if (boldness >= 2) for (const { word } of numbers) air.join(0, faceAt(faces, boxCentre(word.box)));
    return air;
  });
}
