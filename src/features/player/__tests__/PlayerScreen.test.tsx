import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  getCurrentRoute,
  pressButton,
  renderApp,
  settleApp,
} from '../../../../jest';
import { LyricWord } from '../LyricWord';
import {
  addListeningHelpers,
  createListeningEnvironment,
  SONGS,
} from './playerTesting';

jest.mock('../LyricWord', () => {
  const actual = jest.requireActual('../LyricWord');
  return { ...actual, LyricWord: jest.fn(actual.LyricWord) };
});

async function openPlayer(environment = createListeningEnvironment()) {
  const app = addListeningHelpers(await renderApp(environment));
  await pressButton(/^Cells,/);
  return app;
}

function getHighlightedLineIndexes() {
  return [0, 1, 2].filter(
    index =>
      within(screen.getByTestId(`lyric-line-${index}`)).queryAllByTestId(
        'word-highlight',
        {
          includeHiddenElements: true,
        },
      ).length > 0,
  );
}

function getRenderedWords() {
  return LyricWord.mock.calls.map(([{ text }]) => text).join(' ');
}

it('highlights the line that is being sung', async () => {
  const { advancePlayback } = await openPlayer();

  await advancePlayback(5000);

  expect(getHighlightedLineIndexes()).toEqual([1]);
});

it('renders no line while playback stays within a line', async () => {
  const { advancePlayback } = await openPlayer();
  LyricWord.mockClear();

  await advancePlayback(3000);

  expect(getRenderedWords()).toBe('');
});

it('renders only the two affected lines when the current line changes', async () => {
  const { advancePlayback } = await openPlayer();
  LyricWord.mockClear();

  await advancePlayback(5000);

  expect(getRenderedWords()).toBe(
    'The nucleus controls the cell Ribosomes make protein',
  );
});

it('seeks to a tapped line', async () => {
  const { audioPlayer } = await openPlayer();

  await pressButton('Chloroplasts absorb light');

  expect(audioPlayer.positionMs).toBe(8000);
});

it('opens the source of a line on a long press', async () => {
  await openPlayer();

  fireEvent(screen.getByLabelText('Ribosomes make protein'), 'longPress');
  await settleApp();

  expect(getCurrentRoute()).toEqual({
    name: 'Sources',
    params: { songId: 'cells', lineIndex: 1 },
  });
});

it('opens Report from the header', async () => {
  await openPlayer();

  await pressButton('Report');

  expect(getCurrentRoute()).toEqual({
    name: 'Report',
    params: { songId: 'cells' },
  });
});

it('gives the seek bar the role that VoiceOver can adjust', async () => {
  await openPlayer();

  expect(screen.getByLabelText('Song position')).toHaveProp(
    'accessibilityRole',
    'adjustable',
  );
});

it('removes the lock-screen controls when the app is unmounted', async () => {
  const { audioPlayer } = await openPlayer();

  screen.unmount();
  await settleApp();

  expect(audioPlayer.nowPlaying).toBeNull();
});

it('seeks ten seconds for the increment accessibility action', async () => {
  const { audioPlayer } = await openPlayer();

  fireEvent(screen.getByLabelText('Song position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(audioPlayer.positionMs).toBe(10_000);
});

it('reveals a gap on a tap without seeking', async () => {
  const { audioPlayer } = await openPlayer();
  await pressButton('Fill the gaps', 'radio');

  await pressButton('Chloroplasts absorb blank');

  expect(screen.getByLabelText('Chloroplasts absorb light')).toBeOnTheScreen();
  expect(audioPlayer.positionMs).toBeLessThan(8000);
});

it('hides a revealed line again after a change of mode', async () => {
  await openPlayer();
  await pressButton('Hide lyrics', 'radio');
  await pressButton('Hidden line 3');

  await pressButton('Fill the gaps', 'radio');

  expect(screen.getByLabelText('Chloroplasts absorb blank')).toBeOnTheScreen();
});

it('offers Retry when the song cannot be fetched', async () => {
  const environment = createListeningEnvironment();
  environment.api.setError('GET /songs/cells/audio', 500, 'internal_error');

  await openPlayer(environment);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('offers no playback for a song that was removed after review', async () => {
  const { syncLibrary } = await openPlayer();

  await syncLibrary([{ ...SONGS[0], status: 'hidden' }]);

  expect(screen.getByText('Removed after review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

it.each([
  ['Sing along', 'The nucleus controls the cell'],
  ['Fill the gaps', 'The nucleus controls the ____'],
  ['Hide lyrics', 'Biology · Indie-pop'],
])('in %s mode the mini player shows "%s"', async (mode, caption) => {
  await openPlayer();
  await pressButton(mode, 'radio');

  await pressButton('Close');

  expect(
    within(screen.getByTestId('mini-player')).getByText(caption),
  ).toBeOnTheScreen();
});
