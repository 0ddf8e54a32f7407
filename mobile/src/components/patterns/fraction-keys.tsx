import { use, type ReactNode } from 'react';
import { Platform, Pressable, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { InSheetContext } from '@/components/ui/input';
import { Text } from '@/components/ui/text';

interface KeyTarget {
  name: string;
  keys: readonly string[];
  press: (key: string) => void;
  inSheet: boolean;
}

/** The focused field, if it has keys of its own. */
export const useKeyTarget = create<{ target?: KeyTarget }>(() => ({}));

// A browser moves the focus to whatever is pressed, and the keys would go with it.
export const KEEP_FOCUS = Platform.select({ web: { onMouseDown: (event: Event): void => event.preventDefault() } });

/** The keys that a phone's number pad lacks. */
export function FractionKeys(): ReactNode {
  const target = useKeyTarget((state) => state.target);
  if (target?.inSheet !== use(InSheetContext)) return null;
  return (
    <View role="toolbar" aria-label={target.name} className="border-t border-hairline bg-sheet" {...KEEP_FOCUS}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center gap-1 p-1"
      >
        {target.keys.map((key) => (
          <Pressable
            key={key}
            role="button"
            onPress={() => target.press(key)}
            className="min-h-11 min-w-11 items-center justify-center rounded-control bg-pressed px-2 active:bg-chosen"
          >
            <Text variant="mono">{key}</Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
