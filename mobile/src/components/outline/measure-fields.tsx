import {
  formatPlain,
  fromMm,
  parseSize,
  roundTo,
  sameContours,
  UNIT_MARK,
  type OutlineMeasure,
  type Tracing,
  type Unit,
} from '@billetwise/core';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Columns } from '@/components/patterns/columns';
import { NumberField, SIGNED_KEYS } from '@/components/patterns/number-field';
import { useIndexedField } from '@/components/worksheet/field-index';
import { useWorksheet } from '@/hooks/use-worksheet';
import type { OutlineEditing } from './use-outline-editing';

const SHOWN_DECIMALS: Record<Unit, number> = { mm: 2, inch: 4 };

/** Every key is applied to the outline as it was before the first, so the "4" on the way to "40" leaves no trace. */
interface Typing {
  text: string;
  /** The text is no size, so the outline does not stand for it. */
  unsettled: boolean;
  problem?: string;
  before: Tracing;
  apply: OutlineMeasure['apply'];
  after: Tracing;
}

interface Props {
  editing: OutlineEditing;
  unit: Unit;
}

function MeasureField({ measure, editing, unit }: Props & { measure: OutlineMeasure }): ReactNode {
  const { tracing } = editing;
  const [typed, setTyped] = useState<Typing>();
  const typing = typed && sameContours(typed.after, tracing) ? typed : undefined;
  const { label, valueMm, signed } = measure;
  const { unsettled, problem } = typing ?? {};
  const sheet = useWorksheet();
  useLayoutEffect(() => (unsettled ? sheet.withhold(label, problem) : undefined), [sheet, unsettled, label, problem]);
  const input = useIndexedField(label, tracing.unscaled && !typing ? 'One known size' : label);

  function type(text: string): void {
    const { before, apply } = typing ?? { before: tracing, apply: measure.apply };
    const parsed = parseSize(text, unit, { signed });
    const after = parsed.status === 'ok' ? apply(parsed.value) : before;
    const refusal = parsed.status === 'invalid' ? parsed.message : undefined;
    setTyped({ text, unsettled: parsed.status !== 'ok', problem: refusal, before, apply, after });
    editing.type(after, !!typing);
  }

  return (
    <NumberField
      ref={input}
      label={label}
      unit={UNIT_MARK[unit]}
      fractions={unit === 'inch'}
      keySet={signed ? SIGNED_KEYS[unit] : undefined}
      selectTextOnFocus={valueMm !== undefined}
      value={
        typing?.text ?? (valueMm === undefined ? '' : formatPlain(roundTo(fromMm(valueMm, unit), SHOWN_DECIMALS[unit])))
      }
      error={problem}
      onChangeText={type}
      onBlur={() => problem || setTyped(undefined)}
    />
  );
}

export function MeasureFields({ measures, ...props }: Props & { measures: OutlineMeasure[] }): ReactNode {
  if (measures.length === 0) return null;
  return (
    <Columns>
      {measures.map((measure) => (
        <MeasureField key={measure.label + props.unit} measure={measure} {...props} />
      ))}
    </Columns>
  );
}
