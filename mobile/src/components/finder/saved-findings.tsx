import { findingsOutdated, VERDICT_WORDS } from '@billetwise/core';
import { useEffect, type ReactNode } from 'react';
import { Notice } from '@/components/patterns/notice';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useWatch } from '@/hooks/use-worksheet';
import { useGrades } from '@/providers/grades';
import { useFinder } from './use-finder';

/** When the grades change, a draft is checked again at once. A saved check keeps its verdict until the user asks. */
export function SavedFindings(): ReactNode {
  const { sheet, alloys, edit } = useFinder();
  const ready = useGrades().status === 'ready';
  const [outdated, kept] = useWatch(sheet, ({ inputs, opened }) =>
    ready && findingsOutdated(inputs, alloys) ? ([true, opened && inputs.findings] as const) : ([false] as const),
  );
  useEffect(() => {
    if (outdated && !kept) edit((inputs) => inputs);
  }, [outdated, kept, edit]);

  if (!kept) return null;
  return (
    <Notice
      tone="warning"
      text="The grades have changed since this check was saved. The verdict above is as saved, and the lists below are today’s."
    >
      <Text variant="small">
        {kept.lines
          .map(({ designation, verdict, reason }) => `${designation}: ${VERDICT_WORDS[verdict]} · ${reason}`)
          .join('\n')}
      </Text>
      <Button label="Use the newer values" onPress={() => edit((inputs) => inputs)} />
    </Notice>
  );
}
