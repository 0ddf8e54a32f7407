import {
  gripOfPart,
  pointsOfPart,
  ringsOf,
  type CanvasPen,
  type OutlinePart,
  type Point,
  type Tracing,
} from '@billetwise/core';
import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { PAPER } from '@/components/capture/placed-photo';
import { colors } from '@/lib/theme';
import type { Placing } from './use-outline-editing';

/** The palette's own red and green are for a dark page, and are lost on white paper. */
const FAULT = '#e5322d';
const SUGGESTED = '#0a9463';
/** More would hide the thin walls that the user has to verify. */
const MOST_LARGE_DOTS = 32;

interface Props {
  pen: CanvasPen;
  tracing: Tracing;
  selected?: OutlinePart;
  placing?: Placing;
  faultAt?: Point;
}

function Selected({ pen, tracing, selected }: Props): ReactNode {
  if (!selected) return null;
  return (
    <>
      <Path d={pen.rings([pointsOfPart(tracing, selected)])} stroke={colors.copper} strokeWidth={4} />
      <Path d={pen.dots([gripOfPart(tracing, selected)], 7)} fill={colors.copper} stroke={colors.page} />
    </>
  );
}

export function OutlineOverlay(props: Props): ReactNode {
  const { pen, tracing, placing, faultAt } = props;
  const rings = ringsOf(tracing);
  const handles = (placing ? [placing.corners] : rings).map((ring) =>
    pen.dots(ring, ring.length > MOST_LARGE_DOTS ? 2 : 3.5),
  );
  const suggested = tracing.suggestion ? [tracing.suggestion.from, tracing.suggestion.to] : [];
  return (
    <G fill="none" stroke={colors.tick} strokeWidth={1.5} strokeLinejoin="round">
      {placing?.ring !== 'outline' && (
        <Path testID="outline" d={pen.rings(rings)} fill={colors.brass} fillOpacity={0.45} fillRule="evenodd" />
      )}
      {tracing.suggestion && (
        <Path d={pen.line(suggested) + pen.dots(suggested, 2)} stroke={SUGGESTED} strokeWidth={3} />
      )}
      {placing && <Path d={pen.line(placing.corners) + pen.dots(placing.corners.slice(0, 1), 9)} strokeWidth={2} />}
      <Path d={handles.join('')} fill={PAPER} strokeWidth={1.2} />
      <Selected {...props} />
      {faultAt && (
        <Path
          testID="fault"
          d={pen.dots([faultAt], 13)}
          fill={FAULT}
          fillOpacity={0.25}
          stroke={FAULT}
          strokeWidth={2.5}
        />
      )}
    </G>
  );
}
