import {
  finderModel,
  findingsOutdated,
  readPaste,
  reopenInputs,
  toSavedForm,
  withFindings,
  withPastedReading,
  withTarget,
  type FinderInputs,
} from '@billetwise/core';
import { assert, expect, test } from 'vitest';
import { grade, GRADES } from './table';

const typed = (rawEntries: Record<string, string>) => ({ ...finderModel.blank('mm'), rawEntries });
const summary = (inputs: FinderInputs) => finderModel.summarise(inputs, finderModel.evaluate(inputs));
const HEAT = typed({ heat: '2231', Cu: '58.2', Pb: '2.9', Fe: '0.1', Sn: '0.1', Ni: '0.1', Zn: 'Bal.' });

test('a saved check reopens with its verdict, and knows when the table would now give another', () => {
  const checked = withFindings(withTarget(HEAT, grade('CW614N')), GRADES);
  const reopened = reopenInputs(finderModel, toSavedForm(finderModel, checked).inputs);
  assert(reopened.ok);
  expect(summary(reopened.inputs)).toEqual(summary(checked));
  expect(summary(reopened.inputs)).toMatchObject({ subject: 'Heat 2231', headline: 'CW614N: met' });

  const tighter = GRADES.map((each) => (each.designation === 'CW614N' ? { ...grade('CW617N'), id: each.id } : each));
  expect(findingsOutdated(reopened.inputs, GRADES)).toBe(false);
  expect(findingsOutdated(reopened.inputs, tighter)).toBe(true);
});

test.each([
  [withTarget(HEAT, grade('C36000')), 'C36000: not met'],
  [withTarget(typed({ Cu: '58' }), grade('CW614N')), 'CW614N: met on what was measured'],
  [typed({ Cu: '20', Pb: '30' }), 'No grade met'],
])('the headline follows the target, though other grades are met (%#)', (inputs, headline) => {
  expect(summary(withFindings(inputs, GRADES))?.headline).toBe(headline);
});

test('one refused value withholds the whole verdict', () => {
  const inputs = withFindings(typed({ Cu: '58', Pb: '3.5.' }), GRADES);
  expect([inputs.findings, summary(inputs)]).toEqual([undefined, undefined]);
});

test('a paste leaves nothing of the last sample', () => {
  const pasted = withPastedReading(HEAT, readPaste('Heat,Cu,Mn\n2232,57,1.2').readings[0]);
  expect(pasted).toEqual({ ...typed({ heat: '2232', Cu: '57', Mn: '1.2' }), addedElements: ['Mn'] });
});
