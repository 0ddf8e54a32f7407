import Cylinder from 'lucide-react-native/icons/cylinder';
import Flame from 'lucide-react-native/icons/flame';
import Percent from 'lucide-react-native/icons/percent';
import Recycle from 'lucide-react-native/icons/recycle';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { LossFields } from '@/components/foundry/loss-fields';
import { MouldFields } from '@/components/foundry/mould-fields';
import { Waterfall } from '@/components/foundry/waterfall';
import { MaterialField } from '@/components/materials/material-field';
import { Panel } from '@/components/ui/panel';
import { EntryField } from '@/components/worksheet/entry-field';
import { FigureTiles, type TileLook } from '@/components/worksheet/figure-tiles';
import { Readout } from '@/components/worksheet/readout';
import { MoreNeeded } from '@/components/worksheet/remarks';
import { ResultsToCome } from '@/components/worksheet/results-to-come';
import { ToolBody } from '@/components/worksheet/tool-body';
import { ToolPage } from '@/components/worksheet/tool-page';

const HEADLINE = ['yieldPct', 'chargeKg'];
const MOULDS: Record<string, TileLook> = {
  mouldKg: { icon: Weight, tone: 'brass' },
  mouldsFilled: { icon: Cylinder, tone: 'brass' },
};
const LOSSES: Record<string, TileLook> = {
  recoverableKg: { icon: Recycle, tone: 'action' },
  netLossKg: { icon: Flame, tone: 'error' },
  totalLossKg: { icon: TrendingDown, tone: 'quiet' },
  yieldPct: { icon: Percent, tone: 'brass' },
};

export default function FoundryScreen(): ReactNode {
  const inputs = (
    <>
      <Panel>
        <EntryField field="capacity" label="Capacity" unit="kg per heat" />
        <MaterialField label="Alloy" />
      </Panel>
      <MouldFields />
      <LossFields />
    </>
  );
  const results = (
    <>
      <ResultsToCome text="The mould weight, each loss in kg and the yield of one heat." />
      <MoreNeeded />
      <FigureTiles tiles={MOULDS} />
      <Waterfall />
      <FigureTiles tiles={LOSSES} />
    </>
  );
  return (
    <ToolPage readout={<Readout ids={HEADLINE} />}>
      <ToolBody inputs={inputs} results={results} />
    </ToolPage>
  );
}
