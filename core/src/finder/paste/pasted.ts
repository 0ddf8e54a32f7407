import { formatPlain } from '../../numbers';
import { measurementText, parseMeasurement, unitNamed, type ContentUnit } from '../parse-measurement';
import { parseReading, type ReadingRow } from '../parse-reading';
import { isGap } from './cells';

export interface PastedCell {
  element: string;
  cell: string;
  unit?: ContentUnit;
  /** Another value follows it, and either could be the result. */
  rivalled?: boolean;
}

/** A reading as a layout gives it, before its cells are read. */
export interface Candidate {
  label: string;
  heat?: string;
  cells: PastedCell[];
}

export interface Layout {
  candidates: Candidate[];
  skipped: string[];
}

export interface PastedReading {
  label: string;
  heat?: string;
  /** In percent, ready for the finder's fields. */
  rows: ReadingRow[];
  /** The values that were left out, each with the cause. */
  skipped: string[];
  /** Why it cannot be used. */
  problem?: string;
}

export function quoted(text: string): string {
  return `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;
}

/** A short line such as "Results in ppm" sets the unit of what follows it. */
export function unitOfCaption(line: string): ContentUnit | undefined {
  if (/\d/.test(line)) return undefined;
  if (line.includes('%')) return '%';
  return line.split(' ').length <= 4 ? unitNamed(line) : undefined;
}

const POINT_EITHER_WAY = /^[< ]*[1-9]\d{0,2}\.\d{3}( ?ppm)?$/i;

function readCell({ cell, unit, rivalled }: PastedCell, pointIsDecimal: boolean): { text: string } | { cause: string } {
  if (rivalled) return { cause: 'it has several values, and nothing says which is the result' };
  if (isGap(cell)) return { cause: 'no value' };
  if (!pointIsDecimal && (unitNamed(cell) ?? unit) === 'ppm' && POINT_EITHER_WAY.test(cell)) {
    return { cause: `the point in ${quoted(cell)} could mark decimals or thousands` };
  }
  const bracketed = /^\((.*)\)$/.exec(cell)?.[1];
  if (bracketed && /\d/.test(bracketed) && !unitNamed(bracketed)) {
    return { cause: `${quoted(cell)} is only indicative, and could be ppm or %` };
  }
  const unflagged = (bracketed ?? cell).replace(/(\d) ?[HL]$/, '$1');
  // Spreadsheets write small numbers as 5E-05.
  const plain = unflagged.replace(
    /^(< ?)?(\d{1,9}(?:[.,]\d+)?e[-+]?0?\d)$/i,
    (_, sign = '', number: string) => sign + formatPlain(Number(number.replace(',', '.')), 12),
  );
  const parsed = parseMeasurement(plain, unit);
  if (parsed.status === 'ok') {
    const asWritten = /\d/.test(plain) ? unit !== 'ppm' && /^\d+\.\d+$/.test(plain) : parsed.value.max === 0;
    return { text: asWritten ? plain : measurementText(parsed.value) };
  }
  const cause = parsed.status === 'empty' ? 'no value' : parsed.message.replace(/^[^:]*: /, '');
  return { cause: `${quoted(cell)} (${cause})` };
}

export function readCandidate({ label, heat, cells }: Candidate): PastedReading {
  const rows: ReadingRow[] = [];
  const skipped: string[] = [];
  const pointIsDecimal = cells.some(({ cell }) => /\.\d/.test(cell) && !POINT_EITHER_WAY.test(cell));
  for (const cell of cells) {
    const read = readCell(cell, pointIsDecimal);
    if ('text' in read) rows.push({ element: cell.element, text: read.text });
    else skipped.push(`${cell.element}: ${read.cause}`);
  }
  return { label, heat, rows, skipped, problem: Object.values(parseReading(rows).problems)[0] };
}
