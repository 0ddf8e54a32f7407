import type { Alloy } from '@billetwise/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking, Pressable } from 'react-native';
import { toast } from 'sonner-native';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';

const WEB_ADDRESS = /^https?:\/\/(www\.)?/;

function Source({ source }: { source: string }): ReactNode {
  if (!WEB_ADDRESS.test(source)) return <Text className="border-b border-hairline p-3">{source}</Text>;
  return (
    <Pressable
      role="link"
      onPress={() => void Linking.openURL(source).catch(() => toast.error('No app on this phone opens web pages.'))}
      className="min-h-11 flex-row items-center gap-3 border-b border-hairline px-3 active:bg-pressed"
    >
      <Text tone="action" numberOfLines={1} className="flex-1">
        {source.replace(WEB_ADDRESS, '')}
      </Text>
      <Icon icon={ExternalLink} tone="quiet" size={16} />
    </Pressable>
  );
}

export function SourcesPanel({ alloy: { sources = [], unconfirmed = [] } }: { alloy: Alloy }): ReactNode {
  return (
    <Panel flush title="Sources">
      {(sources.length > 0 ? sources : ['no source']).map((source, index) => (
        <Source key={index} source={source} />
      ))}
      <Text variant="small" className="p-3">
        {unconfirmed.length > 0 ? 'No source backs a figure that is marked as not confirmed. ' : ''}
        Where a contract names a standard, that standard’s own text decides.
      </Text>
    </Panel>
  );
}
