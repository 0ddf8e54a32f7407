import { addElementRow, USUAL_ELEMENTS, withPastedReading } from '@billetwise/core';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AddElement } from '@/components/grades/add-element';
import { Sheet } from '@/components/patterns/sheet';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { useWatch } from '@/hooks/use-worksheet';
import { ElementRow } from './element-row';
import { PasteForm } from './paste-form';
import { useFinder } from './use-finder';

export function ReadingPanel(): ReactNode {
  const { sheet, edit } = useFinder();
  const added = useWatch(sheet, ({ inputs }) => inputs.addedElements);
  const [pasting, setPasting] = useState(false);
  const paste = (
    <Button
      label="Paste"
      variant="ghost"
      icon={ClipboardPaste}
      className="-my-1.5 -mr-2"
      onPress={() => setPasting(true)}
    />
  );
  return (
    <Panel title="Measured, %" action={paste}>
      <View className="gap-1.5">
        {USUAL_ELEMENTS.map((element) => (
          <ElementRow key={element} element={element} />
        ))}
        {added.map((element) => (
          <ElementRow added key={element} element={element} />
        ))}
      </View>
      <Text variant="small">
        {'A value, a range such as 57-59, <0.005, ND or Bal. Leave blank what was not measured.'}
      </Text>
      <AddElement
        listed={[...USUAL_ELEMENTS, ...added]}
        onAdd={(element) => edit((inputs) => addElementRow(inputs, element))}
      />
      <Sheet open={pasting} title="Paste a reading" onClose={() => setPasting(false)}>
        <PasteForm
          onUse={(reading) => {
            setPasting(false);
            edit((inputs) => withPastedReading(inputs, reading));
          }}
        />
      </Sheet>
    </Panel>
  );
}
