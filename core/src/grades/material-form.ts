import * as z from 'zod';
import { formatPlain, parseDensity, parseNumber, parsePercent, type Parsed } from '../numbers';
import { isUnconfirmed, type Alloy } from './alloy';
import { findElement } from './elements';
import { HOTTEST_C, materialFieldsSchema, STRONGEST_MPA, type MaterialFields } from './grade-schema';

function number(parse: (text: string) => Parsed): z.ZodType<number | undefined, string> {
  return z.string().transform((text, context) => {
    const parsed = parse(text);
    if (parsed.status === 'invalid') context.addIssue({ code: 'custom', message: parsed.message });
    return parsed.status === 'ok' ? parsed.value : undefined;
  });
}

const words = z.string().transform((text) => text.trim() || undefined);
const percent = number(parsePercent);
const celsius = number((text) => parseNumber(text, { noun: 'temperature', mark: /°? ?c$|℃$/i, max: HOTTEST_C }));
const strength = number((text) => parseNumber(text, { noun: 'strength', mark: /mpa$/i, max: STRONGEST_MPA }));

function list(separator: RegExp, tidy: (item: string) => string): z.ZodType<string[] | undefined, string> {
  return words.transform((text) => text?.split(separator).map(tidy).filter(Boolean));
}

const symbols = list(/[\s,;+]+/, (word) => findElement(word) ?? word);

const typedRow = z.object({
  element: z.string(),
  min: percent,
  max: percent,
  isRemainder: z.boolean(),
  includes: symbols,
  minIncludes: symbols,
});

/** The form hides a remainder's figures and keeps them, in case it was ticked by mistake. */
const limitRow = z
  .transform((row: z.input<typeof typedRow>) => (row.isRemainder ? { ...row, min: '', max: '', minIncludes: '' } : row))
  .pipe(typedRow);

/** Turns each field's text into its value. The rules on those values are `materialFieldsSchema`'s. */
const typedSchema = z.object({
  designation: z.string().trim().min(1, 'Enter a name'),
  density: z.string().trim().min(1, 'Enter a density').pipe(number(parseDensity)),
  name: words,
  aliases: list(/;|,(?!\d)/, (alias) => alias.trim()),
  standard: words,
  family: words,
  group: words,
  form: words,
  composition: z.array(limitRow),
  compositionConfirmed: z.boolean(),
  sumLimits: z.array(z.object({ elements: symbols.transform((found) => found ?? []), min: percent, max: percent })),
  othersMax: percent,
  othersExclude: symbols,
  equivalents: z.array(z.object({ standard: z.string(), designation: z.string() })),
  liquidusC: celsius,
  hardness: words,
  tensileMPa: z.object({ min: strength, max: strength }),
  extrusionTempC: celsius,
  annealTempC: z.object({ min: celsius, max: celsius }),
  note: words,
  caution: words,
});
export type MaterialForm = z.input<typeof typedSchema>;

function isEmpty(value: unknown): boolean {
  return typeof value === 'object' && value
    ? Object.values(value).every((part) => part === undefined)
    : value === undefined;
}

/** From the form's text to a material. What the form has no field for comes from the alloy that it started from. */
export function materialFormSchema(source?: Alloy): z.ZodType<MaterialFields, MaterialForm> {
  return typedSchema
    .transform(({ compositionConfirmed, ...typed }) => {
      // A figure that the user has changed is their own. One changed limit does not vouch for the other limits.
      const unconfirmed = source?.unconfirmed?.filter((field) =>
        field === 'composition'
          ? !compositionConfirmed
          : JSON.stringify(typed[field]) === JSON.stringify(source[field]),
      );
      const fields: Record<string, unknown> = { ...typed, unconfirmed, sources: source?.sources };
      const all = Object.keys(materialFieldsSchema.shape).map((key) => [
        key,
        isEmpty(fields[key]) ? null : fields[key],
      ]);
      return Object.fromEntries(all) as z.input<typeof materialFieldsSchema>;
    })
    .pipe(materialFieldsSchema);
}

export function materialFormOf(alloy: Partial<Alloy> = {}): MaterialForm {
  const text = (value?: number): string => (value === undefined ? '' : formatPlain(value, 9));
  const ends = ({ min, max }: { min?: number; max?: number } = {}): { min: string; max: string } => ({
    min: text(min),
    max: text(max),
  });
  return {
    designation: alloy.designation ?? '',
    density: text(alloy.density),
    name: alloy.name ?? '',
    aliases: alloy.aliases?.join(', ') ?? '',
    standard: alloy.standard ?? '',
    family: alloy.family ?? '',
    group: alloy.group ?? '',
    form: alloy.form ?? '',
    composition: (alloy.composition ?? []).map((row) => ({
      ...row,
      ...ends(row),
      includes: row.includes?.join(', ') ?? '',
      minIncludes: row.minIncludes?.join(', ') ?? '',
    })),
    compositionConfirmed: !isUnconfirmed(alloy, 'composition'),
    sumLimits: (alloy.sumLimits ?? []).map((limit) => ({ ...ends(limit), elements: limit.elements.join(' + ') })),
    othersMax: text(alloy.othersMax),
    othersExclude: alloy.othersExclude?.join(', ') ?? '',
    equivalents: alloy.equivalents ?? [],
    liquidusC: text(alloy.liquidusC),
    hardness: alloy.hardness ?? '',
    tensileMPa: ends(alloy.tensileMPa),
    extrusionTempC: text(alloy.extrusionTempC),
    annealTempC: ends(alloy.annealTempC),
    note: alloy.note ?? '',
    caution: alloy.caution ?? '',
  };
}
