import { screen } from '@testing-library/react-native';
import { TOOLS } from '@/lib/tools';
import { askForCode, openTool, startApp, type } from './support/app';

test('a wrong code counts down the attempts, and the right one leads Home', async () => {
  const code = await askForCode();
  await type('Code', code === '000000' ? '000001' : '000000');
  expect(await screen.findByText('Wrong code. 4 attempts left.')).toBeOnTheScreen();
  await type('Code', code);
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('every screen in the tool list renders', async () => {
  await startApp();
  for (const { title } of TOOLS) {
    await openTool(title);
    expect(screen.queryByText('This screen stopped working')).toBeNull();
  }
});
