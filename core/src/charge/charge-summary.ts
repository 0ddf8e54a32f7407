import { formatContent, limitText } from '../grades';
import { formatAmount, formatPlain } from '../numbers';
import { currencyOf, formatMoney } from '../quote/money';
import { figureText, type Fact, type Summary, type SummaryTable } from '../tools';
import type { ChargeOutcome, ChargePlan } from './evaluate';
import type { ChargeInputs } from './inputs';
import { percentsText, type Blend } from './melt';

function batchFacts({ bath, heatKg }: Blend): Fact[] {
  if (!bath) return [{ label: 'Heat weight', text: `${formatAmount(heatKg)} kg` }];
  return [
    { label: 'Bath weight', text: `${formatAmount(bath.kg)} kg` },
    { label: 'Bath, %', text: percentsText(bath.percents) },
    ...(bath.capacityKg ? [{ label: 'Furnace capacity', text: `${formatAmount(bath.capacityKg)} kg` }] : []),
  ];
}

function metalsTable({ request: { blend, priced }, lines }: ChargePlan, currency: string): SummaryTable {
  return {
    title: blend.bath ? 'Additions' : 'Charge',
    columns: ['Metal', 'kg', ...(priced ? [`${currency || 'Price'}/kg`, 'Cost'] : [])],
    rows: lines.map(({ figure, pricePerKg }) => [
      figure.label,
      figure.text,
      ...(priced ? [formatPlain(pricePerKg), formatMoney(figure.value * pricePerKg, currency)] : []),
    ]),
  };
}

function compositionTable({ check }: ChargePlan): SummaryTable {
  return {
    title: 'Predicted composition',
    columns: ['Element', 'Limit', '%'],
    rows: check.limits.flatMap(({ limit, found }) =>
      found?.max ? [[limit.label, limitText(limit), formatContent(found.max)]] : [],
    ),
  };
}

export function summariseCharge(inputs: ChargeInputs, { plan, figures, warnings }: ChargeOutcome): Summary | undefined {
  if (!plan) return undefined;
  const { target, blend, marginPct } = plan.request;
  const burnOff = percentsText(blend.burnOffPct);
  const batch = `${formatAmount(blend.bath ? blend.bath.kg : blend.heatKg)} kg`;
  const pourOff = figures.find(({ id }) => id === 'pourOffKg');
  const action = pourOff ? `Pour off ${figureText(pourOff)}, add ` : 'Add ';
  return {
    subject: blend.bath ? `Correct ${batch} to ${target.designation}` : `${batch} heat of ${target.designation}`,
    headline: (blend.bath ? action : '') + figureText(figures[0]),
    inputs: [
      { label: 'Target grade', text: target.designation },
      ...batchFacts(blend),
      { label: 'Margin', text: `${formatPlain(marginPct)} % of each range` },
      ...(burnOff ? [{ label: 'Burn-off, %', text: burnOff }] : []),
    ],
    results: figures.filter((figure) => !plan.lines.some((line) => line.figure === figure)),
    tables: [metalsTable(plan, currencyOf(inputs)), compositionTable(plan)].filter(({ rows }) => rows.length > 0),
    warnings,
  };
}
