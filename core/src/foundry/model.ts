import { formatAmount, formatCount, formatPlain, formatSize, sizeText, type Unit } from '../numbers';
import { figureText, type Fact, type Summary, type SummaryTable, type ToolModel } from '../tools';
import { densityText, knownFacts } from '../tools/facts';
import { evaluateFoundry, type FoundryOutcome } from './evaluate';
import { blankFoundry, foundryInputsSchema, type FoundryInputs } from './inputs';
import { LOSS_STEPS, type MetalBalance } from './losses';
import type { FoundrySetup } from './read-setup';

/** "Ø150 × 1300 mm". */
export function cylinderText(
  diameterMm: number | undefined,
  lengthMm: number | undefined,
  unit: Unit,
): string | undefined {
  return diameterMm && lengthMm ? `Ø${sizeText(diameterMm, unit)} × ${formatSize(lengthMm, unit)}` : undefined;
}

function lossFacts({ losses, lossParts }: FoundrySetup): Fact[] {
  if (!losses) return [];
  return LOSS_STEPS.map(({ id, label, parts }) => {
    const isSplit = parts.some((part) => part.id in lossParts);
    const split = isSplit ? `${parts.map((part) => formatPlain(lossParts[part.id] ?? 0)).join(' + ')} = ` : '';
    return { label, text: `${split}${formatPlain(losses[id])} %` };
  });
}

export function setupFacts({ unit }: FoundryInputs, { setup }: FoundryOutcome): Fact[] {
  const { capacityKg, moulds, mouldDiaMm, mouldLenMm } = setup;
  const furnace = knownFacts({
    Capacity: capacityKg && `${formatAmount(capacityKg)} kg`,
    'Moulds per heat': moulds && formatCount(moulds),
    Mould: cylinderText(mouldDiaMm, mouldLenMm, unit),
  });
  return [...furnace, ...lossFacts(setup)];
}

function lossTable({ steps }: MetalBalance): SummaryTable {
  return {
    title: 'Losses per heat',
    columns: ['Step', 'Kind', 'Loss, kg', 'Left, kg'],
    rows: steps.map(({ step, isScrap, lostKg, afterKg }) => [
      step.label,
      isScrap ? 'Scrap' : 'True loss',
      formatAmount(lostKg),
      formatAmount(afterKg),
    ]),
  };
}

function summarise(inputs: FoundryInputs, outcome: FoundryOutcome): Summary | undefined {
  const { setup, chargeKg, balance, figures, warnings } = outcome;
  if (figures.length === 0) return undefined;
  const alloy = knownFacts({
    Alloy: inputs.material.name,
    Density: setup.density && densityText(setup.density),
  });
  return {
    subject: `${chargeKg ? `${formatAmount(chargeKg)} kg heat` : 'Heat'}, ${inputs.material.name}`,
    headline: `${figureText(figures[0])}${setup.losses ? ' yield' : ''}`,
    inputs: [...alloy, ...setupFacts(inputs, outcome)],
    results: figures.filter((figure) => !LOSS_STEPS.some(({ id }) => figure.id === `${id}Kg`)),
    tables: balance && [lossTable(balance)],
    warnings,
  };
}

export const foundryModel: ToolModel<FoundryInputs, FoundryOutcome> = {
  type: 'foundry',
  formatVersion: 1,
  schema: foundryInputsSchema,
  sizeFields: ['mouldDiameter', 'mouldLength'],
  blank: blankFoundry,
  evaluate: evaluateFoundry,
  summarise,
  derived: (_, { setup }) => ({ ...setup }),
  material: ({ material }) => material,
};
