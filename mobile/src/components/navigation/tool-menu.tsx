import { cx } from 'class-variance-authority';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '@/components/ui/brand-mark';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTools } from '@/hooks/use-tools';
import { APP_NAME } from '@/lib/brand';
import { TOOL_GROUPS, type Tool } from '@/lib/tools';
import { useUser } from '@/providers/session';
import { useToolLink } from './use-tool-link';

function MenuEntry({ tool }: { tool: Tool }): ReactNode {
  const [current, link] = useToolLink(tool);
  return (
    <Pressable
      {...link}
      className={cx(
        'min-h-11 flex-row items-center gap-3 rounded-control px-3 active:bg-pressed',
        current && 'bg-chosen',
      )}
    >
      <Icon icon={tool.icon} tone={current ? 'action' : 'quiet'} />
      <Text variant={current ? 'strong' : 'body'} tone={current ? 'action' : 'ink'} className="shrink">
        {tool.title}
      </Text>
    </Pressable>
  );
}

/** What the drawer holds. */
export function ToolMenu(): ReactNode {
  const tools = useTools();
  const { phone } = useUser();
  const entriesOf = (group?: Tool['group']): ReactNode =>
    tools.filter((tool) => tool.group === group).map((tool) => <MenuEntry key={tool.id} tool={tool} />);
  return (
    <View
      role="navigation"
      aria-label="Menu"
      className="flex-1 bg-page"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
    >
      <View className="min-h-14 flex-row items-center gap-3 border-b border-hairline px-4">
        <BrandMark size={32} />
        <Text variant="title">{APP_NAME}</Text>
      </View>
      <ScrollView contentContainerClassName="p-2">
        {entriesOf()}
        {TOOL_GROUPS.map((group) => (
          <View key={group.title}>
            <Text variant="label" className="px-3 pb-1 pt-2.5">
              {group.title}
            </Text>
            {entriesOf(group)}
          </View>
        ))}
      </ScrollView>
      <View className="flex-row items-center gap-3 border-t border-hairline px-5 py-2">
        <Icon icon={UserRound} tone="quiet" />
        <View className="flex-1">
          <Text variant="label">Signed in</Text>
          <Text variant="mono">{formatIncompletePhoneNumber(phone)}</Text>
        </View>
      </View>
    </View>
  );
}
