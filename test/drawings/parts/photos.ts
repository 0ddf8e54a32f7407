import { sum } from '@billetwise/core';
import sharp from 'sharp';
import { asPhoto } from '../kit/degrade';
import { Random } from '../kit/random';
import { blockPart, type Envelope, type Family, type Sizer, turnedPart } from './part';

const [WIDTH, HEIGHT] = [1200, 900];
/** Dark, middle and bright. */
const METALS = [
  ['#4d3c14', '#b08d3c', '#f3dc92'],
  ['#34373b', '#868b91', '#e9edf0'],
  ['#4a2414', '#a65f3a', '#eab090'],
];
const GROUNDS = ['#f4f2ec', '#d8c7a8', '#2b3a33'];

/** A scene of WIDTH by HEIGHT, as a phone would take it. */
export async function photograph(svg: string, ground: string, random: Random): Promise<Buffer> {
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${svg}</svg>`;
  return asPhoto(await sharp(Buffer.from(scene)).flatten({ background: ground }).png().toBuffer(), random);
}

const band = (from: number, length: number, top: number, bottom: number, fill: string): string =>
  `<rect x="${from}" y="${top}" width="${length}" height="${bottom - top}" fill="${fill}"/>`;

function paint(family: Family, random: Random, [dark, middle, bright]: string[]): { svg: string; truth: Envelope } {
  const size: Sizer = (lowMm, highMm) => random.between(lowMm, highMm);
  if (family === 'block') {
    const truth = blockPart(random, size);
    const hole = `<circle cx="${0.3 * truth.length}" r="${0.14 * truth.size}" fill="${dark}"/>`;
    return { svg: band(0, truth.length, -truth.size / 2, truth.size / 2, middle) + hole, truth };
  }
  const { steps, envelope } = turnedPart(family, random, size);
  const bands = steps.map(({ sizeMm, lengthMm, isHex }, i) => {
    const from = sum(steps.slice(0, i).map((step) => step.lengthMm));
    if (!isHex) return band(from, lengthMm, -sizeMm / 2, sizeMm / 2, 'url(#turned)');
    const ridges = [-1, -0.5, 0.5, 1].map((share) => (share * sizeMm) / Math.sqrt(3));
    return [bright, middle, dark]
      .map((tone, face) => band(from, lengthMm, ridges[face], ridges[face + 1], tone))
      .join('');
  });
  return { svg: bands.join(''), truth: envelope };
}

/** A drawn stand-in for a photo of a part lying on its side, with a soft shadow and perhaps a coin. */
export async function generatePartPhoto(seed: number, family: Family): Promise<{ image: Buffer; truth: Envelope }> {
  const random = new Random(`photo ${seed}`);
  const metal = random.pick(METALS);
  const { svg, truth } = paint(family, random, metal);
  const stops = [0, 1, 2, 1, 1, 0].map((tone, i) => `<stop offset="${i / 5}" stop-color="${metal[tone]}"/>`).join('');
  const scale = random.between(480, 620) / Math.hypot(truth.length, truth.size);
  const part = `<g transform="translate(520 450) rotate(${random.between(0, 180)}) scale(${scale}) translate(${-truth.length / 2} 0)">${svg}</g>`;
  const scene = [
    `<linearGradient id="turned" x2="0" y2="1">${stops}</linearGradient>`,
    '<filter id="shadow" x="-1" y="-1" width="3" height="3"><feDropShadow dx="26" dy="30" stdDeviation="20" flood-opacity="0.5"/></filter>',
    `<g filter="url(#shadow)">${part}</g>`,
    random.chance(0.5) ? '<circle cx="1020" cy="300" r="105" fill="#8f8a7e"/>' : '',
  ];
  return { image: await photograph(scene.join(''), random.pick(GROUNDS), random), truth };
}
