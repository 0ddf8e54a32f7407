import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FractionKeys } from '@/components/patterns/fraction-keys';
import { Icon } from '@/components/ui/icon';
import { useTools } from '@/hooks/use-tools';
import type { Tool } from '@/lib/tools';
import { useToolLink } from './use-tool-link';

function Shortcut({ tool }: { tool: Tool }): ReactNode {
  const [current, link] = useToolLink(tool);
  return (
    <Pressable
      {...link}
      className={cx(
        'min-h-13 flex-1 items-center justify-center gap-0.5 border-t-2 active:bg-pressed',
        current ? 'border-action' : 'border-transparent',
      )}
    >
      <Icon icon={tool.icon} tone={current ? 'action' : 'quiet'} />
      {/* As in the platforms' own tab bars, these labels grow little, so that four always fit. */}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className={cx('font-sans text-[11px]', current ? 'text-action' : 'text-quiet')}
      >
        {tool.title}
      </Text>
    </Pressable>
  );
}

/** The foot of every screen: the quick bar on a phone, and the fraction keys, which ride on the keyboard. */
export function QuickBar({ hidden }: { hidden: boolean }): ReactNode {
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const { bottom } = useSafeAreaInsets();
  const shortcuts = useTools().filter((tool) => tool.inQuickBar);
  return (
    <>
      <KeyboardStickyView>
        <FractionKeys />
      </KeyboardStickyView>
      {!typing && (
        <View className="bg-panel" style={{ paddingBottom: bottom }}>
          {!hidden && (
            <View role="navigation" aria-label="Quick bar" className="flex-row border-t border-hairline">
              {shortcuts.map((tool) => (
                <Shortcut key={tool.id} tool={tool} />
              ))}
            </View>
          )}
        </View>
      )}
    </>
  );
}
