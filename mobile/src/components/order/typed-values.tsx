import { formatAmount, formatPercent, orderModel } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Columns } from '@/components/patterns/columns';
import { Panel } from '@/components/ui/panel';
import { EntryField } from '@/components/worksheet/entry-field';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

/** Yield and billet weight, which show the links' values until the user types over them. */
export function TypedValues(): ReactNode {
  const [yieldPct, billetKg] = useWatch(useWorksheet(orderModel), ({ outcome }) => [
    outcome.heat?.yieldPct,
    outcome.section?.billetKg,
  ]);
  const [linkedYield, linkedBillet] = [yieldPct ? formatPercent(yieldPct) : '', billetKg ? formatAmount(billetKg) : ''];
  return (
    <Panel>
      <Columns>
        <EntryField
          field="yield"
          label="Yield"
          unit="%"
          placeholder={linkedYield}
          hint={linkedYield ? `Setup: ${linkedYield} %` : 'Or link a setup'}
        />
        <EntryField
          field="billetKg"
          label="Billet weight"
          unit="kg"
          placeholder={linkedBillet}
          hint={linkedBillet ? `Section: ${linkedBillet} kg` : 'Or from the section'}
        />
      </Columns>
    </Panel>
  );
}
