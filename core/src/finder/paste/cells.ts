import { findElement } from '../../grades';
import { parseMeasurement } from '../parse-measurement';

const UNIT = String.raw`(?:(?:(?:wt|mass)\.? ?)?%(?![a-z])|(?:ppm|mg/kg)\b)`;
const NUMBER = String.raw`(?:\d+(?:[.,]\d+)*|\.\d+)(?:e[-+]?\d{1,3})?(?: ?${UNIT})?`;
const BOUND = String.raw`(?:max|min)\b\.?`;
const VALUE = String.raw`(?:[<>≤≥]=? ?|-)?${NUMBER}(?:(?:-| ?~ ?| to )${NUMBER})?(?: ?(?:±|\+/?-) ?${NUMBER})?(?: ?(?:${BOUND}|\(${BOUND}\))(?! ?\d))?`;
const END = String.raw`(?=$|[ ;|"]|[,.](?!\d))`;
const CELL = new RegExp(
  [
    `${VALUE}${END}`,
    String.raw`\([^()]{0,40}\)`,
    String.raw`< [a-z]{2,3}\b|not detected|\d+(?::\d+)+|${UNIT}(?= |$)`,
    String.raw`[^ ,;:=|()"]+(?:,\d[^ ,;|]*)*(?: ?\((?!bal|rem|rest)[^()\d]{1,40}\)| ${UNIT})*`,
  ].join('|'),
  'gi',
);

/** Splits text that has no separator but spaces, keeping "58.2 ± 0.1", "< 0.005" and "Pb (ppm)" whole. */
export function splitLoosely(line: string): string[] {
  const spaced = line
    .replace(/[\d.,]+/g, (run) => (/^,?\d+,\d+[.,]?$/.test(run) ? run.replace(/^,/, ', ') : run.replace(/,/g, ', ')))
    .replace(/([a-z]) ?\+ ?(?=[a-z])/gi, '$1+')
    .replace(/\b([a-z]{1,2}) \1 (?=err|±|\+\/-)/gi, '$1 ');
  return spaced.match(CELL) ?? [];
}

export function isNumeric(cell: string): boolean {
  return /^[-<>≤≥=( ]*[.,]?\d/.test(cell) && !/^\d ?(σ|s|sd|sigma)$/i.test(cell);
}

/** The marks that stand where an element was not determined. */
export function isGap(cell: string): boolean {
  return /^[-.…_*]*$/.test(cell);
}

export function isValue(cell: string): boolean {
  return isNumeric(cell) || parseMeasurement(cell.replace(/[()]/g, '')).status === 'ok';
}

const FILLER =
  /mg\/kg|[uµμ]g\/g|[wm]\/[wm]|\b[kl][αβ]|\b((by )?(wt|weight|mass)|pct|percent|ppm|conc|concentration|content|result|value|avg|average|mean|by diff(erence)?)\b|\bin(?= ?(%|ppm))|[%()[\].:*]/gi;

/** The element whose content a heading announces: "Cu", "Lead (as Pb)", "Zn Concentration", but not "Cu Error". */
export function elementOfHeading(cell: string): string | undefined {
  // "ND" and "NA" are values, not neodymium and sodium.
  if (cell.length > 60 || /\d|^(N[DA]|n[da])\.?$/.test(cell)) return undefined;
  const [first, ...rest] = cell
    .replace(/_|[ (]as (?=[A-Z])/g, ' ')
    .replace(FILLER, ' ')
    .trim()
    .split(/[ ,]+/)
    .filter(Boolean)
    .map(findElement);
  return rest.every((element) => element === first) ? first : undefined;
}
