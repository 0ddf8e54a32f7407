import { chargeField, chargeModel, percentsText, removeMetal, type ChargeMetal } from '@billetwise/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Columns } from '@/components/patterns/columns';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { EntryField } from '@/components/worksheet/entry-field';
import { useTextWidth } from '@/hooks/use-text-width';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

interface Props {
  metal: ChargeMetal;
  hasLeast: boolean;
}

function Bounds({ metal: { id }, hasLeast }: Props): ReactNode {
  const [leastField, mostField] = [chargeField('least', id), chargeField('most', id)];
  const [least, most, problem] = useWatch(
    useWorksheet(chargeModel),
    ({ inputs: { rawEntries }, outcome: { problems } }) => [
      rawEntries[leastField],
      rawEntries[mostField],
      problems[leastField] ?? problems[mostField],
    ],
  );
  const bounds = [hasLeast && least && `Least ${least}`, most && `Most ${most}`].filter(Boolean).join(' · ');
  return (
    <Text variant="small" tone={problem ? 'error' : 'quiet'}>
      {problem ? 'Check its weights' : bounds || 'Any weight'}
    </Text>
  );
}

/** A metal and its price. It opens to its least and most, and to what it is taken to hold. */
export const MetalRow = memo(function MetalRow({ metal, hasLeast }: Props): ReactNode {
  const sheet = useWorksheet(chargeModel);
  const [open, setOpen] = useState(false);
  const width = useTextWidth(128);
  const { id, name, percents } = metal;
  return (
    <View className="gap-2 border-b border-hairline px-3 py-2">
      <View className="flex-row flex-wrap items-start gap-x-2">
        <Pressable
          role="button"
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={{ flexBasis: width }}
          className="-ml-1 min-h-11.5 grow-[99] flex-row items-center gap-1 rounded-control active:bg-pressed"
        >
          <Icon icon={open ? ChevronDown : ChevronRight} tone="quiet" size={18} />
          <View className="flex-1">
            <Text variant="strong">{name}</Text>
            <Bounds metal={metal} hasLeast={hasLeast} />
          </View>
        </Pressable>
        <View className="max-w-full grow" style={{ width }}>
          <EntryField
            field={chargeField('price', id)}
            label={`Price of ${name}`}
            hideLabel
            placeholder="Price"
            unit="/kg"
          />
        </View>
      </View>
      {open && (
        <>
          <Columns>
            {hasLeast && (
              <EntryField
                field={chargeField('least', id)}
                label="Least"
                aria-label={`Least of ${name}`}
                unit="kg"
                placeholder="0"
              />
            )}
            <EntryField
              field={chargeField('most', id)}
              label="Most"
              aria-label={`Most of ${name}`}
              unit="kg"
              placeholder="Any"
            />
          </Columns>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text
              variant="small"
              className="grow"
              style={{ flexBasis: width }}
            >{`Taken as ${percentsText(percents)} %`}</Text>
            <Button
              label="Remove"
              aria-label={`Remove ${name}`}
              variant="ghost"
              icon={Trash}
              onPress={() => sheet.update((inputs) => removeMetal(inputs, id))}
            />
          </View>
        </>
      )}
    </View>
  );
});
