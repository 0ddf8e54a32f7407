import { MM_PER_INCH } from '@billetwise/core';
import { FONT_NAMES, type FontName } from './fonts';
import type { Random } from './random';

/** One drawing office's habits. Pixel figures suit a view about 700 px across. */
export interface Style {
  font: FontName;
  /** The height of a digit. */
  textPx: number;
  outlinePx: number;
  thinPx: number;
  ink: string;
  dimensionInk: string;
  paper: string;
  terminator: 'filled' | 'open' | 'hollow' | 'tick' | 'dot' | 'none';
  arrowPx: number;
  /** An arrowhead's half-width over its length. */
  arrowSpread: number;
  /** Numbers stand in a break in their line, or beside it. */
  textInLine: boolean;
  /** Numbers on upright lines are turned to read from the bottom up. */
  turnsText: boolean;
  extensionGapPx: number;
  spelling: 'plain' | 'comma' | 'two-places' | 'mm' | 'inch-decimal' | 'inch-fraction' | 'inch-word';
}

export function randomStyle(random: Random): Style {
  const textPx = random.between(20, 38);
  const thinPx = random.between(1.2, 2.4);
  const ink = random.pick(['#000', '#000', '#222', '#1a2450']);
  return {
    font: random.pick(FONT_NAMES),
    textPx,
    outlinePx: thinPx * random.pick([1, 1.5, 2, 2, 2.5, 3]),
    thinPx,
    ink,
    dimensionInk: random.pick([ink, ink, ink, '#666', '#0b4fb0', '#b01818']),
    paper: random.pick(['#fff', '#fff', '#fff', '#f6f0dc', '#e4edf7', '#ececec']),
    terminator: random.pick([
      'filled',
      'filled',
      'filled',
      'filled',
      'open',
      'open',
      'hollow',
      'tick',
      'tick',
      'dot',
      'none',
    ]),
    arrowPx: textPx * random.between(0.7, 1.2),
    arrowSpread: random.between(0.17, 0.33),
    textInLine: random.chance(0.45),
    turnsText: random.chance(0.55),
    extensionGapPx: random.pick([0, 6, 10]),
    spelling: random.chance(0.25)
      ? random.pick(['inch-decimal', 'inch-fraction', 'inch-word'])
      : random.pick(['plain', 'plain', 'plain', 'comma', 'two-places', 'mm']),
  };
}

export const isInch = ({ spelling }: Style): boolean => spelling.startsWith('inch');

function asFraction(inches: number): string {
  const whole = Math.floor(inches + 1e-6);
  let [above, below] = [Math.round((inches - whole) * 64), 64];
  while (above > 0 && above % 2 === 0) [above, below] = [above / 2, below / 2];
  return `${whole || ''} ${above ? `${above}/${below}` : ''}`.trim();
}

/** A size as this style prints it. */
export function spell(sizeMm: number, { spelling }: Style): string {
  const metric = String(Number(sizeMm.toFixed(2)));
  const inches = sizeMm / MM_PER_INCH;
  return {
    plain: metric,
    comma: metric.replace('.', ','),
    'two-places': sizeMm.toFixed(2),
    mm: `${metric} mm`,
    'inch-decimal': inches.toFixed(3).replace(/^0/, ''),
    'inch-fraction': `${asFraction(inches)}"`,
    'inch-word': `${Number(inches.toFixed(3))} in`,
  }[spelling];
}
