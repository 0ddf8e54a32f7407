import { calculationFieldsSchema, LIMITS, materialFieldsSchema } from '@billetwise/core';
import { hash } from 'ohash';
import type * as z from 'zod';

export type Fields = Record<string, unknown>;

interface ListRules {
  schema: z.ZodObject;
  nameField: string;
  /** The labels besides the name, as a new record has them. Every field that is no label is content. */
  otherLabels: Fields;
}

export const LIST_NAMES = ['calculations', 'materials'] as const;
export type ListName = (typeof LIST_NAMES)[number];

export const LISTS: Record<ListName, ListRules> = {
  calculations: { schema: calculationFieldsSchema, nameField: 'name', otherLabels: { favourite: false } },
  materials: { schema: materialFieldsSchema, nameField: 'designation', otherLabels: {} },
};

function pick(fields: Fields, wanted: (field: string, value: unknown) => boolean): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([field, value]) => wanted(field, value)));
}

function isLabel(list: ListName, field: string): boolean {
  return field === LISTS[list].nameField || field in LISTS[list].otherLabels;
}

/** The name and the star, where they differ from those of `before`. */
export function labelsOf(list: ListName, fields: Fields, before: Fields = {}): Fields {
  return pick(fields, (field, value) => isLabel(list, field) && value !== before[field]);
}

export function contentOf(list: ListName, fields: Fields): Fields {
  return pick(fields, (field) => field in LISTS[list].schema.shape && !isLabel(list, field));
}

/** Equal for equal content, in whatever order PostgreSQL returns its keys. An emptied field equals an absent one. */
export function fingerprint(list: ListName, fields: Fields): string {
  return hash(pick(contentOf(list, fields), (_, value) => value !== null && value !== undefined));
}

export function nameOf(list: ListName, fields: Fields): string {
  return String(fields[LISTS[list].nameField]);
}

/** "Die 12 (copy)", shortened to stay a legal name. */
export function copyName(name: string, remark: string): string {
  const ending = ` (${remark})`;
  return (
    Array.from(name)
      .slice(0, LIMITS.nameCodePoints - ending.length)
      .join('')
      .trimEnd() + ending
  );
}

export function conflictCopyOf(list: ListName, fields: Fields): Fields {
  return { ...fields, [LISTS[list].nameField]: copyName(nameOf(list, fields), 'conflict copy') };
}
