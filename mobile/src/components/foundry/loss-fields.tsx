import { foundryModel, LOSS_STEPS, setLossEntry, type LossStep } from '@billetwise/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Columns } from '@/components/patterns/columns';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { EntryField } from '@/components/worksheet/entry-field';
import { useTextWidth } from '@/hooks/use-text-width';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

const PERCENT = { unit: '%', placeholder: '0', write: setLossEntry };

function StepFields({ step: { id, label, parts } }: { step: LossStep }): ReactNode {
  const sheet = useWorksheet(foundryModel);
  const isScrap = useWatch(sheet, ({ inputs }) => inputs.recoverable[id]);
  const [split, setSplit] = useState(() => parts.some((part) => sheet.getState().inputs.rawEntries[part.id]));
  const [fieldWidth, controlsWidth] = [useTextWidth(104), useTextWidth(168)];
  const markScrap = (checked: boolean): void =>
    sheet.update((inputs) => ({ ...inputs, recoverable: { ...inputs.recoverable, [id]: checked } }));

  return (
    <View className="gap-1">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-start gap-x-3">
        <View className="grow" style={{ flexBasis: fieldWidth }}>
          <EntryField field={id} label={label} hideLabel {...PERCENT} />
        </View>
        <View className="max-w-full flex-row flex-wrap justify-between" style={{ width: controlsWidth }}>
          <Checkbox label="Scrap" name={`Scrap: ${label}`} checked={isScrap} onChange={markScrap} />
          {parts.length > 0 && (
            <Button
              label="Split"
              aria-label={`Split: ${label}`}
              aria-expanded={split}
              variant="ghost"
              icon={split ? ChevronUp : ChevronDown}
              onPress={() => setSplit(!split)}
            />
          )}
        </View>
      </View>
      {split && (
        <View className="ml-1 mt-1 border-l-2 border-hairline pl-3">
          <Columns least={104}>
            {parts.map((part) => (
              <EntryField key={part.id} field={part.id} label={part.label} {...PERCENT} />
            ))}
          </Columns>
        </View>
      )}
    </View>
  );
}

export function LossFields(): ReactNode {
  return (
    <Panel title="Losses" action={<Text variant="small">Each from what is left</Text>}>
      {LOSS_STEPS.map((step) => (
        <StepFields key={step.id} step={step} />
      ))}
    </Panel>
  );
}
