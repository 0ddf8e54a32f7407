import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { toast } from 'sonner-native';
import { DraftStorage } from '@/lib/draft-storage';
import { Drafts } from '@/lib/drafts';
import { TOOLS } from '@/lib/tools';
import { useUser } from './session';

const DraftsContext = createContext<Drafts | null>(null);

function reportFailure(): void {
  toast.error('This phone’s storage is full or failing, so drafts will not survive a restart.', { id: 'drafts' });
}

export function DraftsProvider({ children }: { children: ReactNode }): ReactNode {
  const { id, defaultUnit } = useUser();
  const [drafts] = useState(() => new Drafts(new DraftStorage(id, reportFailure)));
  const [loaded, setLoaded] = useState(false);

  useEffect(() => drafts.setDefaultUnit(defaultUnit), [drafts, defaultUnit]);

  useEffect(() => {
    const { storage } = drafts;
    void storage
      .load(TOOLS.flatMap((tool) => tool.model?.type ?? []))
      .catch(reportFailure)
      .then(() => setLoaded(true));
    const leaving = AppState.addEventListener('change', () => storage.flush());
    return () => {
      leaving.remove();
      storage.stop();
    };
  }, [drafts]);

  return loaded ? <DraftsContext value={drafts}>{children}</DraftsContext> : null;
}

export function useDrafts(): Drafts {
  const drafts = use(DraftsContext);
  if (!drafts) throw new Error('Drafts exist only while a user is signed in.');
  return drafts;
}
