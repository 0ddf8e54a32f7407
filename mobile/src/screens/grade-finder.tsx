import type { ReactNode } from 'react';
import { FinderResults } from '@/components/finder/finder-results';
import { HeatFields } from '@/components/finder/heat-fields';
import { ReadingPanel } from '@/components/finder/reading-panel';
import { SavedFindings } from '@/components/finder/saved-findings';
import { VerdictReadout } from '@/components/finder/verdict-readout';
import { TableNotice } from '@/components/grades/table-notice';
import { ToolBody } from '@/components/worksheet/tool-body';
import { ToolPage } from '@/components/worksheet/tool-page';

export default function GradeFinderScreen(): ReactNode {
  return (
    <ToolPage readout={<VerdictReadout />}>
      <ToolBody
        inputs={
          <>
            <TableNotice />
            <SavedFindings />
            <HeatFields />
            <ReadingPanel />
          </>
        }
        results={<FinderResults />}
      />
    </ToolPage>
  );
}
