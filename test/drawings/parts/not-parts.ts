import { pointOnCircle } from '@billetwise/core';
import { asPhoto } from '../kit/degrade';
import { Random } from '../kit/random';
import { Sheet } from '../kit/sheet';
import { randomStyle } from '../kit/style';
import { photograph } from './photos';

const LETTER = [
  'Thank you for your order of 12 March.',
  'We will send 20000 parts in 4 lots,',
  'the first within 30 days of payment.',
  'The price is 18.50 for each kilogram,',
  'with packing and freight on top.',
  'Please quote reference 4471.',
];

function landscape(random: Random): Promise<Buffer> {
  const ridge = (level: number, fill: string): string => {
    const peaks = Array.from({ length: 25 }, (_, i) => `${50 * i},${level + random.between(-60, 60)}`);
    return `<polygon points="0,900 ${peaks.join(' ')} 1200,900" fill="${fill}"/>`;
  };
  const sky = `<circle cx="${random.between(150, 400)}" cy="180" r="70" fill="#ffe9a8"/><ellipse cx="850" cy="170" rx="190" ry="45" fill="#f4f4f4"/>`;
  return photograph(sky + ridge(480, '#5d7186') + ridge(660, '#3c6337'), '#8fbce6', random);
}

/** On a plain floor, as a part would be. */
function pet(random: Random): Promise<Buffer> {
  const fur = Array.from({ length: 500 }, () => {
    const { x, y } = pointOnCircle({ x: 0, y: 0 }, Math.sqrt(random.next()), random.between(0, 2 * Math.PI));
    return `<path d="M${600 + 170 * x} ${560 + 220 * y}l${random.between(-9, 9)} 18" stroke="${random.pick(['#5b4a3a', '#c9b79f'])}" stroke-width="2"/>`;
  });
  const body =
    '<ellipse cx="600" cy="560" rx="180" ry="230"/><circle cx="600" cy="270" r="120"/><path d="M490 230l10-130 80 60h40l80-60 10 130z"/>';
  const eyes = '<circle cx="555" cy="255" r="16"/><circle cx="645" cy="255" r="16"/>';
  return photograph(`<g fill="#94826d">${body}</g>${fur.join('')}${eyes}`, '#ece8e0', random);
}

function pageOfText(random: Random): Promise<Buffer> {
  const sheet = new Sheet({ ...randomStyle(random), dimensionInk: '#111' });
  [...LETTER, ...LETTER].forEach((line, row) =>
    sheet.text(line, { x: sheet.textWidth(line) / 2, y: 2.4 * row * sheet.style.textPx }),
  );
  return sheet.render(900);
}

async function letterOnDesk(random: Random): Promise<Buffer> {
  const page = (await pageOfText(random)).toString('base64');
  return photograph(
    `<image x="340" y="90" width="520" height="735" preserveAspectRatio="none" href="data:image/png;base64,${page}"/>`,
    '#5a4030',
    random,
  );
}

/** Small, dense and out of focus, so that it runs together into one block. */
async function paragraph(random: Random): Promise<Buffer> {
  const sheet = new Sheet({ ...randomStyle(random), dimensionInk: '#111', textPx: 20 });
  const line = LETTER.slice(0, 2).join(' ');
  for (let row = 0; row < 14; row++) sheet.text(line, { x: 0, y: 32 * row });
  return asPhoto(await sheet.render(700, 400), random);
}

const SCENES = { landscape, pet, paragraph, 'page of text': pageOfText, 'letter on a desk': letterOnDesk };

export const NOT_PARTS = Object.keys(SCENES) as (keyof typeof SCENES)[];

/** A drawn stand-in for an image that a user might pick by mistake. */
export function generateNotPart(seed: number, scene: keyof typeof SCENES): Promise<Buffer> {
  return SCENES[scene](new Random(`${scene} ${seed}`));
}
