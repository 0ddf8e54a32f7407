import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readPaste } from './read-paste';

const understood = (text: string) =>
  readPaste(text).readings.map(({ rows }) => rows.map((row) => `${row.element} ${row.text}`).join(', '));

describe('one reading, however it is laid out', () => {
  test.each([
    'Cu 58.2, Pb 2.9',
    'Cu 58.2,Pb 2.9.',
    'cu 58.2 PB 2.9',
    'Cu: 58,2; Pb = 2,9',
    'Cu 58,2, Pb 2,9',
    'Cu 58,2,Pb 2,9',
    'Cu:58.2 Pb:2.9',
    'Cu58.2 Pb2.9',
    'Cu=58.2/Pb=2.9',
    'Cu 58.2\nFe\nPb 2.9',
    'Fe,\nCu,58.2\nPb,2.9',
    'Furnace, B\nCu, 58.2\nPb, 2.9',
    'Fe+Sn 0.6, Cu 58.2, Pb 2.9',
    'Cu 58.2\nImpurities (ppm): Pb 29000',
    'Cu Pb\n% ppm\n1 58.2 29000',
    'Sample Cu Pb\n% ppm\nB 58.2 29000',
    'Sr,Heat,Cu,Pb\n1,2231,58.2,2.9',
    'Cu-58.2, Pb - 2.9',
    'Cu 58.2 % Pb 2.9%',
    '58.2% Cu, 2.9% Pb',
    'Brass with 58.2 Cu 2.9 Pb',
    'Copper 58.2 and lead 2.9',
    'Heat 2231, furnace B 12: Cu 58.2, Pb 2.9',
    'Cu 58.2 ± 0.1 Pb 2.9 +/- 0.05',
    'Cu 58.2 Pb 2.9 Fe + Sn 0.6',
    'Cu ५८.२, Pb ２.９',
    'Cu 58.2\nPb 2.9',
    'Cu 58. 2, Pb 2..9',
    'Cu => 58.2\nPb -> 2.9',
    'Cu ..... 58.2\nPb → 2.9',
    'Cu 58.2%Pb 2.9%',
    'Heat 12 (Cu 58.2, Pb 2.9)',
    '{"Cu": 58.2, "Pb": 2.9}',
    'Heat No H 12\nBatch No. B 4\nCu 58.2\nPb 2.9',
    '*Cu* ~58.2\n**Pb**: **2.9**',
    'Cu Pb\n!58.2 2.9↑',
    'Cu Kα\tPb Lα\n58.2 L\t2.9H',
    'Cu\nPb\n58.2\n2.9',
    '1 Copper (as Cu) % 58.2\n2 Lead (as Pb), % by mass 2.9',
    'El % +/- Spec (C385)\nCu 58.2 0.3 [55-59]\nPb 2.9 0.1 [2.5-3.5]',
    'Cu\n58.2\nPb\n2.9',
    'CuZn39Pb3 to EN 12164\nAs per IS 319\nPB1\nC360\n\nCu 58.2\r\nPb 2.9\r\nTotal 61.1',
    'Cu,58.2\nPb,2.9',
    '"Cu","58,2"\n"Pb","2,9"',
    'Element;Value\nCu;58,2\nPb;2,9',
    'Copper (Cu) % 58.2\nLead (Pb) % 2.9',
    'El % +/-\nCu 58.2 0.3\nPb 2.9 0.1',
    'Element\tResult\tError\nCu\t58.2\t0.3\nPb\t2.9\t0.1',
    'Element,Value,Error\n,[ppm],[ppm]\nCu,582000,300\nPb,29000,100',
    'Error,Value,Element\n0.3,58.2,Cu\n0.1,2.9,Pb',
    'No,Element,Unit,Result\n1,Cu,%,58.2\n2,Pb,ppm,29000',
    'Cu 58.2\nTraces in ppm\nPb 29000',
    'Cu Pb\n58.2 2.9',
    'Cu Pb\n58,2 2,9 PASS',
    'Cu % Pb %\n58.2 2.9',
    '%Cu %Pb\n58.2 2.9',
    'Heat No Cu Pb\nH12 58.2 2.9',
    'Cu Cu Error Pb Pb Error\n58.2 0.3 2.9 0.1',
    'Cu\tPb\n58,2\t2,9',
    'Cu\tPb\nMean\t58.2\t2.9\nSD\t0.1\t0.02',
    'Cu, Pb\n58,2, 2,9',
    'Cu, Pb\n58.2,2.9',
    'Cu,Pb\n"58,2","2,9"',
    'Cu,Pb,\n5.82E+01,2.9e0,\n,,',
    'CU;PB\n%;ppm\n58,2;29000',
    'Cu (wt%),Pb [ppm]\n58.2,29000',
    'Cu, Zn report\n\nSample\tCu\tPb\tFe\nS1\t58.2\t2.9\t-',
    '```\n| Cu | Pb |\n|---|---|\n| 58.2 | 2.9 |\n```',
  ])('%j', (text) => {
    expect(understood(text)).toEqual(['Cu 58.2, Pb 2.9']);
    expect(readPaste(text).readings[0].problem).toBeUndefined();
  });
});

