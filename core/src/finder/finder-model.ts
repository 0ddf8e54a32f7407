import { formatCount, hasProblems } from '../numbers';
import type { Figure, Outcome, Summary, ToolModel } from '../tools';
import { VERDICT_WORDS } from './check-grade';
import { finderInputsSchema, readingRows, type FinderInputs } from './finder-inputs';
import { parseReading } from './parse-reading';
import type { AlloyReading } from './reading';

export interface FinderOutcome extends Outcome {
  reading?: AlloyReading;
}

function countFigure(id: string, label: string, value: number): Figure {
  return { id, label, value, text: formatCount(value), unit: '' };
}

function evaluate(inputs: FinderInputs): FinderOutcome {
  const { reading, problems } = parseReading(readingRows(inputs));
  const findings = reading && inputs.findings;
  return {
    reading,
    problems,
    needed: reading || hasProblems({ problems }) ? [] : ['a measured element'],
    warnings: [],
    figures: findings
      ? [
          countFigure('metCount', 'Grades met', findings.metCount),
          countFigure('failedCount', 'Grades not met', findings.failedCount),
        ]
      : [],
  };
}

/** "CW614N: met", "C36000: not met" for a target, or "No grade met". */
function finderHeadline({ findings, target }: FinderInputs): string {
  const first = findings?.lines[0];
  if (!first || (!target && findings.metCount === 0)) return 'No grade met';
  return `${first.designation}: ${VERDICT_WORDS[first.verdict].toLowerCase()}`;
}

function summarise(inputs: FinderInputs, { reading, figures }: FinderOutcome): Summary | undefined {
  if (!reading) return undefined;
  const heat = inputs.rawEntries.heat?.trim();
  const measured = readingRows(inputs).filter(({ element }) => reading.has(element));
  const lines = inputs.findings?.lines ?? [];
  const rows = lines.map(({ designation, verdict, reason, remarks }) => [
    designation,
    VERDICT_WORDS[verdict],
    [reason, remarks].filter(Boolean).join(' · '),
  ]);
  return {
    subject: heat
      ? `Heat ${heat.replace(/^heat\s+/i, '')}`
      : measured
          .slice(0, 3)
          .map(({ element, text }) => `${element} ${text.trim()}`)
          .join(', '),
    headline: inputs.findings ? finderHeadline(inputs) : 'Not checked',
    inputs: [
      ...(heat ? [{ label: 'Heat number', text: heat }] : []),
      ...(inputs.target ? [{ label: 'Target grade', text: inputs.target.designation }] : []),
      ...measured.map(({ element, text }) => ({ label: element, text: text.trim().replace(/\d$/, '$& %') })),
    ],
    results: figures,
    tables: rows.length > 0 ? [{ title: 'Grades', columns: ['Grade', 'Verdict', 'Why'], rows }] : [],
    warnings: [],
  };
}

export const finderModel: ToolModel<FinderInputs, FinderOutcome> = {
  type: 'check',
  formatVersion: 1,
  schema: finderInputsSchema,
  sizeFields: [],
  blank: (unit) => ({ unit, rawEntries: {}, addedElements: [] }),
  // A furnace makes one grade for many heats.
  carryOver: (fresh, { target }) => ({ ...fresh, target }),
  evaluate,
  summarise,
  derived: (_, { reading }) => ({ percents: Object.fromEntries(reading ?? []) }),
};
