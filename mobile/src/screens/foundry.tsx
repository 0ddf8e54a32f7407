import Cylinder from 'lucide-react-native/icons/cylinder';
import Flame from 'lucide-react-native/icons/flame';
import Recycle from 'lucide-react-native/icons/recycle';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { LossFields } from '@/components/foundry/loss-fields';
import { Waterfall } from '@/components/foundry/waterfall';
import { MaterialField } from '@/components/materials/material-field';
import { Columns } from '@/components/patterns/columns';
import { Panel } from '@/components/ui/panel';
import { EntryField } from '@/components/worksheet/entry-field';
import { FigureTiles, type TileLook } from '@/components/worksheet/figure-tiles';
import { Readout } from '@/components/worksheet/readout';
import { Remarks } from '@/components/worksheet/remarks';
import { ToolBody } from '@/components/worksheet/tool-body';
import { ToolPage } from '@/components/worksheet/tool-page';
import { UnitSwitch } from '@/components/worksheet/unit-switch';

const HEADLINE = ['yieldPct', 'chargeKg'];
const MOULDS: Record<string, TileLook> = {
  mouldKg: { icon: Weight, tone: 'brass' },
  mouldsFilled: { icon: Cylinder, tone: 'brass' },
};
const LOSSES: Record<string, TileLook> = {
  recoverableKg: { icon: Recycle, tone: 'action' },
  netLossKg: { icon: Flame, tone: 'error' },
  totalLossKg: { icon: TrendingDown, tone: 'quiet' },
};

export default function FoundryScreen(): ReactNode {
  const inputs = (
    <>
      <Panel>
        <EntryField field="capacity" label="Capacity" unit="kg per heat" />
        <MaterialField label="Alloy" />
      </Panel>
      <Panel title="Moulds" action={<UnitSwitch />}>
        <Columns>
          <EntryField field="mouldDiameter" label="Mould diameter" />
          <EntryField field="mouldLength" label="Mould length" />
        </Columns>
        <EntryField
          field="moulds"
          label="Mould count"
          inputMode="numeric"
          hint="Leave it empty to charge the full capacity."
        />
      </Panel>
      <LossFields />
    </>
  );
  const results = (
    <>
      <Remarks />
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
