import type { User } from '@billetwise/core';
import { randomUUID } from 'expo-crypto';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';
import { createApi, type Api } from '@/lib/api';
import { API_URL } from '@/lib/api-address';
import { Session, type Account, type SessionState } from '@/lib/session/session';
import type { SyncNews } from '@/lib/store';
import { deviceStorage } from '@/lib/store/device-storage';

type SessionValue = SessionState & Pick<Session, 'signIn' | 'signOut' | 'deleteAccount' | 'setDefaultUnit'>;

const SessionContext = createContext<SessionValue | null>(null);

/** Time to read two names and what became of them. */
const WARNING_MS = 8000;

/** One toast of each tone, as a long queue may have much the same to say of every change. */
function tell({ tone, text }: SyncNews): void {
  toast[tone](text, { id: `sync-${tone}`, ...(tone !== 'success' && { duration: WARNING_MS }) });
}

function createSession(): Session {
  return new Session({
    storage: deviceStorage,
    connect: (token, onUnauthorised) => createApi({ baseUrl: API_URL, token, onUnauthorised }),
    newId: randomUUID,
    tell,
  });
}

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [session] = useState(createSession);
  const state = useStore(session.state);

  useEffect(() => {
    void session.load();
    return session.watchTabs();
  }, [session]);

  const value = useMemo(() => {
    const { signIn, signOut, deleteAccount, setDefaultUnit } = session;
    return { ...state, signIn, signOut, deleteAccount, setDefaultUnit };
  }, [session, state]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionValue {
  const session = use(SessionContext);
  if (!session) throw new Error('This belongs inside a SessionProvider.');
  return session;
}

function whileSignedIn<T>(value: T | undefined): T {
  if (!value) throw new Error('This exists only while a user is signed in.');
  return value;
}

export function useUser(): User {
  return whileSignedIn(useSession().user);
}

export function useAccount(): Account {
  return whileSignedIn(useSession().account);
}

/** The signed-in client. A 401 on any of its calls leads to sign-in. */
export function useApi(): Api {
  return useAccount().api;
}
