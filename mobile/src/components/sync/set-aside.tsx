import { useState, type ReactNode } from 'react';
import { Columns } from '@/components/patterns/columns';
import { Notice } from '@/components/patterns/notice';
import { Button } from '@/components/ui/button';
import { useRecordStore, useSyncStatus } from '@/providers/records';

const MOST_SHOWN = 5;
const ACTIONS = { create: 'Saving', update: 'Changing', delete: 'Deleting' };

interface Props {
  text: string;
  onRetry?: () => void;
  onDiscard: () => void;
}

/** Discarding may lose the only copy, so it takes a second tap. */
function Item({ text, onRetry, onDiscard }: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <Notice tone="error" text={text}>
      {asking ? (
        <Columns>
          <Button label="Discard for good" variant="danger" onPress={onDiscard} />
          <Button label="Keep" onPress={() => setAsking(false)} />
        </Columns>
      ) : (
        <Columns>
          {onRetry && <Button label="Retry" onPress={onRetry} />}
          <Button label="Discard" onPress={() => setAsking(true)} />
        </Columns>
      )}
    </Notice>
  );
}

/** Changes that the server refused, and stored items that this version cannot read. */
export function SetAside(): ReactNode {
  const store = useRecordStore();
  const { refused, unreadable } = useSyncStatus(({ refused, unreadable }) => ({ refused, unreadable }));
  return (
    <>
      {refused.slice(0, MOST_SHOWN).map((change) => (
        <Item
          key={change.key}
          text={`${ACTIONS[change.action]} “${change.name}” was refused. ${change.refusal}`}
          onRetry={() => void store.retry([change])}
          onDiscard={() => void store.discard(change)}
        />
      ))}
      {refused.length > 1 && <Button label={`Retry all ${refused.length}`} onPress={() => void store.retry(refused)} />}
      {unreadable.slice(0, MOST_SHOWN).map((entry) => (
        <Item
          key={entry.name}
          text={
            entry.slot.kind === 'record'
              ? `This phone’s copy of a saved item could not be read, and will be fetched again. ${entry.reason}`
              : `An unsent change could not be read. ${entry.reason} It stays stored, and is in the export of your data.`
          }
          onDiscard={() => void store.discard(entry)}
        />
      ))}
    </>
  );
}
