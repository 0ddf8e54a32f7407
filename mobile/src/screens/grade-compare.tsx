import { findEquivalent, MOST_COMPARED } from '@billetwise/core';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { CompareTable } from '@/components/grades/compare-table';
import { AlloyPicker } from '@/components/materials/alloy-picker';
import { Page } from '@/components/patterns/page';
import { Placeholder } from '@/components/patterns/placeholder';
import { Button } from '@/components/ui/button';
import type { ScreenProps } from '@/lib/navigation';
import { useGrades } from '@/providers/grades';

export default function GradeCompareScreen({ route: { params } }: ScreenProps<'GradeCompare'>): ReactNode {
  const { alloys, grades } = useGrades();
  const [ids, setIds] = useState([...new Set(params.ids)]);
  const [picking, setPicking] = useState(ids.length < 2);
  const compared = ids.flatMap((id) => alloys.find((alloy) => alloy.id === id) ?? []);

  const nearest = compared.flatMap(({ equivalents = [] }) =>
    equivalents.flatMap((named) => findEquivalent(grades, named) ?? []),
  );
  const offered = [...new Set([...nearest, ...alloys])].filter((alloy) => !compared.includes(alloy));
  const add = <Button label="Add grade" variant="ghost" icon={Plus} onPress={() => setPicking(true)} />;

  return (
    <Page title="Compare" actions={compared.length < MOST_COMPARED && add}>
      {compared.length > 0 ? (
        <CompareTable alloys={compared} onRemove={(alloy) => setIds(ids.filter((id) => id !== alloy.id))} />
      ) : (
        <Placeholder
          icon={Columns3}
          title="Nothing to compare yet"
          text="Add two or three grades to see where their limits differ."
        />
      )}
      <AlloyPicker
        open={picking}
        title={compared.length > 0 ? 'Compare with' : 'First grade'}
        alloys={offered}
        onPick={({ id }) => setIds([...ids, id])}
        onClose={() => setPicking(false)}
      />
    </Page>
  );
}
