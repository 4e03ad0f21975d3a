import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useAppTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, spacing, typography } from '@/theme/tokens';
import { InputFrame } from './field-layout';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<NativeTextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/**
 * The return key moves to the next input unless `returnKeyType` says otherwise; a form's last input passes `done`.
 * iOS number pads have no return key, so React Native shows it in a toolbar above the pad.
 */
export function TextInput({ hasError, leading, trailing, onFocus, onBlur, ...props }: TextInputProps) {
  const { colors, dark: isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const movesFocus = !props.multiline && props.returnKeyType === undefined;
  return (
    <InputFrame hasError={hasError} isFocused={isFocused}>
      {leading}
      <NativeTextInput
        {...(movesFocus && NEXT_INPUT_PROPS)}
        {...props}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        cursorColor={colors.primary}
        placeholderTextColor={colors.onSurfaceVariant}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.onSurface }]}
      />
      {trailing}
    </InputFrame>
  );
}

const NEXT_INPUT_PROPS: NativeTextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
