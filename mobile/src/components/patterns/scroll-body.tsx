import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room under the field being typed for its message and the fraction keys. */
const KEYBOARD_GAP = 104;
const FILL = { flexGrow: 1 };

/** A page's padded, scrolling content, which keeps the focused field clear of the keyboard. */
export function ScrollBody({ broad, children }: { broad?: boolean; children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={FILL}
    >
      <View className={cx('w-full grow gap-3 self-center p-4', broad ? 'max-w-[1280px]' : 'max-w-[800px]')}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
