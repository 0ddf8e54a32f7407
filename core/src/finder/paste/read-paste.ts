import Papa from 'papaparse';
import { formatCount, toAscii } from '../../numbers';
import { countHeadings, readAcross, type Grid } from './across';
import { splitLoosely } from './cells';
import { readDown } from './down';
import { readPairs } from './pairs';
import { readCandidate, type Layout, type PastedReading } from './pasted';

interface PasteResult {
  readings: PastedReading[];
  /** Lines and columns that belong to no reading. */
  skipped: string[];
  /** Why there is no reading. */
  problem?: string;
}

const LONGEST_PASTE = 200_000;
const SEPARATORS = ['\t', ';', '|', ', ', ','];
/** Excel's separator hint, a code fence, and the rule under a table's headings. */
const DECORATION = /^("?sep=.?"?$|```|[-=_|+: ]+$)/i;
/** An analyser marks just the values that are out of limit, and a chat message stars them, so none may go unread. */
const FLAG = /(^|[^\d*])[*!↑↓▲▼≈]{1,3}(?=[<>]?[.,]?\d)|([\d%])[*!↑↓▲▼]{1,3}(?![\d*])|([a-z:*\t;,|] ?)~(?=\d)/gim;

function splitOn(delimiter: string, text: string): Grid {
  const { data } = Papa.parse<string[]>(text, { delimiter, newline: '\n', skipEmptyLines: 'greedy' });
  return { rows: data.map((row) => row.map(toAscii)), loose: false };
}

function widestHeader({ rows }: Grid): number {
  return rows.reduce((most, row) => Math.max(most, countHeadings(row)), 0);
}

function readLayout({ candidates, skipped }: Layout): PasteResult {
  const all = candidates.map((each, index) => readCandidate({ ...each, label: each.label || `Reading ${index + 1}` }));
  const unread = all.flatMap((reading) => (reading.rows.length > 0 ? [] : reading.skipped));
  return { readings: all.filter(({ rows }) => rows.length > 0), skipped: [...unread, ...skipped] };
}

/** The ways to read the text, likeliest first. */
function layoutsOf(text: string): (() => Layout | undefined)[] {
  const lines = text.split('\n').map(toAscii).filter(Boolean);
  const separated = SEPARATORS.filter((mark) => text.includes(mark)).map((mark) => splitOn(mark, text));
  const widths = separated.map(widestHeader);
  const tables = separated.filter((_, index) => widths[index] === Math.max(2, ...widths));
  // Once the headings show a separator, splitting the rows on spaces instead could only shift their values.
  const grids =
    tables.length > 0 ? tables : [{ rows: lines.map(splitLoosely).filter((row) => row.length > 0), loose: true }];

  return [
    ...grids.map((grid) => () => readAcross(grid)),
    ...[...separated, ...grids].map((grid) => () => readDown(grid)),
    ...separated.filter((_, index) => tables.length === 0 && widths[index] === 1).map((grid) => () => readAcross(grid)),
    () => readPairs(lines),
  ];
}

/** Finds the readings in text copied from a message, a spreadsheet, an analyser or a certificate. */
export function readPaste(pasted: string): PasteResult {
  if (pasted.length > LONGEST_PASTE) {
    const problem = `That is more than ${formatCount(LONGEST_PASTE)} characters. Paste the headings and the rows you need.`;
    return { readings: [], skipped: [], problem };
  }
  if (pasted.trim() === '') return { readings: [], skipped: [] };
  const lines = pasted
    .replace(FLAG, '$1$2$3')
    .split(/\r\n?|\n/)
    .filter((line) => !DECORATION.test(line.trim()));
  let skipped: string[] | undefined;
  for (const find of layoutsOf(lines.join('\n'))) {
    const layout = find();
    if (!layout) continue;
    const result = readLayout(layout);
    if (result.readings.length > 0) return result;
    if (!skipped || layout.candidates.length > 0) skipped = result.skipped;
  }
  const problem = 'No reading found. Give each element with its value, or a row of elements over a row of values.';
  return { readings: [], skipped: skipped ?? [], problem };
}
