import { act, screen } from '@testing-library/react-native';

import {
  buildSong,
  createTestEnvironment,
  enterText,
  pressButton,
  renderRoute,
} from '../../../../jest';

const REPORTS_ROUTE = 'POST /songs/song-1/reports';

async function renderReport(reason?: string) {
  const environment = createTestEnvironment({ songs: [buildSong()] });
  environment.api.setReply(REPORTS_ROUTE, { id: 'report-1' });
  const app = await renderRoute('Report', { songId: 'song-1' }, environment);
  if (reason) {
    await pressButton(reason, 'radio');
  }
  return app;
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send report' });
}

it('requires a reason', async () => {
  await renderReport();

  expect(getSendButton()).toBeDisabled();
});

it('sends the reason and the trimmed comment', async () => {
  const { api } = await renderReport('Inaccurate facts');

  await enterText('Comment', ' Line 2 is wrong\n');
  await pressButton('Send report');

  expect(api.getRequests(REPORTS_ROUTE)[0].body).toEqual({
    reason: 'inaccurate_facts',
    comment: 'Line 2 is wrong',
  });
});

it('confirms receipt', async () => {
  await renderReport('Other');

  await pressButton('Send report');

  expect(screen.getByText('Report received')).toBeVisible();
});

it('shows helplines after a report of harm', async () => {
  await renderReport('Harmful');

  await pressButton('Send report');

  expect(screen.getByText('Childline')).toBeVisible();
});

it('accepts a comment of 500 emoji', async () => {
  await renderReport('Other');

  await enterText('Comment', '🎵'.repeat(500));

  expect(getSendButton()).toBeEnabled();
});

it('refuses a comment of 501 characters', async () => {
  await renderReport('Other');

  await enterText('Comment', 'x'.repeat(501));

  expect(screen.getByText('That’s 1 character too long.')).toBeVisible();
  expect(getSendButton()).toBeDisabled();
});

it('keeps the comment when sending fails', async () => {
  const { api } = await renderReport('Other');
  api.setError(REPORTS_ROUTE, 429, 'rate_limited');
  await enterText('Comment', 'Line 2 is wrong');

  await pressButton('Send report');

  expect(screen.getByText(/Too many tries/)).toBeVisible();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue(
    'Line 2 is wrong',
  );
});

it('disables sending while offline', async () => {
  const { services } = await renderReport('Other');

  act(() => services.network.setConnected(false));

  expect(screen.getByText('You’re offline')).toBeVisible();
  expect(getSendButton()).toBeDisabled();
});
