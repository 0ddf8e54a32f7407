import { unitSchema, userSchema } from '@billetwise/core';
import * as z from 'zod';
import type { KeyValueStorage } from '../store';
import { eraseUser } from '../store/storage';
import { decode, encode } from '../store/stored-format';

export const SESSION_KEY = 'session';

const storedSessionSchema = z.object({
  user: userSchema,
  /** Absent once the server has ended it. The user's work then stays for the next sign-in. */
  token: z.string().optional(),
  /** A default unit that the server has not had yet. */
  unsentUnit: unitSchema.optional(),
  /** Set while the user's keys are being erased, so that a restart finishes the job. */
  leaving: z.boolean().optional(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

/** With no room to write it, a session still lasts until the app closes. */
export function writeSession(storage: KeyValueStorage, session: StoredSession): Promise<void> {
  return storage.multiSet([[SESSION_KEY, encode(session)]]).catch(() => undefined);
}

/** Removes the session and all that its user has on this phone. */
export async function eraseSession(storage: KeyValueStorage, { user }: StoredSession): Promise<void> {
  await writeSession(storage, { user, leaving: true });
  await eraseUser(storage, user.id);
  await storage.multiRemove([SESSION_KEY]);
}

export async function readSession(storage: KeyValueStorage): Promise<StoredSession | undefined> {
  const [[, text]] = await storage.multiGet([SESSION_KEY]);
  const session = decode(text ?? '', storedSessionSchema).value;
  if (!session?.leaving) return session;
  await eraseSession(storage, session);
  return undefined;
}
