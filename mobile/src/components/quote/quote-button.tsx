import { quoteModel, startQuote, type QuoteSource } from '@billetwise/core';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { use, type ReactNode } from 'react';
import { linkToDraft } from '@/components/order/links';
import { Button } from '@/components/ui/button';
import { useHasTool } from '@/hooks/use-tools';
import { LenderContext, useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { useDrafts } from '@/providers/drafts';

/** Prices the work on this screen. `getSource` is read at the press, so that typing does not redraw the button. */
export function QuoteButton({ getSource }: { getSource: () => QuoteSource }): ReactNode {
  const drafts = useDrafts();
  const sheet = useWorksheet();
  const withheld = useWatch(sheet, (state) => state.withheld);
  if (!useHasTool('Quote') || use(LenderContext)) return null;

  function quote(): void {
    const source = { ...getSource(), saved: linkToDraft(drafts, sheet.model).saved };
    drafts.open(quoteModel, startQuote(drafts.of(quoteModel).getState().inputs, source));
  }

  return <Button label="Make a quote" icon={ReceiptText} disabled={withheld} onPress={quote} />;
}
