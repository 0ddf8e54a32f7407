import { unitNamed, type ContentUnit } from '../parse-measurement';
import { elementOfHeading, isGap, isValue } from './cells';
import { quoted, type Candidate, type Layout } from './pasted';

/** A row of headings and the rows under it. */
export interface Block {
  header: string[];
  rows: string[][];
  unit?: ContentUnit;
  /** Split on spaces, so an empty cell leaves no trace and a label can fill several. */
  loose: boolean;
}

const NOT_A_READING =
  /^(±|\+\/?-)|^(\d ?)?(σ|s|sigma)$|^[%( ]*(abs\.? |rel\.? )?(r?sd|s\.d|sm|sw|cv|u|lod|loq|std?\.? ?dev\w*|standard dev\w*|dev\w*|uncertainty|err|error|totals?|sum)[^a-z]*s?$/i;
const NAMES_HEAT = /^(heat|melt|cast)[ ._]*(no|nr|number|id|#)?\.?$/i;
const NAMES_READING = /heat|melt|sample|lot|batch|reading|^(id|name)$/i;

/** Puts each cell under its heading, with any label that has no heading beside them. Nothing if that takes a guess. */
function align(
  { header, loose }: Block,
  row: string[],
  place: number,
  first: number,
): [string[], string[]] | undefined {
  const extra = row.length - header.length;
  if (extra === 0 || (extra < 0 && !loose)) return [row, []];
  const lead = row.slice(0, Math.max(0, first + extra));
  const labelled =
    lead.length > 0 &&
    (first > 0 ? !/^\d+[.,]\d+$/.test(lead[0]) : !isValue(lead[0]) || lead[0] === String(place)) &&
    // A lone digit after a label is a footnote mark.
    lead.slice(1).every((cell) => !/^[<>]?\d{1,2}([.,]\d+)?%?$/.test(cell) || /^[1-9]$/.test(cell));
  const tail = row.slice(header.length);
  const endsInWords = extra > 0 && tail.every((cell) => (loose ? !isValue(cell) && !isGap(cell) : cell === ''));
  if (
    labelled &&
    (loose ? !endsInWords && (first === 0 || elementOfHeading(header[header.length - 1])) : first === 0)
  ) {
    return [[...header.slice(0, first).fill(''), ...row.slice(lead.length)], lead];
  }
  return endsInWords ? [row, []] : undefined;
}

/** Rows labelled Min and Max are the two ends of one reading. */
function joinMinAndMax(candidates: Candidate[]): Candidate[] {
  const [low, high] = [/\bmin(imum)?\b/i, /\bmax(imum)?\b/i].map((name) =>
    candidates.find(({ label }) => name.test(label)),
  );
  if (!low || !high || low === high) return candidates;
  const cells = low.cells.map((from, index) => {
    const to = high.cells[index].cell;
    if (!/\d/.test(from.cell)) return { ...from, cell: /\d/.test(to) ? `<${to}` : from.cell || to };
    return { ...from, cell: /\d/.test(to) ? `${from.cell}-${to}` : `>${from.cell}` };
  });
  return [
    ...candidates.filter((each) => each !== low && each !== high),
    { label: `${low.label} to ${high.label}`, cells },
  ];
}

export function readBlock(block: Block): Layout {
  const { header, rows, loose } = block;
  const columns = header.map((heading, index) => ({ heading, index, element: elementOfHeading(heading) ?? '' }));
  const contents = columns.filter(({ element }) => element);
  const details = columns.filter(({ element }) => !element);
  const unitColumn = details.find(({ heading }) => /^units?$/i.test(heading));
  const heatColumn = details.find(({ heading }) => NAMES_HEAT.test(heading));
  const named = details.filter(({ heading }) => NAMES_READING.test(heading));
  const leading = details.filter((column) => column.index < contents[0].index && column !== unitColumn);
  const unitsRow = rows.find(
    (row) => row.length === header.length && !row.some(isValue) && contents.some(({ index }) => unitNamed(row[index])),
  );

  const candidates: Candidate[] = [];
  const skipped: string[] = [];
  rows.forEach((row, place) => {
    const skip = (cause = ''): void => void skipped.push(quoted(row.filter(Boolean).join(' ')) + cause);
    if (row === unitsRow) return;
    if (!row.some(isValue)) return skip();
    const [cells, lead = []] = align(block, row, place + 1, contents[0].index) ?? [];
    const under = ({ index }: { index: number }): string => cells?.[index] ?? '';
    if (
      !cells ||
      (loose && !contents.map(under).every((cell) => isValue(cell) || isGap(cell) || /^n\/?a$/i.test(cell)))
    ) {
      return skip(`: its ${row.length} cells do not line up with the ${header.length} headings`);
    }
    const labels = [...lead, ...leading.map(under)].filter(Boolean);
    const names = named.map(under).filter(Boolean);
    const statistic = [labels[0], names[0]].some(
      (label = '') => NOT_A_READING.test(label) && !/^[a-z]{1,3}-?\d/i.test(label),
    );
    if (statistic || !contents.map(under).some(isValue)) return skip();
    const unitText = unitColumn ? under(unitColumn) : '';
    if (unitText && !unitNamed(unitText)) return skip(`: its unit is ${quoted(unitText)}, not % or ppm`);

    const label = (names.length > 0 ? names : labels).slice(0, 3).join(' ');
    const rowUnit = unitNamed(unitText || label) ?? block.unit;
    candidates.push({
      label,
      heat: (heatColumn && under(heatColumn)) || undefined,
      cells: contents.map((column) => ({
        element: column.element,
        cell: under(column),
        unit: unitNamed(column.heading) ?? unitNamed(unitsRow?.[column.index] ?? '') ?? rowUnit,
      })),
    });
  });

  const unused = details.filter((column) => column.heading && column !== unitColumn && !named.includes(column));
  const headings = unused.map(({ heading }) => heading).filter((heading) => !/^(el|elements?)$/i.test(heading));
  if (headings.length > 0) {
    const more = headings.length > 6 ? ` and ${headings.length - 6} more` : '';
    skipped.push(`${headings.length > 1 ? 'Columns' : 'Column'} ${headings.slice(0, 6).map(quoted).join(', ')}${more}`);
  }
  return { candidates: joinMinAndMax(candidates), skipped };
}
