import { orderModel } from '@billetwise/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

/** Settles the disagreement between the links that this warning is about, if it is about one. */
export function MismatchRemedy({ warning }: { warning: string }): ReactNode {
  const sheet = useWorksheet(orderModel);
  const place = useWatch(sheet, ({ outcome }) =>
    outcome.mismatches.findIndex((mismatch) => mismatch.warning === warning),
  );
  if (place < 0) return null;
  const { remedy } = sheet.getState().outcome.mismatches[place];
  return (
    <Button label={remedy} onPress={() => sheet.update(() => sheet.getState().outcome.mismatches[place].settled)} />
  );
}
