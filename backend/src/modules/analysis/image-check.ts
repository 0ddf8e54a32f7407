import { LIMITS } from '@billetwise/core';
import sharp from 'sharp';
import { ApiError } from '../../common/api-error';

const PNG_START = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_END = Buffer.from('49454e44ae426082', 'hex');
const JPEG_START = Buffer.from('ffd8ff', 'hex');
const JPEG_END = Buffer.from('ffd9', 'hex');
const JPEG_SCAN = 0xda;
const JPEG_PADDING = 0xff;

/** Steps over the segments before the picture, since a thumbnail among them has an end marker of its own. */
function jpegScanOffset(image: Buffer): number {
  let offset = 2;
  while (offset + 4 <= image.length && image[offset + 1] !== JPEG_SCAN) {
    offset += image[offset + 1] === JPEG_PADDING ? 1 : 2 + image.readUInt16BE(offset + 2);
  }
  return offset;
}

function startsWith(image: Buffer, signature: Buffer): boolean {
  return image.subarray(0, signature.length).equals(signature);
}

/** Judges an upload by its markers and header. Only the reader, which can be stopped, decodes pixels. */
export async function checkImage(image: Buffer): Promise<void> {
  if (image.length === 0) throw new ApiError('invalid_image', 'The image is empty.');
  const isPng = startsWith(image, PNG_START);
  if (!isPng && !startsWith(image, JPEG_START))
    throw new ApiError('invalid_image', 'The image must be a JPEG or a PNG.');

  const header = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (header && header.width * header.height > LIMITS.imagePixels) {
    throw new ApiError('too_large', `An image can have at most ${LIMITS.imagePixels / 1e6} megapixels.`);
  }
  const isWhole = isPng ? image.includes(PNG_END) : image.includes(JPEG_END, jpegScanOffset(image));
  if (!header || !isWhole) throw new ApiError('invalid_image', 'The image file is cut off or damaged.');
}
