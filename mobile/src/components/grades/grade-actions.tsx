import {
  alloyChoice,
  calculatorModel,
  chooseMaterial,
  finderModel,
  withFindings,
  withTarget,
  type Alloy,
} from '@billetwise/core';
import Calculator from 'lucide-react-native/icons/calculator';
import Copy from 'lucide-react-native/icons/copy';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { Button } from '@/components/ui/button';
import { go, push } from '@/lib/navigation';
import { useDrafts } from '@/providers/drafts';
import { useGrades } from '@/providers/grades';

export function GradeActions({ alloy }: { alloy: Alloy }): ReactNode {
  const drafts = useDrafts();
  const { alloys } = useGrades();

  function calculate(): void {
    drafts.of(calculatorModel).update((inputs) => chooseMaterial(inputs, alloyChoice(alloy)));
    toast(`Material set to ${alloy.designation}`);
    go('Calculator');
  }

  function check(): void {
    drafts.of(finderModel).update((inputs) => withFindings(withTarget(inputs, alloy), alloys));
    go('GradeFinder');
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label="Use density" variant="primary" icon={Calculator} className="max-w-full grow" onPress={calculate} />
      {!!alloy.composition?.length && (
        <Button label="Check a reading" icon={FlaskConical} className="max-w-full grow" onPress={check} />
      )}
      <Button
        label={alloy.own ? 'Edit' : 'Copy to My Materials'}
        icon={alloy.own ? Pencil : Copy}
        className="max-w-full grow"
        onPress={() => push('MaterialForm', alloy.own ? { id: alloy.id } : { copyOf: alloy.id })}
      />
    </View>
  );
}
