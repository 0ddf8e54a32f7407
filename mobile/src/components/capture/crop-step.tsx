import { turnCrop, type Crop } from '@billetwise/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Columns } from '@/components/patterns/columns';
import { Notice } from '@/components/patterns/notice';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { Photo } from '@/lib/images/photo';
import { CropCanvas } from './crop-canvas';

interface Props {
  photo: Photo;
  firstCrop: Crop;
  hint: string;
  problem?: string;
  onRead: (crop: Crop) => void;
  onCancel: () => void;
}

export function CropStep({ photo, firstCrop, hint, problem, onRead, onCancel }: Props): ReactNode {
  const [crop, setCrop] = useState(firstCrop);
  return (
    <>
      <CropCanvas photo={photo} crop={crop} onChange={setCrop} />
      <View className="border-t border-hairline bg-panel px-4 py-3">
        <View className="w-full max-w-[560px] gap-3 self-center">
          {problem ? (
            <Notice tone="error" text={problem} />
          ) : (
            <Text variant="small" className="text-center">
              {hint}
            </Text>
          )}
          <Columns least={72}>
            <Button label="Cancel" onPress={onCancel} />
            <Button label="Rotate" icon={RotateCw} onPress={() => setCrop(turnCrop)} />
            <Button label="Read" variant="primary" onPress={() => onRead(crop)} />
          </Columns>
        </View>
      </View>
    </>
  );
}
