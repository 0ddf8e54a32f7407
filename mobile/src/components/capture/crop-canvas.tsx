import {
  applyAffine,
  CanvasPen,
  dragCrop,
  fitImage,
  invertAffine,
  turnedSize,
  WHOLE_IMAGE,
  type Affine,
  type Crop,
  type Point,
} from '@billetwise/core';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import type { Photo } from '@/lib/images/photo';
import { colors } from '@/lib/theme';
import { PAPER } from './placed-photo';
import { useCanvasSize } from './use-canvas-size';
import { useTouches } from './use-touches';

/** Keeps the handles out of the screen's edges, where a swipe means Back. It is also how far a handle reaches. */
const MARGIN_PX = 28;

function cornersOf({ left, top, right, bottom }: Crop): Point[] {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function CropCanvas({
  photo,
  crop,
  onChange,
}: {
  photo: Photo;
  crop: Crop;
  onChange: (crop: Crop) => void;
}): ReactNode {
  const [canvas, onLayout] = useCanvasSize();
  const turned = turnedSize(photo, crop.turns);
  const [scale, , , , left, top] = fitImage(turned, canvas, MARGIN_PX);
  const toCanvas: Affine = [turned.width * scale, 0, 0, turned.height * scale, left, top];
  const pen = new CanvasPen(toCanvas, canvas);
  const frame = cornersOf(crop);

  const inImage = (point: Point): Point => applyAffine(invertAffine(toCanvas), point);
  const reach = inImage({ x: left + MARGIN_PX, y: top + MARGIN_PX });
  const gesture = useTouches({
    onDrag: (from) => ({ move: (to) => onChange(dragCrop(crop, inImage(from), inImage(to), reach)) }),
  });

  const shown = { width: photo.width * scale, height: photo.height * scale, backgroundColor: PAPER };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Image with its crop frame"
        collapsable={false}
        onLayout={onLayout}
        className="min-h-32 flex-1"
      >
        <View className="pointer-events-none absolute inset-0 items-center justify-center overflow-hidden">
          <Image source={{ uri: photo.uri }} style={{ ...shown, transform: [{ rotate: `${crop.turns * 90}deg` }] }} />
        </View>
        <View className="pointer-events-none absolute inset-0">
          <Svg {...canvas}>
            <Path
              d={pen.rings([cornersOf(WHOLE_IMAGE), frame])}
              fill={colors.page}
              fillOpacity={0.7}
              fillRule="evenodd"
            />
            <Path testID="crop-frame" d={pen.rings([frame])} fill="none" stroke={colors.tick} strokeWidth={2} />
            <Path d={pen.dots(frame, 8)} fill={PAPER} stroke={colors.tick} strokeWidth={3} />
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}
