import {
  bathFieldElements,
  burnOffElements,
  chargeField,
  chargeModel,
  remainderElement,
  type ChargeInputs,
} from '@billetwise/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Columns } from '@/components/patterns/columns';
import { Fold } from '@/components/patterns/fold';
import { CurrencyField } from '@/components/quote/currency-field';
import { Text } from '@/components/ui/text';
import { EntryField } from '@/components/worksheet/entry-field';
import { useTextWidth } from '@/hooks/use-text-width';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

const KINDS = {
  bath: { elementsOf: bathFieldElements, name: 'in the bath', empty: '' },
  burnOff: { elementsOf: burnOffElements, name: 'burn-off', empty: '0' },
};
type Kind = keyof typeof KINDS;

/** "Cu 56.4, Pb 3", so that a closed fold still tells what it holds. */
function typedText(inputs: ChargeInputs, kind: Kind): string {
  const typed = KINDS[kind]
    .elementsOf(inputs)
    .map((element) => [element, inputs.rawEntries[chargeField(kind, element)]]);
  return typed.flatMap(([element, text]) => (text ? `${element} ${text}` : [])).join(', ');
}

function PercentGrid({ kind }: { kind: Kind }): ReactNode {
  const sheet = useWorksheet(chargeModel);
  const elements = useWatch(sheet, ({ inputs }) => KINDS[kind].elementsOf(inputs));
  const rest = useWatch(sheet, ({ inputs }) => kind === 'bath' && remainderElement(inputs));
  const minWidth = useTextWidth(96);
  return (
    <View className="-m-1 flex-row flex-wrap">
      {elements.map((element) => (
        <View key={element} className="w-1/3 gap-1 p-1" style={{ minWidth }}>
          {/* A field's own label is in capitals, which would turn Co into CO. */}
          <Text aria-hidden variant="small">
            {element}
          </Text>
          <EntryField
            field={chargeField(kind, element)}
            label={`${element} ${KINDS[kind].name}`}
            hideLabel
            placeholder={element === rest ? 'Rest' : KINDS[kind].empty}
          />
        </View>
      ))}
    </View>
  );
}

const BATH_GRID = <PercentGrid kind="bath" />;

export function BathFields(): ReactNode {
  const sheet = useWorksheet(chargeModel);
  const typed = useWatch(sheet, ({ inputs }) =>
    inputs.job === 'correct' && inputs.target ? typedText(inputs, 'bath') : undefined,
  );
  if (typed === undefined) return null;
  const incomplete = sheet.getState().outcome.needed.some((label) => label.endsWith(KINDS.bath.name));
  return (
    <Fold title="Bath analysis, %" hint={typed || 'As measured'} startOpen={incomplete}>
      {BATH_GRID}
    </Fold>
  );
}

const ALLOWANCES = (
  <>
    <Columns>
      <EntryField
        field="margin"
        label="Margin"
        unit="%"
        placeholder="0"
        hint="Of each range, kept clear of its limits"
      />
      <CurrencyField />
    </Columns>
    <Text variant="label">Burn-off, % of each element added</Text>
    <PercentGrid kind="burnOff" />
  </>
);

export function AllowanceFields(): ReactNode {
  const hint = useWatch(
    useWorksheet(chargeModel),
    ({ inputs }) =>
      `Margin ${inputs.rawEntries.margin?.replace('%', '') || 0} % · Burn-off ${typedText(inputs, 'burnOff') || 'none'}`,
  );
  return (
    <Fold title="Margin, burn-off and currency" hint={hint}>
      {ALLOWANCES}
    </Fold>
  );
}
