import { finderModel, withFindings, type Alloy, type FinderInputs, type FinderOutcome } from '@billetwise/core';
import { useCallback } from 'react';
import { useWorksheet } from '@/hooks/use-worksheet';
import type { Worksheet } from '@/lib/worksheet';
import { useGrades } from '@/providers/grades';

interface Finder {
  sheet: Worksheet<FinderInputs, FinderOutcome>;
  alloys: readonly Alloy[];
  /** Changes the reading or the target, and checks the result against today's table. */
  edit: (change: (inputs: FinderInputs) => FinderInputs) => void;
}

export function useFinder(): Finder {
  const sheet = useWorksheet(finderModel);
  const { alloys } = useGrades();
  const edit = useCallback<Finder['edit']>(
    (change) => sheet.update((inputs) => withFindings(change(inputs), alloys)),
    [sheet, alloys],
  );
  return { sheet, alloys, edit };
}
