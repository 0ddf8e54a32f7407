import {
  checkGrade,
  elementName,
  isBroken,
  limitText,
  liveTarget,
  removeElementRow,
  setEntry,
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

/** The symbol, with the target's limit on it or, with no target, its name. */
function ElementLabel({ element }: { element: string }): ReactNode {
  const { sheet, alloys } = useFinder();
  const pinned = useWatch(sheet, ({ inputs }) => inputs.target);
  const target = liveTarget(pinned, alloys);
  const [caption, broken] = useWatch(sheet, ({ outcome }) => {
    if (!target) return [elementName(element), false] as const;
    const { limits } = checkGrade(outcome.reading ?? new Map(), target);
    const own = limits.filter(
      ({ limit: { kind, elements } }) => kind !== 'sum' && kind !== 'others' && elements[0] === element,
    );
    const miss = own.find(isBroken);
    return [
      own.map(({ limit }) => limitText(limit)).join(' ') + (miss ? `\ntoo ${miss.under ? 'low' : 'high'}` : ''),
      !!miss,
    ] as const;
  });
  return (
    <View
      className="min-h-11.5 max-w-[45%] flex-row flex-wrap content-center items-center"
      style={{ width: useTextWidth(116) }}
    >
      <Text aria-hidden variant="heading" tone={broken ? 'error' : 'ink'} style={{ width: useTextWidth(34) }}>
        {element}
      </Text>
      <Text variant="small" tone={broken ? 'error' : 'quiet'} className="shrink">
        {caption}
      </Text>
    </View>
  );
}

export const ElementRow = memo(function ElementRow({
  element,
  added,
}: {
  element: string;
  added?: boolean;
}): ReactNode {
  const { alloys, edit } = useFinder();
  return (
    <View className="flex-row items-start gap-2">
      <ElementLabel element={element} />
      <EntryField<FinderInputs>
        hideLabel
        field={element}
        label={element}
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
