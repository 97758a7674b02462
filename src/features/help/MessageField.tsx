import { StyleSheet } from 'react-native';

import { FieldGroup, Text, TextField } from '../../components';
import {
  countCharacters,
  formatCount,
  formatNumber,
} from '../../formatting/text';
import { SPACING } from '../../theme';

interface MessageFieldProps {
  label: string;
  placeholder: string;
  value: string;
  /** Undefined until the catalog has loaded; the server then enforces it alone. */
  maxCharacterCount: number | undefined;
  onChangeText: (text: string) => void;
}

export function countExcessCharacters(
  text: string,
  maxCharacterCount = Infinity,
): number {
  return Math.max(0, countCharacters(text) - maxCharacterCount);
}

/** Keeps text that is over the limit, so that a paste is never cut short. */
export function MessageField({
  maxCharacterCount,
  ...fieldProps
}: MessageFieldProps) {
  const excessCount = countExcessCharacters(
    fieldProps.value,
    maxCharacterCount,
  );
  return (
    <FieldGroup>
      <TextField
        {...fieldProps}
        multiline
        error={
          excessCount > 0
            ? `That’s ${formatCount(excessCount, 'character')} too long.`
            : null
        }
        style={styles.input}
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
  );
}

const styles = StyleSheet.create({
  // A growing input would move the cursor below the keyboard.
  input: { height: 128 },
  counter: { paddingVertical: SPACING.sm },
});
