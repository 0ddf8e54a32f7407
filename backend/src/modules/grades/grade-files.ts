import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { byteLimitText, LIMITS, whyUnstorable, type Grade } from '@billetwise/core';
import * as z from 'zod';
import { OperatorError } from '../../common/run-command';
import { parseGrade } from './parse-grade';

interface FileRow {
  /** The file, the position in it and the id: enough to find the row. */
  place: string;
  id?: string;
  value: unknown;
}

const identified = z.object({ id: z.string().max(100) });

function importRefused(problems: string[]): OperatorError {
  return new OperatorError([...problems, 'Nothing was changed.'].join('\n'));
}

export function checkGradeCount(count: number): void {
  if (count > LIMITS.grades) {
    throw importRefused([`The table can hold at most ${LIMITS.grades.toLocaleString('en')} grades.`]);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const lineAt = (_: string, offset: string): string => `line ${text.slice(0, Number(offset)).split('\n').length}`;
    throw new Error(`It is not JSON: ${(error as Error).message.replace(/position (\d+).*/, lineAt)}`);
  }
}

function parseRows(file: string, bytes: Buffer): FileRow[] {
  const rows: unknown = parseJson(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (!Array.isArray(rows)) throw new Error('It must hold a list of grades: [{…}, {…}]');
  if (rows.length === 0) throw new Error('It holds no grades');
  return rows.slice(0, LIMITS.grades + 1).map((value, index) => {
    const id = identified.safeParse(value).data?.id;
    return { place: `${file}, grade ${index + 1}${id ? ` (${id})` : ''}`, id, value };
  });
}

function checkRows(rows: FileRow[], problems: string[]): Grade[] {
  const firstPlaces = new Map<string, string>();
  return rows.flatMap(({ place, id, value }) => {
    if (id && firstPlaces.has(id)) problems.push(`${place}: id: It is already used by ${firstPlaces.get(id)}`);
    else if (id) firstPlaces.set(id, place);

    const unstorable = Object.entries(value ?? {}).flatMap(([field, content]) => {
      const cause = whyUnstorable(content);
      return cause ? `${place}: ${field}: ${cause}` : [];
    });
    if (unstorable.length > 0) {
      problems.push(unstorable.join('\n'));
      return [];
    }
    const { data: grade, error } = parseGrade(value);
    for (const { path, message } of error?.issues ?? []) {
      problems.push([place, z.core.toDotPath(path), message].filter(Boolean).join(': '));
    }
    return grade ?? [];
  });
}

/** Gives all the files' grades, or refuses with every bad file and row named. */
export async function readGradeFiles(files: string[]): Promise<Grade[]> {
  const problems: string[] = [];
  const rows: FileRow[] = [];
  let bytesLeft: number = LIMITS.gradeImportBytes;
  for (const file of files) {
    try {
      const bytes = await buffer(createReadStream(file, { end: bytesLeft }));
      bytesLeft -= bytes.length;
      if (bytesLeft >= 0) rows.push(...parseRows(file, bytes));
    } catch (error) {
      problems.push(`${file}: ${(error as Error).message}`);
    }
    if (bytesLeft < 0)
      throw importRefused([`${file}: One import can be at most ${byteLimitText(LIMITS.gradeImportBytes)}.`]);
    checkGradeCount(rows.length);
  }
  const grades = checkRows(rows, problems);
  if (problems.length > 0) throw importRefused(problems);
  return grades;
}
