import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { SongSummary } from '../../../api/generated';
import { selectSongs } from '../../../api/songsApi';
import {
  buildSong,
  createTestEnvironment,
  FakeWebSocket,
  getCurrentRoute,
  pressButton,
  renderRoute,
  settleApp,
} from '../../../../jest';
import { selectDraft } from '../../newSong/draftSlice';

const NEW_SONG = buildSong({ id: 'song-2', status: 'queued' });

function renderSong(overrides: Partial<SongSummary>) {
  return renderRoute(
    'Generating',
    { songId: 'song-1' },
    createTestEnvironment({ songs: [buildSong(overrides)] }),
  );
}

async function retryFailedSong() {
  const app = await renderSong({ status: 'failed' });
  app.api.setReply('POST /songs/song-1/retry', NEW_SONG);
  app.api.setNoReply('GET /songs');
  await pressButton('Try again');
  return app;
}

it('marks the finished steps and the current one', async () => {
  await renderSong({ status: 'composing' });

  expect(
    screen.getAllByRole('listitem').map(({ props }) => props['aria-label']),
  ).toEqual([
    'Checking notes, done',
    'Writing lyrics, done',
    'Composing, now',
    'Checking lyrics, waiting',
    'Ready, waiting',
  ]);
});

it('opens the Player from a ready song', async () => {
  await renderSong({ status: 'ready' });

  await pressButton('Play song');

  expect(getCurrentRoute().name).toBe('Player');
});

it('replaces a failed song with the new one on Try again', async () => {
  const { store } = await retryFailedSong();

  expect(selectSongs(store.getState())).toEqual([NEW_SONG]);
  expect(getCurrentRoute().params).toEqual({ songId: 'song-2' });
});

it('shows no notification for the song that is on screen', async () => {
  const { services } = await retryFailedSong();

  act(() =>
    FakeWebSocket.instances[0].receiveMessage({ ...NEW_SONG, status: 'ready' }),
  );
  await settleApp();

  expect(screen.getByRole('button', { name: 'Play song' })).toBeOnTheScreen();
  expect(services.notifier.shownNotifications).toEqual([]);
});

it('opens the form and says why when Try again finds the notes purged', async () => {
  const { api } = await renderSong({ status: 'failed' });
  api.setError('POST /songs/song-1/retry', 409, 'notes_purged');
  api.setReply('GET /songs/song-1/notes', { state: 'purged', text: null });

  await pressButton('Try again');

  expect(getCurrentRoute().name).toBe('NewSong');
  expect(screen.getByRole('alert')).toHaveTextContent(/removed after 30 days/);
});

it('names the category of a blocked song', async () => {
  await renderSong({ status: 'blocked', blockReason: 'violence' });

  expect(screen.getByText('Threats or violence')).toBeOnTheScreen();
});

it('loads a blocked song into the draft on Edit notes', async () => {
  const { api, store } = await renderSong({
    status: 'blocked',
    genre: 'drill',
  });
  api.setReply('GET /songs/song-1/notes', {
    state: 'available',
    text: 'Original notes',
  });

  await pressButton('Edit notes');

  expect(selectDraft(store.getState())).toMatchObject({
    notes: 'Original notes',
    genre: 'drill',
    replacesSongId: 'song-1',
  });
});

it.each([
  [/Childline/, 'tel:08001111'],
  [/988/, 'tel:988'],
])('calls %s from a self-harm block', async (helplineName, expectedUrl) => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderSong({ status: 'blocked', blockReason: 'self_harm' });

  await pressButton(helplineName);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it.each(['blocked', 'hidden'] as const)(
  'opens Help to ask for a review of a %s song',
  async status => {
    await renderSong({ status });

    await pressButton(/Ask for a review/);

    expect(getCurrentRoute()).toEqual({
      name: 'Help',
      params: { category: 'song_review', songId: 'song-1' },
    });
  },
);

it('returns to Home when the song no longer exists', async () => {
  await renderRoute('Generating', { songId: 'deleted-song' });

  expect(getCurrentRoute().name).toBe('Home');
});
