import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  advanceEngine,
  emitPosition,
  emitSystemEvent,
  getFileSource,
  nativeModule,
} from './audioEngineStub';

import { createFakeAudioPlayer } from '../../../../dev/audioPlayer.fake';
import { createNativeAudioPlayer } from '../native';

const SONG_URI = 'file:///song.mp3';
const EXPIRED_URI = 'https://api.test/expired';
const NOW_PLAYING = {
  title: 'Cell structure',
  subtitle: 'Biology',
  artworkUri: 'file:///cache/artwork.png',
  durationMs: 60_000,
  positionMs: 1500,
  playbackRate: 1,
  isPlaying: true,
};

beforeEach(() => {
  jest.useFakeTimers();
});

function mountPlayer(player, advanceTime) {
  const events = [];
  player.addListener(event => events.push(event));
  render(<player.Host />);
  return {
    player,
    events,
    advancePlayback: elapsedMs => act(async () => advanceTime(elapsedMs)),
    startPlayback: () => act(async () => player.startPlayback()),
    /** Starts one load per URI, and returns how each settled. */
    async loadSources(...uris) {
      let results;
      await act(async () => {
        results = Promise.allSettled(uris.map(uri => player.loadSource(uri)));
      });
      return (await results).map(({ status }) => status);
    },
  };
}

function mountNativePlayer() {
  globalThis.fetch = jest.fn(async () => ({ ok: false, status: 403 }));
  return mountPlayer(createNativeAudioPlayer(), advanceEngine);
}

function mountFakePlayer() {
  const player = createFakeAudioPlayer();
  player.unreadableUris.add(EXPIRED_URI);
  return mountPlayer(player, elapsedMs => player.advancePlayback(elapsedMs));
}

async function playSong(harness) {
  await harness.loadSources(SONG_URI);
  await harness.startPlayback();
  return harness;
}

describe.each([
  ['native', mountNativePlayer],
  ['fake', mountFakePlayer],
])('%s audio player', (_name, mountHarness) => {
  it('stays paused after loading', async () => {
    const { loadSources, advancePlayback, events } = mountHarness();
    await loadSources(SONG_URI);

    await advancePlayback(1000);

    expect(events).toEqual([]);
  });

  it('rejects a source that cannot be read', async () => {
    expect(await mountHarness().loadSources(EXPIRED_URI)).toEqual(['rejected']);
  });

  it('rejects a superseded load', async () => {
    const statuses = await mountHarness().loadSources('file:///a', SONG_URI);

    expect(statuses).toEqual(['rejected', 'fulfilled']);
  });

  it('reports the position every 250 ms', async () => {
    const { advancePlayback, events } = await playSong(mountHarness());

    await advancePlayback(750);

    expect(events.map(event => event.positionMs)).toEqual([250, 500, 750]);
  });

  it('reports nothing while paused', async () => {
    const { player, advancePlayback, events } = await playSong(mountHarness());

    act(() => player.pausePlayback());
    await advancePlayback(1000);

    expect(events).toEqual([]);
  });

  it('continues from the position of a seek', async () => {
    const { player, advancePlayback, events } = await playSong(mountHarness());

    act(() => player.seekToPosition(30_000));
    await advancePlayback(250);

    expect(events.at(-1).positionMs).toBe(30_250);
  });

  it('keeps the playback rate for the next source', async () => {
    const harness = await playSong(mountHarness());

    act(() => harness.player.setPlaybackRate(1.25));
    await playSong(harness);
    await harness.advancePlayback(1000);

    expect(harness.events.at(-1).positionMs).toBe(1250);
  });

  it('reports the end of the source', async () => {
    const { advancePlayback, events } = await playSong(mountHarness());

    await advancePlayback(60_000);

    expect(events.at(-1)).toEqual({ type: 'ended' });
  });

  it('reports positions after a repeat started by the ended event', async () => {
    const { player, advancePlayback, events } = await playSong(mountHarness());
    player.addListener(({ type }) => {
      if (type === 'ended') {
        player.seekToPosition(0);
        player.startPlayback();
      }
    });

    await advancePlayback(60_000);
    await advancePlayback(500);

    expect(events.at(-1)).toEqual({ type: 'position', positionMs: 500 });
  });

  it('stops when the source is unloaded', async () => {
    const { player, advancePlayback, events } = await playSong(mountHarness());

    act(() => player.unloadSource());
    await advancePlayback(1000);

    expect(events).toEqual([]);
  });
});

