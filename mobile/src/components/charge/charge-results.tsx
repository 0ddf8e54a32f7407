import { chargeModel, VERDICT_WORDS, type ChargePlan } from '@billetwise/core';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LimitRow } from '@/components/grades/limit-row';
import { Notice } from '@/components/patterns/notice';
import { Panel } from '@/components/ui/panel';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { FigureLines } from '@/components/worksheet/figure-lines';
import { Remarks } from '@/components/worksheet/remarks';
import { ResultsToCome } from '@/components/worksheet/results-to-come';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

const TOTALS = ['addedKg', 'meltKg', 'burntKg', 'totalCost', 'costPerKg'];

const Plan = memo(function Plan({ plan: { request, lines, check } }: { plan: ChargePlan }): ReactNode {
  const verdict = <Tag label={VERDICT_WORDS[check.verdict]} tone={check.verdict === 'met' ? 'met' : 'warning'} />;
  return (
    <>
      <Remarks />
      {lines.length === 0 && (
        <Notice tone="met" text={`The bath already meets ${request.target.designation}. Add nothing.`} />
      )}
      <FigureLines
        title={request.blend.bath ? 'The correction' : 'Weigh out'}
        ids={['pourOffKg', ...lines.map(({ figure }) => figure.id)]}
      />
      <FigureLines ids={TOTALS} />
      <Panel title="Predicted composition, %" action={verdict}>
        {check.limits.map((limit, place) => (limit.found?.max ? <LimitRow key={place} check={limit} /> : null))}
        <Text variant="small">Check a sample before you pour.</Text>
      </Panel>
    </>
  );
});

export function ChargeResults(): ReactNode {
  const [plan, obstacle, solving] = useWatch(
    useWorksheet(chargeModel),
    ({ outcome }) => [outcome.plan, outcome.obstacle, outcome.solving] as const,
  );
  // A plan is drawn between keystrokes. One that is out of date is hidden at once, but its room stays, so that the
  // page does not jump at each key.
  const drawn = useDeferredValue(plan);
  const [height, setHeight] = useState(0);
  const isCurrent = drawn === plan;
  return (
    <View
      style={{ minHeight: solving || !isCurrent ? height : 0 }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {obstacle ? <Notice tone="error" text={obstacle} /> : null}
      {!obstacle && !solving && <ResultsToCome text="The kg of each metal, its cost and the composition to expect." />}
      <View className="gap-3" style={{ display: isCurrent ? 'flex' : 'none' }}>
        {drawn && <Plan plan={drawn} />}
      </View>
    </View>
  );
}
