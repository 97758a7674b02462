import { useEffect } from 'react';

import { Header, QueryFallback, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pausePlayback, restoreQueue } from '../player/playerThunks';
import { selectPlaylists } from '../playlists/playlistsApi';
import { ALL_CARDS, quizApi } from './quizApi';
import { QuizRound } from './QuizRound';

export function QuizScreen({ route }: ScreenProps<'Quiz'>) {
  const { songId, playlistId } = route.params ?? {};
  const dispatch = useAppDispatch();
  const query = quizApi.useListQuizCardsQuery(ALL_CARDS);
  const playlist = useAppSelector(state =>
    selectPlaylists(state)?.find(({ id }) => id === playlistId),
  );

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
          <QueryFallback query={query} />
        </>
      )}
    </Screen>
  );
}
