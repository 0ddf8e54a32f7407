import type { Alloy } from '@billetwise/core';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CompositionPanel } from '@/components/grades/composition-panel';
import { EquivalentsPanel } from '@/components/grades/equivalents-panel';
import { GradeActions } from '@/components/grades/grade-actions';
import { PropertiesPanel } from '@/components/grades/properties-panel';
import { SourcesPanel } from '@/components/grades/sources-panel';
import { Notice } from '@/components/patterns/notice';
import { Page } from '@/components/patterns/page';
import { Placeholder } from '@/components/patterns/placeholder';
import { Button } from '@/components/ui/button';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { ToolBody } from '@/components/worksheet/tool-body';
import { goBack, push, type ScreenProps } from '@/lib/navigation';
import { useGrades } from '@/providers/grades';

function Identity({ alloy: { own, standard, name, aliases, family, group, form, note } }: { alloy: Alloy }): ReactNode {
  const kind = group ?? family;
  return (
    <View className="gap-2">
      {name ? <Text variant="title">{name}</Text> : null}
      <View className="flex-row flex-wrap gap-2">
        {own && <Tag label="My material" tone="action" />}
        {standard && <Tag label={standard} tone="action" />}
        {kind ? <Tag label={kind} tone={family} /> : null}
        {form && <Tag label={form} />}
      </View>
      {aliases?.length ? <Text tone="quiet">{`Also called ${aliases.join(', ')}`}</Text> : null}
      {note ? <Text>{note}</Text> : null}
    </View>
  );
}

export default function GradeDetailScreen({ route: { params } }: ScreenProps<'GradeDetail'>): ReactNode {
  const alloy = useGrades().alloys.find(({ id }) => id === params.id);
  if (!alloy) {
    return (
      <Page title="Grade">
        <Placeholder icon={SearchX} title="It is no longer in the library" text="Saved work keeps its own copy.">
          <Button label="Go back" onPress={goBack} />
        </Placeholder>
      </Page>
    );
  }
  const compare = <Button label="Compare" variant="ghost" onPress={() => push('GradeCompare', { ids: [alloy.id] })} />;
  return (
    <Page title={alloy.designation} actions={compare}>
      <ToolBody
        inputs={
          <>
            <Identity alloy={alloy} />
            {alloy.caution ? <Notice tone="warning" text={alloy.caution} /> : null}
            <CompositionPanel alloy={alloy} />
            <GradeActions alloy={alloy} />
          </>
        }
        results={
          <>
            <PropertiesPanel alloy={alloy} />
            <EquivalentsPanel alloy={alloy} />
            {(!alloy.own || alloy.sources) && <SourcesPanel alloy={alloy} />}
          </>
        }
      />
    </Page>
  );
}
