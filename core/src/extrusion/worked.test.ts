import { expect, test } from 'vitest';
import { calculate } from '../../test/calculate';
import { SHAPES } from '../sections';

/** Does the sum on a line of working, as its reader would. */
function onPocketCalculator(line, roundsUp) {
  const sum = line
    .replace(/^= | (mm²|g\/cm³|kg\/m|kg\/ft|kg|mm|m)(?![a-z])|, rounded up/g, '')
    .replace(/\(([^()]*), rounded down\)/, 'Math.floor($1)')
    .replace(
      /√3|[×÷−π²½%,]/g,
      (sign) =>
        ({
          '×': '*',
          '÷': '/',
          '−': '-',
          π: 'Math.PI',
          '√3': 'Math.sqrt(3)',
          '²': '**2',
          '½': '0.5',
          '%': '/100',
          ',': '',
        })[sign],
    );
  const value = new Function(`return ${sum}`)();
  return roundsUp ? Math.ceil(value) : value;
}

test.each(Object.keys(SHAPES))('the working of every result for a %s comes to that result', (shape) => {
  const sizes = {
    diameter: '1',
    acrossFlats: '1',
    side: '1',
    width: '2',
    height: '1-1/2',
    legA: '2',
    legB: '1',
    thickness: '1/4',
  };
  const details = {
    flangeThickness: '1/4',
    webThickness: '1/8',
    rootRadius: '0.2',
    toeRadius: '0.1',
    bulbDiameter: '1/2',
    knuckleDiameter: '1/2',
  };
  const press = {
    billetDiameter: '8',
    billetLength: '20',
    cavities: '2',
    discard: '7.5',
    barLength: '120',
    pieces: '75',
  };
  const points = '0,0\n2,0\n0,1\nhole\n.1,.1\n.4,.1\n.1,.4';
  const { figures } = calculate(
    { ...sizes, ...details, ...press, wall: '1/16', points },
    { shape, unit: 'inch', hollow: true, bore: 'same' },
  );
  expect(figures).toHaveLength(20);
  for (const { id, value, text, working } of figures) {
    const [, numbers, answer] = working();
    expect(onPocketCalculator(numbers, id === 'billetsForLot') / value, numbers).toBeCloseTo(1, 5);
    expect(answer).toContain(text);
  }
});
