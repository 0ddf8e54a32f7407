import { screen, within } from '@testing-library/react-native';
import { openTool, press, startApp, type } from './support/app';

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => 'Cu\tPb\tZn\n61,0\t3,5\tBal.' }));

test('a grade is looked up, copied, compared and checked against a pasted reading', async () => {
  await startApp('Alloy Library');
  await type('Search grades', '360');
  await press(/^C36000/);
  await press('Copy to My Materials');
  await type('Name', 'House brass');
  await press('Save');
  await press('Compare with CW603N');
  expect(await screen.findByLabelText('Pb differs')).toBeTruthy();

  await press('Back');
  await press('Check a reading');
  await press('Paste');
  await press('From clipboard');
  await screen.findByLabelText('Understood');
  await press('Use');
  expect(await within(await screen.findByLabelText('Verdict')).findByText('Pb 3.5 > 3.0')).toBeTruthy();

  await openTool('My Materials');
  await press('Delete House brass');
  await press('Delete');
  expect(await screen.findByText('Add your first material')).toBeTruthy();
});
