import { useMemo, useState } from 'react';

import { selectAccount } from '../../api/accountApi';
import { type Subject, useListSongsQuery } from '../../api/generated';
import { ALL_SONGS, selectSongs } from '../../api/songsApi';
import {
  Button,
  EmptyState,
  Footer,
  QueryFallback,
  ScreenTitle,
} from '../../components';
import { formatQuota } from '../../formatting/quota';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { EXAMPLE_DRAFT } from '../newSong/exampleDraft';
import { MiniPlayer } from '../player/MiniPlayer';
import { DueBadge } from '../quiz/DueBadge';
import { SongList } from './SongList';
import { SubjectChips } from './SubjectChips';

function EmptyLibrary() {
  const navigation = useAppNavigation();
  const songsQuery = useListSongsQuery(ALL_SONGS);
  if (!songsQuery.data) {
    return <QueryFallback query={songsQuery} isList />;
  }
  return (
    <EmptyState
      message="No songs yet – turn your first notes into a song."
      action={{
        label: 'Try it with example notes',
        onPress: () =>
          navigation.navigate('NewSong', { prefill: EXAMPLE_DRAFT }),
      }}
    />
  );
}

export function LibraryTab() {
  const navigation = useAppNavigation();
  const songs = useAppSelector(selectSongs);
  const quota = useAppSelector(state => selectAccount(state)?.quota);
  const [chosenSubject, setChosenSubject] = useState<Subject | null>(null);

  const subjects = useMemo(
    () => [...new Set(songs.map(song => song.subject))].sort(),
    [songs],
  );
  // Deleting a subject's last song returns the filter to All.
  const subject =
    subjects.find(candidate => candidate === chosenSubject) ?? null;
  const visibleSongs = useMemo(
    () => (subject ? songs.filter(song => song.subject === subject) : songs),
    [songs, subject],
  );

  return (
    <>
      <SongList
        songs={visibleSongs}
        emptyState={<EmptyLibrary />}
        header={
          <>
            <ScreenTitle title="Your songs">
              <DueBadge />
            </ScreenTitle>
            {subjects.length > 0 && (
              <SubjectChips
                subjects={subjects}
                selectedSubject={subject}
                onSelect={setChosenSubject}
              />
            )}
          </>
        }
      />
      <MiniPlayer />
      <Footer note={quota && formatQuota(quota)}>
        <Button
          label="New song"
          onPress={() => navigation.navigate('NewSong')}
        />
      </Footer>
    </>
  );
}
