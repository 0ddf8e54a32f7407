import { MM_PER_INCH } from '@billetwise/core';
import { asPhoto, asScan } from '../kit/degrade';
import { Random } from '../kit/random';
import { type Fill, Sheet } from '../kit/sheet';
import { isInch, randomStyle, type Style } from '../kit/style';
import { drawDistractions } from './distractions';
import { Draughtsman } from './draughtsman';
import { drawBlock } from './draw-block';
import { drawTurned } from './draw-turned';
import { blockPart, type Envelope, FAMILIES, type Family, type Sizer, turnedPart } from './part';

/** Whatever is not given here, the seed chooses. */
export interface PartChoices {
  family?: Family;
  hasEndView?: boolean;
  capture?: 'export' | 'scan' | 'photo';
  /** The chance of each of a title block, an enlarged detail and a pictorial view. */
  distractions?: number;
  style?: Partial<Style>;
}

/** A dimensioned drawing of a part, and the part's envelope. */
export async function generatePart(
  seed: number | string,
  choices: PartChoices = {},
): Promise<{ image: Buffer; truth: Envelope; about: string }> {
  const random = new Random(`part ${seed}`);
  const style = { ...randomStyle(random), ...choices.style };
  const size: Sizer = (lowMm, highMm) =>
    random.stepped(lowMm, highMm, isInch(style) ? MM_PER_INCH / 16 : random.pick([1, 1, 1, 0.5, 0.1]));
  const {
    family = random.pick(FAMILIES),
    hasEndView = random.chance(0.7),
    capture = random.pick(['export', 'export', 'export', 'scan', 'photo'] as const),
    distractions = 0.4,
  } = choices;
  const hatch: Fill = { kind: 'hatch', pitchPx: random.stepped(12, 26, 1), angleDeg: random.pick([45, -45]) };
  const tint: Fill = { kind: 'tint', colour: random.pick(['#d4d4d4', '#a8a8a8', '#e6c877']) };
  const fill = random.pick<Fill>([
    { kind: 'none' },
    { kind: 'none' },
    tint,
    family === 'shaft' ? { kind: 'none' } : hatch,
  ]);

  const sheet = new Sheet(style);
  const turned = family === 'block' ? undefined : turnedPart(family, random, size);
  const truth = turned?.envelope ?? blockPart(random, size);
  const pxPerMm = random.between(520, 820) / Math.max(truth.length, 1.7 * truth.size);
  const pen = new Draughtsman(sheet, pxPerMm, random.chance(0.25));
  if (turned) drawTurned(pen, turned, { fill, hasEndView, showsCorners: hasEndView && random.chance(0.6) }, random);
  else drawBlock(pen, truth, fill, random, size);
  const extras = drawDistractions(sheet, truth, random, size, distractions);

  const drawing = await sheet.render(Math.round(random.between(capture === 'export' ? 1200 : 1500, 2000)));
  const image = capture === 'export' ? drawing : await (capture === 'scan' ? asScan : asPhoto)(drawing, random);
  const views = turned && !hasEndView ? 'one view' : 'two views';
  return {
    image,
    truth,
    about: [family, views, fill.kind, capture, style.terminator, style.spelling, ...extras].join(', '),
  };
}
