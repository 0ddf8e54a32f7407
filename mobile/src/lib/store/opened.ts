import { fingerprint, nameOf, type Fields, type ListName } from './lists';

/** A record as the user opened it. It is plain JSON, so a draft can keep it across restarts. */
export interface Opened {
  id: string;
  name: string;
  fingerprint: string;
  /** Where to find the user's version if the save that made it has had to become a copy. */
  copyId?: string;
}

export type SaveResult = { ok: true; opened: Opened } | { ok: false; message: string };

export function asOpened(list: ListName, id: string, fields: Fields): Opened {
  return { id, name: nameOf(list, fields), fingerprint: fingerprint(list, fields) };
}
