import type { Alloy } from './alloy';
import { limitText } from './limits';
import { alloyProperties } from './properties';

export const MOST_COMPARED = 3;

interface ComparedCell {
  text: string;
  remark: string;
}

export interface ComparedRow {
  label: string;
  /** One for each alloy. */
  cells: (ComparedCell & { unlikeFirst: boolean })[];
  differs: boolean;
}

const NO_LIMIT: ComparedCell = { text: '–', remark: '' };

function naming(words: string, elements: string[] = []): string {
  return elements.length > 0 ? `${words} ${elements.join(', ')}` : '';
}

/** "Cu + Ag" goes in the row of Cu, so that it stands beside another grade's Cu. */
function limitCells({ composition = [], sumLimits = [], othersMax, othersExclude }: Alloy): Map<string, ComparedCell> {
  const cells = new Map<string, ComparedCell>();
  for (const row of composition) {
    const text = limitText({ ...row, kind: row.isRemainder ? 'remainder' : 'element' });
    cells.set(row.element, {
      text,
      remark: `${naming('with', row.includes)} ${naming('min with', row.minIncludes)}`.trim(),
    });
  }
  for (const limit of sumLimits) {
    cells.set([...limit.elements].sort().join('+'), { text: limitText({ ...limit, kind: 'sum' }), remark: '' });
  }
  if (othersMax !== undefined) {
    cells.set('Others', {
      text: limitText({ kind: 'others', max: othersMax }),
      remark: naming('without', othersExclude),
    });
  }
  return cells;
}

function propertyCells(alloy: Alloy): Map<string, ComparedCell> {
  return new Map(
    alloyProperties(alloy).map(({ label, text, unconfirmed }) => [
      label,
      { text, remark: unconfirmed ? 'not confirmed' : '' },
    ]),
  );
}

function sideBySide(columns: Map<string, ComparedCell>[]): ComparedRow[] {
  return [...new Set(columns.flatMap((column) => [...column.keys()]))].map((label) => {
    const cells = columns
      .map((column) => column.get(label) ?? NO_LIMIT)
      .map((cell, _, [first]) => ({ ...cell, unlikeFirst: cell.text !== first.text || cell.remark !== first.remark }));
    return { label, cells, differs: cells.some(({ unlikeFirst }) => unlikeFirst) };
  });
}

export function compareAlloys(alloys: readonly Alloy[]): { limits: ComparedRow[]; properties: ComparedRow[] } {
  const place = ({ label }: ComparedRow): number => (label === 'Others' ? 2 : Number(label.includes('+')));
  return {
    limits: sideBySide(alloys.map(limitCells)).sort((a, b) => place(a) - place(b)),
    properties: sideBySide(alloys.map(propertyCells)),
  };
}
