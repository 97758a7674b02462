import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  advanceTime,
  buildAccount,
  enterText,
  type FakeApi,
  getCurrentRoute,
  pressButton,
} from '../../../../jest';
import { selectDraft } from '../draftSlice';
import { getNotes, NOTES, renderForm } from './renderForm';

function getGenerateButton() {
  return screen.getByRole('button', { name: 'Generate' });
}

async function chooseSubject(subject: string) {
  const isWheel = Platform.OS === 'ios';
  if (isWheel) {
    await pressButton(/^Subject/);
  }
  fireEvent(screen.UNSAFE_getAllByType(Picker)[0], 'valueChange', subject);
  if (isWheel) {
    await pressButton('Done');
  }
}

function getIdempotencyKeys(api: FakeApi) {
  return api.getRequests('POST /songs').map(({ body }) => body.idempotencyKey);
}

it.each([
  ['39 characters', 'x'.repeat(39)],
  ['39 characters between spaces', ` ${'x'.repeat(39)} `],
  ['39 emoji', '🧬'.repeat(39)],
  ['4,001 characters', 'x'.repeat(4001)],
])('disables Generate for %s', async (_description, notes) => {
  await renderForm({ notes });

  expect(getGenerateButton()).toBeDisabled();
});

it.each([40, 4000])(
  'enables Generate for %i characters',
  async characterCount => {
    await renderForm({ notes: 'x'.repeat(characterCount) });

    expect(getGenerateButton()).toBeEnabled();
  },
);

it('disables Generate while offline', async () => {
  const { services } = await renderForm();

  act(() => services.network.setConnected(false));

  expect(getGenerateButton()).toBeDisabled();
});

it.each([
  [{ title: ' ' }, 'Give your song a title.'],
  [{ title: 'x'.repeat(81) }, 'Keep the title to 80 characters.'],
  [{ subject: null }, 'Choose a subject.'],
])('sends nothing for %j', async (fields, expectedError) => {
  const { api } = await renderForm(fields);

  await pressButton('Generate');

  expect(
    screen.getByText(expectedError, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(api.getRequests('POST /songs')).toEqual([]);
});

it('sends the chosen subject, genre and length', async () => {
  const { api } = await renderForm();
  await chooseSubject('History');
  await pressButton('Drill', 'radio');
  await pressButton('Short', 'radio');

  await pressButton('Generate');

  expect(api.getRequests('POST /songs')).toMatchObject([
    { body: { subject: 'History', genre: 'drill', lengthOption: 'short' } },
  ]);
});

it('opens Generating for the accepted song', async () => {
  await renderForm();

  await pressButton('Generate');

  expect(getCurrentRoute()).toEqual({
    name: 'Generating',
    params: { songId: 'song-1' },
  });
});

it('clears the text but keeps the choices once the song is accepted', async () => {
  const { store } = await renderForm({ genre: 'rap' });

  await pressButton('Generate');

  expect(selectDraft(store.getState())).toMatchObject({
    title: '',
    notes: '',
    genre: 'rap',
  });
});

it('keeps the notes and names the cause when the server refuses', async () => {
  const { api } = await renderForm();
  api.setError('POST /songs', 503, 'queue_busy');

  await pressButton('Generate');

  expect(screen.getByRole('alert')).toHaveTextContent(/Lots of people/);
  expect(getNotes()).toBe(NOTES);
});

it('repeats the idempotency key after a timeout', async () => {
  const { api } = await renderForm();
  api.setNoReply('POST /songs');
  await pressButton('Generate');
  await advanceTime(15_000);

  await pressButton('Generate');

  const [firstKey, secondKey] = getIdempotencyKeys(api);
  expect(secondKey).toBe(firstKey);
});

it('changes the idempotency key after an edit', async () => {
  const { api } = await renderForm();
  api.setError('POST /songs', 503, 'queue_busy');
  await pressButton('Generate');

  await enterText('Title', 'Organelles');
  await pressButton('Generate');

  expect(new Set(getIdempotencyKeys(api)).size).toBe(2);
});

it.each([
  ['plus', 'long'],
  ['free', 'standard'],
] as const)(
  'sends a Long draft of a %s account as %s',
  async (tier, lengthOption) => {
    const { api } = await renderForm(
      { lengthOption: 'long' },
      { account: buildAccount({ tier }) },
    );

    await pressButton('Generate');

    expect(api.getRequests('POST /songs')).toMatchObject([
      { body: { lengthOption } },
    ]);
  },
);

it('opens Plans from the locked Long option', async () => {
  await renderForm();

  await pressButton('Long, Plus', 'radio');

  expect(getCurrentRoute().name).toBe('Plans');
});

it('opens Plans from notes over the limit', async () => {
  await renderForm({ notes: 'x'.repeat(4001) });

  await pressButton('Plus takes longer notes');

  expect(getCurrentRoute().name).toBe('Plans');
});

it('opens Plans from a spent quota', async () => {
  await renderForm({}, { account: buildAccount({ remainingCount: 0 }) });

  await pressButton('Get more');

  expect(getCurrentRoute().name).toBe('Plans');
});

it('says beforehand how many facts will fit', async () => {
  const { api } = await renderForm();
  api.setReply('POST /notes/preview', { factCount: 22, coveredFactCount: 14 });

  await advanceTime(1000);

  expect(
    screen.getByText(/About 14 of your 22 facts will fit/),
  ).toBeOnTheScreen();
});

it('says beforehand that the notes cannot be sung', async () => {
  const { api } = await renderForm();
  api.setError('POST /notes/preview', 422, 'notes_not_english');

  await advanceTime(1000);

  expect(screen.getByRole('alert')).toHaveTextContent(/only sings in English/);
});
