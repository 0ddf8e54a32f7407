import {
  elementName,
  limitText,
  removeElementRow,
  setEntry,
  statedLimits,
  withFindings,
  type FinderInputs,
} from '@billetwise/core';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { KeySet } from '@/components/patterns/number-field';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { EntryField } from '@/components/worksheet/entry-field';
import { useTextWidth } from '@/hooks/use-text-width';
import { useWatch } from '@/hooks/use-worksheet';
import { useFinder } from './use-finder';

const READING_KEYS: KeySet = {
  name: 'Reading keys',
  keys: ['to', '<', '>', 'ND', 'Bal.'],
  press(text, key) {
    if (key === 'to') return `${text}-`;
    return key.length === 1 ? key + text.replace(/^[<>]/, '') : key;
  },
};

/** The target's limit on the element, or with no target its name. */
function captionOf({ target }: FinderInputs, element: string): string | undefined {
  if (!target) return elementName(element);
  const limits = statedLimits(target).filter(({ kind, elements }) => kind !== 'sum' && elements[0] === element);
  return limits.map(limitText).join(' ');
}

export const ElementRow = memo(function ElementRow({
  element,
  added,
}: {
  element: string;
  added?: boolean;
}): ReactNode {
  const { sheet, alloys, edit } = useFinder();
  const caption = useWatch(sheet, ({ inputs }) => captionOf(inputs, element));
  return (
    <View className="flex-row flex-wrap items-start gap-x-2">
      <View
        className="min-h-11.5 max-w-[45%] flex-row flex-wrap content-center items-baseline"
        style={{ width: useTextWidth(116) }}
      >
        <Text aria-hidden variant="heading" style={{ width: useTextWidth(34) }}>
          {element}
        </Text>
        <Text variant="small">{caption}</Text>
      </View>
      <EntryField<FinderInputs>
        hideLabel
        field={element}
        label={element}
        unit="%"
        keySet={READING_KEYS}
        className="flex-1"
        write={(inputs, field, text) => withFindings(setEntry(inputs, field, text), alloys)}
      />
      {added && (
        <IconButton
          label={`Remove ${element}`}
          icon={X}
          tone="quiet"
          className="-mx-2"
          onPress={() => edit((inputs) => removeElementRow(inputs, element))}
        />
      )}
    </View>
  );
});
