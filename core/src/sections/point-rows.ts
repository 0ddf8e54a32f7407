import Papa from 'papaparse';
import { otherUnit, toAscii, type Unit } from '../numbers';

export interface PointRow {
  /** Counted from 1, as the user sees it. */
  line: number;
  x: string;
  y: string;
  /** What stands between it and the point before. */
  after?: 'hole' | 'gap';
}

interface Line {
  number: number;
  text: string;
  cells: string[];
}

interface Columns {
  x: number;
  y: number;
  /** A column that numbers the outline and each hole. */
  ring?: number;
  most: number;
}

/** Nearly every line of a long list, which is read again on each keystroke in it. */
const PLAIN_PAIR = /^(-?[\d.]+)(?:, ?|[\t; ])(-?[\d.]+)$/;
const HOLE = /^\W*(hole|bore|void)s?\W*\d*\W*$/i;
const OUTLINE = /^\W*(outline|outer)\W*$/i;
const WORD = /[a-z\u00c0-\uffff]{3}/i;
/** Starts with a number or with what a spreadsheet leaves in place of one, or ends in a listed number. */
const HALF_A_POINT = /^([-+.\d]|#[a-z/0]+[!?]|(nan|inf|infinity|null)\b)|[,;] ?-?[\d.]+$/i;
const RULE = /^[-=_`|: ]{3,}$/;
const TWO_NUMBERS = /\d[\s,;|]+[-+.]*\d/;
/** "X10 Y20" from a CNC program, or "at point X=10.0 Y=20.0 Z=0.0" from a CAD listing. */
const NAMED_AXES = /^(?:at point |G0?[01] ?)?x ?[=:]? ?(\S+?)[,;]? ?y ?[=:]? ?(\S+?)(?:[,;]? ?z ?[=:]? ?\S+)?$/i;
const HEADER_UNITS: Record<Unit, RegExp> = { mm: /(^|[^a-z])mm\b/i, inch: /(^|[^a-z])(in|inch|inches)\b/i };

function cellsOf(line: string): string[] {
  const named = NAMED_AXES.exec(toAscii(line));
  if (named && /\d/.test(named[1])) return [named[1], named[2]];
  const delimiter =
    /[\t;|]/.exec(line.trim().replace(/[\s;|]+$/, ''))?.[0] ?? (/(^|,) *"/.test(line) ? ',' : undefined);
  const bare = line.replace(/^\s*[([]+(.*?)[)\]]+[,;]?\s*$/, '$1');
  if (delimiter)
    return (bare.includes('"') ? Papa.parse<string[]>(bare, { delimiter }).data[0] : bare.split(delimiter)).map(
      toAscii,
    );
  // A unit or a fraction stays with its number. Any other space parts two numbers, whose commas are then decimal marks.
  const text = toAscii(bare).replace(/[\s,;|]+$/, '');
  const spaced = text.split(/ ?, | ,| (?![([]?(?:mm|in|inch|inches)\b)/i);
  const listed = text.split(/ ?, | ,/);
  if (listed.length > 1) return listed;
  return spaced.length > 1 && !/[a-z/].*,|,.*[a-z/]/i.test(text) ? spaced : text.split(',');
}

function lineOf(text: string, index: number): Line {
  const plain = PLAIN_PAIR.exec(text);
  if (plain) return { number: index + 1, text, cells: [plain[1], plain[2]] };
  const cells = RULE.test(text) ? [] : cellsOf(text);
  while (cells[cells.length - 1] === '') cells.pop();
  return { number: index + 1, text: toAscii(text), cells };
}

function headerColumns({ cells }: Line): Columns | undefined {
  const [x, y, ring] = [/(^|[^a-z])x([^a-z]|$)/i, /(^|[^a-z])y([^a-z]|$)/i, /^(ring|loop|contour|hole)/i].map((name) =>
    cells.findIndex((cell) => name.test(cell) && !/\d/.test(cell)),
  );
  return x < 0 || y < 0 || x === y ? undefined : { x, y, ring: ring < 0 ? undefined : ring, most: cells.length };
}

/** With no header, a third column is passed over only where it plainly counts the points or is a z of 0. */
function guessedColumns(lines: Line[]): Columns {
  if (lines.length >= 3 && lines.every(({ cells }) => cells.length === 3)) {
    if (lines.every(({ cells }) => /^0([.,]0*)?$/.test(cells[2]))) return { x: 0, y: 1, most: 3 };
    if (lines.every(({ cells }, i) => cells[0].replace(/^p|[.:)]$/gi, '') === String(i + 1)))
      return { x: 1, y: 2, most: 3 };
  }
  return { x: 0, y: 1, most: 2 };
}

function isPoint({ cells }: Line): boolean {
  return cells.length >= 2 && cells.every((cell) => /^[-+]?[.,]?\d/.test(cell));
}

function isLabel({ text }: Line): boolean {
  return HOLE.test(text) || OUTLINE.test(text);
}

/** A line that could hold a point is never taken for a title, so that a slip in the first point is not passed over. */
function isTitle({ text, cells }: Line): boolean {
  const couldBePoint = HALF_A_POINT.test(text) || TWO_NUMBERS.test(cells.join(' '));
  return cells.length === 0 || (WORD.test(text) && !couldBePoint && !HOLE.test(text));
}

/** Finds the x and the y of each line in typed or pasted text, or gives the cause why it cannot. */
export function readPointRows(typed: string[], unit: Unit): PointRow[] | string {
  const all = typed.map(lineOf);
  // All that stands above a header is passed over, so one counts only ahead of the first point.
  const first = all.find((line) => isPoint(line) || headerColumns(line));
  const header = first && isPoint(first) ? undefined : first;
  const other = otherUnit(unit);
  if (header && HEADER_UNITS[other].test(header.text))
    return `line ${header.number} says ${other}; switch the unit, then paste the list again`;

  const start = header?.number ?? all.findIndex((line) => !isTitle(line));
  if (start < 0) return 'no line holds a point; give one to a line, as in 10, 20';
  const lines = all.slice(start).filter((line) => line.text !== header?.text);
  const columns =
    (header && headerColumns(header)) ??
    guessedColumns(lines.filter((line) => line.cells.length > 0 && !isLabel(line)));

  const rows: PointRow[] = [];
  let after: PointRow['after'];
  let ring: string | undefined;
  for (const line of lines) {
    const { number, cells } = line;
    if (HOLE.test(line.text)) after = 'hole';
    else if (cells.length === 0) after ??= 'gap';
    else if (!isLabel(line)) {
      if (cells.length > columns.most)
        return `line ${number} has ${cells.length} values; give one point to a line, as in 10.5, 20`;
      if (!cells[columns.x] || !cells[columns.y]) return `line ${number} needs an x and a y, as in 10, 20`;
      const ownRing = (columns.ring === undefined ? undefined : cells[columns.ring]) || ring;
      rows.push({
        line: number,
        x: cells[columns.x],
        y: cells[columns.y],
        after: rows.length > 0 && ownRing !== ring ? 'hole' : after,
      });
      [after, ring] = [undefined, ownRing];
    }
  }
  return rows;
}
