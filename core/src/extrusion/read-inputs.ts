import { formatSize, isBelow, parseCount, parseDensity, parseLoss, type EntryReader, type Unit } from '../numbers';
import { readSection, type Section } from '../sections';
import { CALCULATOR_LABELS as LABELS, MOST_CAVITIES, type CalculatorInputs } from './inputs';

/** The typed values. Each is absent while its field is empty or refused. */
export interface CalculatorValues {
  section?: Section;
  /** In g/cm³. */
  density?: number;
  billetDiameterMm?: number;
  billetLengthMm?: number;
  cavities?: number;
  discardPercent?: number;
  containerDiameterMm?: number;
  barLengthMm?: number;
  pieces?: number;
}

function readContainer(reader: EntryReader, billetDiameterMm: number | undefined, unit: Unit): number | undefined {
  const diameterMm = reader.size('containerDiameter');
  if (diameterMm === undefined || billetDiameterMm === undefined || !isBelow(diameterMm, billetDiameterMm))
    return diameterMm;
  const billet = formatSize(billetDiameterMm, unit);
  return reader.refuse('containerDiameter', `Invalid size: it must be at least the billet diameter (${billet})`);
}

export function readValues(inputs: CalculatorInputs, reader: EntryReader): CalculatorValues {
  const section = readSection(inputs, reader);
  const density = reader.number('density', parseDensity, { need: LABELS.density });
  const billetDiameterMm = reader.size('billetDiameter', { need: LABELS.billetDiameter });
  return {
    section,
    density,
    billetDiameterMm,
    billetLengthMm: reader.size('billetLength', { need: LABELS.billetLength }),
    cavities: reader.number('cavities', (text) => parseCount(text, MOST_CAVITIES), { need: LABELS.cavities }),
    discardPercent: reader.number('discard', parseLoss, { otherwise: 0 }),
    containerDiameterMm: readContainer(reader, billetDiameterMm, inputs.unit),
    barLengthMm: reader.size('barLength', { need: reader.isEmpty('pieces') ? undefined : LABELS.barLength }),
    pieces: reader.number('pieces', parseCount),
  };
}
