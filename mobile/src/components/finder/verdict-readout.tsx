import { VERDICT_WORDS, type FinderInputs, type FinderOutcome, type GradeVerdict } from '@billetwise/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWatch } from '@/hooks/use-worksheet';
import { useFinder } from './use-finder';
import { VERDICT_LOOK } from './verdict-look';

interface Headline {
  verdict: GradeVerdict;
  title: string;
  words?: string;
}

function readoutOf(
  { findings, target }: FinderInputs,
  { reading, problems }: FinderOutcome,
): Headline & { reason: string } {
  const [refused] = Object.keys(problems);
  if (refused)
    return { verdict: 'unchecked', title: 'No verdict', reason: problems.total ?? `Correct the value of ${refused}.` };
  if (!reading) return { verdict: 'unchecked', title: 'No reading yet', reason: 'Type or paste what was measured.' };
  if (!findings) return { verdict: 'unchecked', title: 'No verdict', reason: 'Waiting for the grade table.' };
  const [first] = findings.lines;
  if (!first) return { verdict: 'unchecked', title: 'No limit checked', reason: 'Add Cu and the alloying elements.' };
  if (!target && findings.metCount === 0) {
    return { verdict: 'failed', title: 'No grade met', reason: `Nearest is ${first.designation}: ${first.reason}` };
  }
  const among = !target && findings.metCount > 1 ? `Best of ${findings.metCount} grades met · ` : '';
  return {
    verdict: first.verdict,
    title: first.designation,
    words: VERDICT_WORDS[first.verdict],
    reason: among + first.reason,
  };
}

const Title = memo(function Title({ verdict, title, words }: Headline): ReactNode {
  const look = VERDICT_LOOK[verdict];
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Icon {...look} size={22} />
      <Text variant="title" tone={look.tone} numberOfLines={1} className="shrink">
        {title}
      </Text>
      <Text variant="strong" tone={look.tone} className="shrink">
        {words}
      </Text>
    </View>
  );
});

/** The target's verdict, or else the best grade met. */
export function VerdictReadout(): ReactNode {
  const { reason, ...headline } = useWatch(useFinder().sheet, ({ inputs, outcome }) => readoutOf(inputs, outcome));
  return (
    <View role="status" aria-label="Verdict" aria-live="polite" className="min-h-21 justify-center gap-0.5 px-4 py-2">
      <Title {...headline} />
      <Text numberOfLines={2}>{reason}</Text>
    </View>
  );
}
