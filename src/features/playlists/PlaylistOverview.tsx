import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlaylistDetail, SongSummary } from '../../api/generated';
import {
  Button,
  EmptyState,
  Footer,
  Header,
  OfflineBanner,
  Text,
} from '../../components';
import { countCharacters, formatCount } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  useAppDispatch,
  useAppSelector,
  useIsOffline,
} from '../../store/hooks';
import { SPACING, useSizeClass } from '../../theme';
import { selectIsDownloaded } from '../downloads/downloadsSlice';
import { MiniPlayer } from '../player/MiniPlayer';
import { selectIsSongAvailable } from '../player/playerSelectors';
import { playQueue } from '../player/playerThunks';
import { SongMenu } from '../songMenu/SongMenu';
import { PlaylistCover } from './PlaylistCover';
import { PlaylistMenu } from './PlaylistMenu';
import { PlaylistSongRow } from './PlaylistSongRow';
import { PlaylistToolbar } from './PlaylistToolbar';
import { RowList } from './RowList';
import {
  describeSongs,
  getReadySongIds,
  usePlaylistSongs,
} from './playlistSongs';

/** About two lines of the title type. */
const MAX_LARGE_NAME_LENGTH = 26;

function PlaylistHeading({
  name,
  songs,
}: {
  name: string;
  songs: SongSummary[];
}) {
  const { isNarrow } = useSizeClass();
  const largeVariant = isNarrow ? 'subtitle' : 'title';
  const isLong = countCharacters(name) > MAX_LARGE_NAME_LENGTH;
  return (
    <View style={styles.heading}>
      {songs.length > 0 && (
        <PlaylistCover songs={songs} height={isNarrow ? 52 : 66} />
      )}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={isLong ? 'heading' : largeVariant}
          numberOfLines={3}
        >
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {describeSongs(songs)}
        </Text>
      </View>
    </View>
  );
}

interface PlaylistOverviewProps {
  playlist: PlaylistDetail;
  onAddSongs: () => void;
  onEditSongs: () => void;
}

export function PlaylistOverview({
  playlist,
  ...editActions
}: PlaylistOverviewProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const songs = usePlaylistSongs(playlist);
  const [menuSongId, setMenuSongId] = useState<string | null>(null);
  const songIds = getReadySongIds(songs);
  const firstAvailableIndex = useAppSelector(state =>
    songIds.findIndex(songId => selectIsSongAvailable(state, songId)),
  );
  const downloadedCount = useAppSelector(
    state => songIds.filter(songId => selectIsDownloaded(state, songId)).length,
  );

  function playFromIndex(startIndex: number) {
    dispatch(playQueue({ songIds, startIndex }));
    navigation.navigate('Player');
  }

  return (
    <>
      <Header title="Playlist">
        <PlaylistMenu playlist={playlist} />
      </Header>
      <OfflineBanner
        detail={`${formatCount(downloadedCount, 'song')} downloaded`}
      />
      <RowList
        data={songs}
        renderItem={({ item: song }) => (
          <PlaylistSongRow
            song={song}
            onPlay={() => playFromIndex(songIds.indexOf(song.id))}
            onOpenMenu={() => setMenuSongId(song.id)}
          />
        )}
        ListHeaderComponent={
          <>
            <PlaylistHeading name={playlist.name} songs={songs} />
            {songs.length > 0 && (
              <PlaylistToolbar playlistId={playlist.id} {...editActions} />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            message="Pick the songs you want to revise together."
            detail={isOffline ? 'Go online to add songs.' : undefined}
          />
        }
      />
      <MiniPlayer />
      <Footer>
        {songs.length === 0 ? (
          <Button
            label="Add songs"
            disabled={isOffline}
            onPress={editActions.onAddSongs}
          />
        ) : (
          <Button
            label="Play all"
            disabled={firstAvailableIndex < 0}
            onPress={() => playFromIndex(firstAvailableIndex)}
          />
        )}
      </Footer>
      <SongMenu
        songId={menuSongId}
        playlistId={playlist.id}
        onClose={() => setMenuSongId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  texts: { flex: 1 },
});
