import { DRAWING_FONT_SIZE, type DrawnMark, type DrawnPart, type SectionDrawing } from '@billetwise/core';
import type { ReactNode } from 'react';
import Svg, { Path, Rect, Text, type PathProps } from 'react-native-svg';
import { colors, fonts } from '@/lib/theme';

const LABEL_PADDING = 3;

function partLook(role: DrawnPart['role'], metal: string): PathProps {
  if (role === 'die') return { fill: colors.sheet, stroke: colors.edge };
  if (role === 'centre-line')
    return { fill: 'none', stroke: colors.edge, strokeWidth: 0.6, strokeDasharray: '9 3 2 3' };
  const colour = role === 'misfit' ? colors.error : metal;
  return { fill: colour, fillOpacity: 0.8, stroke: colour, strokeWidth: 1, strokeLinejoin: 'round' };
}

function Mark({ mark: { field, lines, arrowheads, label }, lit }: { mark: DrawnMark; lit: boolean }): ReactNode {
  const line = lit ? colors.action : colors.quiet;
  return (
    <>
      {/* A dark edge keeps the lines clear where they cross bright metal. */}
      <Path d={lines + arrowheads} fill="none" stroke={colors.page} strokeOpacity={0.7} strokeWidth={2.5} />
      <Path d={lines} fill="none" stroke={line} strokeWidth={lit ? 1.5 : 1} />
      <Path d={arrowheads} fill={line} />
      <Rect
        x={label.x - label.width / 2 - LABEL_PADDING}
        y={label.y - DRAWING_FONT_SIZE - 1}
        width={label.width + 2 * LABEL_PADDING}
        height={DRAWING_FONT_SIZE + 5}
        rx={3}
        fill={lit ? colors.action : colors.page}
      />
      <Text
        testID={`dimension-${field}`}
        x={label.x}
        y={label.y}
        textAnchor="middle"
        fontFamily={fonts.mono}
        fontSize={DRAWING_FONT_SIZE}
        fill={lit ? colors.onAction : colors.ink}
      >
        {label.text}
      </Text>
    </>
  );
}

interface Props {
  drawing: SectionDrawing;
  metal?: string;
  litField?: string;
}

/** Gives a laid-out drawing its colours. */
export function DrawingView({
  drawing: { width, height, parts, marks },
  metal = colors.brass,
  litField,
}: Props): ReactNode {
  return (
    <Svg width={width} height={height}>
      {parts.map(({ role, path, transform }, place) => (
        <Path key={place} testID={role} d={path} transform={transform} fillRule="evenodd" {...partLook(role, metal)} />
      ))}
      {marks.map((mark) => (
        <Mark key={mark.field} mark={mark} lit={mark.field === litField} />
      ))}
    </Svg>
  );
}
