import {
  calculatorModel,
  foundryModel,
  orderModel,
  startOrder,
  type CalculatorInputs,
  type FoundryInputs,
  type ToolLink,
} from '@billetwise/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { use, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { LenderContext, useWatch, useWorksheet } from '@/hooks/use-worksheet';
import type { Drafts } from '@/lib/drafts';
import type { SavedCalculation } from '@/lib/store';
import { useDrafts } from '@/providers/drafts';
import { useCalculationStore } from '@/providers/records';
import { linkToDraft, linkToInputs, linkToSaved, summaryOf } from './links';

interface Props {
  /** Read at the press, so that typing does not redraw the button. */
  getStart: () => { section?: CalculatorInputs; orderKg?: number };
}

/** The one in progress, or else the last plan's, or else the latest saved. */
function lastSetup(drafts: Drafts, calculations: readonly SavedCalculation[]): ToolLink<FoundryInputs> | undefined {
  const inProgress = linkToDraft(drafts, foundryModel);
  if (summaryOf(foundryModel, inProgress)) return inProgress;
  const saved = calculations.find(({ type }) => type === foundryModel.type);
  return drafts.of(orderModel).getState().inputs.setup ?? (saved && linkToSaved(foundryModel, saved));
}

export function PlanOrderButton({ getStart }: Props): ReactNode {
  const drafts = useDrafts();
  const calculations = useCalculationStore();
  const withheld = useWatch(useWorksheet(), (state) => state.withheld);
  // On borrowed inputs, a new plan would replace the work that lent them.
  if (use(LenderContext)) return null;

  function plan(): void {
    const { section, orderKg } = getStart();
    const { inputs, opened } = drafts.of(orderModel).getState();
    // A plan that was only waiting for its section keeps what was typed.
    const base = inputs.section || opened ? orderModel.blank(section?.unit ?? inputs.unit) : inputs;
    const setup = lastSetup(drafts, calculations.all());
    drafts.open(
      orderModel,
      startOrder(base, { section: section && linkToInputs(drafts, calculatorModel, section), setup, orderKg }),
    );
  }

  return <Button label="Plan order" icon={ClipboardList} disabled={withheld} onPress={plan} />;
}
