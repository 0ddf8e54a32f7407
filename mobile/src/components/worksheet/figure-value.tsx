import type { Figure, Outcome } from '@billetwise/core';
import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import type { Tone } from '@/lib/theme';

export function figureOf({ figures }: Outcome, id: string | undefined): Figure | undefined {
  return figures.find((figure) => figure.id === id);
}

/** One part of one figure, so that a keystroke redraws the digits and nothing around them. */
export function useFigurePart(id: string, part: 'label' | 'text' | 'unit' | 'hint'): string | undefined {
  return useWatch(useWorksheet(), ({ outcome }) => figureOf(outcome, id)?.[part]);
}

/** Those of the ids that have a result now. */
export function useShownIds(ids: readonly string[]): string[] {
  return useWatch(useWorksheet(), ({ outcome }) => ids.filter((id) => figureOf(outcome, id)));
}

/** The most characters that fit half a small phone at the headline size. */
const LONGEST_HEADLINE = 7;

interface Props {
  id: string;
  variant: 'figure' | 'monoLarge' | 'mono';
  tone?: Tone;
}

function Digits({ id, variant, tone }: Props): ReactNode {
  const text = useFigurePart(id, 'text') ?? '';
  const fitting = variant === 'figure' && text.length > LONGEST_HEADLINE ? 'monoLarge' : variant;
  return (
    <Text testID={`figure-${id}`} variant={fitting} tone={tone} className="shrink">
      {text}
    </Text>
  );
}

export function FigureValue({ className, ...props }: Props & { className?: string }): ReactNode {
  const unit = useFigurePart(props.id, 'unit');
  return (
    <View className={cx('shrink flex-row flex-wrap items-baseline', className)}>
      <Digits {...props} />
      {unit ? <Text variant="small">{` ${unit}`}</Text> : null}
    </View>
  );
}

export function FigureHint({ id }: { id: string }): ReactNode {
  const hint = useFigurePart(id, 'hint');
  return hint ? <Text variant="small">{hint}</Text> : null;
}
