import { useState } from 'react';

import type { SongSummary } from '../../api/generated';
import { selectSong } from '../../api/songsApi';
import { BottomSheet } from '../../components';
import { useAppSelector } from '../../store/hooks';
import { AddToPlaylistSheet } from '../playlists/AddToPlaylistSheet';
import { DeleteSongDialog } from './DeleteSongDialog';
import { MenuOfflineBanner } from './OnlineMenuItem';
import { RenameSongDialog } from './RenameSongDialog';
import { SongMenuHeader } from './SongMenuHeader';
import { type SongDialog, SongMenuItems } from './SongMenuItems';

interface SongActionsProps {
  song: SongSummary;
  playlistId?: string;
  isOpen: boolean;
  onClose: () => void;
}

function SongActions({ song, playlistId, isOpen, onClose }: SongActionsProps) {
  const [dialog, setDialog] = useState<SongDialog | null>(null);
  const closeDialog = () => setDialog(null);
  return (
    <>
      <BottomSheet label="Song menu" isOpen={isOpen} onClose={onClose}>
        <SongMenuHeader song={song} />
        <MenuOfflineBanner />
        <SongMenuItems
          song={song}
          playlistId={playlistId}
          onOpenDialog={setDialog}
        />
      </BottomSheet>
      <AddToPlaylistSheet
        songId={song.id}
        isOpen={dialog === 'addToPlaylist'}
        onClose={closeDialog}
      />
      <RenameSongDialog
        song={song}
        isOpen={dialog === 'rename'}
        onClose={closeDialog}
      />
      <DeleteSongDialog
        song={song}
        isOpen={dialog === 'delete'}
        onClose={closeDialog}
      />
    </>
  );
}

interface SongMenuProps {
  /** `null` while the menu is closed. */
  songId: string | null;
  /** Offers to remove the song from this playlist. */
  playlistId?: string;
  onClose: () => void;
}

export function SongMenu({ songId, ...actionsProps }: SongMenuProps) {
  const openSong = useAppSelector(state =>
    songId ? selectSong(state, songId) : undefined,
  );
  // Dialogs open after the sheet has closed and `songId` has been cleared.
  const [song, setSong] = useState(openSong);
  if (openSong && openSong !== song) {
    setSong(openSong);
  }
  return (
    song && (
      <SongActions
        key={song.id}
        song={song}
        isOpen={Boolean(openSong)}
        {...actionsProps}
      />
    )
  );
}
