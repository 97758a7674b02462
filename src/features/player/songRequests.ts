import type { AudioMix, SongAudio, SongDetail } from '../../api/generated';
import { songsApi } from '../../api/songsApi';
import type { AppThunk } from '../../store/types';

export type SongReference = { songId: string } | { shareToken: string };

const { getSharedSongAudio, getSong, getSongAudio } = songsApi.endpoints;

async function resolveQuery<Data>(query: {
  unwrap(): Promise<Data>;
  unsubscribe(): void;
}): Promise<Data> {
  try {
    return await query.unwrap();
  } finally {
    query.unsubscribe();
  }
}

export function fetchSongDetail(songId: string): AppThunk<Promise<SongDetail>> {
  return (dispatch, getState) => {
    // The lyrics of a ready song never change.
    const { data } = getSong.select({ songId })(getState());
    return data?.status === 'ready'
      ? Promise.resolve(data)
      : resolveQuery(
          dispatch(getSong.initiate({ songId }, { forceRefetch: true })),
        );
  };
}

/** Always requests a new signed URL. */
export function fetchSongAudio(
  song: SongReference,
  mix: AudioMix,
): AppThunk<Promise<SongAudio>> {
  const options = { forceRefetch: true };
  return dispatch =>
    resolveQuery(
      'songId' in song
        ? dispatch(getSongAudio.initiate({ songId: song.songId, mix }, options))
        : dispatch(
            getSharedSongAudio.initiate(
              { token: song.shareToken, mix },
              options,
            ),
          ),
    );
}
