import type { ReactNode } from 'react';
import { ChargeReadout } from '@/components/charge/charge-readout';
import { ChargeResults } from '@/components/charge/charge-results';
import { AllowanceFields, BathFields } from '@/components/charge/element-fields';
import { HeatFields } from '@/components/charge/heat-fields';
import { MetalList } from '@/components/charge/metal-list';
import { useStartingCurrency } from '@/components/quote/currency-field';
import { ToolBody } from '@/components/worksheet/tool-body';
import { ToolPage } from '@/components/worksheet/tool-page';

export default function ChargeMixScreen(): ReactNode {
  useStartingCurrency();
  return (
    <ToolPage readout={<ChargeReadout />}>
      <ToolBody
        inputs={
          <>
            <HeatFields />
            <BathFields />
            <MetalList />
            <AllowanceFields />
          </>
        }
        results={<ChargeResults />}
      />
    </ToolPage>
  );
}
