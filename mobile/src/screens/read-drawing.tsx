import { drawingFromResult, drawingModel, drawingToTrace, drawingToType, type DrawingInputs } from '@billetwise/core';
import type { ReactNode } from 'react';
import { CaptureFlow, type CaptureSubject } from '@/components/capture/capture-flow';
import { PhotoButtons } from '@/components/capture/photo-buttons';
import { CalculatorButton } from '@/components/drawing/calculator-button';
import { DrawingStart } from '@/components/drawing/drawing-start';
import { OutlinePanel } from '@/components/drawing/outline-panel';
import { CrossChecks, SizesRead } from '@/components/drawing/printed-figures';
import { ReadingBanner } from '@/components/drawing/reading-banner';
import { SectionPreview } from '@/components/drawing/section-preview';
import { MaterialField } from '@/components/materials/material-field';
import { Page } from '@/components/patterns/page';
import { HollowControls } from '@/components/section/hollow-controls';
import { ShapePicker } from '@/components/section/shape-picker';
import { SizeFields } from '@/components/section/size-fields';
import { Panel } from '@/components/ui/panel';
import { FigureLines } from '@/components/worksheet/figure-lines';
import { Readout } from '@/components/worksheet/readout';
import { ToolBody } from '@/components/worksheet/tool-body';
import { ToolPage } from '@/components/worksheet/tool-page';
import { UnitSwitch } from '@/components/worksheet/unit-switch';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

const DRAWING: CaptureSubject<'drawing', DrawingInputs> = {
  kind: 'drawing',
  model: drawingModel,
  cropHint: 'Drag the frame round one section and its dimensions.',
  markLabel: 'Tap the corners on the image',
  fromResult: drawingFromResult,
  toMark: drawingToTrace,
  toType: drawingToType,
};

const READOUT = ['kgPerM', 'areaMm2'];
const LINES = ['areaMm2', 'kgPerFt', 'lbPerFt'];

function DrawingPage(): ReactNode {
  const started = useWatch(useWorksheet(drawingModel), ({ unsaved, opened }) => unsaved || !!opened);
  if (!started) {
    return (
      <Page title="Read Drawing">
        <DrawingStart />
      </Page>
    );
  }
  return (
    <ToolPage readout={<Readout ids={READOUT} />}>
      <ToolBody
        inputs={
          <>
            <ReadingBanner />
            <OutlinePanel />
            <Panel title="Shape and sizes" action={<UnitSwitch />}>
              <ShapePicker />
              <SizeFields />
              <HollowControls />
              <MaterialField />
            </Panel>
          </>
        }
        results={
          <>
            <CrossChecks />
            <SectionPreview />
            <SizesRead />
            <FigureLines ids={LINES} />
            <CalculatorButton />
            <Panel title="Another drawing">
              <PhotoButtons />
            </Panel>
          </>
        }
      />
    </ToolPage>
  );
}

export default function ReadDrawingScreen(): ReactNode {
  return (
    <CaptureFlow subject={DRAWING}>
      <DrawingPage />
    </CaptureFlow>
  );
}
