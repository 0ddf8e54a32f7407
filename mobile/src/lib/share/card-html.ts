import { figureText, type Fact, type SummaryTable } from '@billetwise/core';
import { APP_NAME, MARK_PATHS, MARK_VIEW_BOX } from '../brand';
import { cardDate, cardHeading, cardSubject, type Card } from './card';
import { cardDrawings } from './card-drawings';
import { fitToPage } from './card-page';
import { cardStyle } from './card-style';
import { markup, type Markup } from './markup';

/** A figure, with perhaps a sign before it and a short unit after. */
const NUMBER = /^[^a-z]*( [a-z/²³]{1,5})?$/i;
const LONGEST_UNBROKEN_CELL = 16;

function factList(title: string, facts: Fact[]): Markup | undefined {
  if (facts.length === 0) return undefined;
  const lines = facts.map(({ label, text }) => markup`<div><dt>${label}</dt><dd>${text}</dd></div>`);
  return markup`<section><h2>${title}</h2><dl>${lines}</dl></section>`;
}

function columnKind(cells: string[], place: number): string {
  if (cells.some((cell) => cell.length > LONGEST_UNBROKEN_CELL)) return '';
  return place > 0 && cells.every((cell) => NUMBER.test(cell)) ? 'short number' : 'short';
}

function table({ title, columns, rows }: SummaryTable): Markup {
  const kinds = columns.map((_, i) =>
    columnKind(
      rows.flatMap((cells) => (cells.length > 1 ? cells[i] : [])),
      i,
    ),
  );
  const row = (cells: string[]): Markup => {
    const span = cells.length === 1 ? columns.length : 1;
    return markup`<tr>${cells.map((cell, i) => markup`<td class="${kinds[i]}" colspan="${span}">${cell}</td>`)}</tr>`;
  };
  const heads = columns.map((column, i) => markup`<th class="${kinds[i]}">${column}</th>`);
  return markup`<h2>${title}</h2><table><tr>${heads}</tr>${rows.map(row)}</table>`;
}

/** The card as one printable page. It loads nothing, so it works offline. */
export function cardHtml(card: Card): string {
  const { heading, headline, warnings, inputs, results, picture } = card.summary;
  const { fontPx, tables } = fitToPage(card);
  const mark = MARK_PATHS.map(({ d, fill }) => markup`<path d="${d}" fill="${fill}" fill-rule="evenodd"/>`);
  // One result in several units is named once.
  const resultFacts = results.map((figure, i) => ({
    label: figure.label === results[i - 1]?.label ? '' : figure.label,
    text: figureText(figure),
  }));
  const [left, right] = heading ? ['Details', 'Amounts'] : ['Inputs', 'Results'];
  return markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${card.name}</title>
        <style>${cardStyle(fontPx, picture?.metal)}</style>
      </head>
      <body>
        <header>
          <svg viewBox="${MARK_VIEW_BOX}">${mark}</svg>
          <strong>${APP_NAME}</strong>
          <p><b>${cardHeading(card)}</b><br>${cardDate(card)}</p>
        </header>
        <h1>${card.name}</h1>
        <p class="subject">${cardSubject(card)}</p>
        <p class="headline">${headline}</p>
        ${warnings.map((warning) => markup`<p class="warning"><b>Note:</b> ${warning}</p>`)}
        ${picture && cardDrawings(picture)}
        <div class="facts">${factList(left, inputs)}${factList(right, resultFacts)}</div>
        ${tables.map(table)}
      </body>
    </html>`.source;
}
