import { fitImage } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import type { Photo } from '@/lib/images/photo';
import { PAPER } from './placed-photo';

const ROOM = { width: 280, height: 160 };

export function PhotoPreview({ photo }: { photo: Photo }): ReactNode {
  const [scale] = fitImage(photo, ROOM);
  return (
    <Image
      accessible
      aria-label="Your image"
      source={{ uri: photo.uri }}
      className="self-center rounded-panel"
      style={{ width: photo.width * scale, height: photo.height * scale, backgroundColor: PAPER }}
    />
  );
}
