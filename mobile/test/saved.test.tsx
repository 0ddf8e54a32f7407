import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/app';
import { openTool, press, startApp, type } from './support/app';

test('a save is starred, survives a restart, reopens as typed, and leaves the phone at sign-out', async () => {
  await startApp('Foundry');
  await type('Capacity', '1250,5');
  await press('Save');
  await type('Name', 'Night heat');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await screen.findByText('Saved “Night heat”');
  await openTool('Saved');
  await press('Favourite: Night heat', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Favourite: Night heat', checked: true });
  await screen.findAllByRole('button', { name: 'Sync: Synced' });

  screen.unmount();
  render(<App />);
  await screen.findByRole('heading', { name: 'Recent' });
  await openTool('Saved');
  expect(await screen.findByRole('checkbox', { name: 'Favourite: Night heat' })).toBeChecked();
  await press(/^Night heat/);
  expect(await screen.findByLabelText('Capacity')).toHaveDisplayValue('1250,5');

  await openTool('Settings');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await screen.findByLabelText('Mobile number');
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(/u:|session/));
});
