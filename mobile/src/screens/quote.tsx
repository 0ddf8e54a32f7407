import { quoteModel } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Fold } from '@/components/patterns/fold';
import { useStartingCurrency } from '@/components/quote/currency-field';
import { GoodsFields } from '@/components/quote/goods-fields';
import { RateFields } from '@/components/quote/rate-fields';
import { EntryField } from '@/components/worksheet/entry-field';
import { FigureLines } from '@/components/worksheet/figure-lines';
import { Readout } from '@/components/worksheet/readout';
import { Remarks } from '@/components/worksheet/remarks';
import { ResultsToCome } from '@/components/worksheet/results-to-come';
import { ToolBody } from '@/components/worksheet/tool-body';
import { ToolPage } from '@/components/worksheet/tool-page';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

const PRICES = ['pricePerKg', 'pricePerM', 'pricePerPiece', 'subtotal', 'tax', 'total'];
const COSTS = ['metalKg', 'scrapKg', 'grossCost', 'scrapCredit', 'netCost', 'conversionCost', 'margin'];
const WORDS = { mono: false, inputMode: 'text', maxLength: 120 } as const;

/** The price by which the goods are sold, and the total. */
function PriceReadout(): ReactNode {
  return <Readout ids={useWatch(useWorksheet(quoteModel), ({ outcome }) => [outcome.prices[0]?.id ?? '', 'total'])} />;
}

export default function QuoteScreen(): ReactNode {
  useStartingCurrency();
  return (
    <ToolPage readout={<PriceReadout />}>
      <ToolBody
        inputs={
          <>
            <GoodsFields />
            <RateFields />
            <Fold title="On the quotation" hint="Your firm, the customer, the item and terms">
              <EntryField field="seller" label="Your firm" {...WORDS} />
              <EntryField field="customer" label="Customer" {...WORDS} />
              <EntryField field="item" label="Item" hint="In place of the section and its material" {...WORDS} />
              <EntryField
                field="terms"
                label="Terms"
                hint="Such as delivery, payment and how long the price holds"
                {...WORDS}
                maxLength={300}
              />
            </Fold>
          </>
        }
        results={
          <>
            <Remarks />
            <ResultsToCome text="The prices for the customer and, apart from them, your costs." />
            <FigureLines title="What the customer sees" ids={PRICES} />
            <FigureLines title="Your costs, never shared" ids={COSTS} />
          </>
        }
      />
    </ToolPage>
  );
}
