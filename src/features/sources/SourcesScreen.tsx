import { useGetSongNotesQuery } from '../../api/generated';
import { selectSong } from '../../api/songsApi';
import {
  EmptyState,
  Header,
  QueryFallback,
  Screen,
  ScrollContent,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { NotesCoverage } from './NotesCoverage';

const UNAVAILABLE_TEXTS = {
  purged: {
    message: 'Your notes have been removed.',
    detail: 'We delete notes after 30 days. The song and its lyrics stay.',
  },
  saved_copy: {
    message: 'A friend shared this song.',
    detail: 'The notes behind it stay private to them.',
  },
};

function SourcesContent({ navigation, route }: ScreenProps<'Sources'>) {
  const { songId, lineIndex } = route.params;
  const song = useAppSelector(state => selectSong(state, songId));
  const query = useGetSongNotesQuery({ songId });
  if (!query.data || !song) {
    return (
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    );
  }
  if (query.data.state !== 'available') {
    return (
      <ScrollContent>
        <EmptyState
          {...UNAVAILABLE_TEXTS[query.data.state]}
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </ScrollContent>
    );
  }
  return <NotesCoverage song={song} notes={query.data} lineIndex={lineIndex} />;
}

export function SourcesScreen(props: ScreenProps<'Sources'>) {
  return (
    <Screen>
      <Header title="Check against my notes" />
      <SourcesContent {...props} />
    </Screen>
  );
}
