import type { ContentUnit } from '../parse-measurement';
import { readBlock, type Block } from './block';
import { elementOfHeading, isNumeric, isValue } from './cells';
import { quoted, unitOfCaption, type Candidate, type Layout } from './pasted';

export interface Grid {
  rows: string[][];
  loose: boolean;
}

/** How many elements a row announces. None if it holds a number. */
export function countHeadings(row: string[]): number {
  return row.some(isNumeric) ? 0 : new Set(row.map(elementOfHeading).filter(Boolean)).size;
}

/** A certificate too wide for its page goes on in another block, with other elements for the same rows. */
function continueWith(earlier: Candidate[], later: Candidate[]): boolean {
  const seen = new Set(earlier[0]?.cells.map(({ element }) => element));
  if (earlier.length === 0 || later[0].cells.some(({ element }) => seen.has(element))) return false;
  const byLabel = new Map(earlier.map((candidate) => [candidate.label, candidate]));
  const unmarked = (label: string): string => label.replace(/([a-z]) ?\d$/i, '$1');
  const inStep =
    earlier.length === later.length &&
    later.every(({ label }, at) => !label || unmarked(label) === unmarked(earlier[at].label));
  const owners = later.map(({ label }, index) => (inStep ? earlier[index] : byLabel.get(label)));
  if (owners.includes(undefined)) return false;
  later.forEach(({ cells }, index) => cells.forEach((cell) => owners[index]?.cells.push(cell)));
  return true;
}

/** A table copied from a PDF can come one cell to a line: all of its headings, then all of its values. */
function unstacked(rows: string[][]): string[][] {
  const runs: { kind?: 'headings' | 'values'; rows: string[][] }[] = [];
  for (const row of rows) {
    const alone = row.length === 1;
    const kind = alone && countHeadings(row) ? 'headings' : alone && isValue(row[0]) ? 'values' : undefined;
    if (kind && kind === runs[runs.length - 1]?.kind) runs[runs.length - 1].rows.push(row);
    else runs.push({ kind, rows: [row] });
  }
  const isTable = (at: number): boolean =>
    ['headings', 'values'].every((kind, step) => runs[at + step]?.kind === kind && runs[at + step].rows.length > 1);
  return runs.flatMap((run, at) => (isTable(at) || isTable(at - 1) ? [run.rows.flat()] : run.rows));
}

/** Elements across the top, and a reading in each row. */
export function readAcross({ rows, loose }: Grid): Layout {
  const blocks: Block[] = [];
  const above: string[] = [];
  let unit: ContentUnit | undefined;
  for (const row of loose ? unstacked(rows) : rows) {
    const open: Block | undefined = blocks[blocks.length - 1];
    const headings = countHeadings(row);
    const line = row.filter(Boolean).join(' ');
    const mayHeadOne = row.length === 1 || (open ? row[0] === open.header[0] : !loose && !row.some(isValue));
    if (headings > 1 || (headings === 1 && mayHeadOne)) {
      blocks.push({ header: row, rows: [], unit, loose });
      continue;
    }
    if (row.length !== open?.header.length || line === row[0]) unit = unitOfCaption(line) ?? unit;
    if (open) open.rows.push(row);
    else above.push(quoted(line));
  }

  const layouts = blocks.map(readBlock);
  const tables: Candidate[][] = [];
  for (const { candidates } of layouts) {
    if (candidates.length > 0 && !continueWith(tables[tables.length - 1] ?? [], candidates)) tables.push(candidates);
  }
  return { candidates: tables.flat(), skipped: [...above, ...layouts.flatMap(({ skipped }) => skipped)] };
}
