import { type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, type TextInput } from 'react-native';

import {
  FieldGroup,
  ScreenTitle,
  ScrollContent,
  Text,
  TextField,
} from '../../components';
import {
  countCharacters,
  formatCount,
  formatNumber,
} from '../../formatting/text';
import { SPACING, useSizeClass } from '../../theme';

interface MessageFormProps {
  title: string;
  /** The fields above the message. */
  children: ReactNode;
  label: string;
  placeholder: string;
  value: string;
  /** Undefined until the catalog has loaded; the server then enforces it alone. */
  maxCharacterCount: number | undefined;
  onChangeText: (text: string) => void;
  footnote?: ReactNode;
}

export function countExcessCharacters(
  text: string,
  maxCharacterCount = Infinity,
): number {
  return Math.max(0, countCharacters(text) - maxCharacterCount);
}

/** A form that ends in a message. Text over the limit is kept, so a paste is never cut short. */
export function MessageForm({
  title,
  children,
  maxCharacterCount,
  footnote,
  ...fieldProps
}: MessageFormProps) {
  const { isShort } = useSizeClass();
  const scrollView = useRef<ScrollView>(null);
  const input = useRef<TextInput>(null);
  const fieldOffsetY = useRef(0);
  const excessCount = countExcessCharacters(
    fieldProps.value,
    maxCharacterCount,
  );

  // The keyboard shrinks the scroll view, and an error lengthens its content.
  function revealFocusedField() {
    if (input.current?.isFocused()) {
      scrollView.current?.scrollTo({ y: fieldOffsetY.current });
    }
  }

  return (
    <ScrollContent
      ref={scrollView}
      onLayout={revealFocusedField}
      onContentSizeChange={revealFocusedField}
    >
      <ScreenTitle title={title} style={styles.title} />
      {children}
      <FieldGroup
        onLayout={({ nativeEvent }) => {
          fieldOffsetY.current = nativeEvent.layout.y;
        }}
      >
        <TextField
          {...fieldProps}
          ref={input}
          multiline
          error={
            excessCount > 0
              ? `That’s ${formatCount(excessCount, 'character')} too long.`
              : null
          }
          style={isShort ? styles.shortInput : styles.input}
        >
          {maxCharacterCount !== undefined && (
            <Text
              variant="compactLabel"
              color={excessCount > 0 ? 'text' : 'textMuted'}
              style={styles.counter}
            >
              {formatNumber(countCharacters(fieldProps.value))} /{' '}
              {formatNumber(maxCharacterCount)}
            </Text>
          )}
        </TextField>
      </FieldGroup>
      {footnote}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.sm },
  // A growing input would move the cursor below the keyboard.
  input: { height: 150 },
  shortInput: { height: 81, minHeight: 81 },
  counter: { paddingVertical: SPACING.sm },
});
