import { advanceTime } from '../../../../jest';
import { getPosition } from '../trackLoading';
import { startPlaying } from './playerTesting';

const BEGAN = { type: 'interruptionBegan' };
const ENDED = { type: 'interruptionEnded', shouldResume: true };

async function playWithEvents(events) {
  const app = await startPlaying();
  events.forEach(event => app.audioPlayer.emitEvent(event));
  await advanceTime(0);
  return app;
}

it.each([
  ['an interruption begins', [BEGAN]],
  ['headphones are unplugged', [{ type: 'outputDisconnected' }]],
  [
    'an interruption ends without permission to resume',
    [BEGAN, { ...ENDED, shouldResume: false }],
  ],
  [
    'an interruption of a paused song ends',
    [{ type: 'remotePause' }, BEGAN, ENDED],
  ],
])('is paused after %s', async (_description, events) => {
  const { audioPlayer } = await playWithEvents(events);

  expect(audioPlayer.isPlaying).toBe(false);
});

it.each([
  ['an interruption ends', [BEGAN, ENDED]],
  [
    'Play follows an interruption that never ends',
    [BEGAN, { type: 'remotePlay' }],
  ],
])('is playing after %s', async (_description, events) => {
  const { audioPlayer } = await playWithEvents(events);

  expect(audioPlayer.isPlaying).toBe(true);
});

it('stops the clock while buffering', async () => {
  const { store } = await playWithEvents([
    { type: 'buffering', isBuffering: true },
  ]);

  await advanceTime(2000);

  expect(getPosition(store.getState())).toBe(0);
});

it('seeks from the lock screen', async () => {
  const { audioPlayer } = await playWithEvents([
    { type: 'remoteSeek', positionMs: 7000 },
  ]);

  expect(audioPlayer.positionMs).toBe(7000);
});

it('shows the next song and its artwork on the lock screen', async () => {
  const { audioPlayer } = await playWithEvents([{ type: 'remoteNext' }]);

  expect(audioPlayer.nowPlaying).toMatchObject({
    title: 'Enzymes',
    subtitle: 'Biology · Indie-pop',
    artworkUri: expect.stringMatching(/^file:.*\.png$/),
    durationMs: 20_000,
    isPlaying: true,
  });
});