describe('analysers and certificates', () => {
  test('a handheld XRF export with error columns', () => {
    const text = [
      'Index,Reading No,Time,Type,Duration,Units,Sigma Value,HEAT,Bal,Bal Error,Pb,Pb Error,Zn,Zn Error,Cu,Cu Error,Bk1',
      '1,41,2024-01-15 10:02,Alloy,10.5,%,2,H-77,0,0,<LOD,0.02,40.9,0.2,58.8,0.3,12',
      '2,42,2024-01-15 10:04,Alloy,10.1,%,2,H-78,0,0,2.9,0.08,38.7,0.2,58.2,0.3,14',
    ].join('\n');
    expect(understood(text)).toEqual(['Pb <LOD, Zn 40.9, Cu 58.8', 'Pb 2.9, Zn 38.7, Cu 58.2']);
    expect(readPaste(text).readings[1]).toMatchObject({ label: '42 H-78', heat: 'H-78' });
  });

  test('a Vanta export in ppm, with a byte-order mark and five columns an element', () => {
    const columns = (symbol: string) =>
      ['Compound', 'Compound Level', 'Compound Error', 'Concentration', 'Error1s'].map((name) => `${symbol} ${name}`);
    const header = ['Instrument Serial Num', 'Reading #', ' Units', ...['Mg', 'Cu', 'Pb'].flatMap(columns)];
    const text = `\ufeffsep=,\r\n${header}\r\n841524,3,PPM,,,,<LOD,3100,,,,582000,900,,,,120,9\r\n`;
    expect(understood(text)).toEqual(['Mg <LOD, Cu 58.2, Pb 0.012']);
  });

  test('rows with a label that has no heading', () => {
    const text = 'Cu Sn Zn (by diff.) P\n1 84.10 ... 3.45 <0.002\nMM 84.08 7.27 3.47 0.090\nsM 0.06 0.07 0.06 0.003';
    expect(understood(text)).toEqual(['Cu 84.10, Zn 3.45, P <0.002', 'Cu 84.08, Sn 7.27, Zn 3.47, P 0.090']);
    expect(readPaste(text).readings.map(({ label }) => label)).toEqual(['1', 'MM']);
    expect(readPaste(text).skipped).toEqual(['“sM 0.06 0.07 0.06 0.003”']);
  });

  test('blocks that continue one reading, with footnote digits', () => {
    const text =
      'Element Sn Pb\nValue 1 4.50 7.53\nUncertainty 2 0.06 0.12\nElement Cu\nValue1 78.86\nUncertainty2 0.1';
    expect(understood(text)).toEqual(['Sn 4.50, Pb 7.53, Cu 78.86']);
  });

  test.each([
    ['El\t%\t±2σ\nCu\t58.2\t0.3\nPb\tND\t0.02', 'Cu 58.2, Pb ND'],
    ['Cu\tPb\n58.2\t< LOD : 0.02', 'Cu 58.2, Pb 0'],
    ['Cu - 58.2, Pb - ND, Zn:- Balance, Fe-B.D.L.', 'Cu 58.2, Pb ND, Zn Bal., Fe B.D.L.'],
    ['SN,Cu,Sn\n12,58.2,0.2', 'Cu 58.2, Sn 0.2'],
    ['Sample,Pb\nA,3.5', 'Pb 3.5'],
  ])('%j', (text, reading) => expect(understood(text)).toEqual([reading]));

  test('a specification and a result with only spaces between them', () => {
    const text = 'Element Specified Result\nCu 57-59 58.2\nFe 0.3 max 0.45\nZn Remainder Remainder';
    expect(understood(text)).toEqual(['Cu 57-59, Fe <0.3, Zn Bal.', 'Cu 58.2, Fe 0.45, Zn Bal.']);
  });

  test('a bracketed value is taken only with its unit', () => {
    const text = 'Cu 0.048 ± 0.003 Mn 1.57 ± 0.02\nAs (40) B (<4) Fe (61.3%)';
    expect(understood(text)).toEqual(['Cu 0.048, Mn 1.57, Fe 61.3']);
    expect(readPaste(text).readings[0].skipped[0]).toBe('As: “(40)” is only indicative, and could be ppm or %');
  });

  test.each([
    'Cu | Pb | Al | Zn\n57-59 | 2,5-3,5 | 0,05(max) | rem.',
    'Cu 57 to 59, Pb 2.5~3.5, Al max 0.05, Zn Balance',
    'Cu 57-59, Pb 2.5-3.5, Al<0.05, rest zinc',
    'Cu 57 – 59\nPb min 2.5 max 3.5\nAl ≤ 0.05\nZn Rest',
    'Cu 57-59% Pb 2.5-3.5% Al 0.05% max Zn (rem)',
    'Element\tMin\tMax\nCu\t57\t59\nPb\t2.5\t3.5\nAl\t\t0.05\nZn\tRem\t',
  ])('limits as mills print them: %j', (text) => {
    expect(understood(text)).toEqual(['Cu 57-59, Pb 2.5-3.5, Al <0.05, Zn Bal.']);
  });
});

