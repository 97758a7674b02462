import { getErrorMessage } from '../../api/errors';
import { ALL_SONGS, songsApi } from '../../api/songsApi';
import { showToast } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';

export function refreshLibrary(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(
      songsApi.util.invalidateTags(['Account', 'Playlists', 'QuizCards']),
    );
    const { error } = await dispatch(
      songsApi.endpoints.listSongs.initiate(ALL_SONGS, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    if (error) {
      dispatch(showToast(getErrorMessage(error)));
    }
  };
}
