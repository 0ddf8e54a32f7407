import { unitNamed, type ContentUnit } from '../parse-measurement';
import { alignRow, alignUnits, type Headings } from './align';
import { elementOfHeading, isGap, isValue } from './cells';
import { quoted, type Candidate, type Layout } from './pasted';

/** A row of headings and the rows under it. */
export interface Block extends Headings {
  rows: string[][];
  unit?: ContentUnit;
}

const NOT_A_READING =
  /^(±|\+\/?-)|^(\d ?)?(σ|s|sigma)$|^[%( ]*(abs\.? |rel\.? )?(r?sd|s\.d|sm|sw|cv|u|lod|loq|std?\.? ?dev\w*|standard dev\w*|dev\w*|uncertainty|err|error|totals?|sum)[^a-z]*s?$/i;
const NAMES_HEAT = /^(heat|melt|cast)[ ._]*(no|nr|number|id|#)?\.?$/i;
const NAMES_READING = /heat|melt|sample|lot|batch|reading|^(id|name)$/i;

/** "Sr" and "SN" at the start of a header number the rows, unless that "SN" is the only tin. */
function isSerialHeading([first, ...rest]: string[]): boolean {
  return /^sr\.?$/i.test(first) || (/^sn\.?$/i.test(first) && rest.map(elementOfHeading).includes('Sn'));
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
  if (isSerialHeading(header)) columns[0].element = '';
  const contents = columns.filter(({ element }) => element);
  if (contents.length === 0) return { candidates: [], skipped: [] };
  const details = columns.filter(({ element }) => !element);
  const unitColumn = details.find(({ heading }) => /^units?$/i.test(heading));
  const heatColumn = details.find(({ heading }) => NAMES_HEAT.test(heading));
  const named = details.filter(({ heading }) => NAMES_READING.test(heading));
  const leading = details.filter((column) => column.index < contents[0].index && column !== unitColumn);
  const places = contents.map(({ index }) => index);
  const unitsRow = rows.find((row) => alignUnits(block, row, places));
  const units = (unitsRow && alignUnits(block, unitsRow, places)) ?? [];

  const candidates: Candidate[] = [];
  const skipped: string[] = [];
  rows.forEach((row) => {
    const skip = (cause = ''): void => void skipped.push(quoted(row.filter(Boolean).join(' ')) + cause);
    if (row === unitsRow) return;
    if (!row.some(isValue)) return skip();
    const { cells, lead = [] } = alignRow(block, row, places[0], candidates.length + 1) ?? {};
    const under = ({ index }: { index: number }): string => cells?.[index] ?? '';
    if (
      !cells ||
      (loose && !contents.map(under).every((cell) => isValue(cell) || isGap(cell) || /^n\/?a$/i.test(cell)))
    ) {
      return skip(': its cells do not line up with the headings');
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
        unit: unitNamed(column.heading) ?? unitNamed(units[column.index] ?? '') ?? rowUnit,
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
