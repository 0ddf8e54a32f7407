import { byteLimitText, LIMITS, whyUnstorable } from '@billetwise/core';
import { LISTS, type Fields, type ListName } from './lists';

/** What a request adds to the fields: the id or the revision, and a copy's longer name. */
const ENVELOPE_BYTES = 100;

type Checked = { ok: true; fields: Fields } | { ok: false; message: string };

/** Refuses now what the server would refuse later, and gives the fields as the server will keep them. */
export function checkFields(list: ListName, given: Fields): Checked {
  const { schema, nameField } = LISTS[list];
  const parsed = schema.safeParse(given);
  if (!parsed.success) {
    const { path, message } = parsed.error.issues[0];
    return { ok: false, message: path[0] === nameField ? message : `${path.join('.')}: ${message}` };
  }
  const cause = whyUnstorable(parsed.data);
  if (cause) return { ok: false, message: cause };
  if (new TextEncoder().encode(JSON.stringify(parsed.data)).length > LIMITS.jsonBodyBytes - ENVELOPE_BYTES) {
    return { ok: false, message: `It is too large to save: the limit is ${byteLimitText(LIMITS.jsonBodyBytes)}.` };
  }
  return { ok: true, fields: parsed.data };
}
