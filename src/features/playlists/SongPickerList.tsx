import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import type { PlaylistDetail, SongSummary } from '../../api/generated';
import { selectSongs } from '../../api/songsApi';
import { EmptyState, Icon, SongRow } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { togglePlaylistSong } from './playlistsThunks';
import { RowList } from './RowList';

/** The library's ready songs, each checked if it is in `playlist`. */
export function SongPickerList({ playlist }: { playlist: PlaylistDetail }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const songs = useAppSelector(selectSongs);

  function renderSong({ item: song }: { item: SongSummary }) {
    const isChecked = playlist.songIds.includes(song.id);
    return (
      <SongRow
        song={song}
        role="checkbox"
        aria-checked={isChecked}
        trailing={
          <Icon
            icon={isChecked ? SquareCheck : Square}
            color={isChecked ? 'text' : 'textMuted'}
          />
        }
        onPress={() => {
          haptics.playFeedback('selection');
          dispatch(togglePlaylistSong(playlist, song.id));
        }}
      />
    );
  }

  return (
    <RowList
      data={songs.filter(song => song.status === 'ready')}
      renderItem={renderSong}
      ListEmptyComponent={
        <EmptyState
          message="You have no songs to add yet."
          action={{
            label: 'Make a song',
            onPress: () => navigation.navigate('NewSong'),
          }}
        />
      }
    />
  );
}
