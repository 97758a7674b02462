import { screen } from '@testing-library/react-native';

import type { RootStackParamList } from '../../../navigation/types';
import {
  buildSong,
  createTestEnvironment,
  enterText,
  getCurrentRoute,
  pressButton,
  renderRoute,
} from '../../../../jest';

const HELP_ROUTE = 'POST /help-requests';

async function renderHelp(
  message: string,
  params?: RootStackParamList['Help'],
) {
  const environment = createTestEnvironment({ songs: [buildSong()] });
  environment.api.setReply(HELP_ROUTE, { id: 'request-1' });
  const app = await renderRoute('Help', params, environment);
  await enterText('Message', message);
  return app;
}

it('requires a message that is not blank', async () => {
  await renderHelp(' \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('sends the category and the message', async () => {
  const { api } = await renderHelp('No sound');

  await pressButton('Bug', 'radio');
  await pressButton('Send');

  expect(api.getRequests(HELP_ROUTE)[0].body).toEqual({
    category: 'bug',
    songId: null,
    message: 'No sound',
  });
});

it('starts with the category and the song of the route', async () => {
  const params = { category: 'song_review', songId: 'song-1' } as const;
  const { api } = await renderHelp('This is homework', params);

  await pressButton('Send');

  expect(api.getRequests(HELP_ROUTE)[0].body).toMatchObject(params);
});

it('keeps the message when the user chooses not to leave', async () => {
  await renderHelp('No sound');

  await pressButton('Back');
  await pressButton('Keep writing');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('No sound');
});

it('leaves once the user agrees to lose the message', async () => {
  await renderHelp('No sound');

  await pressButton('Back');
  await pressButton('Leave');

  expect(getCurrentRoute().name).toBe('Home');
});

it('leaves without a question after sending', async () => {
  await renderHelp('No sound');
  await pressButton('Send');

  await pressButton('Done');

  expect(getCurrentRoute().name).toBe('Home');
});
