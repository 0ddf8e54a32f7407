import { gradeSchema, inLibraryOrder, parseReading } from '@billetwise/core';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, '../../backend/data/grades');

export const GRADES = inLibraryOrder(
  readdirSync(FOLDER)
    .filter((file) => file.endsWith('.json'))
    .flatMap((file) => gradeSchema.array().parse(JSON.parse(readFileSync(join(FOLDER, file), 'utf8')))),
);

export const grade = (designation: string) => GRADES.find((each) => each.designation === designation)!;

/** From "Cu 58, Pb <LOD". */
export const rowsOf = (text: string) =>
  text.split(', ').map((pair) => ({ element: pair.split(' ')[0], text: pair.split(' ')[1] }));

export const readingOf = (text: string) => parseReading(rowsOf(text)).reading!;

/** The table, repeated under new designations. */
export const manyGrades = (count: number) =>
  Array.from({ length: count }, (_, index) => {
    const [model, copy] = [GRADES[index % GRADES.length], Math.floor(index / GRADES.length)];
    return copy === 0 ? model : { ...model, id: `${model.id}-${copy}`, designation: `${model.designation} V${copy}` };
  });
