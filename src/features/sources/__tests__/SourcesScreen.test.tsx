import { screen } from '@testing-library/react-native';

import {
  buildSong,
  createTestEnvironment,
  pressButton,
  renderRoute,
} from '../../../../jest';

function renderSources(notes) {
  const song = buildSong({ id: 'song-1', factCount: 22, coveredFactCount: 14 });
  const environment = createTestEnvironment({ songs: [song] });
  environment.api.setReply('GET /songs/song-1/notes', {
    state: 'available',
    text: 'Ions flow',
    purgeAfter: null,
    lines: [],
    remainingNotes: null,
    ...notes,
  });
  return renderRoute('Sources', { songId: 'song-1' }, environment);
}

it('says how many facts the song covers', async () => {
  await renderSources({});

  expect(screen.getByText('14 of 22 facts in this song')).toBeVisible();
});

it('opens New song with the notes that were left out', async () => {
  await renderSources({ remainingNotes: 'Anions are negative' });

  await pressButton('Make a song from the rest');

  expect(screen.getByDisplayValue('Anions are negative')).toBeVisible();
});

it('explains the mark on a passage that cannot be sung', async () => {
  await renderSources({ remainingNotes: '[…] so it rises' });

  expect(screen.getByText(/reword it and delete the mark/)).toBeVisible();
});

it('omits that explanation when no passage is marked', async () => {
  await renderSources({ remainingNotes: 'Anions are negative' });

  expect(screen.queryByText(/delete the mark/)).toBeNull();
});

it('says that purged notes have been removed', async () => {
  await renderSources({ state: 'purged', text: null });

  expect(screen.getByText('Your notes have been removed.')).toBeVisible();
});

it('says that the notes of a saved copy are private', async () => {
  await renderSources({ state: 'saved_copy', text: null });

  expect(screen.getByText(/stay private/)).toBeVisible();
});
