import { distanceBetween, midpointOf, ORIGIN, type Point } from '@billetwise/core';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Half of a 44-point target. */
export const REACH_PX = 22;
/** More than a tap wobbles, and less than a scroll view waits for, which is 8 on Android and 10 on iOS. */
const DRAG_FROM_PX = 5;

export interface Drag {
  move(to: Point): void;
  /** A drag is not completed when a second finger or the system takes over. */
  end?(completed: boolean): void;
}

interface Touches {
  /** Where a drag can start. From anywhere else the page scrolls. Without it, a drag starts anywhere. */
  grips?: Point[];
  onDrag(from: Point): Drag;
  onTap?(at: Point): void;
  onPinch?(factor: number, from: Point, to: Point): void;
}

/** Taps, drags and pinches on a view, in its own coordinates. */
export function useTouches(touches: Touches): ComposedGesture {
  const latest = useRef(touches);
  const grips = useSharedValue<Point[] | undefined>(undefined);
  const downAt = useSharedValue({ ...ORIGIN });
  useLayoutEffect(() => {
    latest.current = touches;
  });
  useLayoutEffect(() => grips.set(touches.grips), [grips, touches.grips]);

  return useMemo(() => {
    let drag: Drag | undefined;
    let fingers: Point[] = [];
    const move = (from: Point, to: Point): void => {
      if (fingers.length === 0) (drag ??= latest.current.onDrag(from)).move(to);
    };
    const end = (completed: boolean): void => {
      drag?.end?.(completed);
      drag = undefined;
    };
    // Babel makes a worklet of every gesture callback, with its own copy of each variable. So state changes only here.
    const spread = ([a, b]: Point[]): void => {
      if (!b) return;
      end(false);
      const [wasA = a, wasB = b] = fingers;
      fingers = [a, b];
      const factor = distanceBetween(a, b) / (distanceBetween(wasA, wasB) || 1);
      latest.current.onPinch?.(factor, midpointOf(wasA, wasB), midpointOf(a, b));
    };
    const lift = (): void => void (fingers = []);

    // Only a worklet can hand a touch back to the scroll view before the finger has moved.
    const pan = Gesture.Pan()
      .minDistance(DRAG_FROM_PX)
      .maxPointers(1)
      .withTestId('canvas-drag')
      .onTouchesDown(({ changedTouches }, gesture) => {
        'worklet';
        const { x, y } = changedTouches[0];
        downAt.set({ x, y });
        if (grips.get()?.every((grip) => Math.hypot(grip.x - x, grip.y - y) > REACH_PX)) gesture.fail();
      })
      .onUpdate(({ x, y }) => {
        'worklet';
        scheduleOnRN(move, downAt.get(), { x, y });
      })
      .onEnd((_, completed) => {
        'worklet';
        scheduleOnRN(end, completed);
      });

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onTouchesMove(({ allTouches }) => spread(allTouches))
      .onTouchesUp(() => lift())
      .onFinalize(() => lift());

    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(2 * DRAG_FROM_PX)
      .onEnd(({ x, y }, completed) => completed && latest.current.onTap?.({ x, y }));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [grips, downAt]);
}
