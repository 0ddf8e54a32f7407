import { calculatorInputsFromDrawing, calculatorModel, drawingModel } from '@billetwise/core';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { useDrafts } from '@/providers/drafts';

export function CalculatorButton(): ReactNode {
  const sheet = useWorksheet(drawingModel);
  const drafts = useDrafts();
  return (
    <Button
      label="Use in calculator"
      variant="primary"
      icon={Calculator}
      disabled={useWatch(sheet, ({ outcome, withheld }) => withheld || !outcome.section)}
      onPress={() => drafts.open(calculatorModel, calculatorInputsFromDrawing(sheet.getState().inputs))}
    />
  );
}
