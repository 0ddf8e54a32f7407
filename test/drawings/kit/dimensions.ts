import { type Bounds, boundsOf, directionTo, midpointOf, movePoint, type Point } from '@billetwise/core';
import type { Sheet } from './sheet';

export type Side = 'top' | 'bottom' | 'left' | 'right';

/** The distance between two points of a view, drawn off one of its sides. */
export interface Dimension {
  from: Point;
  to: Point;
  side: Side;
  text: string;
}

/** An arrowhead, whatever the style puts on its dimension lines. `way` is a unit step towards the tip. */
function drawArrow(sheet: Sheet, tip: Point, way: Point): void {
  const { terminator, arrowPx, arrowSpread, dimensionInk, paper, thinPx } = sheet.style;
  const base = movePoint(tip, way, -arrowPx);
  const [left, right] = [1, -1].map((side) => movePoint(base, { x: -way.y, y: way.x }, side * arrowPx * arrowSpread));
  if (terminator === 'open') return sheet.line([left, tip, right]);
  const paint =
    terminator === 'hollow'
      ? `fill="${paper}" stroke="${dimensionInk}" stroke-width="${thinPx}" stroke-linejoin="round"`
      : `fill="${dimensionInk}"`;
  sheet.add(`<polygon points="${[left, tip, right].map(({ x, y }) => `${x},${y}`).join(' ')}" ${paint}/>`, [
    left,
    right,
  ]);
}

function drawTerminator(sheet: Sheet, tip: Point, way: Point): void {
  const { terminator, arrowPx, dimensionInk, thinPx } = sheet.style;
  if (terminator === 'tick')
    sheet.line(
      [-1, 1].map((side) => movePoint(tip, { x: 1, y: -1 }, side * 0.36 * arrowPx)),
      { widthPx: 1.5 * thinPx },
    );
  else if (terminator === 'dot')
    sheet.add(`<circle cx="${tip.x}" cy="${tip.y}" r="${0.22 * arrowPx}" fill="${dimensionInk}"/>`, []);
  else if (terminator !== 'none') drawArrow(sheet, tip, way);
}

/** A dimension's measures along its line and across it, wherever that line ends up. */
function layOut(sheet: Sheet, { from, to, side, text }: Dimension, view: Bounds) {
  const { textPx, arrowPx, turnsText, terminator, textInLine } = sheet.style;
  const isLevel = side === 'top' || side === 'bottom';
  const [start, end] = [from, to].map((point) => (isLevel ? point.x : point.y)).sort((a, b) => a - b);
  const [textAlong, textAcross] =
    isLevel || turnsText ? [sheet.textWidth(text), textPx] : [textPx, sheet.textWidth(text)];
  const headPx = ['tick', 'dot', 'none'].includes(terminator) ? 0 : arrowPx;
  const tailPx = end - start < 2.6 * headPx ? 1.8 * headPx : 0;
  const isInside = end - start > textAlong + textPx + (textInLine && !tailPx ? 2 * headPx + textPx : 0);
  const goesBefore = start + end < (isLevel ? view.minX + view.maxX : view.minY + view.maxY);
  const clear = Math.max(tailPx, 0.5 * textPx) + 0.4 * textPx + textAlong / 2;
  const textAt = isInside ? (start + end) / 2 : goesBefore ? start - clear : end + clear;
  const extent = [Math.min(start - tailPx, textAt - textAlong / 2), Math.max(end + tailPx, textAt + textAlong / 2)];
  return { isLevel, start, end, textAlong, textAcross, tailPx, textAt, extent };
}

