import { act } from '@testing-library/react-native';

import { songsApi } from '../../../api/songsApi';
import {
  advanceTime,
  buildSong,
  createTestEnvironment,
  settleApp,
  startStore,
} from '../../../../jest';
import { handleAudioEvent } from '../audioEvents';
import { playQueue } from '../playerThunks';

export const SONG_DURATION_MS = 20_000;
export const URL_LIFETIME_MS = 15 * 60_000;
export const SONG_IDS = ['cells', 'enzymes', 'osmosis'];
export const SONGS = ['Cells', 'Enzymes', 'Osmosis'].map((title, index) =>
  buildSong({ id: SONG_IDS[index], title, durationMs: SONG_DURATION_MS }),
);

const POSITION_INTERVAL_MS = 250;

/** Audio URLs have the form `https://media.test/<song id>/<mix>`. */
export function createListeningEnvironment(options = {}) {
  const environment = createTestEnvironment({ songs: SONGS, ...options });
  environment.services.audioPlayer.durationMs = SONG_DURATION_MS;
  for (const path of [...SONG_IDS.map(id => `songs/${id}`), 'shares/token']) {
    environment.api.setReply(`GET /${path}/audio`, ({ params }) => ({
      url: `https://media.test/${path.split('/')[1]}/${params.mix}`,
      sizeBytes: 1_200_000,
      expiresAt: new Date(Date.now() + URL_LIFETIME_MS).toISOString(),
    }));
  }
  return environment;
}

/** Adds listening helpers to the result of `startStore` or a render function. */
export function addListeningHelpers(app) {
  const { api, services, store } = app;

  async function dispatchAndSettle(action) {
    act(() => {
      store.dispatch(action);
    });
    await advanceTime(0);
  }

  return {
    ...app,
    ...services,
    dispatchAndSettle,
    getToast: () => store.getState().toast.current?.message,
    startQueue: (startIndex = 0) =>
      dispatchAndSettle(playQueue({ songIds: SONG_IDS, startIndex })),
    disconnectNetwork: () => act(() => services.network.setConnected(false)),
    /** Advances the wall clock and the audio together. */
    async advancePlayback(elapsedMs) {
      for (
        let playedMs = 0;
        playedMs < elapsedMs;
        playedMs += POSITION_INTERVAL_MS
      ) {
        await act(async () => {
          await jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS);
          services.audioPlayer.advancePlayback(POSITION_INTERVAL_MS);
        });
      }
      await advanceTime(0);
    },
    async syncLibrary(songs) {
      api.setReply('GET /songs', songs);
      await dispatchAndSettle(songsApi.util.invalidateTags(['SongList']));
      await settleApp();
    },
  };
}

/** Starts the store without components, as it runs with the screen off. */
export async function startListeningStore(
  environment = createListeningEnvironment(),
) {
  const app = await startStore(environment);
  app.services.audioPlayer.addListener(event =>
    app.store.dispatch(handleAudioEvent(event)),
  );
  return addListeningHelpers(app);
}

export async function startPlaying(startIndex = 0) {
  const app = await startListeningStore();
  await app.startQueue(startIndex);
  return app;
}
