import { act, fireEvent, screen } from '@testing-library/react-native';

import { storeSong } from '../../../api/songsApi';
import * as raster from '../../../components/artwork/raster';
import {
  advanceTime,
  buildSong,
  createTestEnvironment,
  getCurrentRoute,
  pressButton,
  renderApp,
  settleApp,
} from '../../../../jest';

const VIEWPORT = { width: 390, height: 640 };
// Jest's default font scale is 2.
const ROW_HEIGHT = 112;

const SONGS = [
  buildSong({ id: 'song-1', title: 'Topic 1', subject: 'Biology' }),
  buildSong({
    id: 'song-2',
    title: 'Topic 2',
    subject: 'History',
    status: 'failed',
  }),
];

function renderLibrary(songs = SONGS) {
  return renderApp(createTestEnvironment({ songs }));
}

function getMountedTopicNumbers() {
  return screen
    .queryAllByText(/^Topic \d+$/)
    .map(({ props }) => Number(props.children.split(' ')[1]));
}

async function pullToRefresh() {
  act(() => {
    screen.getByTestId('song-list').props.refreshControl.props.onRefresh();
  });
  await settleApp();
}

it('filters the songs by subject', async () => {
  await renderLibrary();

  await pressButton('History', 'radio');

  expect(getMountedTopicNumbers()).toEqual([2]);
});

it('returns to All when the chosen subject has no songs left', async () => {
  const { api } = await renderLibrary();
  await pressButton('History', 'radio');
  api.setReply('GET /songs', [SONGS[0]]);

  await pullToRefresh();

  expect(getMountedTopicNumbers()).toEqual([1]);
});

it('keeps the songs and says why when a refresh fails', async () => {
  const { api } = await renderLibrary();
  api.setError('GET /songs', 500, 'internal_error');

  await pullToRefresh();

  expect(getMountedTopicNumbers()).toEqual([1, 2]);
  expect(screen.getByRole('alert')).toHaveTextContent(/on our side/);
});

it.each([
  [/Topic 1.*Ready/, 'Player'],
  [/Topic 2.*Failed/, 'Generating'],
])('opens the row %s in %s', async (rowName, routeName) => {
  await renderLibrary();

  await pressButton(rowName);

  expect(getCurrentRoute().name).toBe(routeName);
});

it('opens the song menu on a long press', async () => {
  await renderLibrary();

  fireEvent(screen.getByText('Topic 1'), 'longPress');
  await settleApp();

  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

it('explains offline that a song is not downloaded', async () => {
  const { services } = await renderLibrary();
  act(() => services.network.setConnected(false));

  await pressButton(/Topic 1.*Not downloaded/);

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t downloaded/);
});

it('offers Retry after 15 s without a response', async () => {
  const environment = createTestEnvironment();
  environment.api.setNoReply('GET /songs');
  await renderApp(environment);
  await advanceTime(15_000);
  environment.api.setReply('GET /songs', SONGS);

  await pressButton('Retry');

  expect(getMountedTopicNumbers()).toEqual([1, 2]);
});

it('renders only the row of the song that changed', async () => {
  const { store } = await renderLibrary();
  const getArtworkUri = jest.spyOn(raster, 'getArtworkUri');

  act(() => {
    store.dispatch(storeSong({ ...SONGS[0], title: 'Topic 3' }));
  });
  await settleApp();

  expect(getArtworkUri).toHaveBeenCalledTimes(1);
});

it('mounts only rows near the viewport with 1,000 songs', async () => {
  const songs = Array.from({ length: 1000 }, (_, index) =>
    buildSong({ id: `song-${index}`, title: `Topic ${index}` }),
  );
  await renderLibrary(songs);
  const list = screen.getByTestId('song-list');
  const contentSize = {
    width: VIEWPORT.width,
    height: songs.length * ROW_HEIGHT,
  };

  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: 500 * ROW_HEIGHT },
      contentSize,
      layoutMeasurement: VIEWPORT,
    },
  });
  await settleApp();

  expect(getMountedTopicNumbers()).toContain(500);
  expect(getMountedTopicNumbers().length).toBeLessThan(60);
});
