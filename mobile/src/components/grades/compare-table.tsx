import { compareAlloys, isUnconfirmed, type Alloy, type ComparedRow } from '@billetwise/core';
import { cx } from 'class-variance-authority';
import EqualNot from 'lucide-react-native/icons/equal-not';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Notice } from '@/components/patterns/notice';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTextWidth } from '@/hooks/use-text-width';
import { useWide } from '@/hooks/use-wide';
import { alloyKey } from './alloy-row';

/** With large text the label moves above the cells, in every line alike. */
function Line({ label, marked, children }: { label?: ReactNode; marked?: boolean; children: ReactNode }): ReactNode {
  return (
    <View className={cx('flex-row flex-wrap border-b border-hairline px-4 py-2', marked && 'bg-panel')}>
      <View style={{ width: useTextWidth(useWide() ? 180 : 76) }}>{label}</View>
      <View className="shrink grow flex-row gap-2" style={{ flexBasis: useTextWidth(200) }}>
        {children}
      </View>
    </View>
  );
}

function ValueLine({ row: { label, cells, differs }, isLimit }: { row: ComparedRow; isLimit?: boolean }): ReactNode {
  const marked = isLimit && differs;
  const roomy = useWide() || (isLimit && cells.length < 3);
  const name = (
    <View className="flex-row items-center gap-1">
      <Text variant={isLimit ? 'strong' : 'small'} className="shrink">
        {label.replace(' temperature', '')}
      </Text>
      {marked && (
        <View accessible role="img" aria-label={`${label} differs`}>
          <Icon icon={EqualNot} tone="warning" size={14} />
        </View>
      )}
    </View>
  );
  return (
    <Line label={name} marked={marked}>
      {cells.map(({ text, remark, unlikeFirst }, index) => (
        <View key={index} className={cx('flex-1', isLimit && 'justify-center')}>
          <Text variant={roomy ? 'mono' : 'monoSmall'} tone={isLimit && unlikeFirst ? 'warning' : 'ink'}>
            {text}
          </Text>
          {remark ? <Text variant="small">{remark}</Text> : null}
        </View>
      ))}
    </Line>
  );
}

function Heading({ text }: { text: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="label" className="border-b border-hairline px-4 pb-2 pt-4">
      {text}
    </Text>
  );
}

export function CompareTable({ alloys, onRemove }: { alloys: Alloy[]; onRemove: (alloy: Alloy) => void }): ReactNode {
  const { limits, properties } = compareAlloys(alloys);
  const differing = limits.filter(({ differs }) => differs).length;
  const roomy = useWide() || alloys.length < 3;
  return (
    <View className="w-full max-w-[900px] flex-1 self-center">
      <Line>
        {alloys.map((alloy) => (
          <Pressable
            key={alloyKey(alloy)}
            role="button"
            aria-label={`${alloy.designation} ${alloy.own ? 'Mine' : alloy.standard}: remove`}
            onPress={() => onRemove(alloy)}
            className="min-h-11 flex-1 justify-center rounded-control active:bg-pressed"
          >
            <Text variant={roomy ? 'strong' : 'monoSmall'} tone={alloy.family} numberOfLines={2}>
              {alloy.designation}
            </Text>
            <View className="flex-row items-center gap-1">
              <Text variant="small">{alloy.own ? 'Mine' : alloy.standard}</Text>
              <Icon icon={X} tone="quiet" size={14} />
            </View>
          </Pressable>
        ))}
      </Line>
      <ScrollView tabIndex={0}>
        <Heading text={alloys.length > 1 ? `Limits, %: ${differing} of ${limits.length} differ` : 'Limits, %'} />
        {limits.map((row) => (
          <ValueLine isLimit key={row.label} row={row} />
        ))}
        {alloys.map((alloy) => {
          const doubts = [isUnconfirmed(alloy, 'composition') && 'Composition not confirmed.', alloy.caution].filter(
            Boolean,
          );
          return (
            doubts.length > 0 && (
              <View key={alloyKey(alloy)} className="px-4 pt-3">
                <Notice tone="warning" text={`${alloy.designation}: ${doubts.join(' ')}`} />
              </View>
            )
          );
        })}
        <Heading text="Properties" />
        {properties.map((row) => (
          <ValueLine key={row.label} row={row} />
        ))}
      </ScrollView>
    </View>
  );
}
