import { boundsOf, distanceBetween, movePoint, ORIGIN, rectangleRing, type Contours } from '../../geometry';
import type { DieFace, SectionPicture } from '../picture';
import type { DrawingFrame, DrawnPart, SectionDrawing } from './drawing';
import { fitPlane } from './fit';
import { drawMarks } from './marks';
import { circlePath, contoursPath, linePath, pageNumber } from './paths';

const MARGIN = 12;

/** The metal alone, filling the frame: an SVG path to fill even-odd. */
export function drawSilhouette(contours: Contours, frame: DrawingFrame): string {
  return contoursPath(contours, fitPlane({ bounds: boundsOf(contours.outline), marks: [] }, frame, 1).toPage);
}

/** The flat section with its dimensions. */
export function drawSection({ contours, marks }: SectionPicture, frame: DrawingFrame): SectionDrawing {
  const plane = fitPlane({ bounds: boundsOf(contours.outline), marks }, frame, MARGIN);
  return {
    ...frame,
    parts: [{ role: 'metal', path: contoursPath(contours, plane.toPage) }],
    marks: drawMarks(marks, plane),
  };
}

/** The die face to scale, with a copy of the contours in each cavity. */
export function drawDieFace(contours: Contours, die: DieFace, frame: DrawingFrame): SectionDrawing {
  const { diameterMm, sectionCentre, cavities, fits, mark } = die;
  const unturned = cavities.filter(({ turnDegrees }) => turnDegrees === 0);
  const reachMm = unturned
    .map((place) => movePoint(sectionCentre, place, -1))
    .flatMap((dieCentre) => (fits ? [] : contours.outline.map((point) => distanceBetween(point, dieCentre))))
    .reduce((far, distance) => Math.max(far, distance), diameterMm / 2);
  const plane = fitPlane({ bounds: boundsOf(rectangleRing(2 * reachMm, 2 * reachMm)), marks: [mark] }, frame, MARGIN);
  const { scale, origin } = plane;

  const radius = (diameterMm / 2) * scale;
  const axes = [
    { x: 1, y: 0 },
    { x: 0, y: 1 },
  ].map((axis) => linePath([movePoint(origin, axis, -radius - 4), movePoint(origin, axis, radius + 4)]));
  const pitchRadii = new Set(
    cavities.filter(({ turnDegrees }) => turnDegrees > 0).map((place) => distanceBetween(ORIGIN, place)),
  );
  const pitchCircles = [...pitchRadii].map((radiusMm) => circlePath(origin, radiusMm * scale));

  const path = contoursPath(contours, (point) => plane.toPage(movePoint(point, sectionCentre, -1)));
  const metal = cavities.map(({ x, y, turnDegrees }): DrawnPart => {
    const turn = [turnDegrees, origin.x, origin.y].map(pageNumber).join(' ');
    return {
      role: fits ? 'metal' : 'misfit',
      path,
      transform: `rotate(${turn}) translate(${pageNumber(x * scale)} ${pageNumber(-y * scale)})`,
    };
  });
  return {
    ...frame,
    parts: [
      { role: 'die', path: circlePath(origin, radius) },
      { role: 'centre-line', path: [...axes, ...pitchCircles].join('') },
      ...metal,
    ],
    marks: drawMarks([mark], plane),
  };
}
