import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';
import { splitUserKey } from './keys';
import { slotNamed } from './stored-format';

function isRecord(key: string): boolean {
  return slotNamed(splitUserKey(key)?.name ?? '')?.kind === 'record';
}

/** A browser holds about 5 million characters, and a full account of plain JSON is more than that. */
export function pack(key: string, text: string): string {
  return isRecord(key) ? strFromU8(gzipSync(strToU8(text)), true) : text;
}

export function unpack(key: string, stored: string | null): string | null {
  if (stored === null || !isRecord(key)) return stored;
  try {
    return strFromU8(gunzipSync(strToU8(stored, true)));
  } catch {
    // Passed on as it is, it reads as one damaged record and not as a failed storage.
    return stored;
  }
}
