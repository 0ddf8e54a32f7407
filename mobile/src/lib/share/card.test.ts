import { expect, test } from 'vitest';
import type { Card } from './card';
import { cardHtml } from './card-html';
import { cardText } from './card-text';
import { safeFileName } from './file-name';

function cardOf(text: string): Card {
  return {
    toolTitle: 'Foundry',
    name: text,
    date: new Date(2027, 0, 8),
    summary: {
      subject: `Heat of ${text}`,
      headline: '83.10 %',
      inputs: [{ label: 'Alloy', text }],
      results: [{ id: 'chargeKg', label: 'Charge', value: 976.3, text: '976.30', unit: 'kg' }],
      tables: [{ title: 'Losses', columns: ['Step', 'Loss', 'Scrap'], rows: [[text, '29 kg', '']] }],
      warnings: [`Check ${text}`],
    },
  };
}

test('the text is ready for a chat', () => {
  expect(cardText(cardOf('Mix 2')).split('\n\n')).toEqual([
    'Mix 2\nHeat of Mix 2\n83.10 %',
    'Warnings\n• Check Mix 2',
    'Results\n• Charge: 976.30 kg',
    'Inputs\n• Alloy: Mix 2',
    'Losses (Step | Loss | Scrap)\n• Mix 2 | 29 kg | –',
    'Billetwise · Job card · Foundry · 8 Jan 2027',
  ]);
});

test('nothing that a user typed becomes markup', () => {
  const tags = (text: string) => cardHtml(cardOf(text)).match(/<\/?\w+/g);
  expect(tags('</title><img src="x"><b>3/4" & पीतल')).toEqual(tags('Mix 2'));
});

test('a file keeps the letters of its name and stays in its folder', () => {
  expect(['<b>3/4" & पीतल', '../../Die 12', '[50%] #2?', '🔥'].map(safeFileName)).toEqual([
    'b-3-4- - पीतल',
    'Die 12',
    '50- -2-',
    'Billetwise',
  ]);
});
