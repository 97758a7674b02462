import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  enterText,
  getCurrentRoute,
  pressButton,
  renderApp,
  settleApp,
} from '../../../../jest';
import {
  addListeningHelpers,
  createListeningEnvironment,
  SONGS,
} from '../../player/__tests__/playerTesting';
import { PLAYLIST } from '../../playlists/__tests__/playlistsTesting';

async function openMenu(environment = createListeningEnvironment()) {
  const app = addListeningHelpers(await renderApp(environment));
  fireEvent(screen.getByRole('button', { name: /^Cells,/ }), 'longPress');
  await settleApp();
  return app;
}

function hasButton(name) {
  return screen.queryByRole('button', { name }) !== null;
}

async function confirmDeletion() {
  await pressButton('Delete');
  await pressButton('Delete song');
  await settleApp();
}

it.each([
  ['plus', false],
  ['pro', true],
])('for tier %s, offering stems is %s', async (tier, isOffered) => {
  await openMenu(
    createListeningEnvironment({ account: buildAccount({ tier }) }),
  );

  expect(hasButton('Download stems')).toBe(isOffered);
});

it.each([true, false])(
  'offers Revoke link only if isShared (%s)',
  async isShared => {
    await openMenu(
      createListeningEnvironment({ songs: [{ ...SONGS[0], isShared }] }),
    );

    expect(hasButton('Revoke link')).toBe(isShared);
  },
);

it('does not offer to share a hidden song', async () => {
  await openMenu(
    createListeningEnvironment({ songs: [{ ...SONGS[0], status: 'hidden' }] }),
  );

  expect(hasButton('Share')).toBe(false);
});

it('opens Sources from its header', async () => {
  await openMenu();

  await pressButton('Cells, 3 of 3 facts from your notes');

  expect(getCurrentRoute()).toEqual({
    name: 'Sources',
    params: { songId: 'cells' },
  });
});

it('disables Share while offline and says why', async () => {
  const { disconnectNetwork } = await openMenu();

  disconnectNetwork();

  expect(
    screen.getByRole('button', { name: 'Share, You’re offline' }),
  ).toBeDisabled();
});

it('adds the song to a playlist', async () => {
  const environment = createListeningEnvironment();
  environment.api.setReply('GET /playlists', [{ ...PLAYLIST, songIds: [] }]);
  const { api } = await openMenu(environment);

  await pressButton('Add to playlist');
  await pressButton('Biology', 'checkbox');

  expect(api.getRequests('PUT /playlists/biology/songs/cells')).toHaveLength(1);
});

it('keeps the typed title when the server refuses it', async () => {
  const { api } = await openMenu();
  api.setError('PATCH /songs/cells', 422, 'title_blocked');
  await pressButton('Rename');
  await enterText('Song title', 'Organelles');

  await pressButton('Save');

  expect(screen.getByLabelText('Song title')).toHaveDisplayValue('Organelles');
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { api } = await openMenu();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(api.getRequests('DELETE /songs/cells')).toEqual([]);
});

it('removes a deleted song from the library before the refetch', async () => {
  const { api } = await openMenu();
  api.setReply('DELETE /songs/cells', null);
  api.setNoReply('GET /songs');

  await confirmDeletion();

  expect(hasButton(/^Enzymes,/)).toBe(true);
  expect(hasButton(/^Cells,/)).toBe(false);
});

it('keeps the confirmation open when deletion fails', async () => {
  const { api } = await openMenu();
  api.setError('DELETE /songs/cells', 500, 'internal_error');

  await confirmDeletion();

  expect(screen.getByRole('button', { name: 'Delete song' })).toBeEnabled();
});
