import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PlaylistDetail } from '../../api/generated';
import { BottomSheet, MenuItem, QueryFallback, Text } from '../../components';
import { formatCount } from '../../formatting/text';
import { useServices } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import { SPACING } from '../../theme';
import { NewPlaylistDialog } from './NewPlaylistDialog';
import { playlistsApi, selectPlaylists } from './playlistsApi';
import { togglePlaylistSong } from './playlistsThunks';

interface AddToPlaylistSheetProps {
  songId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AddToPlaylistSheet({
  songId,
  isOpen,
  onClose,
}: AddToPlaylistSheetProps) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const query = playlistsApi.useListPlaylistsQuery();
  const playlists = useAppSelector(selectPlaylists);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function toggleSong(playlist: PlaylistDetail) {
    const change = playlist.songIds.includes(songId)
      ? 'Removed from'
      : 'Added to';
    haptics.playFeedback('selection');
    dispatch(showToast(`${change} ${playlist.name}`));
    dispatch(togglePlaylistSong(playlist, songId));
  }

  function renderPlaylist(playlist: PlaylistDetail) {
    const isChecked = playlist.songIds.includes(songId);
    return (
      <MenuItem
        key={playlist.id}
        role="checkbox"
        aria-checked={isChecked}
        icon={isChecked ? SquareCheck : Square}
        label={playlist.name}
        trailing={
          <Text variant="compactLabel" color="textMuted">
            {formatCount(playlist.songIds.length, 'song')}
          </Text>
        }
        onPress={() => toggleSong(playlist)}
      />
    );
  }

  return (
    <>
      <BottomSheet label="Add to playlist" isOpen={isOpen} onClose={onClose}>
        <Text role="heading" variant="heading" style={styles.title}>
          Add to playlist
        </Text>
        <MenuItem
          icon={Plus}
          label="New playlist"
          onPress={() => setIsDialogOpen(true)}
        />
        {playlists?.map(renderPlaylist) ?? <QueryFallback query={query} />}
      </BottomSheet>
      <NewPlaylistDialog
        isOpen={isDialogOpen}
        onCreated={toggleSong}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm, marginBottom: SPACING.md },
});
