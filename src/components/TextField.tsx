import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import {
  type TextVariant,
  TOUCH_TARGET_SIZE,
  TYPOGRAPHY,
  useColors,
  useIsDarkTheme,
} from '../theme';
import { FieldMessage } from './FieldMessage';
import { FieldRow } from './FieldRow';
import { getMaxFontScale } from './Text';

interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed TextInput without a visible label. */
export function Input({ variant = 'body', style, ...inputProps }: InputProps) {
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY[variant];
  return (
    <TextInput
      cursorColor={colors.text}
      selectionColor={colors.textDisabled}
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={isDarkTheme ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.text },
        // On iOS, lineHeight shifts the text of a single-line input off centre.
        inputProps.multiline && [styles.multiline, { lineHeight }],
        style,
      ]}
      {...inputProps}
    />
  );
}

interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** Shown between the input and its message, such as a character counter. */
  children?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  children,
  ...inputProps
}: TextFieldProps) {
  return (
    <FieldRow label={label}>
      <Input aria-label={label} {...inputProps} />
      {children}
      <FieldMessage error={error} hint={hint} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 5 * TYPOGRAPHY.body.lineHeight,
    marginTop: 12,
    textAlignVertical: 'top',
  },
});
