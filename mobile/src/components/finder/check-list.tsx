import { checkNotes, VERDICT_WORDS, type Alloy, type GradeCheck, type GradeVerdict } from '@billetwise/core';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { alloyCaption } from '@/components/grades/alloy-row';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { CheckLines, linesOf, type Lines } from './check-lines';
import { MeltAction } from './melt-action';
import { VERDICT_LOOK } from './verdict-look';

const FIRST_SHOWN = 6;
const SHOWN_PER_STEP = 30;

interface RowProps extends Lines {
  alloy: Alloy;
  verdict: GradeVerdict;
  onOpen: (alloy: Alloy) => void;
}

const CheckTitle = memo(function CheckTitle({ alloy, verdict }: Pick<RowProps, 'alloy' | 'verdict'>): ReactNode {
  const look = VERDICT_LOOK[verdict];
  return (
    <>
      <View className="absolute left-3 top-2.5">
        <Icon {...look} />
      </View>
      <Text variant="small" numberOfLines={2}>
        <Text variant="strong">{alloy.designation}</Text>
        {`  ${alloyCaption(alloy)}`}
      </Text>
      {verdict !== 'failed' && <Text tone={look.tone}>{VERDICT_WORDS[verdict]}</Text>}
    </>
  );
});

const CheckRow = memo(function CheckRow({ alloy, verdict, onOpen, ...lines }: RowProps): ReactNode {
  return (
    <View role="listitem" className="border-b border-hairline">
      <Pressable role="button" onPress={() => onOpen(alloy)} className="gap-0.5 py-2.5 pl-10 pr-3 active:bg-pressed">
        <CheckTitle alloy={alloy} verdict={verdict} />
        <CheckLines {...lines} />
      </Pressable>
      {verdict === 'failed' && <MeltAction alloy={alloy} className="pl-7" />}
    </View>
  );
});

const MoreButton = memo(Button);

interface Props extends Pick<RowProps, 'onOpen'> {
  title: string;
  checks: readonly GradeCheck[];
  whenEmpty: string;
}

export function CheckList({ title, checks, whenEmpty, onOpen }: Props): ReactNode {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const showMore = useCallback(() => setShown((count) => count + SHOWN_PER_STEP), []);
  return (
    <Panel flush title={title} action={<Text variant="mono">{checks.length}</Text>}>
      <View role="list" aria-label={title}>
        {/* Keyed by place, as rewording a row costs far less than building one when the order changes. */}
        {checks.slice(0, shown).map((check, place) => (
          <CheckRow
            key={place}
            alloy={check.alloy}
            verdict={check.verdict}
            onOpen={onOpen}
            {...linesOf(checkNotes(check))}
          />
        ))}
      </View>
      {checks.length === 0 && (
        <Text tone="quiet" className="p-3">
          {whenEmpty}
        </Text>
      )}
      {checks.length > shown && (
        <MoreButton
          label="Show more"
          aria-label={`Show more ${title.toLowerCase()}`}
          variant="ghost"
          onPress={showMore}
        />
      )}
    </Panel>
  );
}
