import { clamp, type Content, type GradeLimit } from '@billetwise/core';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { colors, type Tone } from '@/lib/theme';

/** Places a piece of a bar by its two ends, each from 0 to 1. */
export function barSpan(from: number, to: number): ViewStyle {
  const [start, end] = [clamp(from, 0, 0.98), clamp(to, 0, 1)];
  return { position: 'absolute', left: `${start * 100}%`, width: `${Math.max(0, end - start) * 100}%` };
}

interface Props {
  limit: Pick<GradeLimit, 'min' | 'max'>;
  /** A measured or predicted content. One far outside the limit stops at the bar's end. */
  found?: Content;
  tone?: Tone;
}

/** A limit as a band, with room on each closed side for a value that misses it. */
export function RangeBar({ limit: { min = 0, max = 100 }, found, tone = 'ink' }: Props): ReactNode {
  const margin = (max - min) / 3 || 0.1;
  const [from, to] = [min > 0 ? min - margin : 0, max < 100 ? max + margin : 100];
  const place = (percent: number): number => clamp((percent - from) / (to - from), 0, 0.98);
  return (
    <View aria-hidden className="h-3.5 justify-center">
      <View className="h-0.5 bg-pressed" />
      <View className="h-1.5 min-w-0.5 bg-edge" style={barSpan(place(min), place(max))} />
      {found && (
        <View
          className="h-3.5 min-w-1"
          style={{ ...barSpan(place(found.min), place(found.max)), backgroundColor: colors[tone] }}
        />
      )}
    </View>
  );
}
