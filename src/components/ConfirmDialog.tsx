import { Dialog, type DialogProps } from './Dialog';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  message: string;
  error?: string | null;
}

export function ConfirmDialog({
  message,
  error,
  ...dialogProps
}: ConfirmDialogProps) {
  return (
    <Dialog {...dialogProps}>
      <Text color="textMuted">{message}</Text>
      <FieldMessage error={error} />
    </Dialog>
  );
}
