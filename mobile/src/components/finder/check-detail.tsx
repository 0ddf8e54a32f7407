import { checkNotes, VERDICT_WORDS, type GradeCheck } from '@billetwise/core';
import type { ReactNode } from 'react';
import { LimitRow } from '@/components/grades/limit-row';
import { Tag } from '@/components/ui/tag';
import { CheckLines, linesOf } from './check-lines';
import { MeltAction } from './melt-action';
import { VERDICT_LOOK } from './verdict-look';

/** One grade's verdict, limit by limit. */
export function CheckDetail({ check, correctable }: { check: GradeCheck; correctable?: boolean }): ReactNode {
  return (
    <>
      <Tag label={VERDICT_WORDS[check.verdict]} {...VERDICT_LOOK[check.verdict]} />
      <CheckLines {...linesOf(checkNotes(check))} />
      {correctable && check.verdict === 'failed' && <MeltAction alloy={check.alloy} className="-mx-3 -my-1.5" />}
      {check.limits.map(
        (limit, index) => (limit.found || !limit.limit.implied) && <LimitRow key={index} check={limit} />,
      )}
    </>
  );
}
