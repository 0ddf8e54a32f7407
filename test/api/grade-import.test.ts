import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gradeTableSchema, LIMITS, type GradeTable } from '@billetwise/core';
import { DataSource } from 'typeorm';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { readGradeFiles } from '../../backend/src/modules/grades/grade-files';
import { importGrades } from '../../backend/src/modules/grades/import-grades';
import { signIn, type Account } from '../support/api-client';
import { runScript } from '../support/server-process';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
const folder = mkdtempSync(join(tmpdir(), 'billetwise-'));
let phone: Account;
let shipped: GradeTable;

function file(content: string | object) {
  const path = join(folder, `${randomUUID()}.json`);
  writeFileSync(path, typeof content === 'string' ? content : JSON.stringify(content));
  return path;
}

const importFile = async (content: string | object, options?: { prune: boolean }) =>
  importGrades(server.app.get(DataSource), await readGradeFiles([file(content)]), options);
const command = (...args: string[]) =>
  runScript('backend/src/cli/import-grades.ts', { DATABASE_URL: server.databaseUrl }, ...args);
const isAsShipped = async () => (await phone.get(`/grades?since=${shipped.version}`)).status === 204;

beforeAll(async () => {
  phone = await signIn(server.url);
  shipped = gradeTableSchema.parse((await phone.get('/grades')).body);
});
afterEach(async () => {
  await importFile(shipped.items, { prune: true });
  expect(await isAsShipped()).toBe(true);
});
afterAll(() => rmSync(folder, { recursive: true }));

test('an import adds and updates by id, reaches phones at once, and changes nothing the second time', async () => {
  const [first] = shipped.items;
  const rows = [
    { ...first, density: 7.77 },
    { ...first, id: 'new' },
  ];
  expect(await importFile(rows)).toMatchObject({
    added: [{ id: 'new' }],
    updated: [{ fields: ['density'] }],
    removed: [],
  });
  const { version, items } = (await phone.get(`/grades?since=${shipped.version}`)).body;
  expect(items).toHaveLength(295);
  expect(items).toEqual(expect.arrayContaining(rows));

  expect(await importFile(rows)).toEqual({ added: [], updated: [], removed: [], unchanged: 2 });
  expect((await phone.get(`/grades?since=${version}`)).status).toBe(204);
});

test('a removal needs --prune, and reaches phones too', async () => {
  await importFile(shipped.items.slice(1));
  expect(await isAsShipped()).toBe(true);
  await importFile(shipped.items.slice(1), { prune: true });
  expect((await phone.get(`/grades?since=${shipped.version}`)).body.items).toEqual(shipped.items.slice(1));
});

test('a file as Windows saves it, with its keys in another order, is the same table', async () => {
  const reordered = shipped.items.map((grade) => Object.fromEntries(Object.entries(grade).reverse()));
  const text = `\ufeff${JSON.stringify(reordered, null, 2).replaceAll('\n', '\r\n')}`;
  expect((await importFile(text)).unchanged).toBe(294);
});

test('a row as a spreadsheet exports it is the same grade, unless a number could be read two ways', async () => {
  const grade = shipped.items.find(({ caution }) => !caution)!;
  const composition = grade.composition.map((limit) => ({
    ...limit,
    element: limit.element.toUpperCase(),
    min: limit.min ?? null,
    max: String(limit.max ?? '').replace('.', ','),
  }));
  const exported = {
    ...grade,
    composition,
    id: `${grade.id} `,
    standard: ` ${grade.standard.toLowerCase()}`,
    caution: '',
  };
  expect(await importFile([exported])).toMatchObject({ updated: [], unchanged: 1 });
  await expect(importFile([{ ...exported, liquidusC: '1,083' }])).rejects.toThrow('liquidusC: ');
});

test('--dry-run lists the changes and makes none', async () => {
  const [gone, edited, ...rest] = shipped.items;
  const { code, stdout } = await command('--dry-run', '--prune', file(rest), file([{ ...edited, density: 7.77 }]));
  expect(code).toBe(0);
  expect(stdout).toContain(`update ${edited.id} (${edited.designation}): density\nremove ${gone.id}`);
  expect(await isAsShipped()).toBe(true);
});

test('one bad row changes nothing, and every bad row is named with its field', async () => {
  const good = { ...shipped.items[0], id: 'good' };
  const { code, stderr } = await command(
    file([good, { ...good, id: 'heavy', density: 8500 }, { ...good, id: 'typo', othersmax: 1 }, 7]),
    file([
      good,
      { ...good, id: 'upside', composition: [{ element: 'Cu', min: 60, max: 58 }] },
      { ...good, id: 'nul', note: 'a\0' },
    ]),
    file('[{"id": '),
    join(folder, 'missing.json'),
  );
  expect(code).toBe(1);
  for (const problem of [
    'grade 2 (heavy): density: ',
    'grade 3 (typo): Unrecognized key: "othersmax"',
    'grade 4: ',
    'grade 1 (good): id: It is already used',
    'grade 2 (upside): composition[0].min: ',
    'grade 3 (nul): note: ',
    'JSON',
    'missing.json: ',
  ]) {
    expect(stderr).toContain(problem);
  }
  expect(await isAsShipped()).toBe(true);
});

test('an import past a limit, or one that would empty the table, is refused', async () => {
  const small = { ...shipped.items[0], composition: [{ element: 'Cu', min: 99 }], sources: [] };
  const many = (count: number) => Array.from({ length: count }, (_, index) => ({ ...small, id: `g${index}` }));
  await expect(importFile(' '.repeat(LIMITS.gradeImportBytes + 1))).rejects.toThrow('at most 10 MB');
  await expect(importFile(Array(LIMITS.grades + 1).fill({}))).rejects.toThrow('at most 10,000 grades');
  await expect(importFile(many(LIMITS.grades - 293))).rejects.toThrow('at most 10,000 grades');
  await expect(importFile([], { prune: true })).rejects.toThrow('holds no grades');
  expect(await isAsShipped()).toBe(true);
});
