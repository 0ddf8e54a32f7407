import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import * as z from 'zod';
import { toAscii } from '../numbers';

const LONGEST_PHONE = 40;
/** Address books wrap a copied number in these. */
const DIRECTION_MARKS = /[\u202a-\u202e\u2066-\u2069]/g;

/** The number in E.164, or nothing for an impossible one. Without a country it must start with "+". */
export function normalisePhone(text: string, country?: CountryCode): string | undefined {
  if (text.length > LONGEST_PHONE) return undefined;
  const plain = toAscii(text.replace(DIRECTION_MARKS, ''));
  const phone = parsePhoneNumberFromString(plain, { defaultCountry: country, extract: false });
  return phone?.isPossible() && !phone.ext ? phone.number : undefined;
}

export const phoneSchema = z.string().transform((text, context) => {
  const phone = normalisePhone(text);
  if (!phone) context.addIssue('must be a whole mobile number that starts with + and the country code');
  return phone ?? z.NEVER;
});
