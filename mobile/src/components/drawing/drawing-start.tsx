import { blankSectionEntries, drawingModel, drawingToType, drawSection, readSection } from '@billetwise/core';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PhotoButtons } from '@/components/capture/photo-buttons';
import { PhotoTips } from '@/components/capture/photo-tips';
import { ScrollBody } from '@/components/patterns/scroll-body';
import { DrawingView } from '@/components/section/drawing-view';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { useWorksheet } from '@/hooks/use-worksheet';
import { colors } from '@/lib/theme';

const FRAME = { width: 216, height: 164 };
const VIEWFINDER = 'M1 21V1H21M195 1H215V21M215 143V163H195M21 163H1V143';
const TIPS = [
  'One section, with its dimensions in the frame',
  'The sheet flat, and the phone square above it',
  'Even light, with no shadow across the lines',
];

function Example(): ReactNode {
  const rawEntries = { width: '60', height: '45', flangeThickness: '10', webThickness: '12' };
  const tee = readSection({ ...blankSectionEntries('mm'), shape: 'T', rawEntries });
  return (
    <View aria-hidden className="my-2 items-center justify-center self-center">
      <Svg {...FRAME}>
        <Path d={VIEWFINDER} fill="none" stroke={colors.action} strokeWidth={2} />
      </Svg>
      <View className="absolute">
        {tee && <DrawingView drawing={drawSection(tee.picture, FRAME)} metal={colors.brass} />}
      </View>
    </View>
  );
}

export function DrawingStart(): ReactNode {
  const sheet = useWorksheet(drawingModel);
  return (
    <ScrollBody>
      <Panel className="w-full max-w-[480px] self-center">
        <Example />
        <Text variant="heading" role="heading" aria-level={2} className="text-center">
          From a drawing to its weight
        </Text>
        <PhotoTips tips={TIPS} />
        <PhotoButtons primary />
      </Panel>
      <Button
        label="Enter sizes manually"
        variant="ghost"
        icon={Keyboard}
        className="self-center"
        onPress={() => sheet.update((inputs) => drawingToType(inputs, undefined))}
      />
    </ScrollBody>
  );
}
