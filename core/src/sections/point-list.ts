import { findOutlineFault, MOST_OUTLINE_POINTS, type Contours, type Point, type Ring } from '../geometry';
import { formatCount, fromMm, parseSize, roundTo, toMm, type Parsed, type Unit } from '../numbers';
import { readPointRows, type PointRow } from './point-rows';

const LONGEST_LINE = 300;
/** Room for the most points, each on a wordy line of a CAD listing, and still within what can be saved. */
export const LONGEST_LIST = 70 * MOST_OUTLINE_POINTS;

type ListedPoint = Omit<PointRow, 'x' | 'y'> & { point: Point };

function parseCoordinate(cell: string, unit: Unit): Parsed {
  // Plain digits skip the search for other spellings, which would be most of the time spent on a long list.
  if (/^-?\d{1,4}(\.\d+)?$/.test(cell)) return { status: 'ok', value: toMm(Number(cell), unit) };
  // A spreadsheet writes the cosine of 90° as 6.12E-17.
  const scientific = /^-?\d([.,]\d+)?e[-+]\d+$/i.test(cell);
  return parseSize(scientific ? Number(cell.replace(',', '.')).toFixed(9) : cell, unit, { signed: true });
}

function isClosed(ring: Ring): boolean {
  const [first, last] = [ring[0], ring[ring.length - 1]];
  return ring.length > 3 && first.x === last.x && first.y === last.y;
}

/** A ring ends where the next starts, or where it comes back to its first point. */
function gather(listed: ListedPoint[], startsHole: (after: PointRow['after']) => boolean): Contours {
  const rings: Ring[] = [[]];
  for (const { point, after } of listed) {
    const ring = rings[rings.length - 1];
    const moved = point.x !== ring[0]?.x || point.y !== ring[0]?.y;
    if (startsHole(after) || (isClosed(ring) && moved)) rings.push([point]);
    else ring.push(point);
  }
  return { outline: rings[0], holes: rings.slice(1) };
}

/** An empty line may part a hole from the outline, or mean nothing. It is a hole only where that alone gives a section. */
function contoursOf(listed: ListedPoint[]): Contours | string {
  const joined = gather(listed, (after) => after === 'hole');
  const gap = listed.find(({ after }, i) => i > 0 && after === 'gap');
  if (!gap) return joined;
  const parted = gather([{ ...listed[0], after: undefined }, ...listed.slice(1)], (after) => after !== undefined);
  if (parted.holes.length === joined.holes.length || findOutlineFault(parted)) return joined;
  if (findOutlineFault(joined)) return parted;
  return `Invalid outline: line ${gap.line} could start a hole; write “hole” on the empty line above it, or remove that line`;
}

/** Contours in mm from a typed or pasted list, or the refusal. Whether they make a section is checked apart. */
export function parsePointList(text: string, unit: Unit): Contours | string {
  if (text.length > LONGEST_LIST)
    return `Invalid outline: the list is too long; the limit is ${formatCount(MOST_OUTLINE_POINTS)} points`;
  const lines = text.split(/\r\n|[\r\n]/);
  const long = lines.findIndex((line) => line.length > LONGEST_LINE);
  if (long >= 0) return `Invalid outline: line ${long + 1} is too long; give one point to a line`;
  const rows = readPointRows(lines, unit);
  if (typeof rows === 'string') return `Invalid outline: ${rows}`;

  const listed: ListedPoint[] = [];
  for (const row of rows) {
    const point = { x: 0, y: 0 };
    for (const axis of ['x', 'y'] as const) {
      const parsed = parseCoordinate(row[axis], unit);
      if (parsed.status === 'invalid') return `${parsed.message} (“${row[axis]}” on line ${row.line})`;
      if (parsed.status === 'ok') point[axis] = parsed.value;
    }
    listed.push({ line: row.line, after: row.after, point });
  }
  return contoursOf(listed);
}

export function pointText({ x, y }: Point, unit: Unit, decimals = 6): string {
  return `${roundTo(fromMm(x, unit), decimals)}, ${roundTo(fromMm(y, unit), decimals)}`;
}

export function formatPointList({ outline, holes }: Contours, unit: Unit): string {
  return [outline, ...holes].map((ring) => ring.map((point) => pointText(point, unit)).join('\n')).join('\nhole\n');
}
