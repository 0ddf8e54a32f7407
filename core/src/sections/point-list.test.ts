import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculate, calculatorWith } from '../../test/calculate';
import { rectangleRing } from '../geometry';
import { switchUnit } from '../numbers';
import { pointListText, setContours, setPointList } from './custom-entries';
import { parsePointList } from './point-list';
import { readSection } from './read-section';

const pasted = (points) => calculate({ points }, { shape: 'custom' });
const TRIANGLE = [
  { x: 0, y: 0 },
  { x: 40.5, y: 0 },
  { x: -10, y: 20.25 },
];

test.each([
  ['commas', '0, 0\n40.5, 0\n-10, 20.25'],
  ['bare commas', '0,0\n40.5,0\n-10,20.25'],
  ['spaces', '  0   0\n40.5 0\n−10 20.25 '],
  ['tabs, from a spreadsheet', 'X\tY\r\n0\t0\r\n40.5\t0\r\n-10\t20.25\r\n\t\r\n'],
  ['semicolons and decimal commas', '0;0\n40,5;0\n-10;20,25'],
  ['spaces and decimal commas', '0 0\n40,5 0\n-10 20,25'],
  ['quoted decimal commas', '"x","y"\n"0","0"\n"40,5","0"\n"-10","20,25"'],
  ['brackets', '(0, 0),\n(40.5, 0),\n[-10, 20.25]'],
  ['a title, empty rows and a closing point', '\ufeffDie 12 rev B\n\n0, 0\n\n40.5, 0\n-10, 20.25\n0, 0\n'],
  [
    'columns in another order',
    'Survey of 8 Jan, 2027\nPoint,Y (mm),X (mm),Note\n1,0,0,heel\n2,0,40.5,\n3,20.25,-10,top tip',
  ],
  ['numbered rows', '1 0 0\n2 40.5 0\n3 -10 20.25'],
  ['a z of 0', '0,0,0\n40.5,0,0\n-10,20.25,0'],
  ['units and fractions', '0 mm, 0 mm\n40 1/2, 0\n-10mm, 20-1/4'],
  ['exponents and a ruled line', 'x | y\n--- | ---\n6.12E-17 | 0\n4.05E+01 | -1.8E-16\n-10 | 20.25'],
  ['a CNC program', 'G0 X0 Y0\nG1 X40.5 Y0\nx-10y20.25'],
  [
    'a CAD listing',
    'at point  X=  0.00  Y=  0.00  Z= 0.00\nat point  X= 40.50  Y=  0.00  Z= 0.00\nat point  X=-10.00  Y= 20.25  Z= 0.00',
  ],
])('a list with %s gives the same outline', (_, text) => {
  const { problems, picture } = pasted(text);
  expect(problems).toEqual({});
  expect(picture.contours).toEqual({ outline: TRIANGLE, holes: [] });
});

const OUTER = '0,0\n20,0\n20,20\n0,20';
const INNER = '5,5\n15,5\n15,15\n5,15';

test.each([
  ['the word', `Outline:\n${OUTER}\nHOLE 1:\n${INNER}`],
  ['an empty line', `${OUTER}\n\n${INNER}`],
  ['a closing point', `${OUTER}\n0,0\n${INNER}\n5,5`],
  ['a column of its own', `loop,x,y\n${OUTER.replace(/^/gm, '1,')}\n${INNER.replace(/^/gm, '2,')}`],
])('a hole starts after %s', (_, text) => {
  expect(pasted(text).section.areaMm2).toBe(300);
});

test.each([
  ['O, 0\n10, 0\n10, 10\n0, 10', /^Invalid size: this is not a number \(“O” on line 1\)/],
  ['#DIV/0!\t0\n10\t0\n10\t10\n0\t10', /line 1/],
  ['Start 0, 0\n10, 0\n10, 10\n0, 10', /line 1/],
  ['0, 0\n10\n0, 10', /line 2 needs an x and a y/],
  ['0,0\n10,5,0,5\n0,10', /line 2 has 4 values/],
  ['0; 0\n1,250; 0\n0; 10', /could be 1.25 or 1250.*line 2/],
  ['x (inch), y (inch)\n0, 0\n1, 0\n0, 1', /line 1 says inch/],
  [`${OUTER}\nhole\nx,y\n${INNER}`, /“x” on line 6/],
  ['A section for die twelve', /no line holds a point/],
  [`${OUTER}\n\n5,15\n15,15\n15,5\n5,5`, /line 6 could start a hole/],
  ['0,0\n10,10\n10,0\n0,10', /^Invalid outline: the outline crosses itself at \(5, 5\)$/],
  ['0,0\n10,10', /needs at least 3 points$/],
])('%j is refused with its cause', (text, message) => {
  const { problems, figures } = pasted(text);
  expect(problems.points).toMatch(message);
  expect(figures).toEqual([]);
});

test('2,000 points pass, with or without a closing point, and more do not', () => {
  const zigzag = (count) =>
    ['0, -5', ...Array.from({ length: count - 2 }, (_, i) => `${i}, ${i % 2}`), `${count}, -5`].join('\n');
  expect(pasted(`${zigzag(2000)}\n0, -5`).problems).toEqual({});
  expect(pasted(zigzag(2001)).problems.points).toMatch(/the limit is 2000/);
  expect(pasted(zigzag(200_000)).problems.points).toMatch(/the limit is 2000/);
});

test('switching the unit converts the list, and switching back restores its text', () => {
  const typed = setPointList(calculatorWith({}, { shape: 'custom', unit: 'inch' }), '0 0\n1 0\n0 1/2');
  const inMm = switchUnit(typed, 'mm', []);
  expect(pointListText(inMm)).toBe('0, 0\n25.4, 0\n0, 12.7');
  expect(readSection(inMm).areaMm2).toBe(readSection(typed).areaMm2);
  expect(pointListText(switchUnit(inMm, 'inch', []))).toBe('0 0\n1 0\n0 1/2');
});

test('a drawn outline replaces the typed list, and its own list reads back the same', () => {
  const contours = { outline: rectangleRing(20, 10.5), holes: [rectangleRing(4, 5)] };
  const drawn = setContours(calculatorWith({ points: OUTER }), contours);
  expect(parsePointList(pointListText(drawn), 'mm')).toEqual(contours);
});

test('no text makes the list reader throw', () => {
  const piece = fc.constantFrom(...'0123456789,.;-/ \t\n\n"()xyX=|', 'hole', 'mm', '½');
  const text = fc.oneof(fc.string({ unit: piece, maxLength: 80, size: 'max' }), fc.string({ unit: 'binary' }));
  const answers = (points) => {
    const { section, problems, needed } = pasted(points);
    return Boolean(section || problems.points || needed.includes('Points'));
  };
  fc.assert(fc.property(text, answers), { seed: 4, numRuns: 2000 });
});