function drawDimension(sheet: Sheet, dimension: Dimension, view: Bounds, level: number): void {
  const { textPx, textInLine, turnsText, extensionGapPx, terminator } = sheet.style;
  const { isLevel, start, end, textAlong, textAcross, tailPx, textAt, extent } = layOut(sheet, dimension, view);
  const at = (along: number, across = level): Point => (isLevel ? { x: along, y: across } : { x: across, y: along });
  for (const point of [dimension.from, dimension.to]) {
    const foot = at(isLevel ? point.x : point.y);
    const way = directionTo(point, foot);
    sheet.line([movePoint(point, way, extensionGapPx), movePoint(foot, way, terminator === 'none' ? 0 : 0.4 * textPx)]);
  }
  const half = textInLine ? textAlong / 2 + 0.3 * textPx : 0;
  if (textAt - half > extent[0]) sheet.line([at(extent[0]), at(textAt - half)]);
  if (textAt + half < extent[1]) sheet.line([at(textAt + half), at(extent[1])]);
  drawTerminator(sheet, at(start), at(tailPx ? 1 : -1, 0));
  drawTerminator(sheet, at(end), at(tailPx ? -1 : 1, 0));
  const lift = textInLine ? 0 : textAcross / 2 + 0.35 * textPx;
  sheet.text(dimension.text, at(textAt, level - lift), { angleDeg: !isLevel && turnsText ? -90 : 0 });
}

/** Draws them around a view: short ones nearest, and on one line where they chain. */
export function drawDimensions(sheet: Sheet, view: Bounds, dimensions: Dimension[]): void {
  const { textPx, textInLine } = sheet.style;
  const edges = { top: view.minY, bottom: view.maxY, left: view.minX, right: view.maxX };
  for (const side of ['top', 'bottom', 'left', 'right'] as const) {
    const laid = dimensions
      .filter((dimension) => dimension.side === side)
      .map((dimension) => ({ dimension, ...layOut(sheet, dimension, view) }))
      .sort((a, b) => a.end - a.start - (b.end - b.start));
    const tiers: (typeof laid)[] = [];
    for (const one of laid) {
      const tier = tiers.find((others) =>
        others.every(({ extent }) => extent[0] >= one.extent[1] - 0.01 || extent[1] <= one.extent[0] + 0.01),
      );
      if (tier) tier.push(one);
      else tiers.push([one]);
    }
    const outwards = side === 'top' || side === 'left' ? -1 : 1;
    let distance = 0.4 * textPx;
    for (const tier of tiers) {
      const room = Math.max(...tier.map(({ textAcross }) => textAcross));
      const inner = textInLine ? room / 2 : outwards > 0 ? room : 0;
      distance += 1.2 * textPx + inner;
      for (const { dimension } of tier) drawDimension(sheet, dimension, view, edges[side] + outwards * distance);
      distance += room - inner;
    }
  }
}

/** An arrow at `at`, with its text at the first clear place in the direction `towards` that `isOpen` also allows. */
export function drawLeader(
  sheet: Sheet,
  at: Point,
  towards: Point,
  text: string,
  isOpen: (point: Point) => boolean = () => true,
): void {
  const { textPx } = sheet.style;
  const way = directionTo({ x: 0, y: 0 }, towards);
  const aside = { x: Math.sign(way.x) || 1, y: 0 };
  const width = sheet.textWidth(text);
  for (let length = 2.5 * textPx; ; length += textPx / 2) {
    const knee = movePoint(at, way, length);
    const around = [0, 0.5, 1].flatMap((share) =>
      [-1, 1].map((up) => ({ x: knee.x + aside.x * share * (width + 1.8 * textPx), y: knee.y + up * textPx })),
    );
    if (!sheet.isClear(boundsOf(around)) || !around.every(isOpen)) continue;
    sheet.line([at, knee, movePoint(knee, aside, 0.8 * textPx)]);
    drawArrow(sheet, at, { x: -way.x, y: -way.y });
    return sheet.text(text, movePoint(knee, aside, 1.1 * textPx + width / 2));
  }
}

/** A size drawn straight across a view from left to right, as a diameter often is, with its text along it. */
export function drawAcross(sheet: Sheet, from: Point, to: Point, text: string): void {
  const way = directionTo(from, to);
  sheet.line([from, to]);
  drawArrow(sheet, to, way);
  drawArrow(sheet, from, { x: -way.x, y: -way.y });
  const centre = movePoint(midpointOf(from, to), { x: way.y, y: -way.x }, 0.9 * sheet.style.textPx);
  sheet.text(text, centre, { angleDeg: (Math.atan2(way.y, way.x) * 180) / Math.PI });
}
