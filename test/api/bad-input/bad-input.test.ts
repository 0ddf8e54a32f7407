import { expect, test } from 'vitest';
import { signIn } from '../../support/api-client';
import { tally } from '../../support/many';
import { useTestServer } from '../../support/use-test-server';
import { sendBadInput } from './send-bad-input';

const server = useTestServer({ reader: 'none' });

test('bad input on every route gets a clear 4xx', async () => {
  const { answers, faults } = await sendBadInput(() => signIn(server.url), 15);
  expect(faults).toEqual([]);
  expect(Object.keys(tally(answers))).toEqual(expect.arrayContaining(['200', '201', '400', '404']));
});
