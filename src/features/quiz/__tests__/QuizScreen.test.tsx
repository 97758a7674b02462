import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildSong,
  createTestEnvironment,
  pressButton,
  renderRoute,
} from '../../../../jest';

function buildCard(term, songId = 'song-1') {
  const words = [
    { text: term, isKeyTerm: true },
    { text: 'matters', isKeyTerm: false },
  ];
  return { id: term, songId, lineIndex: 0, words, startMs: 1000, endMs: 2000 };
}

function renderQuiz(cards, params) {
  const songs = [
    buildSong({ id: 'song-1', title: 'Osmosis', subject: 'Biology' }),
    buildSong({ id: 'song-2', title: 'Forces' }),
    buildSong({ id: 'song-3', status: 'hidden' }),
  ];
  const environment = createTestEnvironment({ songs });
  environment.api.setReply('GET /quiz/cards', cards);
  environment.api.setReply('POST /quiz/reviews', null);
  environment.api.setReply('GET /playlists', [
    {
      id: 'playlist-1',
      name: 'Mocks',
      subject: null,
      isAuto: false,
      songIds: ['song-2'],
      createdAt: '2027-01-10T12:00:00Z',
    },
  ]);
  return renderRoute('Quiz', params, environment);
}

async function revealAndAnswer(label) {
  await pressButton('Reveal');
  await pressButton(label);
}

it('shows the key term nowhere before the reveal, title included', async () => {
  await renderQuiz([buildCard('Osmosis')]);

  expect(screen.getByTestId('quiz-card')).toHaveTextContent('Biology matters');
});

it('shows the punctuation beside a blank', async () => {
  await renderQuiz([buildCard('Water:')]);

  expect(screen.getByLabelText('blank matters')).toHaveTextContent(': matters');
});

it('shows the key term after the reveal', async () => {
  await renderQuiz([buildCard('Water')]);

  await pressButton('Reveal');

  expect(screen.getByText('Water matters')).toBeVisible();
});

it('asks a missed card again with its term hidden', async () => {
  await renderQuiz([buildCard('Water')]);

  await revealAndAnswer('Not yet');

  expect(screen.getByLabelText('blank matters')).toBeVisible();
});

it('scores only the cards that were remembered first time', async () => {
  await renderQuiz([buildCard('Water'), buildCard('Salt')]);

  await revealAndAnswer('Not yet');
  await revealAndAnswer('Got it');
  await revealAndAnswer('Got it');

  expect(screen.getByText('1 of 2 first time')).toBeVisible();
});

it.each([{ songId: 'song-2' }, { playlistId: 'playlist-1' }])(
  'asks only the cards of %j',
  async params => {
    await renderQuiz([buildCard('Water'), buildCard('Mass', 'song-2')], params);

    expect(screen.getByText('Quiz · 1 of 1')).toBeVisible();
    expect(screen.getByTestId('quiz-card')).toHaveTextContent(/Forces/);
  },
);

it('limits a round to 20 cards', async () => {
  await renderQuiz(
    Array.from({ length: 25 }, (_, index) => buildCard(`Term${index}`)),
  );

  expect(screen.getByText('Quiz · 1 of 20')).toBeVisible();
});

it('does not ask the cards of a hidden song', async () => {
  await renderQuiz([buildCard('Water', 'song-3')]);

  expect(screen.getByText('There are no facts to quiz here.')).toBeVisible();
});

it('says why a line cannot be heard offline', async () => {
  const { services } = await renderQuiz([buildCard('Water')]);
  act(() => services.network.setConnected(false));

  await pressButton('Reveal');

  expect(
    screen.getByRole('button', { name: 'Go online to hear this line' }),
  ).toBeDisabled();
});

it('keeps a card when its removal fails', async () => {
  const { api } = await renderQuiz([buildCard('Water')]);
  api.setError('DELETE /quiz/cards/Water', 503, 'service_unavailable');
  await pressButton('Remove card');
  await advanceTime(1000);

  await pressButton('Remove');
  await pressButton('Cancel');
  await advanceTime(1000);

  expect(screen.getByText('Quiz · 1 of 1')).toBeOnTheScreen();
});
