import { useEffect, useState } from 'react';

import type { RootStackParamList } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { hasContent } from './draftRules';
import { resetDraft, selectDraft } from './draftSlice';

type PrefillRequest = NonNullable<RootStackParamList['NewSong']>;

function applyPrefill({ prefill, replacesSongId }: PrefillRequest) {
  return resetDraft({ ...prefill, replacesSongId: replacesSongId ?? null });
}

/** Returns false, and changes nothing, if the prefill would overwrite the user's text. */
function tryPrefill(request: PrefillRequest): AppThunk<boolean> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState());
    const isResumingEdit =
      hasContent(draft) && draft.replacesSongId === request.replacesSongId;
    if (isResumingEdit) {
      return true;
    }
    const isSameText =
      draft.title === request.prefill?.title &&
      draft.notes === request.prefill.notes;
    if (hasContent(draft) && !isSameText) {
      return false;
    }
    dispatch(applyPrefill(request));
    return true;
  };
}

/** Loads `request.prefill` into the draft, after a confirmation if there is one already. */
export function useDraftPrefill(request: PrefillRequest | undefined) {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    if (request?.prefill) {
      setIsConfirming(!dispatch(tryPrefill(request)));
    }
  }, [dispatch, request]);

  return {
    isConfirming,
    keepDraft: () => setIsConfirming(false),
    replaceDraft() {
      dispatch(applyPrefill(request ?? {}));
      setIsConfirming(false);
    },
  };
}
