import { elementName, findElement } from '../../grades';
import { parseMeasurement, unitNamed, type ContentUnit } from '../parse-measurement';
import { elementOfHeading, isValue } from './cells';
import { quoted, unitOfCaption, type Layout, type PastedCell } from './pasted';
import { wordsOf } from './words';

/** Short words that stand before a number on a certificate. Any other is taken for a mistyped symbol. */
const NOT_SYMBOLS = /^(no|nr|id|sr|sl|po|to|of|at|on|in|by|x|gr|is|en|bs|hv|hb|rm|rp|kg|mm|wt|le)$/i;

/** "58.2% Cu, 2.9% Pb" becomes "Cu 58.2%, Pb 2.9%". */
function elementFirst(words: string[]): string[] {
  let start = words.length;
  while (start >= 2 && elementOfHeading(words[start - 1]) && isValue(words[start - 2])) start -= 2;
  if (start > 0 && elementOfHeading(words[start - 1])) return words;
  return words.map((word, index) => (index < start ? word : words[start + ((index - start) ^ 1)]));
}

function readLine(line: string, unitAbove: ContentUnit | undefined): { cells: PastedCell[]; rest: string[] } {
  const words = elementFirst(wordsOf(line));
  const cells: PastedCell[] = [];
  const rest: string[] = [];
  let unit = unitAbove;
  let afterProse = false;
  for (let index = 0; index < words.length; index++) {
    const [word, cell = ''] = [words[index], words[index + 1]];
    const label = NOT_SYMBOLS.test(word) && (findElement(word) !== word || (cells.length === 0 && words.length > 2));
    const element = label ? undefined : elementOfHeading(word);
    // In "Furnace B 12", B is no boron.
    const plausible = element && (!afterProse || (elementName(element) && (word.length > 1 || /[.,]/.test(cell))));
    const mistyped =
      !element && !label && !afterProse && /^[a-z]{1,2}$/i.test(word) && parseMeasurement(cell).status === 'ok';
    if ((plausible && isValue(cell)) || mistyped) {
      // In "58.2% Cu 2.9% Pb and so on", each value could belong to either neighbour.
      if (
        cells.length === 0 &&
        !words[index - 2]?.includes('+') &&
        /^[\d.,]+ ?%$|^\d+[.,]\d+$/.test(words[index - 1] ?? '')
      )
        return { cells, rest: words };
      const rivalled = parseMeasurement(words[index + 2] ?? '').status === 'ok' && /\d/.test(words[index + 2]);
      cells.push({ element: element ?? word, cell, unit: unitNamed(word) ?? unit, rivalled });
      afterProse = false;
      index++;
    } else {
      rest.push(word);
      unit = unitOfCaption(word) ?? unit;
      afterProse = /^([a-z]{3,}|(no|nr|id)\.?)$/i.test(word) && word !== 'and';
    }
  }
  return { cells, rest };
}

/** "Cu 58.2, Pb 2.9", on one line or many. A line that starts over with the first element starts another reading. */
export function readPairs(lines: string[]): Layout {
  let groups: PastedCell[][] = [];
  const skipped: string[] = [];
  let unit: ContentUnit | undefined;
  for (const line of lines) {
    const { cells, rest } = readLine(line, unit);
    if (rest.length > 0) skipped.push(quoted(cells.length > 0 ? rest.join(' ') : line));
    if (cells.length === 0) unit = unitOfCaption(line) ?? unit;
    else if (groups.length === 0 || groups[0][0].element === cells[0].element) groups.push(cells);
    else cells.forEach((cell) => groups[groups.length - 1].push(cell));
  }
  // A lone repeat is an element given twice, not a reading of its own.
  if (groups.some((cells) => cells.length === 1)) groups = [groups.flat()];
  return { candidates: groups.map((cells) => ({ label: '', cells })), skipped };
}
