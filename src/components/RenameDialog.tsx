import { useEffect, useState } from 'react';

import { countCharacters } from '../formatting/text';
import { createThemedStyles } from '../theme';
import { Dialog } from './Dialog';
import { FieldMessage } from './FieldMessage';
import { Input } from './TextField';

interface RenameDialogProps {
  isOpen: boolean;
  title: string;
  /** The input's placeholder and its name for screen readers. */
  label: string;
  initialValue?: string;
  maxCharacterCount?: number;
  confirmLabel?: string;
  /** Receives the trimmed text. */
  onSubmit: (value: string) => void;
  onCancel: () => void;
  isBusy?: boolean;
  error?: string | null;
}

export function RenameDialog({
  label,
  initialValue = '',
  maxCharacterCount = 80,
  confirmLabel = 'Save',
  onSubmit,
  error,
  ...dialogProps
}: RenameDialogProps) {
  const styles = useStyles();
  const { isOpen, isBusy } = dialogProps;
  // Separate from `initialValue`, so that a rolled-back rename keeps the typed text.
  const [editedValue, setEditedValue] = useState<string | null>(null);
  useEffect(() => {
    if (isOpen) {
      setEditedValue(null);
    }
  }, [isOpen]);

  const value = editedValue ?? initialValue;
  const characterCount = countCharacters(value);
  const isTooLong = characterCount > maxCharacterCount;
  const isValid = characterCount > 0 && !isTooLong;

  function submitValue() {
    if (isValid && !isBusy) {
      onSubmit(value.trim());
    }
  }

  return (
    <Dialog
      {...dialogProps}
      confirmLabel={confirmLabel}
      isConfirmDisabled={!isValid}
      onConfirm={submitValue}
    >
      <Input
        aria-label={label}
        placeholder={label}
        variant="heading"
        value={value}
        onChangeText={setEditedValue}
        onSubmitEditing={submitValue}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
        style={styles.input}
      />
      <FieldMessage
        error={
          isTooLong ? `Keep it to ${maxCharacterCount} characters.` : error
        }
      />
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: { borderBottomWidth: 1, borderColor: colors.text },
}));
