import { fireEvent, screen } from '@testing-library/react-native';
import { openTool, press, startApp, type } from './support/app';

const figure = (id) => screen.getAllByTestId(`figure-${id}`)[0];

test('a round is weighed in mm and inch, a bad bore is refused, and a hex through four cavities is saved', async () => {
  await startApp('Calculator');
  expect(await screen.findByLabelText('Diameter')).toHaveProp('autoFocus', true);
  await type('Diameter', '50');
  expect(figure('areaMm2')).toHaveTextContent('1963.5');
  expect(figure('kgPerM')).toHaveTextContent('16.69');
  expect(figure('kgPerFt')).toHaveTextContent('5.09');
  expect(await screen.findByLabelText('3D view of Round 50 mm')).toBeOnTheScreen();

  await press('inch', 'radio');
  await type('Diameter', '3-1/2');
  await press('mm', 'radio');
  expect(screen.getByLabelText('Diameter')).toHaveDisplayValue('88.9');

  await press('Hollow', 'checkbox');
  await type('Diameter', '40');
  await type('Inner size', '45');
  expect(screen.getByText(/^Invalid size/)).toBeOnTheScreen();
  expect(screen.queryAllByTestId(/^figure-/)).toHaveLength(0);

  await press('Hollow', 'checkbox');
  await press('Hex', 'radio');
  await type('Across flats', '17');
  await type('Billet diameter', '150');
  await type('Billet length', '400');
  await type('Cavities', '4');
  expect(figure('lengthPerBilletM')).toHaveTextContent('28.24');
  expect(figure('lengthPerCavityM')).toHaveTextContent('7.06');
  await press('Die face', 'radio');
  expect(await screen.findByLabelText('Die face with 4 cavities')).toBeOnTheScreen();

  await press('Save');
  await type('Name', 'Die 12');
  fireEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(-1));
  await screen.findAllByText(/Die 12/);
  await openTool('Saved');
  expect(await screen.findByText(/2\.13 kg\/m/)).toBeOnTheScreen();
});
