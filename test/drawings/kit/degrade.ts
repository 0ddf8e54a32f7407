import sharp from 'sharp';
import type { Random } from './random';

interface Faults {
  turnDeg: number;
  /** The camera's tilt about each axis of the sheet. */
  tiltDeg: [number, number];
  brightness: number;
  /** How much of the light a shadow takes. */
  shadow: number;
  blurPx: number;
  noise: number;
  quality: number;
}

/** The camera's distance, in sheet widths: a phone's main lens. */
const DISTANCE = 1.3;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

async function spoil(image: Buffer, random: Random, faults: Faults): Promise<Buffer> {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .blur({ sigma: faults.blurPx, minAmplitude: 0.02 })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const side = Math.max(info.width, info.height);
  const [width, height] = [info.width, info.height].map((length) => Math.round(length + 0.12 * side));
  const [cos, sin] = [Math.cos(radians(faults.turnDeg)), Math.sin(radians(faults.turnDeg))];
  const [leanX, leanY] = faults.tiltDeg.map((tilt) => Math.tan(radians(tilt)) / (DISTANCE * side));
  const [shortX, shortY] = faults.tiltDeg.map((tilt) => Math.cos(radians(tilt)));
  const shadowAngle = random.between(0, 2 * Math.PI);
  const [shadowX, shadowY] = [Math.cos(shadowAngle) / side, Math.sin(shadowAngle) / side];
  const [shadowEdge, softness] = [random.between(-0.3, 0.3), random.between(0.04, 0.3)];

  const out = new Uint8ClampedArray(width * height * 3);
  for (let i = 0; i < width * height; i++) {
    const x = (i % width) - width / 2;
    const y = Math.floor(i / width) - height / 2;
    const depth = 1 + leanX * x + leanY * y;
    const u = (x * cos + y * sin) / shortX / depth + info.width / 2;
    const v = (y * cos - x * sin) / shortY / depth + info.height / 2;
    const isOnSheet = u >= 0 && v >= 0 && u < info.width - 1 && v < info.height - 1;
    const at = isOnSheet ? (Math.floor(v) * info.width + Math.floor(u)) * 3 : 0;
    const across = u - Math.floor(u);
    const down = v - Math.floor(v);
    const light =
      faults.brightness * (1 - faults.shadow / (1 + Math.exp((shadowEdge - x * shadowX - y * shadowY) / softness)));
    const noise = faults.noise * (random.next() - random.next());
    for (let channel = 0; channel < 3; channel++) {
      const top = at + channel;
      const bottom = top + 3 * info.width;
      const value =
        (data[top] * (1 - across) + data[top + 3] * across) * (1 - down) +
        (data[bottom] * (1 - across) + data[bottom + 3] * across) * down;
      out[3 * i + channel] = value * light + noise;
    }
  }
  return sharp(out, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: Math.round(faults.quality) })
    .toBuffer();
}

/** A JPEG as an office scanner makes it. */
export function asScan(image: Buffer, random: Random): Promise<Buffer> {
  return spoil(image, random, {
    turnDeg: random.between(-2, 2),
    tiltDeg: [0, 0],
    brightness: 1,
    shadow: 0,
    blurPx: random.between(0.4, 0.8),
    noise: random.between(0, 5),
    quality: random.between(55, 90),
  });
}

/** A JPEG as a hand-held phone takes it. */
export function asPhoto(image: Buffer, random: Random): Promise<Buffer> {
  return spoil(image, random, {
    turnDeg: random.between(-6, 6),
    tiltDeg: [random.between(-10, 10), random.between(-10, 10)],
    brightness: random.between(0.65, 0.95),
    shadow: random.between(0.1, 0.45),
    blurPx: random.between(0.5, 1.3),
    noise: random.between(3, 9),
    quality: random.between(55, 90),
  });
}
