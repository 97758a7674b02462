import {
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  FlatList,
  Keyboard,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';

import type { SongSummary } from '../../api/generated';
import { useRowHeight } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services';
import { useAppDispatch } from '../../store/hooks';
import { PAGE_MARGIN, SPACING, useColors } from '../../theme';
import { playQueue } from '../player/playerThunks';
import { getReadySongIds } from '../playlists/playlistSongs';
import { SongMenu } from '../songMenu/SongMenu';
import { LibraryRow } from './LibraryRow';
import { refreshLibrary } from './refreshLibrary';

/** Returns a stable callback, so that a change to one song renders only its row. */
function useOpenSong(songs: SongSummary[]) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const songsRef = useRef(songs);
  useEffect(() => {
    songsRef.current = songs;
  });
  return useCallback(
    (song: SongSummary) => {
      Keyboard.dismiss();
      if (song.status !== 'ready') {
        navigation.navigate('Generating', { songId: song.id });
        return;
      }
      const songIds = getReadySongIds(songsRef.current);
      dispatch(playQueue({ songIds, startIndex: songIds.indexOf(song.id) }));
      navigation.navigate('Player');
    },
    [dispatch, navigation],
  );
}

interface SongListProps {
  songs: SongSummary[];
  header?: ReactElement;
  emptyState: ReactElement;
}

export function SongList({ songs, header, emptyState }: SongListProps) {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const rowHeight = useRowHeight();
  const { haptics } = useServices();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [menuSongId, setMenuSongId] = useState<string | null>(null);
  const openSong = useOpenSong(songs);
  const openMenu = useCallback(
    (songId: string) => {
      haptics.playFeedback('impact');
      setMenuSongId(songId);
    },
    [haptics],
  );

  async function refreshSongs() {
    setIsRefreshing(true);
    await dispatch(refreshLibrary());
    setIsRefreshing(false);
  }

  return (
    <>
      <FlatList
        testID="song-list"
        data={songs}
        renderItem={({ item }) => (
          <LibraryRow song={item} onOpen={openSong} onOpenMenu={openMenu} />
        )}
        getItemLayout={(_songs, index) => ({
          index,
          length: rowHeight,
          offset: headerHeight + rowHeight * index,
        })}
        windowSize={7}
        ListHeaderComponent={
          <View
            onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            {header}
          </View>
        }
        ListEmptyComponent={emptyState}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshSongs}
            tintColor={colors.textMuted}
            colors={[colors.background]}
            progressBackgroundColor={colors.text}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      <SongMenu songId={menuSongId} onClose={() => setMenuSongId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.md,
  },
});
