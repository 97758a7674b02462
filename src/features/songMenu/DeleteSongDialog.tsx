import { getErrorCode, getErrorMessage } from '../../api/errors';
import { type SongSummary, useDeleteSongMutation } from '../../api/generated';
import { ALL_SONGS, songsApi } from '../../api/songsApi';
import { ConfirmDialog } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';

/** The queue and the downloads follow the library through their listeners. */
function removeFromLibrary(songId: string): AppThunk {
  return dispatch => {
    dispatch(
      songsApi.util.updateQueryData('listSongs', ALL_SONGS, songs =>
        songs.filter(song => song.id !== songId),
      ),
    );
    dispatch(
      songsApi.util.invalidateTags(['SongList', 'Playlists', 'QuizCards']),
    );
    dispatch(showToast('Song deleted'));
  };
}

interface DeleteSongDialogProps {
  song: SongSummary;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteSongDialog({
  song,
  isOpen,
  onClose,
}: DeleteSongDialogProps) {
  const dispatch = useAppDispatch();
  const [deleteSong, { isLoading, isSuccess, error, reset }] =
    useDeleteSongMutation();
  // `not_found` means that an earlier attempt or another phone deleted it.
  const isDeleted = isSuccess || getErrorCode(error) === 'not_found';

  // Removing the song can close the screen, so it waits for the dialog to leave.
  function handleClosed() {
    if (isDeleted) {
      onClose();
      dispatch(removeFromLibrary(song.id));
    }
    reset();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen && !isDeleted}
      title="Delete this song?"
      message={
        song.status === 'ready'
          ? `“${song.title}” will go from your library and playlists for good. Friends keep any copies they’ve saved.`
          : `“${song.title}” will go from your library for good.`
      }
      confirmLabel="Delete song"
      isBusy={isLoading}
      error={error && !isDeleted ? getErrorMessage(error) : null}
      onConfirm={() => deleteSong({ songId: song.id })}
      onCancel={onClose}
      onClosed={handleClosed}
    />
  );
}
