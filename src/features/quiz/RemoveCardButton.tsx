import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import { ConfirmDialog, IconButton } from '../../components';
import { quizApi } from './quizApi';

interface RemoveCardButtonProps {
  cardId: string;
  onRemoved: () => void;
}

export function RemoveCardButton({ cardId, onRemoved }: RemoveCardButtonProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [removeCard, removal] = quizApi.useRemoveQuizCardMutation();

  async function confirmRemoval(): Promise<void> {
    const { error } = await removeCard({ cardId });
    setIsDialogOpen(Boolean(error));
  }

  function handleDialogClosed(): void {
    if (removal.isSuccess) {
      onRemoved();
    }
    removal.reset();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label="Remove card"
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Remove this card?"
        message="You won’t be asked it again. The song stays the same."
        confirmLabel="Remove"
        isBusy={removal.isLoading}
        error={removal.error && getErrorMessage(removal.error)}
        onConfirm={confirmRemoval}
        onCancel={() => setIsDialogOpen(false)}
        onClosed={handleDialogClosed}
      />
    </>
  );
}
