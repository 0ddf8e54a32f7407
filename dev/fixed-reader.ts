import type { ImageReader, ImageReading } from '@billetwise/backend';
import type { ComponentResult, DrawingResult } from '@billetwise/core';
import sharp from 'sharp';

const DIAMETER_MM = 50;
const LENGTH_MM = 80;
const CORNERS = 180;
/** The share of the image's shorter side that the shape is drawn across. */
const FILL = 0.6;

type Frame = Pick<DrawingResult, 'unit' | 'confidence' | 'image'>;

function roundSection(frame: Frame, pxPerMm: number): DrawingResult {
  const radiusMm = DIAMETER_MM / 2;
  const { widthPx, heightPx } = frame.image;
  return {
    ...frame,
    outline: Array.from({ length: CORNERS }, (_, corner) => {
      const angle = (2 * Math.PI * corner) / CORNERS;
      return { x: radiusMm * (1 + Math.cos(angle)), y: radiusMm * (1 + Math.sin(angle)) };
    }),
    holes: [],
    sizes: [
      {
        value: DIAMETER_MM,
        label: `Ø${DIAMETER_MM}`,
        from: { x: 0, y: radiusMm },
        to: { x: DIAMETER_MM, y: radiusMm },
      },
    ],
    toImage: [pxPerMm, 0, 0, -pxPerMm, widthPx / 2 - radiusMm * pxPerMm, heightPx / 2 + radiusMm * pxPerMm],
  };
}

function roundPart(frame: Frame, pxPerMm: number): ComponentResult {
  const centre = { x: frame.image.widthPx / 2, y: frame.image.heightPx / 2 };
  const box = { centre, lengthPx: LENGTH_MM * pxPerMm, sizePx: DIAMETER_MM * pxPerMm, angleDeg: 0 };
  return { ...frame, source: 'drawing', stockShape: 'round', size: DIAMETER_MM, length: LENGTH_MM, box };
}

/** Reads every image as a 50 mm round, but for one of a single flat colour, which it rejects. */
export const fixedReader: ImageReader = {
  async read(image, kind): Promise<ImageReading> {
    const [{ autoOrient }, { channels }] = await Promise.all([sharp(image).metadata(), sharp(image).stats()]);
    if (channels.every(({ min, max }) => min === max)) return { status: 'rejected', reason: 'The image is blank.' };
    const frame: Frame = {
      unit: 'mm',
      confidence: 1,
      image: { widthPx: autoOrient.width, heightPx: autoOrient.height },
    };
    const pxPerMm = (FILL * Math.min(autoOrient.width, autoOrient.height)) / DIAMETER_MM;
    return { status: 'done', result: kind === 'drawing' ? roundSection(frame, pxPerMm) : roundPart(frame, pxPerMm) };
  },
};
