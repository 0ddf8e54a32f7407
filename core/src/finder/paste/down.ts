import { unitNamed } from '../parse-measurement';
import type { Grid } from './across';
import { readBlock } from './block';
import { elementOfHeading, isGap, isValue } from './cells';
import { quoted, unitOfCaption, type Layout } from './pasted';

function isElementRow(row: string[], loose: boolean): boolean {
  const leads = !loose || !!elementOfHeading(row[/^\d+\.?$/.test(row[0]) ? 1 : 0] ?? '');
  return leads && row.some(isValue) && new Set(row.map(elementOfHeading).filter(Boolean)).size === 1;
}

/** The headings among the rows above a table, with the row of units that may lie under them. */
function findHeadings(
  above: string[][],
  width: number,
  loose: boolean,
): { names: string[]; units: string[]; count: number } {
  const last = above[above.length - 1] ?? [];
  const hasUnits =
    last.length === width && last.every((cell) => isGap(cell) || /^[([].*[)\]]$|^\S{0,4}(%|ppm)$/i.test(cell));
  const units = hasUnits ? last : [];
  const row = above[above.length - (hasUnits ? 2 : 1)] ?? [];
  // Loosely split, the "%" of "El % +/-" sticks to the word before it.
  const words = row.flatMap((cell) => cell.split(' '));
  const errorComesFirst = loose && !!unitNamed(row[0] ?? '') && /^(±|\+\/?-)/.test(row[1] ?? '');
  const names = errorComesFirst ? words.slice(0, width) : loose && row.length < width ? words : row;
  const named = names.length === width && names.slice(1).some(Boolean);
  return { names: named ? names : [], units, count: Number(hasUnits) + Number(named) };
}

/** Under "Element, Specified, Result", the "max" of "Fe 0.3 max 0.45" belongs to the figure before it. */
function withBoundsJoined(rows: string[][]): string[][] {
  if (!rows.some(([, second = '']) => /^(spec|req|limit)/i.test(second))) return rows;
  return rows.map((row) =>
    /^(max|min)\.?$/i.test(row[2] ?? '') ? [row[0], `${row[1]} ${row[2]}`, ...row.slice(3)] : row,
  );
}

/** An element in each row, with several columns beside it. It is read turned on its side. */
export function readDown({ rows: split, loose }: Grid): Layout | undefined {
  const rows = loose ? withBoundsJoined(split) : split;
  const body = rows.filter((row) => isElementRow(row, loose));
  const at = body[0]?.findIndex(elementOfHeading);
  const elements = new Set(body.map((row) => elementOfHeading(row[at] ?? '')));
  if (body.length < 2 || elements.size < body.length || elements.has(undefined)) return undefined;

  const width = Math.max(...body.map((row) => row.length));
  const isBalance = (row: string[]): boolean => row.length === at + 2 && /^(bal|re[ms])/i.test(row[at + 1]);
  const several = body.some((row) => row.slice(at).filter(isValue).length > 1);
  const above = rows.slice(0, rows.indexOf(body[0]));
  const { names, units, count } = findHeadings(above, width, loose);
  // Between spaces, a missing cell shifts the rest, and "57 - 59" is one range.
  const ragged = body.some((row) => (row.length !== width && !isBalance(row)) || (count === 0 && row.includes('-')));
  if (width === 2 || (loose && (ragged || !several))) return undefined;

  const turned = Array.from({ length: width }, (_, index) => [
    names[index] || `Column ${index + 1}`,
    unitNamed(units[index] ?? '') ?? '',
    ...body.map((row) => row[isBalance(row) ? Math.min(index, at + 1) : index] ?? ''),
  ]);
  // What stands before the elements is a serial number, unless no value follows them.
  const after = turned.slice(at + 1).filter((column) => column.slice(2).some(Boolean));
  const captions = above.slice(0, above.length - count);
  const { candidates, skipped } = readBlock({
    header: ['', 'Unit', ...turned[at].slice(2)],
    rows: after.some((column) => column.slice(2).some(isValue)) ? after : turned.slice(0, at),
    unit: captions
      .map((row) => unitOfCaption(row.join(' ').trim()))
      .filter(Boolean)
      .pop(),
    loose: false,
  });
  const others = [...captions, ...rows.slice(above.length).filter((row) => !body.includes(row))];
  return { candidates, skipped: [...others.map((row) => quoted(row.filter(Boolean).join(' '))), ...skipped] };
}
