import { byteLimitText, LIMITS, planCrop, type Crop } from '@billetwise/core';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { PhotoRefusal, type Photo } from './photo';
import { photoBytes } from './photo-file';

/** High enough to keep the decimal points of small lettering. */
const JPEG_QUALITY = 0.92;

async function saveWithinLimit(image: ImageRef, formats: SaveFormat[]): Promise<Photo> {
  for (const format of formats) {
    const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    const photo = { uri, width, height, mimeType: `image/${format}` };
    if ((await photoBytes(photo)) <= LIMITS.imageBytes) return photo;
  }
  throw new PhotoRefusal(`The image is still over ${byteLimitText(LIMITS.imageBytes)}. Crop it more tightly.`);
}

/** Crops, downscales and turns a photo into the file that is uploaded. */
export async function preparePhoto(photo: Photo, crop: Crop): Promise<Photo> {
  const { area, resizes, degrees } = planCrop(photo, crop);
  const context = ImageManipulator.manipulate(photo.uri).crop(area);
  for (const size of resizes) context.resize(size);
  if (degrees !== 0) context.rotate(degrees);

  // JPEG turns a transparent background black, so anything but a camera's file stays PNG while that fits.
  const fromCamera = /jpe?g|hei[cf]/.test(photo.mimeType);
  const image = await context.renderAsync().finally(() => context.release());
  const formats = fromCamera ? [SaveFormat.JPEG] : [SaveFormat.PNG, SaveFormat.JPEG];
  return saveWithinLimit(image, formats).finally(() => image.release());
}
