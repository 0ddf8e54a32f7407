import {
  componentFromResult,
  componentModel,
  componentToMeasure,
  componentToType,
  type ComponentInputs,
} from '@billetwise/core';
import type { ReactNode } from 'react';
import { CaptureFlow, type CaptureSubject } from '@/components/capture/capture-flow';
import { StockInputs } from '@/components/stock/stock-inputs';
import { StockResults } from '@/components/stock/stock-results';
import { Readout } from '@/components/worksheet/readout';
import { ToolBody } from '@/components/worksheet/tool-body';
import { ToolPage } from '@/components/worksheet/tool-page';

const COMPONENT: CaptureSubject<'component', ComponentInputs> = {
  kind: 'component',
  model: componentModel,
  cropHint: 'Drag the frame round the part, with a little space on every side.',
  markLabel: 'Measure on the image',
  fromResult: componentFromResult,
  toMark: componentToMeasure,
  toType: componentToType,
};

const READOUT = ['bars', 'barsKg'];

export default function ComponentAnalyzerScreen(): ReactNode {
  return (
    <CaptureFlow subject={COMPONENT}>
      <ToolPage readout={<Readout ids={READOUT} />}>
        <ToolBody inputs={<StockInputs />} results={<StockResults />} />
      </ToolPage>
    </CaptureFlow>
  );
}
