import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import { Button, FieldMessage, Footer } from '../../components';
import { useServices } from '../../services';
import { useAppDispatch, useIsOffline } from '../../store/hooks';
import { saveSharedSong } from './sharingApi';

interface SaveCopyFooterProps {
  token: string;
  isSaved: boolean;
  onOpenLibrary: () => void;
}

export function SaveCopyFooter({
  token,
  isSaved,
  onOpenLibrary,
}: SaveCopyFooterProps) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { haptics } = useServices();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveCopy() {
    setErrorMessage(null);
    setIsSaving(true);
    try {
      await dispatch(saveSharedSong(token));
      haptics.playFeedback('success');
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsSaving(false);
  }

  if (isSaved) {
    return (
      <Footer note="Saved in your library">
        <Button
          label="Open my library"
          variant="secondary"
          onPress={onOpenLibrary}
        />
      </Footer>
    );
  }
  return (
    <Footer note="Doesn’t use a daily song">
      <FieldMessage error={errorMessage} />
      <Button
        label="Save to my library"
        isBusy={isSaving}
        disabled={isOffline}
        onPress={saveCopy}
      />
    </Footer>
  );
}
