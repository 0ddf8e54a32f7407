import { figureText, sum, type SummaryTable } from '@billetwise/core';
import { cardSubject, type Card } from './card';

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 36 };

/** Inside the margins, in CSS pixels: iOS prints 1.25 of them to the point, and a browser may be set to US Letter. */
const ROOM_PX = { width: 650, height: 950 };
const FONT_SIZES_PX = [14, 13, 12, 11, 10, 9, 8, 7];

/** The heights that the style sheet gives, and a generous letter's width, in em. */
const EM = { letter: 0.6, line: 1.35, rowGap: 0.6, heading: 3.4, frame: 7.5, drawings: 19, warningGap: 1.7 };

function tallerThanPage(card: Card, tables: SummaryTable[], fontPx: number): boolean {
  const { headline, warnings, inputs, results, picture } = card.summary;
  const pageLetters = ROOM_PX.width / fontPx / EM.letter;
  const textEm = (text: string, share = 1): number => Math.ceil(text.length / (pageLetters * share)) * EM.line;
  const rowsEm = (rows: string[][], share: number): number =>
    EM.heading + sum(rows.map((cells) => textEm(cells.join('  '), share) + EM.rowGap));
  const heightsEm = [
    EM.frame + textEm(cardSubject(card)) + 1.7 * (textEm(card.name, 1 / 1.7) + textEm(headline, 1 / 1.7)),
    ...warnings.map((warning) => textEm(warning) + EM.warningGap),
    picture ? EM.drawings : 0,
    Math.max(
      rowsEm(
        inputs.map(({ label, text }) => [label, text]),
        0.48,
      ),
      rowsEm(
        results.map((figure) => [figure.label, figureText(figure)]),
        0.48,
      ),
    ),
    ...tables.map(({ columns, rows }) => rowsEm([columns, ...rows], 0.85)),
  ];
  return sum(heightsEm) * fontPx > ROOM_PX.height;
}

function shortened(table: SummaryTable, mostRows: number): SummaryTable {
  const hidden = table.rows.length - mostRows;
  return hidden > 1
    ? { ...table, rows: [...table.rows.slice(0, mostRows), [`and ${hidden} more rows that do not fit the page`]] }
    : table;
}

/**
 * The largest type that keeps the card on one page. Only at the smallest are long tables cut. Android's print view
 * runs no script, so the height is reckoned here and not measured there.
 */
export function fitToPage(card: Card): { fontPx: number; tables: SummaryTable[] } {
  const whole = (card.summary.tables ?? []).filter(({ rows }) => rows.length > 0);
  const fontPx = FONT_SIZES_PX.find((size) => !tallerThanPage(card, whole, size)) ?? Math.min(...FONT_SIZES_PX);
  let tables = whole;
  for (
    let mostRows = Math.floor(ROOM_PX.height / fontPx);
    mostRows > 0 && tallerThanPage(card, tables, fontPx);
    mostRows--
  ) {
    tables = whole.map((table) => shortened(table, mostRows));
  }
  return { fontPx, tables };
}
