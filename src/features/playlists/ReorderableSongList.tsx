import { useCallback, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlaylistDetail } from '../../api/generated';
import { useRowHeight } from '../../components';
import { useServices } from '../../services';
import { useAppDispatch } from '../../store/hooks';
import { editPlaylist } from './playlistsThunks';
import { ReorderableRow } from './ReorderableRow';
import { useDragReorder } from './useDragReorder';
import { usePlaylistSongs } from './playlistSongs';

/** Rows further than this from the first visible row are not mounted. */
const MOUNTED_ROW_DISTANCE = 24;

/**
 * Rows are positioned by transform alone. In a FlatList, a drop changes layout
 * and transform in different frames, and the rows flicker.
 */
export function ReorderableSongList({
  playlist,
}: {
  playlist: PlaylistDetail;
}) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const rowHeight = useRowHeight();
  const songs = usePlaylistSongs(playlist);
  const songIds = useMemo(() => songs.map(song => song.id), [songs]);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const { drag, scrollRef, activeId, setActiveId, setViewportHeight } =
    useDragReorder(songIds, rowHeight);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    // During a drag, edge scrolling sets `scrollY` ahead of these events.
    if (drag.draggedId.get() === null) {
      drag.scrollY.set(contentOffset.y);
    }
    scheduleOnRN(setFirstVisibleIndex, Math.floor(contentOffset.y / rowHeight));
  });

  const startDrag = useCallback(
    (songId: string) => {
      haptics.playFeedback('impact');
      setActiveId(songId);
    },
    [haptics, setActiveId],
  );

  const moveSong = useCallback(
    (songId: string, rowIndex: number) => {
      if (songIds[rowIndex] !== songId) {
        // The playlist may hold songs that the library has not loaded yet.
        const toIndex = playlist.songIds.indexOf(songIds[rowIndex]);
        dispatch(
          editPlaylist({
            kind: 'moveSong',
            playlistId: playlist.id,
            songId,
            toIndex,
          }),
        );
        AccessibilityInfo.announceForAccessibility(
          `Moved to ${rowIndex + 1} of ${songIds.length}`,
        );
      }
      setActiveId(null);
    },
    [dispatch, playlist, setActiveId, songIds],
  );

  const removeSong = useCallback(
    (songId: string) =>
      dispatch(
        editPlaylist({ kind: 'removeSong', playlistId: playlist.id, songId }),
      ),
    [dispatch, playlist.id],
  );

  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="reorderable-songs"
      onScroll={handleScroll}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      style={styles.list}
      contentContainerStyle={{ height: songs.length * rowHeight }}
    >
      {songs.map(
        (song, index) =>
          (song.id === activeId ||
            Math.abs(index - firstVisibleIndex) <= MOUNTED_ROW_DISTANCE) && (
            <ReorderableRow
              key={song.id}
              song={song}
              index={index}
              rowCount={songs.length}
              drag={drag}
              isActive={song.id === activeId}
              onDragStart={startDrag}
              onMove={moveSong}
              onRemove={removeSong}
            />
          ),
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
