import { formatPlain, isUnconfirmed, type Alloy } from '@billetwise/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/patterns/row';
import { Text } from '@/components/ui/text';

export function alloyKey({ id, own }: Alloy): string {
  return own ? `own ${id}` : id;
}

/** "EN · CuZn39Pb3". */
export function alloyCaption({ own, standard, name }: Alloy): string {
  return [own ? 'My material' : standard, name].filter(Boolean).join(' · ');
}

const SWATCHES = {
  brass: <View className="h-8 w-1 rounded-full bg-brass" />,
  copper: <View className="h-8 w-1 rounded-full bg-copper" />,
  other: <View className="h-8 w-1 rounded-full bg-edge" />,
};

interface Props {
  alloy: Alloy;
  onPress: (alloy: Alloy) => void;
  /** In place of its caption. */
  detail?: string;
  chosen?: boolean;
  showDensity?: boolean;
  actions?: ReactNode;
  children?: ReactNode;
}

export const AlloyRow = memo(function AlloyRow({ alloy, onPress, showDensity, ...row }: Props): ReactNode {
  return (
    <Row
      title={alloy.designation}
      detail={alloyCaption(alloy)}
      onPress={() => onPress(alloy)}
      leading={SWATCHES[alloy.family ?? 'other']}
      trailing={
        showDensity && (
          <View className="max-w-[40%] items-end">
            <Text variant="monoSmall" className="text-right">{`${formatPlain(alloy.density)} g/cm³`}</Text>
            {isUnconfirmed(alloy, 'density') && (
              <Text variant="small" className="text-right">
                not confirmed
              </Text>
            )}
          </View>
        )
      }
      {...row}
    />
  );
});
