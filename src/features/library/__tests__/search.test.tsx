import { act, screen } from '@testing-library/react-native';

import {
  buildLine,
  buildSong,
  createTestEnvironment,
  enterText,
  pressButton,
  type RecordedRequest,
  renderApp,
} from '../../../../jest';
import { writeLyrics } from '../../downloads/downloadFiles';
import { completeDownload } from '../../downloads/downloadsSlice';
import { normalizeSearchText } from '../search';

const CELL_SONG = buildSong({ id: 'cells', title: 'Topic: cell structure' });
const NOVEL_SONG = buildSong({ id: 'novel', title: 'Topic: Brontë’s novels' });

async function renderLibrary() {
  const songs = [CELL_SONG, NOVEL_SONG];
  const app = await renderApp(createTestEnvironment({ songs }));
  app.api.setReply('GET /songs', ({ params }: RecordedRequest) =>
    params.query === 'nucleus' ? [CELL_SONG] : [],
  );
  return app;
}

async function searchTitles(query: string) {
  await pressButton('Search');
  await enterText('Search titles and lyrics', query);
  return screen.queryAllByText(/^Topic:/).map(({ props }) => props.children);
}

it.each([
  ['Brontë’s', "bronte's"],
  ['CO₂', 'co2'],
  ['100,000', '100000'],
])('treats %s as %s', (text, typedText) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(typedText));
});

it('shows the server’s matches in lyrics', async () => {
  await renderLibrary();

  expect(await searchTitles('nucleus')).toEqual([CELL_SONG.title]);
});

it('matches the words of a title in any order while offline', async () => {
  const { services } = await renderLibrary();
  act(() => services.network.setConnected(false));

  expect(await searchTitles(' novels  bronte')).toEqual([NOVEL_SONG.title]);
});

it('matches downloaded lyrics while offline', async () => {
  const { services, store } = await renderLibrary();
  await writeLyrics(services.fileStore, 'novel-files', [
    buildLine('Jane leaves Thornfield', 0),
  ]);
  act(() => {
    store.dispatch(
      completeDownload({
        songId: 'novel',
        download: { directoryName: 'novel-files', sizeBytes: 1 },
      }),
    );
    services.network.setConnected(false);
  });

  expect(await searchTitles('thornfield')).toEqual([NOVEL_SONG.title]);
});

it('says that the search was limited when the server fails', async () => {
  const { api } = await renderLibrary();
  api.setError('GET /songs', 500, 'internal_error');

  await searchTitles('nucleus');

  expect(
    screen.getByText(/only search titles and downloaded lyrics/),
  ).toBeOnTheScreen();
});

it('lists title matches before lyric matches', async () => {
  const { api } = await renderLibrary();
  api.setReply('GET /songs', [CELL_SONG, NOVEL_SONG]);

  expect(await searchTitles('novel')).toEqual([
    NOVEL_SONG.title,
    CELL_SONG.title,
  ]);
});
