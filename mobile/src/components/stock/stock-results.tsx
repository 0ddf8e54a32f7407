import { calculatorInputsFromSection, componentModel } from '@billetwise/core';
import Boxes from 'lucide-react-native/icons/boxes';
import Ruler from 'lucide-react-native/icons/ruler';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Tally4 from 'lucide-react-native/icons/tally-4';
import Weight from 'lucide-react-native/icons/weight';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { PlanOrderButton } from '@/components/order/plan-order-button';
import { QuoteButton } from '@/components/quote/quote-button';
import { SectionThumbnail } from '@/components/section/section-thumbnail';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { FigureLines } from '@/components/worksheet/figure-lines';
import { FigureTiles, type TileLook } from '@/components/worksheet/figure-tiles';
import { Remarks } from '@/components/worksheet/remarks';
import { ResultsToCome } from '@/components/worksheet/results-to-come';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { BarPicture } from './bar-picture';

const TILES: Record<string, TileLook> = {
  cutLengthMm: { icon: Scissors },
  totalLengthM: { icon: Ruler },
  totalKg: { icon: Weight },
  partsPerBar: { icon: Tally4 },
  bars: { icon: Boxes, tone: 'brass' },
  barsKg: { icon: ShoppingCart, tone: 'brass' },
};
const LINES = ['partsToCut', 'swarfKg'];

function Stock(): ReactNode {
  const picture = useDeferredValue(useWatch(useWorksheet(componentModel), ({ outcome }) => outcome.picture));
  if (!picture) return null;
  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <SectionThumbnail picture={picture} size={44} />
        <View className="flex-1 gap-1">
          <Text variant="label">Stock shape and size</Text>
          <Text variant="monoLarge">{picture.name}</Text>
        </View>
      </View>
    </Panel>
  );
}

function NextSteps(): ReactNode {
  const sheet = useWorksheet(componentModel);
  if (!useWatch(sheet, ({ outcome }) => outcome.totalKg !== undefined)) return null;
  return (
    <>
      <PlanOrderButton
        getStart={() => {
          const { inputs, outcome } = sheet.getState();
          return { orderKg: outcome.barsKg ?? outcome.totalKg, section: calculatorInputsFromSection(inputs) };
        }}
      />
      <QuoteButton getSource={() => ({ kind: 'component', inputs: sheet.getState().inputs })} />
    </>
  );
}

export function StockResults(): ReactNode {
  return (
    <>
      <Remarks />
      <Stock />
      <ResultsToCome text="The length and weight of the batch, and the bars to buy." />
      <FigureTiles tiles={TILES} />
      <BarPicture />
      <FigureLines ids={LINES} />
      <NextSteps />
    </>
  );
}
