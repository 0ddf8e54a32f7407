import dayjs from 'dayjs';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { Row } from '@/components/patterns/row';
import { SectionThumbnail } from '@/components/section/section-thumbnail';
import { SyncTag } from '@/components/sync/sync-tag';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { readSaved } from '@/lib/saved/read-saved';
import type { SavedCalculation } from '@/lib/store';
import { toolOfType } from '@/lib/tools';
import { useTools } from '@/hooks/use-tools';
import { useDrafts } from '@/providers/drafts';
import { useCalculationStore } from '@/providers/records';

interface Props {
  calculation: SavedCalculation;
  actions?: ReactNode;
}

/** A saved calculation, which opens in its tool. */
export function SavedRow({ calculation, actions }: Props): ReactNode {
  const { id, name, type, updatedAt, sync } = calculation;
  const calculations = useCalculationStore();
  const drafts = useDrafts();
  const tools = useTools();
  const tool = toolOfType(type);
  const reading = readSaved(calculation);
  const summary = reading.ok ? reading.summary : undefined;

  function open(): void {
    const refuse = (reason: string): void => void toast.error(`“${name}” cannot be opened. ${reason}`, { id: 'open' });
    if (!reading.ok) refuse(reading.reason);
    else if (tool && !tools.includes(tool)) refuse(`${tool.title} is switched off for your account.`);
    else drafts.open(reading.model, reading.inputs, calculations.open(id));
  }

  const thumbnail = (
    <View className="h-12 w-12 items-center justify-center rounded-control border border-hairline bg-panel">
      {summary?.picture ? (
        <SectionThumbnail picture={summary.picture} size={36} />
      ) : (
        <Icon icon={tool?.icon ?? FileQuestionMark} tone={tool?.group?.tone ?? 'quiet'} size={24} />
      )}
    </View>
  );

  return (
    <Row title={name} onPress={open} leading={thumbnail} actions={actions}>
      {summary && summary.subject !== name && (
        <Text variant="small" numberOfLines={2}>
          {summary.subject}
        </Text>
      )}
      {summary && (
        <Text variant="mono" tone="brass" numberOfLines={2}>
          {summary.headline}
        </Text>
      )}
      {!reading.ok && (
        <Text variant="small" tone="warning">
          {reading.reason}
        </Text>
      )}
      {/* The tag takes the date's place, so that a row keeps its height while a star syncs. */}
      <View className="min-h-[22px] flex-row flex-wrap content-center items-center gap-x-2">
        <Text variant="small" tone="ink">
          {tool?.title ?? type}
        </Text>
        {sync === 'synced' ? (
          <Text variant="small">{dayjs(updatedAt).format('D MMM YYYY')}</Text>
        ) : (
          <SyncTag sync={sync} />
        )}
      </View>
    </Row>
  );
}
