import { applyAffine, centreOfCanvas, type Affine } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import type { Photo } from '@/lib/images/photo';

/** Behind an image, so that a transparent drawing shows as it would print. */
export const PAPER = '#ffffff';

/** Laid out at its full size and scaled, since a phone would otherwise decode it too coarsely to enlarge. */
export function PlacedPhoto({ photo, toCanvas }: { photo: Photo; toCanvas: Affine }): ReactNode {
  const { uri, width, height } = photo;
  const centre = applyAffine(toCanvas, centreOfCanvas(photo));
  const transform = [
    { translateX: centre.x - width / 2 },
    { translateY: centre.y - height / 2 },
    { scale: toCanvas[0] },
  ];
  return (
    <View className="pointer-events-none absolute left-0 top-0" style={{ transform, backgroundColor: PAPER }}>
      <Image source={{ uri }} resizeMethod="scale" style={{ width, height }} />
    </View>
  );
}
