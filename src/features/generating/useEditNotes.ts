import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import type { SongSummary } from '../../api/generated';
import { songsApi } from '../../api/songsApi';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch, useShowToast } from '../../store/hooks';

/** Opens New song with the notes and choices of a failed or blocked `song`. */
export function useEditNotes(song: SongSummary) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [isLoadingNotes, setIsLoadingNotes] = useState(false);

  async function editNotes() {
    const { id: songId, title, subject, level, genre, lengthOption } = song;
    setIsLoadingNotes(true);
    const { data, error } = await dispatch(
      songsApi.endpoints.getSongNotes.initiate(
        { songId },
        { subscribe: false, forceRefetch: true },
      ),
    );
    setIsLoadingNotes(false);
    if (!data) {
      showToast(getErrorMessage(error));
    } else if (navigation.isFocused()) {
      navigation.replace('NewSong', {
        prefill: {
          title,
          subject,
          level,
          genre,
          lengthOption,
          notes: data.text ?? '',
        },
        replacesSongId: songId,
        areNotesPurged: data.state === 'purged',
      });
    }
  }

  return { editNotes, isLoadingNotes };
}
