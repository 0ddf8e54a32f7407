import { alloyProperties, type Alloy } from '@billetwise/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Columns } from '@/components/patterns/columns';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';

export function PropertiesPanel({ alloy }: { alloy: Alloy }): ReactNode {
  return (
    <Panel title="Properties">
      <Columns least={140}>
        {alloyProperties(alloy).map(({ label, text, given, unconfirmed }) => (
          <View key={label} className="gap-0.5">
            <Text variant="small">{label}</Text>
            <Text variant={given ? 'mono' : 'body'} tone={given ? 'ink' : 'quiet'}>
              {text}
            </Text>
            {unconfirmed && (
              <Text variant="small" tone="warning">
                not confirmed
              </Text>
            )}
          </View>
        ))}
      </Columns>
    </Panel>
  );
}
