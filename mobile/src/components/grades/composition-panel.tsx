import { formatList, isUnconfirmed, limitText, statedLimits, type Alloy, type GradeLimit } from '@billetwise/core';
import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { useTextWidth } from '@/hooks/use-text-width';
import { colors } from '@/lib/theme';
import { barSpan } from './range-bar';
import { UnconfirmedTag } from './unconfirmed-tag';

const DECADES = ['0.01', '0.1', '1', '10', '100'];

/** A log scale from 0.001 % shows the base metal and a trace on one bar. */
function place(percent: number): number {
  return (Math.log10(percent) + 3) / DECADES.length;
}

function Line({ label, text, children }: { label?: string; text?: string; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <View className="max-w-full flex-row flex-wrap gap-x-1" style={{ width: useTextWidth(140) }}>
        <Text variant="strong" className="shrink">
          {label}
        </Text>
        <Text variant="mono" className="grow text-right">
          {text}
        </Text>
      </View>
      <View aria-hidden className="min-w-32 flex-1 flex-row items-center">
        {children}
      </View>
    </View>
  );
}

function LimitLine({ limit, colour }: { limit: GradeLimit; colour: string }): ReactNode {
  const { min = 0, max = 100 } = limit;
  return (
    <Line label={limit.label} text={limitText(limit)}>
      {DECADES.map((decade) => (
        <View key={decade} className="h-4 flex-1 border-r border-pressed" />
      ))}
      <View className="h-px bg-edge" style={barSpan(0, place(max))} />
      <View
        className={cx('h-2 min-w-1', min === 0 && 'opacity-60')}
        style={{ ...barSpan(place(min), place(max)), backgroundColor: colour }}
      />
    </Line>
  );
}

export function CompositionPanel({ alloy }: { alloy: Alloy }): ReactNode {
  const excluded = alloy.othersExclude ?? [];
  if (!alloy.composition?.length) return null;
  return (
    <Panel title="Composition, % by weight" action={isUnconfirmed(alloy, 'composition') && <UnconfirmedTag />}>
      <View className="gap-2">
        {statedLimits(alloy).map((limit, index) => (
          <LimitLine key={index} limit={limit} colour={colors[alloy.family ?? 'action']} />
        ))}
        <Line>
          {DECADES.map((decade) => (
            <Text key={decade} variant="small" className="flex-1 text-right">
              {decade}
            </Text>
          ))}
        </Line>
      </View>
      {excluded.length > 0 && <Text variant="small">{`Others does not count ${formatList(excluded)}.`}</Text>}
    </Panel>
  );
}
