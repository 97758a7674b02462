import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';

import type { PlaylistDetail, SongSummary } from '../../api/generated';
import { selectSongs } from '../../api/songsApi';
import { EmptyState, Icon, SongRow, Touchable } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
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
    const toggleSong = () => {
      haptics.playFeedback('selection');
      dispatch(togglePlaylistSong(playlist, song.id));
    };
    return (
      <SongRow
        song={song}
        role="checkbox"
        aria-checked={isChecked}
        onPress={toggleSong}
        action={
          <Touchable
            aria-hidden
            tabIndex={-1}
            onPress={toggleSong}
            style={styles.checkbox}
          >
            <Icon
              icon={isChecked ? SquareCheck : Square}
              color={isChecked ? 'text' : 'textMuted'}
            />
          </Touchable>
        }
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

const styles = StyleSheet.create({
  checkbox: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACING.md,
  },
});
