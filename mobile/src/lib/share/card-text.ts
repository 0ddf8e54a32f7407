import { figureText, type SummaryTable } from '@billetwise/core';
import { APP_NAME } from '../brand';
import { cardDate, cardHeading, cardSubject, type Card } from './card';

/** A chat's font is proportional and its lines wrap, so each row names its columns. */
function tableLines({ columns, rows }: SummaryTable): string[] {
  return rows.map(([first, ...cells]) => {
    const named = cells.flatMap((cell, i) =>
      cell ? [cells.length > 1 ? `${columns[i + 1]} ${cell}`.trim() : cell] : [],
    );
    return named.length > 0 ? `${first}: ${named.join(' · ')}` : first;
  });
}

function titled(title: string, lines: string[]): string[] {
  return lines.length > 0 ? [title, ...lines.map((line) => `• ${line}`)] : [];
}

/** The card as a chat message. */
export function cardText(card: Card): string {
  const { headline, warnings, results, inputs, tables = [] } = card.summary;
  const blocks = [
    [card.name, cardSubject(card), headline].filter(Boolean),
    titled('Warnings', warnings),
    titled(
      'Results',
      results.map((figure) => `${figure.label}: ${figureText(figure)}`),
    ),
    titled(
      'Inputs',
      inputs.map(({ label, text }) => `${label}: ${text}`),
    ),
    ...tables.map((table) => titled(table.title, tableLines(table))),
    [`${APP_NAME} · ${cardHeading(card)} · ${cardDate(card)}`],
  ];
  return blocks.flatMap((lines) => lines.join('\n') || []).join('\n\n');
}
