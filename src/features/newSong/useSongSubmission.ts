import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import type { SongRequest } from '../../api/generated';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services';
import { useAppDispatch } from '../../store/hooks';
import { submitDraft } from './draftThunks';

/** `error` lasts until the draft, and so its `idempotencyKey`, changes. */
export function useSongSubmission(idempotencyKey: string) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<{
    idempotencyKey: string;
    message: string;
  }>();

  async function submitSong(request: SongRequest) {
    haptics.playFeedback('impact');
    setFailure(undefined);
    setIsSubmitting(true);
    try {
      const song = await dispatch(submitDraft(request));
      if (navigation.isFocused()) {
        navigation.replace('Generating', { songId: song.id });
      }
    } catch (error) {
      setFailure({ idempotencyKey, message: getErrorMessage(error) });
    } finally {
      setIsSubmitting(false);
    }
  }

  return {
    submitSong,
    isSubmitting,
    error: failure?.idempotencyKey === idempotencyKey ? failure.message : null,
  };
}
