import { calculatorModel, foundryModel, orderModel, withSectionMaterial } from '@billetwise/core';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Flame from 'lucide-react-native/icons/flame';
import Layers from 'lucide-react-native/icons/layers';
import Percent from 'lucide-react-native/icons/percent';
import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { LinkPanel } from '@/components/order/link-panel';
import { MismatchRemedy } from '@/components/order/mismatch-remedy';
import { QuantityFields } from '@/components/order/quantity-fields';
import { TypedValues } from '@/components/order/typed-values';
import { QuoteButton } from '@/components/quote/quote-button';
import { FigureLines } from '@/components/worksheet/figure-lines';
import { FigureTiles, type TileLook } from '@/components/worksheet/figure-tiles';
import { Readout } from '@/components/worksheet/readout';
import { Remarks } from '@/components/worksheet/remarks';
import { ResultsToCome } from '@/components/worksheet/results-to-come';
import { ToolBody } from '@/components/worksheet/tool-body';
import { ToolPage } from '@/components/worksheet/tool-page';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

const HEADLINE = ['rawKg', 'heats', 'billets'];
const TILES: Record<string, TileLook> = {
  rawKg: { icon: Weight, tone: 'copper' },
  heats: { icon: Flame, tone: 'copper' },
  moulds: { icon: Cylinder, tone: 'copper' },
  billets: { icon: Layers, tone: 'copper' },
  metres: { icon: Ruler, tone: 'brass', alsoIn: ['feet'] },
  yieldPct: { icon: Percent, tone: 'brass' },
};
const FOR_THE_FLOOR = ['pressBillets', 'freshKg', 'orderKg'];

function QuoteOrder(): ReactNode {
  const sheet = useWorksheet(orderModel);
  if (!useWatch(sheet, ({ outcome }) => !!outcome.rawKg)) return null;
  return <QuoteButton getSource={() => ({ kind: 'order', inputs: sheet.getState().inputs })} />;
}

export default function OrderPlanScreen(): ReactNode {
  const sheet = useWorksheet(orderModel);
  return (
    <ToolPage readout={<Readout ids={HEADLINE} />}>
      <ToolBody
        inputs={
          <>
            <QuantityFields />
            <LinkPanel title="Section" slot="section" model={calculatorModel} />
            <LinkPanel
              title="Foundry setup"
              slot="setup"
              model={foundryModel}
              prefill={(blank) => withSectionMaterial(blank, sheet.getState().inputs)}
            />
            <TypedValues />
          </>
        }
        results={
          <>
            <Remarks remedy={(warning) => <MismatchRemedy warning={warning} />} />
            <ResultsToCome text="The metal to buy, and the heats, moulds and billets to make." />
            <FigureTiles tiles={TILES} />
            <FigureLines title="For the floor" ids={FOR_THE_FLOOR} />
            <QuoteOrder />
          </>
        }
      />
    </ToolPage>
  );
}
