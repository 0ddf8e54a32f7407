export const LONGEST_NUMBER = 40;

/** The zeros of the Arabic, Persian, Devanagari, Bengali and Gujarati digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xae6];

/** Rewrites the digits, dashes and fraction signs of any keyboard in ASCII. */
export function toAscii(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+[⁄/]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/[₀-₉！-～]/g, (sign) => sign.normalize('NFKC'))
    .replace(/[\u0660-\u0aef]/g, (sign) => {
      const code = sign.charCodeAt(0);
      const zero = ZEROS.find((start) => code >= start && code <= start + 9);
      return zero === undefined ? sign : String(code - zero);
    })
    .replace(/[\u2010-\u2015\u2212\ufe58\ufe63]/g, '-')
    .replace(/[⁄∕]/g, '/')
    .replace(/٫/g, '.')
    .replace(/[٬،]/g, ',')
    .replace(/٪/g, '%')
    .replace(/[\u200b\u200e\u200f\u061c]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

type Spelled = { value: number } | { cause: string };

const DECIMAL = /^(\d+\.?\d*|\.\d+)$/;
const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;
const HALF_TYPED_FRACTION = /^\d+(?: ?- ?\d*| \d+)? ?\/?$/;
const COMMA_EITHER_WAY = /^[1-9]\d{0,2},\d{3}$/;
const COMMA_DECIMAL = /^(\d+,\d*|,\d+)$/;
/** Thousands (1,250,000) or lakhs (12,50,000). */
const COMMA_GROUPS = /^([1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})(\.\d*)?$/;
const POINT_GROUPS = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;

function readFraction([, whole, parts, per]: RegExpExecArray): Spelled {
  if (Number(per) === 0) return { cause: 'a fraction cannot be over 0' };
  if (whole && Number(parts) >= Number(per)) return { cause: 'the fraction after a whole number must be under 1' };
  return { value: Number(whole ?? 0) + Number(parts) / Number(per) };
}

/** Why a number is refused whose one separator could mark decimals or thousands. */
export function eitherWay(text: string): string {
  return `${text} could be ${Number(text.replace(',', '.'))} or ${text.replace(/[.,]/, '')}; type the one you mean`;
}

/** Reads one unsigned ASCII number, all of it. */
export function readSpelling(text: string, commaIsDecimal: boolean): Spelled {
  if (DECIMAL.test(text)) return { value: Number(text) };
  const fraction = FRACTION.exec(text);
  if (fraction) return readFraction(fraction);
  if (!commaIsDecimal && COMMA_EITHER_WAY.test(text)) return { cause: eitherWay(text) };
  if (COMMA_DECIMAL.test(text)) return { value: Number(text.replace(',', '.')) };
  if (!commaIsDecimal && COMMA_GROUPS.test(text)) return { value: Number(text.replace(/,/g, '')) };
  if (POINT_GROUPS.test(text)) return { value: Number(text.replace(/\./g, '').replace(',', '.')) };
  if (HALF_TYPED_FRACTION.test(text)) return { cause: 'finish the fraction, as in 3-1/2' };
  return { cause: 'this is not a number' };
}
