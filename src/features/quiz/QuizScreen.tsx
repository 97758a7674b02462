import { useEffect } from 'react';

import { Header, QueryFallback, Screen, ScrollContent } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { pausePlayback, restoreQueue } from '../player/playerThunks';
import { usePlaylist } from '../playlists/playlistsApi';
import { ALL_CARDS, quizApi } from './quizApi';
import { QuizRound } from './QuizRound';

export function QuizScreen({ route }: ScreenProps<'Quiz'>) {
  const { songId, playlistId } = route.params ?? {};
  const dispatch = useAppDispatch();
  const query = quizApi.useListQuizCardsQuery(ALL_CARDS);
  const playlist = usePlaylist(playlistId);

  useEffect(() => {
    // A song that kept playing would sing the answers.
    dispatch(pausePlayback());
    return () => dispatch(restoreQueue());
  }, [dispatch]);

  return (
    <Screen>
      {query.data ? (
        <QuizRound songIds={songId ? [songId] : playlist?.songIds} />
      ) : (
        <>
          <Header title="Quiz" leading="close" />
          <ScrollContent>
            <QueryFallback query={query} />
          </ScrollContent>
        </>
      )}
    </Screen>
  );
}
