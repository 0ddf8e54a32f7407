import { foundryModel, LOSS_STEPS, waterfallSpan, type WaterfallSpan, type WaterfallStage } from '@billetwise/core';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { FigureHint, FigureValue } from '@/components/worksheet/figure-value';
import { useShowWorking } from '@/components/worksheet/working-sheet';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

/** Scrap is hollow and true loss solid, so that colour is not the only difference. */
const FILLS: Record<WaterfallSpan['kind'], string> = {
  metal: 'bg-brass',
  scrap: 'border border-action bg-chosen',
  loss: 'bg-error',
};
const LEGEND = [
  ['scrap', 'Scrap'],
  ['loss', 'True loss'],
] as const;
const STAGES: { id: WaterfallStage; label: string }[] = [
  { id: 'charge', label: 'Charge' },
  ...LOSS_STEPS,
  { id: 'output', label: 'Good metal' },
];

const Bar = memo(function Bar({ kind, fromPct, widthPct }: WaterfallSpan): ReactNode {
  return (
    <>
      <View className="bg-brass/20" style={{ width: `${fromPct}%` }} />
      {widthPct > 0 && <View className={FILLS[kind]} style={{ width: `${widthPct}%` }} />}
    </>
  );
});

function LiveBar({ stage }: { stage: WaterfallStage }): ReactNode {
  const span = useDeferredValue(
    useWatch(useWorksheet(foundryModel), ({ outcome }) => outcome.balance && waterfallSpan(outcome.balance, stage)),
  );
  return span && <Bar {...span} />;
}

/** The loss table, with each line's bar stepping down from the charge to the good metal. */
export function Waterfall(): ReactNode {
  const showWorking = useShowWorking();
  if (!useWatch(useWorksheet(foundryModel), ({ outcome }) => !!outcome.balance)) return null;

  const legend = LEGEND.map(([kind, name]) => (
    <View key={kind} className="flex-row items-center gap-1.5">
      <View className={`h-3 w-3 ${FILLS[kind]}`} />
      <Text variant="small">{name}</Text>
    </View>
  ));
  return (
    <Panel
      flush
      title="One heat"
      action={
        <View aria-hidden className="flex-row gap-3">
          {legend}
        </View>
      }
    >
      <View className="py-1.5">
        {STAGES.map(({ id, label }) => (
          <Pressable
            key={id}
            role="button"
            onPress={() => showWorking(`${id}Kg`)}
            className="gap-1 px-3 py-1.5 active:bg-pressed"
          >
            <View className="flex-row flex-wrap items-end justify-between gap-x-3">
              <View className="shrink">
                <Text>{label}</Text>
                <FigureHint id={`${id}Kg`} />
              </View>
              <FigureValue id={`${id}Kg`} variant="mono" className="ml-auto" />
            </View>
            <View className="h-4 flex-row">
              <LiveBar stage={id} />
            </View>
          </Pressable>
        ))}
      </View>
    </Panel>
  );
}