describe('native audio player and the system', () => {
  it('discards a position that predates a seek', async () => {
    const { player, events } = await playSong(mountNativePlayer());

    act(() => player.seekToPosition(30_000));
    act(() => emitPosition(2));

    expect(events.at(-1).positionMs).toBe(30_000);
  });

  describe('after 20 seeks before the first start', () => {
    beforeEach(async () => {
      const { player, loadSources, startPlayback } = mountNativePlayer();
      await loadSources(SONG_URI);
      for (let seconds = 1; seconds <= 20; seconds++) {
        act(() => player.seekToPosition(seconds * 1000));
      }
      await startPlayback();
    });

    it('has not overflowed the seek queue', () => {
      expect(getFileSource().seekToTime.mock.calls.length).toBeLessThan(16);
    });

    it('starts at the last position', () => {
      expect(getFileSource().currentTime).toBe(20);
    });
  });

  it('keeps the new source when a superseded stream responds late', async () => {
    const { player, loadSources } = mountNativePlayer();
    let sendResponse;
    fetch.mockReturnValue(new Promise(resolve => (sendResponse = resolve)));
    await act(async () => {
      player.loadSource('https://api.test/slow').catch(() => {});
    });
    await loadSources(SONG_URI);

    const headers = new Map([['Accept-Ranges', 'bytes']]);
    await act(async () => sendResponse({ ok: true, headers }));

    expect(getFileSource().source).toBe('/song.mp3');
  });

  it.each([
    ['playbackNotificationPause', {}, { type: 'remotePause' }],
    ['playbackNotificationNextTrack', {}, { type: 'remoteNext' }],
    [
      'playbackNotificationSeekTo',
      { value: 12 },
      { type: 'remoteSeek', positionMs: 12_000 },
    ],
    ['interruption', { type: 'began' }, { type: 'interruptionBegan' }],
    [
      'routeChange',
      { reason: 'OldDeviceUnavailable' },
      { type: 'outputDisconnected' },
    ],
  ])('translates %s', (eventName, systemEvent, expectedEvent) => {
    const { events } = mountNativePlayer();

    emitSystemEvent(eventName, systemEvent);

    expect(events).toEqual([expectedEvent]);
  });

  it('reports a failure when a started source sends no event', async () => {
    const { events } = await playSong(mountNativePlayer());

    jest.advanceTimersByTime(8000);

    expect(events).toEqual([{ type: 'failed' }]);
  });

  it('reports headphones that are unplugged on Android', () => {
    const { events } = mountNativePlayer();

    DeviceEventEmitter.emit('audioBecomingNoisy');

    expect(events).toEqual([{ type: 'outputDisconnected' }]);
  });

  it('reports a refused audio session as an interruption', async () => {
    nativeModule.setAudioSessionActivity.mockRejectedValueOnce(new Error());

    const { events } = await playSong(mountNativePlayer());

    expect(events).toEqual([{ type: 'interruptionBegan' }]);
  });

  it('gives the lock screen its artwork as a path', async () => {
    await mountNativePlayer().player.setNowPlaying(NOW_PLAYING);

    expect(nativeModule.showNotification).toHaveBeenCalledWith(
      'playback',
      'playback',
      expect.objectContaining({ artwork: { uri: '/cache/artwork.png' } }),
    );
  });

  it.each([
    ['nextTrack', true],
    ['seekTo', true],
    ['skipForward', false],
    ['skipBackward', false],
  ])('sets the lock-screen control %s to %s', async (control, enabled) => {
    nativeModule.showNotification.mockClear();

    await mountNativePlayer().player.setNowPlaying(NOW_PLAYING);

    expect(nativeModule.showNotification).toHaveBeenCalledWith(
      'playback',
      'playback',
      { control, enabled },
    );
  });

  it('posts once to update a notification that is already shown', async () => {
    nativeModule.isNotificationActive.mockResolvedValueOnce(true);
    nativeModule.showNotification.mockClear();

    await mountNativePlayer().player.setNowPlaying(NOW_PLAYING);

    expect(nativeModule.showNotification).toHaveBeenCalledTimes(1);
  });
});
