import {
  isUnfinished,
  selectSongs,
  selectSongsById,
  songsApi,
} from '../../api/songsApi';
import type { AppStartListening } from '../../store/types';
import { registerNotificationListeners } from './notificationListeners';
import { registerStatusTracking } from './statusTracking';

/** A final status changes the song's lyrics, the quota, a playlist and the quiz. */
function registerResultRefetch(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectSongs(state) !== selectSongs(previousState),
    effect(_action, { dispatch, getOriginalState, getState }) {
      const previousSongs = selectSongsById(getOriginalState());
      const songTags = selectSongs(getState())
        .filter(
          song =>
            !isUnfinished(song) &&
            (previousSongs.get(song.id) ?? song).status !== song.status,
        )
        .map(({ id }) => ({ type: 'Song' as const, id }));
      if (songTags.length > 0) {
        dispatch(
          songsApi.util.invalidateTags([
            ...songTags,
            'Account',
            'Playlists',
            'QuizCards',
          ]),
        );
      }
    },
  });
}

export function registerGeneratingListeners(
  startListening: AppStartListening,
): void {
  registerStatusTracking(startListening);
  registerResultRefetch(startListening);
  registerNotificationListeners(startListening);
}
