import { parseArgs } from 'node:util';
import type { Grade } from '@billetwise/core';
import { OperatorError, runCommand } from '../common/run-command';
import { readGradeFiles } from '../modules/grades/grade-files';
import { importGrades, type GradeChanges } from '../modules/grades/import-grades';
import { withDatabase } from './with-database';

const USAGE = 'Usage: npm run grades:import -- [--dry-run] [--prune] FILE…';

function readArguments(): { files: string[]; prune: boolean; dryRun: boolean } {
  try {
    const flag = { type: 'boolean', default: false } as const;
    const { values, positionals } = parseArgs({ allowPositionals: true, options: { prune: flag, 'dry-run': flag } });
    if (positionals.length === 0) throw new Error('Name at least one file.');
    // npm keeps a --dry-run that comes before the "--" for itself, and still runs the script.
    return {
      files: positionals,
      prune: values.prune,
      dryRun: values['dry-run'] || process.env.npm_config_dry_run === 'true',
    };
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${USAGE}`);
  }
}

function report({ added, updated, removed, unchanged }: GradeChanges): string {
  const named = ({ id, designation }: Grade): string => `${id} (${designation})`;
  return [
    ...added.map((grade) => `add ${named(grade)}`),
    ...updated.map(({ grade, fields }) => `update ${named(grade)}: ${fields.join(', ')}`),
    ...removed.map((grade) => `remove ${named(grade)}`),
    `${added.length} added, ${updated.length} updated, ${removed.length} removed, ${unchanged} unchanged.`,
  ].join('\n');
}

runCommand(async () => {
  const { files, ...options } = readArguments();
  // npm runs a script from the package's folder, and the operator names files from their own.
  process.chdir(process.env.INIT_CWD ?? '.');
  const grades = await readGradeFiles(files);
  console.log(report(await withDatabase((database) => importGrades(database, grades, options))));
  if (options.dryRun) console.log('This was a dry run. Nothing was changed.');
});
