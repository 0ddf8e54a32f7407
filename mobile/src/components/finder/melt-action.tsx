import { finderModel, type Alloy } from '@billetwise/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CorrectMeltButton } from '@/components/charge/correct-melt-button';
import { useWorksheet } from '@/hooks/use-worksheet';

export const MeltAction = memo(function MeltAction({
  alloy,
  className,
}: {
  alloy: Alloy;
  className: string;
}): ReactNode {
  const sheet = useWorksheet(finderModel);
  return (
    <View className={className}>
      <CorrectMeltButton getMelt={() => ({ alloy, reading: sheet.getState().outcome.reading ?? new Map() })} />
    </View>
  );
});
