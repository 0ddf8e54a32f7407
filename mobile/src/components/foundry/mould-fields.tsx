import { formatCount, foundryModel } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Columns } from '@/components/patterns/columns';
import { Panel } from '@/components/ui/panel';
import { EntryField } from '@/components/worksheet/entry-field';
import { Warnings } from '@/components/worksheet/remarks';
import { UnitSwitch } from '@/components/worksheet/unit-switch';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

function MouldCount(): ReactNode {
  const fit = useWatch(useWorksheet(foundryModel), ({ outcome }) => outcome.mouldsThatFit);
  const hint = `${fit === undefined ? '' : `At most ${formatCount(fit)} fit. `}Leave blank for a full furnace.`;
  return <EntryField field="moulds" label="Mould count" inputMode="numeric" hint={hint} />;
}

export function MouldFields(): ReactNode {
  return (
    <Panel title="Moulds" action={<UnitSwitch />}>
      <Columns>
        <EntryField field="mouldDiameter" label="Mould diameter" />
        <EntryField field="mouldLength" label="Mould length" />
      </Columns>
      <MouldCount />
      <Warnings />
    </Panel>
  );
}
