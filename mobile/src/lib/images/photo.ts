/** An image file on this device. Its size is as it shows, after any EXIF rotation. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
  mimeType: string;
}

/** A reason that an image cannot be used, in words for the user. */
export class PhotoRefusal extends Error {}

export const NOT_AN_IMAGE = 'This file could not be opened as an image. Choose a JPEG or PNG.';

export function refusalText(error: unknown): string {
  return error instanceof PhotoRefusal ? error.message : NOT_AN_IMAGE;
}
