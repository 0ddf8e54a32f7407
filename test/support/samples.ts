import { crc32 } from 'node:zlib';
import sharp from 'sharp';

export const DIE_12 = { name: 'Die 12', type: 'section', inputs: { diameter: '50' }, results: { kgPerM: 16.69 } };

export function blankImage(side = 64) {
  return sharp({ create: { width: side, height: side, channels: 3, background: 'white' } });
}

/** A dimensioned 60 × 40 × 8 angle, as a phone would upload it. */
export function drawingJpeg() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 100 75">
    <rect width="100" height="75" fill="white"/><path d="M25 12h8v32h52v8H25z"/>
    <path d="M25 54v10M85 54v10M25 62h60M23 12H13M23 52H13M15 12v40" stroke="black" stroke-width=".15"/>
    <path d="M25 62l2-.6v1.2zM85 62l-2-.6v1.2zM15 12l-.6 2h1.2zM15 52l-.6-2h1.2z"/>
    <g font-family="sans-serif" font-size="3.5"><text x="53" y="61">60</text><text x="9.5" y="33">40</text></g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** A tiny PNG whose header claims `side` × `side` pixels. */
export async function pixelBomb(side = 30_000) {
  const png = await blankImage().png().toBuffer();
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

export function nested(depth: number): object {
  return depth === 1 ? {} : { deeper: nested(depth - 1) };
}

export const MULTIPART = 'multipart/form-data; boundary=b';

export function formBytes(kind: string, image: Buffer) {
  const head = (name: string) => `--b\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
  return Buffer.concat([
    Buffer.from(`${head('"kind"')}${kind}\r\n${head('"image"; filename="a"')}`),
    image,
    Buffer.from('\r\n--b--\r\n'),
  ]);
}
