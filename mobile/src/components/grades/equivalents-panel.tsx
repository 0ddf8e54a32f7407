import { findEquivalent, isUnconfirmed, type Alloy } from '@billetwise/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { push } from '@/lib/navigation';
import { useGrades } from '@/providers/grades';
import { AlloyRow } from './alloy-row';
import { UnconfirmedTag } from './unconfirmed-tag';

export function EquivalentsPanel({ alloy }: { alloy: Alloy }): ReactNode {
  const { grades } = useGrades();
  if (!alloy.equivalents?.length) return null;
  return (
    <Panel flush title="Nearest equivalents" action={isUnconfirmed(alloy, 'equivalents') && <UnconfirmedTag />}>
      {alloy.equivalents.map((named, index) => {
        const other = findEquivalent(grades, named);
        return other ? (
          <AlloyRow
            key={index}
            alloy={other}
            onPress={({ id }) => push('GradeDetail', { id })}
            actions={
              <Button
                label="Compare"
                aria-label={`Compare with ${other.designation}`}
                variant="ghost"
                onPress={() => push('GradeCompare', { ids: [alloy.id, other.id] })}
              />
            }
          />
        ) : (
          <View key={index} className="gap-0.5 border-b border-hairline py-2 pl-8 pr-4">
            <Text tone="quiet">{named.designation}</Text>
            <Text variant="small">{`${named.standard} · not in the library`}</Text>
          </View>
        );
      })}
      <Text variant="small" className="p-3">
        Nearest is not identical. Compare the limits before you substitute one for another.
      </Text>
    </Panel>
  );
}
