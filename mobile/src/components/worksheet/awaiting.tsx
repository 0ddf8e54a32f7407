import { whatIsMissing } from '@billetwise/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { useAwaitedField } from './field-index';

const FRAME = 'min-h-16.5 justify-center gap-1 px-4 py-2';

/** Takes the readout's place, to say what the result waits for. Where that is a field, a tap goes to it. */
export function Awaiting({ reason }: { reason?: string }): ReactNode {
  const missing = useWatch(useWorksheet(), ({ outcome }) => whatIsMissing(outcome));
  const field = useAwaitedField();
  const caption = <Text variant="label">No result yet</Text>;
  if (reason || !field) {
    return (
      <View className={FRAME}>
        {caption}
        <Text numberOfLines={2}>{reason ?? missing}</Text>
      </View>
    );
  }
  const tone = field.refused ? 'error' : 'action';
  return (
    <Pressable role="button" onPress={() => field.input.current?.focus()} className={`${FRAME} active:bg-pressed`}>
      {caption}
      <View className="flex-row items-center gap-1">
        <Text tone={tone} numberOfLines={2} className="shrink">
          {field.refused ? `To correct: ${field.label}` : missing}
        </Text>
        <Icon icon={ChevronRight} tone={tone} size={16} />
      </View>
    </Pressable>
  );
}
