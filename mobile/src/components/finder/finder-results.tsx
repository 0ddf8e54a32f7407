import { finderResults, searchByAlloy, withTarget, type Alloy, type GradeCheck } from '@billetwise/core';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { memo, useState, type ReactNode } from 'react';
import { Columns } from '@/components/patterns/columns';
import { SearchBox } from '@/components/patterns/search-box';
import { Sheet } from '@/components/patterns/sheet';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { ResultsToCome } from '@/components/worksheet/results-to-come';
import { useWatch } from '@/hooks/use-worksheet';
import { push } from '@/lib/navigation';
import { CheckDetail } from './check-detail';
import { CheckList } from './check-list';
import { useFinder } from './use-finder';

const Search = memo(SearchBox);

const Unpin = memo(function Unpin(): ReactNode {
  const { edit } = useFinder();
  const unpin = (): void => edit((inputs) => withTarget(inputs, undefined));
  return <Button label="Unpin" variant="ghost" icon={PinOff} className="-my-1.5 -mr-2" onPress={unpin} />;
});

function CheckSheet({ check, onClose }: { check: GradeCheck; onClose: () => void }): ReactNode {
  const { edit } = useFinder();
  const closing = (act: () => void) => (): void => {
    onClose();
    act();
  };
  return (
    <Sheet open title={check.alloy.designation} onClose={onClose}>
      <Columns>
        <Button label="Open grade" onPress={closing(() => push('GradeDetail', { id: check.alloy.id }))} />
        <Button
          label="Pin as target"
          icon={Pin}
          onPress={closing(() => edit((inputs) => withTarget(inputs, check.alloy)))}
        />
      </Columns>
      <CheckDetail check={check} />
    </Sheet>
  );
}

/** Drawn in the same frame as the verdict, so that the two never disagree. */
export function FinderResults(): ReactNode {
  const { alloys, sheet } = useFinder();
  const inputs = useWatch(sheet, (state) => state.inputs);
  const [query, setQuery] = useState('');
  const [opened, setOpened] = useState<Alloy>();
  const { matches, target } = finderResults(inputs, alloys);

  const matching = (checks: GradeCheck[]): readonly GradeCheck[] => searchByAlloy(checks, query, ({ alloy }) => alloy);
  const detail = opened && matches && [...matches.met, ...matches.failed].find(({ alloy }) => alloy.id === opened.id);
  const noMatch = query.trim() && 'None of them matches your search.';
  return (
    <>
      {target && (
        <Panel title={`Target: ${target.alloy.designation}`} action={<Unpin />}>
          <CheckDetail correctable check={target} />
        </Panel>
      )}
      {!matches && <ResultsToCome text="The grades that the reading meets, and the limits on which the others fail." />}
      {matches && alloys.length > 0 && (
        <>
          <Search label="Search results" value={query} onChangeText={setQuery} />
          <CheckList
            title="Grades met"
            checks={matching(matches.met)}
            whenEmpty={noMatch || 'None. The nearest grades come first below.'}
            onOpen={setOpened}
          />
          <CheckList
            title="Grades not met"
            checks={matching(matches.failed)}
            whenEmpty={noMatch || 'None.'}
            onOpen={setOpened}
          />
        </>
      )}
      {detail && <CheckSheet check={detail} onClose={() => setOpened(undefined)} />}
    </>
  );
}
