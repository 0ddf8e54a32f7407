import { figureText, type SummaryTable } from '@billetwise/core';
import { APP_NAME } from '../brand';
import { cardDate, cardHeading, cardSubject, type Card } from './card';

function titled(title: string, lines: string[]): string[] {
  return lines.length > 0 ? [title, ...lines.map((line) => `• ${line}`)] : [];
}

/** A chat's font is proportional and its lines wrap, so columns are parted by bars and not lined up. */
function tableLines({ title, columns, rows }: SummaryTable): string[] {
  const line = (cells: string[]): string => cells.map((cell) => cell || '–').join(' | ');
  return titled(`${title} (${line(columns)})`, rows.map(line));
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
    ...tables.map(tableLines),
    [`${APP_NAME} · ${cardHeading(card)} · ${cardDate(card)}`],
  ];
  return blocks.flatMap((lines) => lines.join('\n') || []).join('\n\n');
}
