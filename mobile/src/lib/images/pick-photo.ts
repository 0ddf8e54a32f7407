import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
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

export async function pickPhoto(source: PhotoSource): Promise<Photo | 'denied' | 'cancelled'> {
  const [ask, launch] =
    source === 'camera'
      ? [requestCameraPermissionsAsync, launchCameraAsync]
      : [requestMediaLibraryPermissionsAsync, launchImageLibraryAsync];
  if (!(await ask()).granted) return 'denied';

  const { assets } = await launch({ mediaTypes: 'images', shouldDownloadFromNetwork: true }).catch(() => {
    throw new PhotoRefusal(source === 'camera' ? 'The camera could not be opened. Choose an image.' : NOT_AN_IMAGE);
  });
  return assets ? photoOf(assets[0]) : 'cancelled';
}

/** Android may close the app behind the camera to free memory. The photo then waits for the next start. */
export async function interruptedPhoto(): Promise<Photo | undefined> {
  const pending = await getPendingResultAsync();
  return pending && 'assets' in pending && pending.assets ? photoOf(pending.assets[0]) : undefined;
}
