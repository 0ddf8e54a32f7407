import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Choices } from '@/components/ui/choices';
import { Text } from '@/components/ui/text';

/** A few options under their label, as a field has. */
export function ChoiceField<T>(props: ComponentProps<typeof Choices<T>>): ReactNode {
  return (
    <View className="gap-1">
      <Text aria-hidden variant="label">
        {props.label}
      </Text>
      <Choices {...props} />
    </View>
  );
}
