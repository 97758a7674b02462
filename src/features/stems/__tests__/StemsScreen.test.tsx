import { act, screen } from '@testing-library/react-native';

import type { SongStems } from '../../../api/generated';
import {
  buildAccount,
  buildSong,
  createTestEnvironment,
  getCurrentRoute,
  pressButton,
  renderRoute,
} from '../../../../jest';

const STEMS_ROUTE = 'POST /songs/song-1/stems';

function buildStems(signature: string): SongStems {
  const buildFile = (name: string, sizeBytes: number) => ({
    url: `https://api.test/media/${signature}/${name}`,
    fileName: `Cells - ${name}`,
    mimeType: 'application/octet-stream',
    sizeBytes,
  });
  return {
    files: (['vocals', 'drums', 'bass', 'music'] as const).flatMap(kind => [
      { kind, format: 'flac', ...buildFile(`${kind}.flac`, 5_000_000) },
      { kind, format: 'wav', ...buildFile(`${kind}.wav`, 20_000_000) },
    ]),
    archive: buildFile('stems.zip', 100_001_000),
    expiresAt: '2100-01-01T00:00:00Z',
  };
}

function createProEnvironment() {
  const environment = createTestEnvironment({
    songs: [buildSong()],
    account: buildAccount({ tier: 'pro' }),
  });
  environment.api.setReply(STEMS_ROUTE, buildStems('first'));
  return environment;
}

async function renderStems(environment = createProEnvironment()) {
  const { api, services } = await renderRoute(
    'Stems',
    { songId: 'song-1' },
    environment,
  );
  const getSavedNames = () =>
    services.fileSaver.savedFiles.map(({ fileName }) => fileName);
  return { api, getSavedNames, ...services };
}

it('shows the total size before anything is downloaded', async () => {
  await renderStems();

  expect(screen.getByText('8 files · 100 MB')).toBeVisible();
});

it('saves all eight files through one picker', async () => {
  const { getSavedNames } = await renderStems();

  await pressButton('Save all');

  expect(getSavedNames()).toEqual(
    buildStems('first').files.map(({ fileName }) => fileName),
  );
});

it('saves one ZIP when the picker takes one file', async () => {
  const environment = createProEnvironment();
  environment.services.fileSaver.canSaveMultipleFiles = false;
  const { getSavedNames } = await renderStems(environment);

  await pressButton('Save all as ZIP');

  expect(getSavedNames()).toEqual(['Cells - stems.zip']);
});

it('saves a single stem and marks it as saved', async () => {
  const { getSavedNames } = await renderStems();

  await pressButton('Save Bass as WAV, 20 MB');

  expect(getSavedNames()).toEqual(['Cells - bass.wav']);
  expect(screen.getByLabelText('Save Bass as WAV, 20 MB, saved')).toBeVisible();
});

it('shows progress over all files', async () => {
  const { fileStore } = await renderStems();
  fileStore.stalledUrlPattern = /drums.wav/;

  await pressButton('Save all');

  expect(screen.getByText('40 MB of 100 MB')).toBeVisible();
});

it.each(['Cancel', 'Back'])(
  'leaves no file when %s stops a transfer',
  async buttonName => {
    const { fileStore, getSavedNames } = await renderStems();
    fileStore.stalledUrlPattern = /drums.wav/;
    await pressButton('Save all');

    await pressButton(buttonName);

    expect(getSavedNames()).toEqual([]);
    expect(await fileStore.listDirectory('cache/stems')).toEqual([]);
  },
);

it('downloads from URLs that are signed when saving starts', async () => {
  const { api, fileStore, getSavedNames } = await renderStems();
  fileStore.failingUrlPattern = /first/;
  api.setReply(STEMS_ROUTE, buildStems('second'));

  await pressButton('Save all');

  expect(getSavedNames()).toHaveLength(8);
});

it('says when the phone is full', async () => {
  const { fileStore } = await renderStems();
  fileStore.freeBytes = 0;

  await pressButton('Save all');

  expect(screen.getByText(/Your phone is full/)).toBeVisible();
});

it('does not confirm a save when the picker is closed', async () => {
  const { fileSaver } = await renderStems();
  fileSaver.outcome = 'cancelled';

  await pressButton('Save all');

  expect(screen.queryByText(/saved/)).toBeNull();
});

it('disables saving while offline', async () => {
  const { network } = await renderStems();

  act(() => network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Save all' })).toBeDisabled();
});

it('leads to Plans when the tier has lapsed', async () => {
  const environment = createProEnvironment();
  environment.api.setError(STEMS_ROUTE, 403, 'upgrade_required');
  await renderStems(environment);

  await pressButton('See plans');

  expect(getCurrentRoute().name).toBe('Plans');
});
