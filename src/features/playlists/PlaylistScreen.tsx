import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { PlaylistDetail } from '../../api/generated';
import {
  Button,
  EmptyState,
  Footer,
  Header,
  QueryFallback,
  Screen,
  ScrollContent,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsOffline } from '../../store/hooks';
import { PlaylistOverview } from './PlaylistOverview';
import { playlistsApi, usePlaylist } from './playlistsApi';
import { describeSongs, usePlaylistSongs } from './playlistSongs';
import { ReorderableSongList } from './ReorderableSongList';
import { SongPickerList } from './SongPickerList';

const EDITORS = {
  add: { title: 'Add songs', List: SongPickerList },
  reorder: { title: 'Drag to reorder', List: ReorderableSongList },
};

type EditorName = keyof typeof EDITORS;

interface PlaylistEditorProps {
  name: EditorName;
  playlist: PlaylistDetail;
  onDone: () => void;
}

function PlaylistEditor({ name, playlist, onDone }: PlaylistEditorProps) {
  const { title, List } = EDITORS[name];
  const songs = usePlaylistSongs(playlist);
  // The back button and the back swipe leave the editor rather than the playlist.
  usePreventRemove(useIsFocused(), onDone);
  return (
    <>
      <Header title={title} onLeadingPress={onDone} />
      <List playlist={playlist} />
      <Footer note={describeSongs(songs)}>
        <Button label="Done" onPress={onDone} />
      </Footer>
    </>
  );
}

function MissingPlaylist() {
  const navigation = useAppNavigation();
  const query = playlistsApi.useListPlaylistsQuery();
  // The screen is not focused while it slides away after its own Delete.
  if (!useIsFocused()) {
    return null;
  }
  return (
    <>
      <Header title="Playlist" />
      <ScrollContent>
        {query.data ? (
          <EmptyState
            message="This playlist has been deleted."
            action={{ label: 'Back to playlists', onPress: navigation.goBack }}
          />
        ) : (
          <QueryFallback query={query} isList />
        )}
      </ScrollContent>
    </>
  );
}

export function PlaylistScreen({ route }: ScreenProps<'Playlist'>) {
  const playlist = usePlaylist(route.params.playlistId);
  const isOffline = useIsOffline();
  const [editorName, setEditorName] = useState<EditorName | null>(null);
  if (isOffline && editorName) {
    setEditorName(null);
  }

  function renderContent() {
    if (!playlist) {
      return <MissingPlaylist />;
    }
    return editorName ? (
      <PlaylistEditor
        name={editorName}
        playlist={playlist}
        onDone={() => setEditorName(null)}
      />
    ) : (
      <PlaylistOverview
        playlist={playlist}
        onAddSongs={() => setEditorName('add')}
        onEditSongs={() => setEditorName('reorder')}
      />
    );
  }

  return <Screen>{renderContent()}</Screen>;
}
