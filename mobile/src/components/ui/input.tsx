import { cx } from 'class-variance-authority';
import { cssInterop } from 'nativewind';
import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/lib/theme';
import { SheetInput } from './sheet-input';

cssInterop(SheetInput, { className: 'style' });

/** An iPhone's number pads have no key that closes them, until the field names one. */
const CLOSING_KEY = Platform.select({ ios: 'done' as const });

/** A sheet rises above the keyboard only for its own kind of input. */
export const InSheetContext = createContext(false);

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  mono?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  invalid,
  mono,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const Box = (use(InSheetContext) ? SheetInput : TextInput) as typeof TextInput;
  const [focused, setFocused] = useState(false);
  const border = invalid ? 'border-error' : focused ? 'border-action' : 'border-edge';
  return (
    <View
      className={cx(
        'flex-row items-center rounded-control border',
        focused ? 'bg-chosen' : 'bg-page',
        border,
        className,
      )}
    >
      {leading}
      <Box
        aria-invalid={invalid}
        autoCorrect={false}
        enterKeyHint={props.multiline ? undefined : CLOSING_KEY}
        keyboardAppearance="dark"
        placeholderTextColor={colors.quiet}
        cursorColor={colors.action}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={cx(
          // Given a line height, iOS sets a field's text below its middle.
          'w-0 flex-1 px-3 py-2 text-[1rem] text-ink web:scroll-my-12 web:text-field web:outline-none',
          mono ? 'font-mono' : 'font-sans',
          props.multiline ? 'max-h-60 min-h-28' : 'min-h-11',
        )}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
