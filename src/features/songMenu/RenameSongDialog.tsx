import { getErrorMessage } from '../../api/errors';
import {
  type SongSummary,
  useGetCatalogQuery,
  useRenameSongMutation,
} from '../../api/generated';
import { songsApi, storeSong } from '../../api/songsApi';
import { RenameDialog } from '../../components';
import { useAppDispatch } from '../../store/hooks';

interface RenameSongDialogProps {
  song: SongSummary;
  isOpen: boolean;
  onClose: () => void;
}

/** Waits for the server, which screens titles, so that a refused title stays in the field. */
export function RenameSongDialog({
  song,
  isOpen,
  onClose,
}: RenameSongDialogProps) {
  const dispatch = useAppDispatch();
  const catalog = useGetCatalogQuery().data;
  const [renameSong, { isLoading, error, reset }] = useRenameSongMutation();

  function closeDialog() {
    reset();
    onClose();
  }

  async function submitTitle(title: string) {
    const { data } = await renameSong({
      songId: song.id,
      songUpdate: { title },
    });
    if (data) {
      dispatch(storeSong(data));
      dispatch(
        songsApi.util.invalidateTags([
          'SongList',
          { type: 'Song', id: song.id },
        ]),
      );
      onClose();
    }
  }

  return (
    <RenameDialog
      isOpen={isOpen}
      title="Rename song"
      label="Song title"
      initialValue={song.title}
      maxCharacterCount={catalog?.maxTitleLength}
      isBusy={isLoading}
      error={error && getErrorMessage(error)}
      onSubmit={submitTitle}
      onCancel={closeDialog}
    />
  );
}
