import { EntryReader, formatAmount, formatCount, formatCounted, formatPlain, formatSize, isBelow } from '../numbers';
import { SHAPES, type SectionPicture } from '../sections';
import type { Fact, Outcome, Summary, ToolModel } from '../tools';
import { densityText, knownFacts, productName } from '../tools/facts';
import { partEnvelopeMm } from './estimate';
import { batchFigures } from './figures';
import {
  blankComponentInputs,
  COMPONENT_LABELS as LABELS,
  COMPONENT_SIZE_FIELDS,
  componentInputsSchema,
  type ComponentInputs,
  type Envelope,
} from './inputs';
import { readBatch, type Batch } from './read-batch';
import { PRINTED_SLACK_MM } from './stock-sizes';

interface ComponentOutcome extends Outcome, Batch {
  /** The part's own sizes in millimetres, where they came from an image. */
  part?: Envelope;
  picture?: SectionPicture;
}

function stockWarnings({ shape, unit }: ComponentInputs, { section }: Batch, part?: Envelope): string[] {
  if (!section || !part) return [];
  return SHAPES[shape].fields.flatMap(({ name }, i) => {
    const partMm = [part.size, part.thickness][i];
    const tooSmall = partMm && isBelow(section.dims[name] + PRINTED_SLACK_MM, partMm);
    return tooSmall ? [`The stock is smaller than the part, which measures ${formatSize(partMm, unit)}.`] : [];
  });
}

function evaluate(inputs: ComponentInputs): ComponentOutcome {
  const reader = new EntryReader(inputs);
  if (inputs.measured?.known)
    reader.size('knownSize', { need: reader.isEmpty('partLength') ? LABELS.knownSize : undefined });
  const batch = readBatch(inputs, reader);
  const part = partEnvelopeMm(inputs);
  return {
    ...batch,
    part,
    picture: batch.section && { ...batch.section.picture, metal: inputs.material.family },
    problems: reader.problems,
    needed: reader.needed,
    warnings: stockWarnings(inputs, batch, part),
    figures: batchFigures(batch, inputs.unit),
  };
}

function batchFacts({ material, unit }: ComponentInputs, batch: Batch): Fact[] {
  const { partLengthMm = 0, allowanceMm = 0, quantity = 0, density = 0, rejectPct, finishedKg, cut } = batch;
  return knownFacts({
    [LABELS.partLength]: formatSize(partLengthMm, unit),
    [LABELS.allowance]: formatSize(allowanceMm, unit),
    [LABELS.quantity]: formatCount(quantity),
    Rejects: rejectPct && `${formatPlain(rejectPct)} %`,
    Material: material.name,
    [LABELS.density]: densityText(density),
    [LABELS.barLength]: cut && formatSize(cut.barLengthMm, unit),
    [LABELS.remnant]: cut && formatSize(cut.remnantMm, unit),
    [LABELS.finishedWeight]: finishedKg && `${formatPlain(finishedKg * 1000)} g`,
  });
}

function summarise(inputs: ComponentInputs, outcome: ComponentOutcome): Summary | undefined {
  const { section, quantity, totalKg, bars, barsKg = totalKg, figures, warnings, picture } = outcome;
  if (!section || !quantity || !barsKg) return undefined;
  return {
    subject: `${formatCounted(quantity, 'part')} from ${productName(section, inputs.material)}`,
    headline: `${bars ? `${formatCounted(bars, 'bar')}, ` : ''}${formatAmount(barsKg)} kg`,
    inputs: [...section.facts(), ...batchFacts(inputs, outcome)],
    results: figures,
    warnings,
    picture,
  };
}

export const componentModel: ToolModel<ComponentInputs, ComponentOutcome> = {
  type: 'component',
  formatVersion: 1,
  schema: componentInputsSchema,
  sizeFields: COMPONENT_SIZE_FIELDS,
  blank: blankComponentInputs,
  evaluate,
  summarise,
  material: ({ material }) => material,
};
