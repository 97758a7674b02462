import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import {
  advanceTime,
  buildSong,
  getCurrentRoute,
  pressButton,
  renderRoute,
  settleApp,
  startStore,
} from '../../../../jest';
import { addListeningHelpers } from '../../player/__tests__/playerTesting';
import { createPlaylistEnvironment, PLAYLIST } from './playlistsTesting';

async function openPlaylist(environment = createPlaylistEnvironment()) {
  return addListeningHelpers(
    await renderRoute('Playlist', { playlistId: PLAYLIST.id }, environment),
  );
}

it('plays the playlist from a tapped song', async () => {
  await openPlaylist();

  await pressButton(/^Enzymes,/);

  expect(screen.getByText('Biology · 2 of 3')).toBeOnTheScreen();
});

it('opens the quiz for the playlist', async () => {
  await openPlaylist();

  await pressButton('Quiz');

  expect(getCurrentRoute()).toEqual({
    name: 'Quiz',
    params: { playlistId: 'biology' },
  });
});

it('moves a song with an accessibility action', async () => {
  const { api } = await openPlaylist();
  await pressButton('Edit');

  fireEvent(screen.getByLabelText('Cells, 1 of 3'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await settleApp();

  expect(
    api.getRequests('POST /playlists/biology/songs/cells/move'),
  ).toMatchObject([{ body: { toIndex: 1 } }]);
});

it('leaves only the editor on Back', async () => {
  await openPlaylist();
  await pressButton('Edit');

  act(() => navigationRef.goBack());

  expect(screen.getByRole('button', { name: 'Play all' })).toBeOnTheScreen();
});

it('disables editing while offline', async () => {
  const { disconnectNetwork } = await openPlaylist();
  await pressButton('Edit');

  disconnectNetwork();

  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
});

it('shows the cached playlist after an offline restart', async () => {
  const environment = createPlaylistEnvironment();
  await startStore(environment);
  await advanceTime(5000);
  environment.api.isReachable = false;

  await openPlaylist(environment);

  expect(screen.getByText('3 songs · 1 min')).toBeOnTheScreen();
});

it('mounts only rows near the viewport when reordering 1,000 songs', async () => {
  const environment = createPlaylistEnvironment();
  const songIds = Array.from({ length: 1000 }, (_, index) => `song-${index}`);
  environment.api.setReply(
    'GET /songs',
    songIds.map(id => buildSong({ id })),
  );
  environment.api.setReply('GET /playlists', [{ ...PLAYLIST, songIds }]);
  await openPlaylist(environment);

  await pressButton('Edit');

  expect(screen.getAllByTestId(/^drag-handle/)).toHaveLength(25);
});
