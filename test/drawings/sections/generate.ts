import {
  boundsOf,
  centreOfBounds,
  type Contours,
  contoursArea,
  mapContours,
  MM_PER_INCH,
  type Point,
  pointOnCircle,
  ringContains,
  ringsOf,
} from '@billetwise/core';
import { asPhoto, asScan } from '../kit/degrade';
import { drawAcross, drawDimensions, drawLeader, type Side } from '../kit/dimensions';
import { Random } from '../kit/random';
import { type Fill, Sheet } from '../kit/sheet';
import { isInch, randomStyle, spell, type Style } from '../kit/style';
import { FREE_SHAPES, freeProfile } from './free-profiles';
import type { Mark, Profile } from './profile';
import { STANDARD_SHAPES, standardProfile, type StandardShape } from './standard-profiles';

/** Whatever is not given here, the seed chooses. */
interface Choices {
  shape?: string;
  isSketch?: boolean;
  fill?: Fill['kind'];
  capture?: 'export' | 'scan' | 'photo';
  style?: Partial<Style>;
}

const SIDES: Record<Side, Point> = {
  right: { x: 1, y: 0 },
  top: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  bottom: { x: 0, y: -1 },
};
const TINTS = ['#ededed', '#d4d4d4', '#a8a8a8', '#bfe0f5', '#e6c877', '#d9966b'];
const NOTES = [
  'SECTION A-A',
  'MATERIAL: CW614N',
  'SCALE 2:1',
  'DIE No. 4471',
  'DRG 20-118 REV B',
  'BREAK SHARP EDGES',
  '12/03/2024',
];

/** Any of the eight ways that a profile can lie on the page. */
function turned(profile: Profile, random: Random): Profile {
  const [swaps, across, up] = [random.chance(0.3), random.pick([1, -1]), random.pick([1, 1, -1])];
  const move = ({ x, y }: Point): Point => ({ x: across * (swaps ? y : x), y: up * (swaps ? x : y) });
  const moveSide = (side: Side): Side => {
    const { x, y } = move(SIDES[side]);
    return x > 0 ? 'right' : x < 0 ? 'left' : y > 0 ? 'top' : 'bottom';
  };
  const marks = profile.marks.map((mark): Mark =>
    'at' in mark
      ? { ...mark, at: move(mark.at), towards: move(mark.towards) }
      : { ...mark, from: move(mark.from), to: move(mark.to), side: moveSide(mark.side) },
  );
  return { ...profile, truth: mapContours(profile.truth, move), drawn: mapContours(profile.drawn, move), marks };
}

function drawProfile(sheet: Sheet, { name, drawn, marks }: Profile, fill: Fill, random: Random): void {
  const { width, height } = boundsOf(drawn.outline);
  const pxPerMm = random.between(480, 820) / Math.max(width, height);
  const place = ({ x, y }: Point): Point => ({ x: x * pxPerMm, y: -y * pxPerMm });
  const body = mapContours(drawn, place);
  const view = boundsOf(body.outline);
  const centre = centreOfBounds(view);
  const textOf = ({ sign = '', sizeMm }: Mark): string => sign + spell(sizeMm, sheet.style);
  const isOpen = (point: Point): boolean => !ringContains(body.outline, point);
  sheet.body(ringsOf(body), fill);

  const callout = name === 'round' ? random.pick(['leader', fill.kind === 'none' ? 'across' : 'line', 'line']) : 'line';
  const rim = (angle: number): Point => pointOnCircle(centre, view.width / 2, angle);
  const slope = -random.between(0.4, 1);
  if (callout === 'across') return drawAcross(sheet, rim(slope + Math.PI), rim(slope), textOf(marks[0]));
  if (/round|hex|square|flat|beam/.test(name) && random.chance(0.45)) {
    sheet.centreLine({ x: view.minX - 18, y: centre.y }, { x: view.maxX + 18, y: centre.y });
    sheet.centreLine({ x: centre.x, y: view.minY - 18 }, { x: centre.x, y: view.maxY + 18 });
  }
  if (callout === 'leader')
    return drawLeader(sheet, rim(slope), { x: Math.cos(slope), y: Math.sin(slope) }, textOf(marks[0]), isOpen);

  drawDimensions(
    sheet,
    view,
    marks.flatMap((mark) =>
      'at' in mark ? [] : [{ from: place(mark.from), to: place(mark.to), side: mark.side, text: textOf(mark) }],
    ),
  );
  for (const mark of marks)
    if ('at' in mark) drawLeader(sheet, place(mark.at), place(mark.towards), textOf(mark), isOpen);
}

function drawClutter(sheet: Sheet, truth: Contours, random: Random): void {
  const { textPx, ink, outlinePx } = sheet.style;
  const notes = [...NOTES, `${(contoursArea(truth) * 0.0085).toFixed(3)} kg/m`].filter(() => random.chance(0.3));
  const { minX, maxY } = sheet.bounds;
  notes.forEach((note, row) =>
    sheet.text(note, { x: minX + sheet.textWidth(note) / 2, y: maxY + (2.5 + 1.9 * row) * textPx }),
  );
  if (random.chance(0.5)) return;
  const inner = sheet.bounds;
  const [left, top, right, bottom] = [inner.minX - 50, inner.minY - 50, inner.maxX + 50, inner.maxY + 40];
  const frame = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
  ].map(([x, y]) => ({ x, y }));
  sheet.line(frame, { widthPx: outlinePx, colour: ink });
  if (notes.length > 0)
    sheet.line(
      [left, right].map((x) => ({ x, y: maxY + 1.3 * textPx })),
      { colour: ink },
    );
}

/** A dimensioned drawing of a section, and the section in millimetres. */
export async function generateSection(
  seed: number | string,
  choices: Choices = {},
): Promise<{ image: Buffer; truth: Contours; about: string }> {
  const random = new Random(seed);
  const style = { ...randomStyle(random), ...choices.style };
  const size = (lowMm: number, highMm: number): number =>
    random.stepped(
      lowMm,
      highMm,
      isInch(style) ? MM_PER_INCH / 16 : highMm < 12 ? 0.5 : random.pick([1, 1, 1, 0.5, 0.1]),
    );
  const {
    shape = random.pick(random.chance(0.6) ? STANDARD_SHAPES : FREE_SHAPES),
    isSketch = random.chance(0.15),
    fill: kind = random.pick(['none', 'none', 'solid', 'tint', 'hatch'] as const),
    capture = random.pick(['export', 'export', 'scan', 'photo', 'photo'] as const),
  } = choices;
  const profile = turned(
    FREE_SHAPES.includes(shape)
      ? freeProfile(shape, random, size)
      : standardProfile(shape as StandardShape, random, size, isSketch),
    random,
  );

  const sheet = new Sheet(style);
  drawProfile(
    sheet,
    profile,
    {
      kind,
      colour: random.pick(TINTS),
      pitchPx: random.stepped(12, 30, 1),
      angleDeg: random.pick([45, -45, -45, -60]),
    },
    random,
  );
  if (random.chance(0.5)) drawClutter(sheet, profile.truth, random);
  const drawing = await sheet.render(Math.round(random.between(capture === 'export' ? 800 : 1200, 1800)));
  const image = capture === 'export' ? drawing : await (capture === 'scan' ? asScan : asPhoto)(drawing, random);
  return {
    image,
    truth: profile.truth,
    about: [profile.name, kind, capture, style.font, style.terminator, style.spelling].join(', '),
  };
}
