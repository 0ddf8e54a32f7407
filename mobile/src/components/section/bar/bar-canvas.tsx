import { BAR_EYE_DISTANCE, type BarPose, type Contours } from '@billetwise/core';
import { memo, useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { colors } from '@/lib/theme';
import { barGeometry } from './bar-geometry';
import { Canvas, useThree } from './fiber';
import { polishedMetal } from './polished-metal';

const NEAR = BAR_EYE_DISTANCE / 2;
const CAMERA = { manual: true, position: [0, 0, BAR_EYE_DISTANCE] } as const;
const IGNORE_SCROLLING = { scroll: false };

export interface BarCanvasProps extends Pick<BarPose, 'turn' | 'window'> {
  contours: Contours;
  colour: string;
  onFail: () => void;
}

function Bar({ contours, colour, turn, window, onFail }: BarCanvasProps): ReactNode {
  const { camera, gl, invalidate } = useThree();
  const geometry = useMemo(() => barGeometry(contours), [contours]);
  const material = useMemo(() => polishedMetal(colour), [colour]);
  useEffect(() => () => geometry.dispose(), [geometry]);
  useEffect(() => () => material.dispose(), [material]);

  useLayoutEffect(() => {
    const [left, right, top, bottom] = [window.left, window.right, window.top, window.bottom].map(
      (edge) => (edge * NEAR) / BAR_EYE_DISTANCE,
    );
    camera.projectionMatrix.makePerspective(left, right, top, bottom, NEAR, 2 * BAR_EYE_DISTANCE);
    invalidate();
  }, [camera, invalidate, window]);

  useEffect(() => {
    gl.debug.onShaderError = onFail;
    gl.domElement.addEventListener('webglcontextlost', onFail);
    return () => gl.domElement.removeEventListener('webglcontextlost', onFail);
  }, [gl, onFail]);

  return <mesh geometry={geometry} material={material} rotation={[turn.pitch, turn.yaw, 0]} frustumCulled={false} />;
}

/** The only way in to three.js, so that it loads when a bar is first shown. */
export default memo(function BarCanvas(props: BarCanvasProps): ReactNode {
  return (
    <Canvas flat frameloop="demand" camera={CAMERA} resize={IGNORE_SCROLLING}>
      <color attach="background" args={[colors.page]} />
      <Bar {...props} />
    </Canvas>
  );
});
