import { DeviceEventEmitter } from 'react-native';
import {
  AudioManager,
  PlaybackNotificationManager,
} from 'react-native-audio-api';

import type { LockScreenInfo, MediaSessionEvent } from './types';

const LOCK_SCREEN_CONTROLS = [
  ['play', true],
  ['pause', true],
  ['previousTrack', true],
  ['nextTrack', true],
  ['seekTo', true],
  // The library enables these on iOS, where they replace Previous and Next.
  ['skipBackward', false],
  ['skipForward', false],
] as const;

const REMOTE_COMMANDS = [
  ['playbackNotificationPlay', 'remotePlay'],
  ['playbackNotificationPause', 'remotePause'],
  ['playbackNotificationDismissed', 'remotePause'],
  ['playbackNotificationNextTrack', 'remoteNext'],
  ['playbackNotificationPreviousTrack', 'remotePrevious'],
] as const;

export function observeMediaSession(
  emitEvent: (event: MediaSessionEvent) => void,
): void {
  for (const [eventName, type] of REMOTE_COMMANDS) {
    PlaybackNotificationManager.addEventListener(eventName, () =>
      emitEvent({ type }),
    );
  }
  PlaybackNotificationManager.addEventListener(
    'playbackNotificationSeekTo',
    ({ value }) => emitEvent({ type: 'remoteSeek', positionMs: value * 1000 }),
  );
  AudioManager.addSystemEventListener(
    'interruption',
    ({ type, shouldResume }) =>
      emitEvent(
        type === 'began'
          ? { type: 'interruptionBegan' }
          : { type: 'interruptionEnded', shouldResume },
      ),
  );
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') {
      emitEvent({ type: 'outputDisconnected' });
    }
  });
  // The library has no `routeChange` on Android; MainApplication.kt sends this.
  DeviceEventEmitter.addListener('audioBecomingNoisy', () =>
    emitEvent({ type: 'outputDisconnected' }),
  );
}

export async function activateAudioSession(): Promise<void> {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
  });
  // On Android this call requests audio focus, which an interruption revokes.
  AudioManager.observeAudioInterruptions(true);
  await AudioManager.setAudioSessionActivity(true);
}

export async function showNowPlaying(info: LockScreenInfo): Promise<void> {
  const wasShown = await PlaybackNotificationManager.isActive();
  await PlaybackNotificationManager.show({
    title: info.title,
    artist: info.subtitle,
    // Both platforms read local artwork from a path without a scheme.
    ...(info.artworkUri && {
      artwork: { uri: info.artworkUri.replace('file://', '') },
    }),
    duration: info.durationMs / 1000,
    elapsedTime: info.positionMs / 1000,
    speed: info.isPlaying ? info.playbackRate : 0,
    state: info.isPlaying ? 'playing' : 'paused',
  });
  // Only `hide` resets the controls. Each call posts the notification again,
  // and Android drops updates that exceed its rate limit.
  if (!wasShown) {
    for (const [control, isEnabled] of LOCK_SCREEN_CONTROLS) {
      await PlaybackNotificationManager.enableControl(control, isEnabled);
    }
  }
}

export async function releaseMediaSession(): Promise<void> {
  await PlaybackNotificationManager.hide();
  AudioManager.observeAudioInterruptions(false);
  await AudioManager.setAudioSessionActivity(false);
}
