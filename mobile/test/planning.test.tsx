import { screen, waitFor } from '@testing-library/react-native';
import { openTool, press, startApp, type } from './support/app';

async function fill(entries: Record<string, string>) {
  for (const [label, text] of Object.entries(entries)) await type(label, text);
}

const shows = (id: string, text: string) =>
  waitFor(() => expect(screen.getAllByTestId(`figure-${id}`)[0]).toHaveTextContent(text));

test('an order is planned and quoted, and the solver finds its charge', async () => {
  await startApp('Foundry');
  await fill({
    Capacity: '1000',
    'Burning and slag': '5',
    'Top and saw cutting': '5',
    'Discard and skin': '5',
    'Draw loss': '5',
  });
  await shows('yieldPct', '81.45');
  await press('Scrap: Top and saw cutting', 'checkbox');
  await shows('netLossKg', '97.50');

  await openTool('Calculator');
  await type('Diameter', '50');
  await press('Plan order');
  await fill({ 'Order weight': '1000', Yield: '80', 'Billet weight': '100' });
  await shows('billets', '13');
  await shows('heats', '2');

  await press('Make a quote');
  await type('Metal price', '600');
  await shows('pricePerKg', '750.00');

  await openTool('Charge Mix');
  await press(/^Target grade/);
  await type(/^Search/, 'CW614N');
  await press(/^CW614N/);
  await fill({ 'Heat weight': '1000', 'Price of Copper': '800', 'Price of Lead': '190', 'Price of Zinc': '260' });
  await shows('kg:Cu', '572.00');
});
