import { formatContentRange, isBroken, limitText, type LimitCheck } from '@billetwise/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { RangeBar } from './range-bar';

function LimitLine({ check }: { check: LimitCheck }): ReactNode {
  const { limit, found, under } = check;
  const broken = isBroken(check);
  const range = limitText({ ...limit, kind: 'element' });
  const origin = limit.kind === 'remainder' ? ' (remainder)' : limit.implied ? ' (the app’s limit)' : '';
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="strong">{limit.label}</Text>
        <Text variant="monoSmall" tone="quiet" className="shrink grow">
          {range + origin}
        </Text>
        {found ? (
          <Text variant="mono" tone={broken ? 'error' : 'ink'}>
            {formatContentRange(found.min, found.max) + (broken ? (under ? ' low' : ' high') : '')}
          </Text>
        ) : (
          <Text variant="small">not measured</Text>
        )}
      </View>
      <RangeBar limit={limit} found={found} tone={broken ? 'error' : 'met'} />
    </View>
  );
}

/** One limit, and where a measured or predicted content lies against it. Most checks come out the same after a keystroke. */
export const LimitRow = memo(LimitLine, (before, after) => JSON.stringify(before) === JSON.stringify(after));
