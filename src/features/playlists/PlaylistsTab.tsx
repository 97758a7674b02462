import { useState } from 'react';

import type { PlaylistDetail } from '../../api/generated';
import {
  Button,
  EmptyState,
  Footer,
  ListRow,
  QueryFallback,
  ROW_ARTWORK_SIZE,
  ScreenTitle,
  Text,
} from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector, useIsOffline } from '../../store/hooks';
import { MiniPlayer } from '../player/MiniPlayer';
import { NewPlaylistDialog } from './NewPlaylistDialog';
import { PlaylistCover } from './PlaylistCover';
import { playlistsApi, selectPlaylists } from './playlistsApi';
import { RowList } from './RowList';
import { describeSongs, usePlaylistSongs } from './playlistSongs';

interface PlaylistRowProps {
  playlist: PlaylistDetail;
  onPress: () => void;
}

function PlaylistRow({ playlist, onPress }: PlaylistRowProps) {
  const songs = usePlaylistSongs(playlist);
  return (
    <ListRow
      leading={<PlaylistCover songs={songs} height={ROW_ARTWORK_SIZE} />}
      title={playlist.name}
      detail={describeSongs(songs)}
      trailing={
        playlist.isAuto && (
          <Text variant="compactLabel" color="textMuted">
            Auto
          </Text>
        )
      }
      trailingLabel={playlist.isAuto ? 'Automatic' : undefined}
      onPress={onPress}
    />
  );
}

export function PlaylistsTab() {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const query = playlistsApi.useListPlaylistsQuery();
  const playlists = useAppSelector(selectPlaylists);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openPlaylist({ id }: PlaylistDetail) {
    navigation.navigate('Playlist', { playlistId: id });
  }

  return (
    <>
      <RowList
        data={playlists}
        renderItem={({ item }) => (
          <PlaylistRow playlist={item} onPress={() => openPlaylist(item)} />
        )}
        ListHeaderComponent={<ScreenTitle title="Your playlists" />}
        ListEmptyComponent={
          playlists ? (
            <EmptyState
              message="No playlists yet – each subject gets one with its first song."
              action={{
                label: 'Make a song',
                onPress: () => navigation.navigate('NewSong'),
              }}
            />
          ) : (
            <QueryFallback query={query} isList />
          )
        }
      />
      <MiniPlayer />
      <Footer
        note={
          isOffline
            ? 'Go online to edit playlists'
            : 'Subject playlists fill themselves'
        }
      >
        <Button
          label="New playlist"
          disabled={isOffline}
          onPress={() => setIsDialogOpen(true)}
        />
      </Footer>
      <NewPlaylistDialog
        isOpen={isDialogOpen}
        onCreated={openPlaylist}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
