import { arcPoints, circleRing, movePoint, pointOnCircle, type Ring } from '@billetwise/core';
import { drawDimensions } from '../kit/dimensions';
import type { Random } from '../kit/random';
import type { Sheet } from '../kit/sheet';
import { isInch, spell } from '../kit/style';
import { at, rectangle } from './draughtsman';
import type { Envelope, Sizer } from './part';

const RADIUS_PX = 190;

/** A groove at a scale of its own, often drawn larger than the part. */
function drawDetail(sheet: Sheet, left: number, top: number, size: Sizer): void {
  const [widthMm, depthMm] = [size(3, 5), size(1.5, 2.5)];
  const pxPerMm = 170 / widthMm;
  const centre = at(left + RADIUS_PX, top + 4 * sheet.style.textPx);
  const groove = rectangle(centre.x - 85, centre.y, centre.x + 85, centre.y + depthMm * pxPerMm);
  sheet.body([[...arcPoints(centre, RADIUS_PX, 0, Math.PI), groove[0], groove[3], groove[2], groove[1]]], {
    kind: 'hatch',
    pitchPx: 24,
    angleDeg: 45,
  });
  const view = {
    minX: left,
    maxX: left + 2 * RADIUS_PX,
    minY: centre.y,
    maxY: centre.y + RADIUS_PX,
    width: 2 * RADIUS_PX,
    height: RADIUS_PX,
  };
  drawDimensions(sheet, view, [
    { from: groove[0], to: groove[1], side: 'top', text: spell(widthMm, sheet.style) },
    { from: at(view.maxX, centre.y), to: groove[2], side: 'right', text: spell(depthMm, sheet.style) },
  ]);
  sheet.text('DETAIL B (5:1)', at(centre.x, view.maxY + 1.6 * sheet.style.textPx));
}

/** The stock, shaded and seen from a corner. */
function drawPictorial(sheet: Sheet, left: number, top: number, { stockShape }: Envelope): void {
  const corners = (count: number): Ring =>
    Array.from({ length: count }, (_, i) => pointOnCircle(at(0, 0), 90, (2 * Math.PI * (i + 0.5)) / count));
  const section = stockShape === 'round' ? circleRing(180) : corners(stockShape === 'hex' ? 6 : 4);
  const near = section.map(({ x, y }) => at(left + 90 + 0.8 * x, top + 230 + y + 0.45 * x));
  const far = near.map((point) => movePoint(point, at(220, -125)));
  const polygon = (ring: Ring, colour: string): string =>
    `<polygon points="${ring.map(({ x, y }) => `${x},${y}`).join(' ')}" fill="${colour}" stroke="${colour}"/>`;
  sheet.add(near.map((point, i) => polygon([point, far[i], far.at(i - 1)!, near.at(i - 1)!], '#a8873c')).join(''), far);
  sheet.body([near], { kind: 'tint', colour: '#e0c070' });
}

function drawTitleBlock(sheet: Sheet, random: Random): void {
  const { minX, minY, maxX, maxY } = sheet.bounds;
  const heightPx = 0.7 * sheet.style.textPx;
  const rows = [
    ['BRASS CW614N', `QTY ${random.stepped(50, 5000, 50)}`, String(random.stepped(1000, 9999, 1))],
    [isInch(sheet.style) ? 'SIZES IN INCHES' : 'SIZES IN MM', 'SCALE 2:1', 'SHEET 1 OF 1'],
  ];
  const [cellWidth, cellHeight] = [sheet.textWidth('SIZES IN INCHES', heightPx) + 2 * heightPx, 2.6 * heightPx];
  const [right, top] = [Math.max(maxX + 60, minX + 3 * cellWidth), maxY + 60];
  sheet.body([rectangle(minX - 60, minY - 60, right, top + 2 * cellHeight)], { kind: 'none' });
  rows.forEach((cells, row) =>
    cells.forEach((text, column) => {
      const corner = at(right - (3 - column) * cellWidth, top + row * cellHeight);
      sheet.body([rectangle(corner.x, corner.y, corner.x + cellWidth, corner.y + cellHeight)], { kind: 'none' });
      sheet.text(text, movePoint(corner, at(cellWidth, cellHeight), 0.5), { heightPx });
    }),
  );
}

/** What a sheet holds besides the views that give the part's size. Returns their names. */
export function drawDistractions(
  sheet: Sheet,
  envelope: Envelope,
  random: Random,
  size: Sizer,
  share: number,
): string[] {
  const chosen = ['detail', 'pictorial', 'title block'].filter(() => random.chance(share));
  const { minX, minY, maxX, maxY, width, height } = sheet.bounds;
  const [start, step] = width > height ? [at(minX, maxY + 60), at(680, 0)] : [at(maxX + 80, minY), at(0, 480)];
  const second = movePoint(start, step, Number(chosen.includes('detail')));
  if (chosen.includes('detail')) drawDetail(sheet, start.x, start.y, size);
  if (chosen.includes('pictorial')) drawPictorial(sheet, second.x, second.y, envelope);
  if (chosen.includes('title block')) drawTitleBlock(sheet, random);
  return chosen;
}
