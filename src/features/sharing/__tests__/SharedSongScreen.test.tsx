import { act, screen } from '@testing-library/react-native';

import {
  buildSong,
  buildSongDetail,
  createTestEnvironment,
  pressButton,
  renderRoute,
  settleApp,
} from '../../../../jest';

const UNAVAILABLE_MESSAGE = 'This song is no longer available';

function createShareEnvironment(savedSongId: string | null = null) {
  const environment = createTestEnvironment();
  const { api } = environment;
  const song = buildSong({ title: 'Osmosis' });
  api.setReply('GET /shares/abc', { ...buildSongDetail(song), savedSongId });
  api.setReply('GET /shares/abc/audio', {
    url: 'https://api.test/media/mix.mp3',
    sizeBytes: 1000,
    expiresAt: '2100-01-01T00:00:00Z',
  });
  api.setReply('POST /shares/abc/copy', song);
  api.setReply('POST /shares/abc/reports', { id: 'report-1' });
  return environment;
}

function renderSharedSong(environment = createShareEnvironment()) {
  return renderRoute('SharedSong', { token: 'abc' }, environment);
}

it('shows a saved copy in the library', async () => {
  await renderSharedSong();

  await pressButton('Save to my library');
  await pressButton('Open my library');

  expect(screen.getByRole('button', { name: /^Osmosis,/ })).toBeVisible();
});

it('does not offer to save a song that is already in the library', async () => {
  await renderSharedSong(createShareEnvironment('song-1'));

  expect(screen.getByText('Saved in your library')).toBeVisible();
  expect(screen.queryByText('Save to my library')).toBeNull();
});

it('shows why saving failed', async () => {
  const { api } = await renderSharedSong();
  api.setError('POST /shares/abc/copy', 429, 'rate_limited');

  await pressButton('Save to my library');

  expect(screen.getByText(/Too many tries/)).toBeVisible();
});

it('says that a revoked link is no longer available', async () => {
  const environment = createShareEnvironment();
  environment.api.setError('GET /shares/abc', 404, 'share_unavailable');

  await renderSharedSong(environment);

  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
});

it('removes an open song when a refetch finds its link revoked', async () => {
  const { api, services } = await renderSharedSong();
  api.setError('GET /shares/abc', 404, 'share_unavailable');

  act(() => services.network.setConnected(false));
  act(() => services.network.setConnected(true));
  await settleApp();

  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
});

it('offers Retry after a server error', async () => {
  const environment = createShareEnvironment();
  environment.api.setError('GET /shares/abc', 500, 'internal_error');

  await renderSharedSong(environment);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

it('reports the song by its share token', async () => {
  const { api } = await renderSharedSong();

  await pressButton('Report');
  await pressButton('Other', 'radio');
  await pressButton('Send report');

  expect(api.getRequests('POST /shares/abc/reports')).toHaveLength(1);
});
