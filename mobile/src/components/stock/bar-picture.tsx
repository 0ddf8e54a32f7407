import { componentModel, drawBarCut, formatSize, type BarCut, type Unit } from '@billetwise/core';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useCanvasSize } from '@/components/capture/use-canvas-size';
import { FactLine } from '@/components/patterns/fact-line';
import { Panel } from '@/components/ui/panel';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { colors } from '@/lib/theme';

const HEIGHT = 36;

const CutBar = memo(function CutBar({ unit, metal, ...cut }: BarCut & { unit: Unit; metal: string }): ReactNode {
  const [{ width }, onLayout] = useCanvasSize();
  const stretches = drawBarCut(cut, unit, { width, height: HEIGHT });
  const fills = { Parts: metal, Offcut: colors.action, Remnant: colors.edge };
  return (
    <Panel title={`One bar of ${formatSize(cut.barLengthMm, unit)}`}>
      <View
        accessible
        role="img"
        aria-label={`One bar cut into ${cut.partsPerBar} parts`}
        onLayout={onLayout}
        className="overflow-hidden rounded-control"
      >
        <Svg width={width} height={HEIGHT}>
          {stretches.map(({ label, path }) => (
            <Path key={label} d={path} fill={fills[label]} />
          ))}
        </Svg>
      </View>
      <View className="gap-1">
        {stretches.map(({ label, text }) => (
          <View key={label} className="flex-row items-center gap-2">
            <View className="h-3 w-3 rounded-sm" style={{ backgroundColor: fills[label] }} />
            <View className="flex-1">
              <FactLine label={label}>{text}</FactLine>
            </View>
          </View>
        ))}
      </View>
    </Panel>
  );
});

export function BarPicture(): ReactNode {
  const shown = useDeferredValue(
    useWatch(
      useWorksheet(componentModel),
      ({ inputs: { unit, material }, outcome: { cut } }) =>
        cut && { ...cut, unit, metal: colors[material.family ?? 'brass'] },
    ),
  );
  return shown && <CutBar {...shown} />;
}
