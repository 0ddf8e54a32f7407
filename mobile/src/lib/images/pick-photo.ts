import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { NOT_AN_IMAGE, PhotoRefusal, type Photo } from './photo';

export type PhotoSource = 'camera' | 'library';

/** Cropping decodes the whole image, at 4 bytes a pixel. This lets a 108-megapixel camera through. */
const MOST_MEGAPIXELS = 110;

function photoOf({ uri, width, height, mimeType }: ImagePickerAsset): Photo {
  if (!(width > 0 && height > 0)) throw new PhotoRefusal(NOT_AN_IMAGE);
  if (width * height > MOST_MEGAPIXELS * 1e6) {
    throw new PhotoRefusal(`This image is over ${MOST_MEGAPIXELS} megapixels. Choose a smaller one.`);
  }
  return { uri, width, height, mimeType: mimeType ?? '' };
}

/** Only the camera can be denied: the system's picker hands over the chosen image alone, and needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<Photo | 'denied' | 'cancelled'> {
  const camera = source === 'camera';
  if (camera && !(await requestCameraPermissionsAsync()).granted) return 'denied';

  return (camera ? launchCameraAsync : launchImageLibraryAsync)({ mediaTypes: 'images' }).then(
    ({ assets }) => (assets ? photoOf(assets[0]) : 'cancelled'),
    (error: { code?: string }) => {
      // Up to Android 9 the camera asks for storage too.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
      throw new PhotoRefusal(camera ? 'The camera could not be opened. Choose an image.' : NOT_AN_IMAGE);
    },
  );
}

/** Android may close the app behind the camera to free memory. The photo then waits for the next start. */
export async function interruptedPhoto(): Promise<Photo | undefined> {
  const pending = await getPendingResultAsync();
  return pending && 'assets' in pending && pending.assets ? photoOf(pending.assets[0]) : undefined;
}
