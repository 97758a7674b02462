import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../jest';
import exampleNotes from '../exampleNotes.json';
import { getNotes, NOTES, renderForm } from './renderForm';

it('keeps the draft across a restart', async () => {
  await renderApp(await renderForm());

  await pressButton('New song');

  expect(getNotes()).toBe(NOTES);
});

it('fills an empty draft with the example at once', async () => {
  await renderForm({ title: '', notes: '' });

  await pressButton('Use example notes');

  expect(getNotes()).toBe(exampleNotes.notes);
});

it.each([
  ['Keep my draft', NOTES],
  ['Replace', exampleNotes.notes],
])(
  'follows the answer "%s" before a prefill overwrites a draft',
  async (answer, expectedNotes) => {
    await renderForm();
    await pressButton('Close');
    await pressButton('Try it with example notes');

    await pressButton(answer);

    expect(getNotes()).toBe(expectedNotes);
  },
);

it('clears the draft after a confirmation', async () => {
  await renderForm();

  await pressButton('Clear');
  await pressButton('Clear draft');

  expect(getNotes()).toBe('');
});

it('pastes below the existing notes', async () => {
  const { services } = await renderForm();
  services.clipboard.writeText('Osmosis needs no energy.');

  await pressButton('Paste');

  expect(getNotes()).toBe(`${NOTES}\n\nOsmosis needs no energy.`);
});

it.each([
  [0, /nothing to paste/],
  [200_001, /too much text/],
])(
  'refuses a paste of %i characters',
  async (characterCount, expectedError) => {
    const { services } = await renderForm();
    services.clipboard.writeText('x'.repeat(characterCount));

    await pressButton('Paste');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(getNotes()).toBe(NOTES);
  },
);

it('imports a file below the existing notes and keeps the title', async () => {
  const { api, services } = await renderForm();
  services.documentPicker.setSelection({
    name: 'Osmosis.DOCX',
    sizeBytes: null,
  });
  api.setReply('POST /notes/import', { text: 'Osmosis needs no energy.' });

  await pressButton('Import a file');

  expect(getNotes()).toBe(`${NOTES}\n\nOsmosis needs no energy.`);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cells');
});

it.each([
  [{ name: 'photo.jpg', sizeBytes: 1000 }, /\.txt, \.md, \.docx or \.pdf/],
  [{ name: 'book.pdf', sizeBytes: 10 * 2 ** 20 + 1 }, /over 10 MB/],
])('refuses %j without an upload', async (document, expectedError) => {
  const { api, services } = await renderForm();
  services.documentPicker.setSelection(document);

  await pressButton('Import a file');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(api.getRequests('POST /notes/import')).toEqual([]);
});

it('names the cause when the server cannot read the file', async () => {
  const { api, services } = await renderForm();
  services.documentPicker.setSelection({ name: 'notes.pdf', sizeBytes: 1000 });
  api.setError('POST /notes/import', 422, 'import_encrypted');

  await pressButton('Import a file');

  expect(screen.getByRole('alert')).toHaveTextContent(/locked with a password/);
});

it('shows no error when the picker is cancelled', async () => {
  await renderForm();

  await pressButton('Import a file');

  expect(screen.queryByRole('alert')).toBeNull();
});
