import { drawingModel } from '@billetwise/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FactLine } from '@/components/patterns/fact-line';
import { Notice } from '@/components/patterns/notice';
import { Panel } from '@/components/ui/panel';
import { Tag } from '@/components/ui/tag';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

export function CrossChecks(): ReactNode {
  const checks = useWatch(useWorksheet(drawingModel), ({ outcome, withheld }) => (withheld ? [] : outcome.crossChecks));
  return checks.map(({ label, printed, ours, agrees, verdict }) => (
    <Panel key={label} title={`Cross-check: ${label.toLowerCase()}`}>
      <FactLine label="On the drawing">{printed}</FactLine>
      <FactLine label="Ours">{ours}</FactLine>
      <Notice tone={agrees ? 'met' : 'warning'} text={verdict} />
    </Panel>
  ));
}

export function SizesRead(): ReactNode {
  const labels = useWatch(useWorksheet(drawingModel), ({ inputs }) => inputs.reading?.sizeLabels);
  if (!labels?.length) return null;
  return (
    <Panel title="Sizes read on the drawing">
      <View className="flex-row flex-wrap gap-2">
        {labels.map((label, place) => (
          <Tag key={place} label={label} tone="ink" />
        ))}
      </View>
    </Panel>
  );
}
