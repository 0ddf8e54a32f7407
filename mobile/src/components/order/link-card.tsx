import type { Entries, ToolLink, ToolModel } from '@billetwise/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/patterns/notice';
import { Row } from '@/components/patterns/row';
import { SectionThumbnail } from '@/components/section/section-thumbnail';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { toolOfType } from '@/lib/tools';
import { useCalculations } from '@/providers/records';
import { linkToSaved } from './links';

interface Props<I extends Entries> {
  model: ToolModel<I>;
  link: ToolLink<I>;
  onOpen: () => void;
  onRenew: (link: ToolLink<I>) => void;
}

/** A linked calculation in brief, with an offer of its newer values once the saved one has changed. */
export function LinkCard<I extends Entries>({ model, link, onOpen, onRenew }: Props<I>): ReactNode {
  const outcome = model.evaluate(link.inputs);
  const summary = model.summarise(link.inputs, outcome);
  const [problem] = Object.values(outcome.problems);
  const [lacking] = outcome.needed;
  // A quote has no use for the billet that an order plan waits for.
  const awaited = useWatch(useWorksheet(), (holder) =>
    holder.outcome.needed.some((label) => label.startsWith(`${lacking} in`)),
  );
  const fault = problem ?? (lacking && (awaited || !summary) ? `Open it to enter ${lacking}` : undefined);
  const source = useCalculations().find(({ id }) => id === link.saved?.id);
  const latest = source && linkToSaved(model, source);
  const name = source?.name ?? link.saved?.name;
  const icon = toolOfType(model.type)?.icon;

  return (
    <View className="-mb-px">
      <Row
        title={summary?.subject ?? 'Not filled in yet'}
        detail={[summary?.headline, name !== summary?.subject && name].filter(Boolean).join(' · ')}
        leading={
          <View className="w-9 items-center">
            {summary?.picture ? (
              <SectionThumbnail picture={summary.picture} size={36} />
            ) : (
              icon && <Icon icon={icon} tone="copper" size={26} />
            )}
          </View>
        }
        trailing={<Icon icon={ChevronRight} tone="quiet" />}
        onPress={onOpen}
      >
        {fault ? (
          <Text variant="small" tone={problem ? 'error' : 'quiet'}>
            {fault}
          </Text>
        ) : null}
      </Row>
      {latest && latest.saved?.fingerprint !== link.saved?.fingerprint && (
        <View className="p-3">
          <Notice text={`“${name}” has changed since it was linked.`}>
            <Button label="Use the newer values" onPress={() => onRenew(latest)} />
          </Notice>
        </View>
      )}
    </View>
  );
}
