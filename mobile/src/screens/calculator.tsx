import { calculatorModel } from '@billetwise/core';
import type { ReactNode } from 'react';
import { BilletPanel } from '@/components/calculator/billet-panel';
import { CalculatorReadout } from '@/components/calculator/calculator-readout';
import { CalculatorResults } from '@/components/calculator/calculator-results';
import { CustomOutline } from '@/components/calculator/custom-outline';
import { CutBars } from '@/components/calculator/cut-bars';
import { LiveViews } from '@/components/calculator/live-views';
import { MaterialField } from '@/components/materials/material-field';
import { PlanOrderButton } from '@/components/order/plan-order-button';
import { QuoteButton } from '@/components/quote/quote-button';
import { HollowControls } from '@/components/section/hollow-controls';
import { ShapePicker } from '@/components/section/shape-picker';
import { SizeFields } from '@/components/section/size-fields';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { ToolBody, useTwoColumns } from '@/components/worksheet/tool-body';
import { ToolPage } from '@/components/worksheet/tool-page';
import { UnitSwitch } from '@/components/worksheet/unit-switch';
import { useWorksheet } from '@/hooks/use-worksheet';

function LabelledUnit(): ReactNode {
  return (
    <>
      <Text aria-hidden variant="label">
        Unit
      </Text>
      <UnitSwitch />
    </>
  );
}

export default function CalculatorScreen(): ReactNode {
  const sheet = useWorksheet(calculatorModel);
  const wide = useTwoColumns();
  return (
    <ToolPage readout={<CalculatorReadout />}>
      <ToolBody
        inputs={
          <>
            <ShapePicker />
            <Panel>
              <SizeFields autoFocus />
              <HollowControls beside={<LabelledUnit />} />
              <CustomOutline />
            </Panel>
            {!wide && <LiveViews />}
            <Panel>
              <MaterialField />
            </Panel>
            <BilletPanel />
            {wide && <CutBars />}
          </>
        }
        results={
          <>
            {wide && <LiveViews />}
            <CalculatorResults />
            {!wide && <CutBars />}
            <PlanOrderButton getStart={() => ({ section: sheet.getState().inputs })} />
            <QuoteButton getSource={() => ({ kind: 'section', inputs: sheet.getState().inputs })} />
          </>
        }
      />
    </ToolPage>
  );
}
