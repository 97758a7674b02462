import { render, screen } from '@testing-library/react-native';

import { App } from '../App';
import {
  buildSong,
  createTestEnvironment,
  FakeWebSocket,
  settleApp,
} from '../../jest';

async function mountAppTwice() {
  const environment = createTestEnvironment({
    songs: [buildSong({ status: 'composing' })],
  });
  render(<App services={environment.services} />);
  await settleApp();
  screen.unmount();
  render(<App services={environment.services} />);
  await settleApp();
  return environment;
}

it('keeps one set of listeners when it is mounted again', async () => {
  await mountAppTwice();

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('refetches the library when it is mounted again', async () => {
  const { api } = await mountAppTwice();

  expect(api.getRequests('GET /songs')).toHaveLength(2);
});
