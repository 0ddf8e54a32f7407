import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Notice } from '@/components/patterns/notice';
import { Placeholder } from '@/components/patterns/placeholder';
import { Button } from '@/components/ui/button';
import { useGrades } from '@/providers/grades';

const TITLE = 'The grades are not on this phone yet';
const ADVICE = 'Connect once to fetch them. After that they work offline.';

/** Stands in for the grade table until this phone has it: across the page if `whole`, else as a line. */
export function TableNotice({ whole }: { whole?: boolean }): ReactNode {
  const { status, refresh } = useGrades();
  if (status === 'ready') return null;
  if (status === 'loading') return whole ? <Placeholder title="Loading grades" /> : <Notice text="Loading grades…" />;
  const retry = <Button label="Try again" onPress={refresh} />;
  return whole ? (
    <Placeholder icon={CloudOff} title={TITLE} text={ADVICE}>
      {retry}
    </Placeholder>
  ) : (
    <Notice tone="warning" text={`${TITLE}. ${ADVICE}`}>
      {retry}
    </Notice>
  );
}
