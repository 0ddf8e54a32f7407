import { elementName } from '../../grades';
import { unitNamed } from '../parse-measurement';
import { elementOfHeading, isGap, isValue } from './cells';

export interface Headings {
  header: string[];
  /** Split on spaces, so an empty cell leaves no trace and a label can fill several. */
  loose: boolean;
}

interface AlignedRow {
  /** One under each heading. */
  cells: string[];
  /** A label that has no heading. */
  lead: string[];
}

const LIKE_A_CONTENT = /^[<>]?\d{1,2}([.,]\d+)?%?$/;
const FOOTNOTE_MARK = /^[1-9]$/;

function isLabel([first, ...rest]: string[], headed: boolean, ordinal: number): boolean {
  if (first === undefined) return false;
  const starts = headed ? !/^\d+[.,]\d+$/.test(first) : !isValue(first) || first === String(ordinal);
  return starts && rest.every((cell) => !LIKE_A_CONTENT.test(cell) || FOOTNOTE_MARK.test(cell));
}

/** "Fe 0.1" under a bare "Pb" is the next line of a list, and no row of lead labelled Fe. */
function startsWithElement({ header }: Headings, [first]: string[]): boolean {
  return !!elementName(elementOfHeading(first) ?? '') && (first.length > 1 || header.length === 1);
}

/** Puts each cell under its heading, where `first` is the first element's. Nothing if that would take a guess. */
export function alignRow(headings: Headings, row: string[], first: number, ordinal: number): AlignedRow | undefined {
  const { header, loose } = headings;
  if (startsWithElement(headings, row)) return undefined;
  const extra = row.length - header.length;
  if (extra === 0 || (extra < 0 && !loose)) return { cells: row, lead: [] };

  const lead = row.slice(0, Math.max(0, first + extra));
  const isRemark = (cell: string): boolean => (loose ? !isValue(cell) && !isGap(cell) : cell === '');
  const endsInRemarks = extra > 0 && row.slice(header.length).every(isRemark);
  const mayShift = loose ? !endsInRemarks && (first === 0 || elementOfHeading(header[header.length - 1])) : first === 0;
  if (mayShift && isLabel(lead, first > 0, ordinal)) {
    return { cells: [...header.slice(0, first).fill(''), ...row.slice(lead.length)], lead };
  }
  return endsInRemarks ? { cells: row, lead: [] } : undefined;
}

/** A row of units, one under each heading. Between spaces it has no cell under a label's heading. */
export function alignUnits({ header, loose }: Headings, row: string[], columns: number[]): string[] | undefined {
  if (row.some(isValue)) return undefined;
  if (loose && row.length === columns.length && row.every(unitNamed)) {
    return header.map((_, index) => row[columns.indexOf(index)] ?? '');
  }
  return row.length === header.length && columns.some((index) => unitNamed(row[index])) ? row : undefined;
}
