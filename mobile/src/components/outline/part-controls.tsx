import {
  addPointAfter,
  canDeletePoint,
  deletePoint,
  partMeasures,
  partName,
  removeHole,
  type OutlinePart,
  type Tracing,
  type Unit,
} from '@billetwise/core';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Columns } from '@/components/patterns/columns';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { MeasureFields } from './measure-fields';
import type { OutlineEditing } from './use-outline-editing';

interface Props {
  editing: OutlineEditing;
  part: OutlinePart;
  unit: Unit;
}

/** The sizes of the selected point, edge or hole, and what can be done to it. */
export function PartControls({ editing, part, unit }: Props): ReactNode {
  const { tracing } = editing;
  function edit(edited: Tracing, thenSelect?: OutlinePart): void {
    editing.change(edited);
    editing.select(thenSelect);
  }
  return (
    <View className="gap-3 border-b border-hairline pb-3">
      <Text variant="strong" tone="copper" role="status">
        {partName(part)}
      </Text>
      <MeasureFields key={partName(part)} measures={partMeasures(tracing, part)} editing={editing} unit={unit} />
      <Columns>
        {part.kind !== 'hole' && (
          <Button
            label="Add point"
            icon={Plus}
            onPress={() => edit(addPointAfter(tracing, part), { ...part, kind: 'point', index: part.index + 1 })}
          />
        )}
        {canDeletePoint(tracing, part) && (
          <Button label="Delete point" icon={Trash2} onPress={() => edit(deletePoint(tracing, part))} />
        )}
        {part.ring > 0 && (
          <Button label="Remove hole" icon={Trash2} onPress={() => edit(removeHole(tracing, part.ring))} />
        )}
      </Columns>
    </View>
  );
}