describe('several readings are all offered', () => {
  test.each([
    'Cu 58.2, Pb 2.9\nCu 57.4, Pb 3.1',
    'Cu 58.2\nPb 2.9\n\nCu 57.4\nPb 3.1',
    'Cu 58.2 57.4\nPb 2.9 3.1',
    'Element,H1,H2\nCu,58.2,57.4\nPb,2.9,3.1',
    'Cu Pb\n58.2 2.9\nCu Pb\n57.4 3.1',
  ])('%j', (text) => expect(understood(text)).toEqual(['Cu 58.2, Pb 2.9', 'Cu 57.4, Pb 3.1']));
});

describe('nothing is guessed', () => {
  test.each([
    'Sample,Cu,Pb\nH1,58,2,2,9',
    'Cu Zn Pb\n58.2 2.9',
    'Cu\nZn\nPb\n58.2\n2.9',
    'Cu Zn Pb\nMM 58.2 2.9',
    'Cu Zn Pb\n58.2 38.6 2.9 99.7',
    'Sample Cu Zn Pb\nH1 58.2 38.6 2.9 99.7',
  ])('a row that does not fit its headings: %j', (text) => {
    expect(readPaste(text).problem).toMatch(/^No reading found/);
    expect(readPaste(text).skipped[0]).toMatch(/do not line up/);
  });

  test.each(['Element Min Max Result\nCu 57 59 56.4\nPb 2.5 3.5 3.0\nFe 0.3 0.34', 'Cu 57-59 56.4, Pb 2.5-3.5 3.0'])(
    'a specification beside its result is not taken for the result: %j',
    (text) => {
      expect(understood(text)).toEqual([]);
      expect(readPaste(text).skipped.join()).toMatch(/Cu: .*several values/);
    },
  );

  test.each([
    ['Cu 58.2, Pb 2.9, Cu 57', 'Cu is given twice'],
    ['Cu 58.2\nPb 2.9\nCu 57', 'Cu is given twice'],
    ['Cu,Pb,Pb\n58.2,2.9,0.1', 'Pb is given twice'],
    ['Cu 58.2, Bp 2.9', 'Bp is not an element’s symbol'],
    ['Cu 58.2, Zn 48.2', 'The values add up to 106.4 %, more than 101'],
  ])('%j is refused', (text, problem) => expect(readPaste(text).readings[0].problem).toBe(problem));

  test.each(['#N/A', 'NaN', 'about 58', '582000', '-3', '1/12', '1,250 ppm', ''])(
    'the cell %j is skipped by name',
    (cell) => {
      const [reading] = readPaste(`Cu\tPb\n${cell}\t2.9`).readings;
      expect(reading.rows).toEqual([{ element: 'Pb', text: '2.9' }]);
      expect(reading.skipped).toEqual([expect.stringMatching(/^Cu: /)]);
    },
  );

  test('a point in ppm that could group thousands', () => {
    expect(readPaste('Units;Pb;Fe\nppm;29.000;150').readings[0].skipped[0]).toMatch(/decimals or thousands/);
    expect(understood('Units;Pb;Fe\nppm;29.000;0.150')).toEqual(['Pb 0.0029, Fe 0.000015']);
  });

  test('a unit that is no content', () => {
    expect(readPaste('Units,Cu,Pb\nmg/cm2,5,2').skipped[0]).toMatch(/“mg\/cm2”, not % or ppm/);
  });

  test('too much text', () => expect(readPaste('Cu 58\n'.repeat(40_000)).problem).toMatch(/more than 200,000/));

  test('any text gives readings or a reason', () => {
    const piece = fc.constantFrom(
      ...'Cu Pb Zn Error 58.2 2,9 1 <LOD Bal. ppm % ± - ( ) " , ; | Min Max'.split(' '),
      ' ',
      '\t',
      '\n',
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), (pieces) => {
        const { readings, problem } = readPaste(`${pieces.join('')}x`);
        expect(readings.length > 0).toBe(problem === undefined);
      }),
      { seed: 4, numRuns: 2000 },
    );
  });
});
