import names from 'countries-list/minimal/countries.en.min.json';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';

export interface Country {
  code: CountryCode;
  name: string;
  /** "+91". */
  prefix: string;
}

const COUNTRIES: Country[] = getCountries()
  .map((code) => ({
    code,
    name: names[code],
    prefix: `+${getCountryCallingCode(code)}`,
  }))
  .sort((a, b) => (a.name < b.name ? -1 : 1));

/** The first of these regions that has phone numbers. India, where the IS grades are used, stands in for none. */
export function countryOf(...regions: (string | null | undefined)[]): Country {
  return [...regions, 'IN'].flatMap((region) => COUNTRIES.filter(({ code }) => code === region))[0];
}

/** By name, two-letter code or dialling code, the closest matches first. */
export function searchCountries(query: string): Country[] {
  const typed = query
    .trim()
    .toLowerCase()
    .replace(/^(\+|00)/, '');
  const exact = COUNTRIES.filter(({ code, prefix }) => code.toLowerCase() === typed || prefix === `+${typed}`);
  const leading = COUNTRIES.filter(
    ({ name, prefix }) => name.toLowerCase().startsWith(typed) || prefix.startsWith(`+${typed}`),
  );
  const within = COUNTRIES.filter(({ name }) => name.toLowerCase().includes(typed));
  return [...new Set([...exact, ...leading, ...within])];
}
