import { useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import type { PlaylistDetail } from '../../api/generated';
import { RenameDialog } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { createPlaylist } from './playlistsThunks';

interface NewPlaylistDialogProps {
  isOpen: boolean;
  onCreated: (playlist: PlaylistDetail) => void;
  onClose: () => void;
}

export function NewPlaylistDialog({
  isOpen,
  onCreated,
  onClose,
}: NewPlaylistDialogProps) {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function closeDialog() {
    setErrorMessage(null);
    onClose();
  }

  async function submitName(name: string) {
    setIsBusy(true);
    try {
      onCreated(await dispatch(createPlaylist(name)));
      closeDialog();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    setIsBusy(false);
  }

  return (
    <RenameDialog
      isOpen={isOpen}
      title="New playlist"
      label="Playlist name"
      confirmLabel="Create"
      isBusy={isBusy}
      error={errorMessage}
      onSubmit={submitName}
      onCancel={closeDialog}
    />
  );
}
