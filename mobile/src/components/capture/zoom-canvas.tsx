import {
  affineScale,
  applyAffine,
  CanvasPen,
  centreOfCanvas,
  composeAffine,
  fitImage,
  invertAffine,
  MOST_ZOOM,
  moveZoom,
  NO_ZOOM,
  zoomAffine,
  type Affine,
  type PixelSize,
  type Point,
} from '@billetwise/core';
import { cx } from 'class-variance-authority';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useWide } from '@/hooks/use-wide';
import type { Photo } from '@/lib/images/photo';
import { PlacedPhoto } from './placed-photo';
import { useCanvasSize } from './use-canvas-size';
import { useTouches, type Drag } from './use-touches';

const NO_GRIPS: Point[] = [];

/** Points are in the content's coordinates, and `pixel` is the length there of one pixel of the screen. */
interface Props {
  label: string;
  photo?: Photo;
  /** From the content's coordinates to a canvas of this size. By default they are the photo's pixels. */
  fit?: (canvas: PixelSize) => Affine;
  grips?: Point[];
  /** What the zoom buttons bring to the middle. */
  focus?: Point;
  onTap?: (at: Point, pixel: number) => void;
  /** Gives nothing where the drag should move the view instead. */
  onDrag?: (from: Point, pixel: number) => Drag | undefined;
  /** Buttons to stand beside those of the zoom. */
  tools?: ReactNode;
  caption?: (pixel: number) => string | undefined;
  children?: (pen: CanvasPen, pixel: number) => ReactNode;
}

/** A photo or a blank sheet with a drawing over it, which can be enlarged, moved and touched. */
export function ZoomCanvas({
  label,
  photo,
  fit,
  grips = NO_GRIPS,
  focus,
  onTap,
  onDrag,
  tools,
  caption,
  children,
}: Props): ReactNode {
  const [canvas, onLayout] = useCanvasSize();
  const [zoom, setZoom] = useState(NO_ZOOM);
  const photoToCanvas = useMemo(
    () => composeAffine(zoomAffine(zoom), fitImage(photo ?? canvas, canvas)),
    [zoom, photo, canvas],
  );
  const toCanvas = useMemo(
    () => (fit ? composeAffine(zoomAffine(zoom), fit(canvas)) : photoToCanvas),
    [zoom, fit, canvas, photoToCanvas],
  );
  const pen = new CanvasPen(toCanvas, canvas);
  const pixel = 1 / affineScale(toCanvas);
  const inContent = (point: Point): Point => applyAffine(invertAffine(toCanvas), point);
  const enlarged = zoom.scale > 1;

  const gesture = useTouches({
    grips: useMemo(
      () => (enlarged ? undefined : grips.map((grip) => applyAffine(toCanvas, grip))),
      [enlarged, grips, toCanvas],
    ),
    onTap: (at) => onTap?.(inContent(at), pixel),
    onPinch: (factor, from, to) => setZoom((before) => moveZoom(before, canvas, factor, from, to)),
    onDrag(from) {
      const drag = onDrag?.(inContent(from), pixel);
      return {
        ...drag,
        move: (to) => (drag ? drag.move(inContent(to)) : setZoom(moveZoom(zoom, canvas, 1, from, to))),
      };
    },
  });

  const note = caption?.(pixel);
  const middle = centreOfCanvas(canvas);
  const zoomBy = (factor: number): void =>
    setZoom(moveZoom(zoom, canvas, factor, focus ? pen.place(focus) : middle, middle));

  return (
    <View className="overflow-hidden rounded-control border border-hairline">
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          onLayout={onLayout}
          className={cx('overflow-hidden bg-page', useWide() ? 'h-96' : 'h-64')}
        >
          {photo && <PlacedPhoto photo={photo} toCanvas={photoToCanvas} />}
          <View className="pointer-events-none absolute inset-0">
            <Svg {...canvas}>{children?.(pen, pixel)}</Svg>
            {note ? (
              <Text variant="small" tone="ink" className="absolute left-0 top-0 bg-page/80 px-2 py-1">
                {note}
              </Text>
            ) : null}
          </View>
        </View>
      </GestureDetector>
      <View className="flex-row flex-wrap items-center border-t border-hairline">
        {tools}
        <IconButton
          label="Zoom out"
          icon={ZoomOut}
          className="ml-auto"
          disabled={!enlarged}
          onPress={() => zoomBy(1 / 2)}
        />
        <IconButton label="Zoom in" icon={ZoomIn} disabled={zoom.scale >= MOST_ZOOM} onPress={() => zoomBy(2)} />
      </View>
    </View>
  );
}
