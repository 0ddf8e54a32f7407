import { chargeModel, VERDICT_WORDS } from '@billetwise/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LimitRow } from '@/components/grades/limit-row';
import { Notice } from '@/components/patterns/notice';
import { Panel } from '@/components/ui/panel';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { FigureLines } from '@/components/worksheet/figure-lines';
import { Remarks } from '@/components/worksheet/remarks';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

const TOTALS = ['meltKg', 'burntKg', 'totalCost'];

export function ChargeResults(): ReactNode {
  const [plan, obstacle, solving] = useWatch(
    useWorksheet(chargeModel),
    ({ outcome }) => [outcome.plan, outcome.obstacle, outcome.solving] as const,
  );
  // The last answer goes at once, but its room stays, so that the page does not jump at each key.
  const [height, setHeight] = useState(0);
  const lineIds = plan?.lines.map(({ figure }) => figure.id) ?? [];
  return (
    <View
      className="gap-3"
      style={{ minHeight: solving ? height : 0 }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {obstacle ? <Notice tone="error" text={obstacle} /> : null}
      {plan && (
        <>
          <Remarks />
          {lineIds.length === 0 && (
            <Notice tone="met" text={`The bath already meets ${plan.request.target.designation}. Add nothing.`} />
          )}
          <FigureLines
            title={plan.request.blend.bath ? 'The correction' : 'Weigh out'}
            ids={['pourOffKg', ...lineIds]}
          />
          <FigureLines ids={TOTALS} />
          <Panel
            title="Predicted composition, %"
            action={
              <Tag label={VERDICT_WORDS[plan.check.verdict]} tone={plan.check.verdict === 'met' ? 'met' : 'warning'} />
            }
          >
            {plan.check.limits.map((check, place) =>
              check.found?.max ? <LimitRow key={place} check={check} /> : null,
            )}
            <Text variant="small">Check a sample before you pour.</Text>
          </Panel>
        </>
      )}
    </View>
  );
}
