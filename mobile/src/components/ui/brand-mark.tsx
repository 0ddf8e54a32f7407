import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARK_PATHS, MARK_VIEW_BOX } from '@/lib/brand';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={MARK_VIEW_BOX}>
      {MARK_PATHS.map(({ d, fill }) => (
        <Path key={d} d={d} fill={fill} fillRule="evenodd" />
      ))}
    </Svg>
  );
}
