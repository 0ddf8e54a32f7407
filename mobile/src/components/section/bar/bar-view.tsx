import { BAR_AT_REST, frameBar, turnBar, type DrawingFrame, type SectionPicture } from '@billetwise/core';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useEffect, useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { create } from 'zustand';
import { ErrorBoundary } from '@/components/patterns/error-boundary';
import { IconButton } from '@/components/ui/icon-button';
import { DrawingView } from '../drawing-view';
import { metalColour } from '../metal-colour';
import type { BarCanvasProps } from './bar-canvas';

const useLoaded = create<{ BarCanvas?: ComponentType<BarCanvasProps> }>(() => ({}));

function Failed({ onFail }: { onFail: () => void }): ReactNode {
  useEffect(onFail, [onFail]);
  return null;
}

interface Props {
  picture: SectionPicture;
  frame: DrawingFrame;
  litField?: string;
  faint?: boolean;
  /** Its code did not load, or the device gave no GL or took it away. */
  onFail: () => void;
}

/** A length of the section in metal, which turns under the finger with its dimensions. */
export function BarView({ picture, frame, litField, faint, onFail }: Props): ReactNode {
  const { contours, marks, name } = picture;
  const { BarCanvas } = useLoaded();
  const [turn, setTurn] = useState(BAR_AT_REST);
  const poseAt = useMemo(() => frameBar({ contours, marks }, frame), [contours, marks, frame]);
  const pose = useMemo(() => poseAt(turn), [poseAt, turn]);

  useEffect(() => {
    import('./bar-canvas').then((code) => useLoaded.setState({ BarCanvas: code.default }), onFail);
  }, [onFail]);

  // Only a drag that starts sideways takes hold of the bar, so that the page still scrolls.
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-6, 6])
        .onChange(({ changeX, changeY }) => setTurn((before) => turnBar(before, { x: changeX, y: changeY }))),
    [],
  );

  return (
    <>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View accessible role="img" aria-label={`3D view of ${name}`} collapsable={false} style={frame}>
          <View className="pointer-events-none absolute inset-0" style={{ opacity: faint ? 0.45 : 1 }}>
            <ErrorBoundary fallback={<Failed onFail={onFail} />}>
              {BarCanvas && (
                <BarCanvas
                  contours={contours}
                  colour={metalColour(picture)}
                  turn={turn}
                  window={pose.window}
                  onFail={onFail}
                />
              )}
            </ErrorBoundary>
          </View>
          <View className="pointer-events-none" style={{ opacity: pose.marksOpacity }}>
            <DrawingView drawing={{ ...frame, parts: [], marks: pose.marks }} litField={litField} />
          </View>
        </View>
      </GestureDetector>
      {turn !== BAR_AT_REST && (
        <IconButton
          label="Reset view"
          icon={Rotate3d}
          tone="action"
          className="absolute bottom-0 right-0"
          onPress={() => setTurn(BAR_AT_REST)}
        />
      )}
    </>
  );
}
