import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';

interface Props {
  title: string;
  hint?: string;
  startOpen?: boolean;
  children: ReactNode;
}

/** A panel that opens when its title is pressed. */
export function Fold({ title, hint, startOpen = false, children }: Props): ReactNode {
  const [open, setOpen] = useState(startOpen);
  return (
    <Panel flush>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-11 flex-row items-center gap-2 px-3 py-2 active:bg-pressed"
      >
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {hint ? <Text variant="small">{hint}</Text> : null}
        </View>
        <Icon icon={open ? ChevronUp : ChevronDown} tone="quiet" />
      </Pressable>
      {open && <View className="gap-3 border-t border-hairline p-3">{children}</View>}
    </Panel>
  );
}
