import { isUnconfirmed, type Alloy } from './alloy';
import { limitText, statedLimits } from './limits';
import { alloyProperties } from './properties';

export const MOST_COMPARED = 3;

export interface ComparedRow {
  label: string;
  /** One for each alloy. */
  cells: { text: string; unconfirmed: boolean }[];
  differs: boolean;
}

function comparedRow(label: string, cells: ComparedRow['cells']): ComparedRow {
  return { label, cells, differs: cells.some(({ text }) => text !== cells[0].text) };
}

/** An alloy's limits by row. "Cu+Ag" goes in the row of Cu, so that it stands beside another grade's Cu. */
function limitsByRow(alloy: Alloy): Map<string, string> {
  const rows = new Map<string, string>();
  for (const limit of statedLimits(alloy)) {
    const [own, ...partners] = limit.kind === 'element' || limit.kind === 'remainder' ? limit.elements : [limit.label];
    const excluded = limit.kind === 'others' ? (alloy.othersExclude ?? []) : [];
    const lines = [
      rows.get(own),
      limitText(limit),
      partners.length > 0 && `with ${partners.join(', ')}`,
      excluded.length > 0 && `without ${excluded.join(', ')}`,
    ];
    rows.set(own, lines.filter(Boolean).join('\n'));
  }
  return rows;
}

export function compareAlloys(alloys: readonly Alloy[]): { limits: ComparedRow[]; properties: ComparedRow[] } {
  const columns = alloys.map(limitsByRow);
  const labels = [...new Set(columns.flatMap((column) => [...column.keys()]))];
  const place = (label: string): number => (label === 'Others' ? 2 : Number(label.includes('+')));
  const limits = labels
    .sort((a, b) => place(a) - place(b))
    .map((label) =>
      comparedRow(
        label,
        alloys.map((alloy, index) => ({
          text: columns[index].get(label) ?? '–',
          unconfirmed: isUnconfirmed(alloy, 'composition'),
        })),
      ),
    );
  const sheets = alloys.map(alloyProperties);
  const properties = (sheets[0] ?? []).map(({ label }, row) =>
    comparedRow(
      label,
      sheets.map((sheet) => sheet[row]),
    ),
  );
  return { limits, properties };
}
