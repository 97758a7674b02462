import { ALL_SONGS, songsApi, storeSong } from '../../api/songsApi';
import type { AppThunk } from '../../store/types';

const sharingApi = songsApi.enhanceEndpoints({
  // A link may be revoked between two visits.
  endpoints: { getSharedSong: { keepUnusedDataFor: 0 } },
});
const { endpoints, util } = sharingApi;

export const { useGetSharedSongQuery } = sharingApi;

function setIsShared(songId: string, isShared: boolean) {
  return util.updateQueryData('listSongs', ALL_SONGS, songs => {
    const song = songs.find(({ id }) => id === songId);
    if (song) {
      song.isShared = isShared;
    }
  });
}

/** Resolves to the song's active link, which is created if there is none. */
export function createShareLink(songId: string): AppThunk<Promise<string>> {
  return async dispatch => {
    const { url } = await dispatch(
      endpoints.createShare.initiate({ songId }, { track: false }),
    ).unwrap();
    dispatch(setIsShared(songId, true));
    return url;
  };
}

export function revokeShareLink(songId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      endpoints.revokeShare.initiate({ songId }, { track: false }),
    ).unwrap();
    dispatch(setIsShared(songId, false));
  };
}

export function saveSharedSong(token: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const copy = await dispatch(
      endpoints.saveSharedSong.initiate({ token }, { track: false }),
    ).unwrap();
    dispatch(storeSong(copy));
    dispatch(
      util.updateQueryData('getSharedSong', { token }, song => {
        song.savedSongId = copy.id;
      }),
    );
    dispatch(util.invalidateTags(['Playlists', 'QuizCards']));
  };
}
