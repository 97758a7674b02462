import type { ComponentType } from 'react';

export type PlaybackEvent =
  /** Sent about every 250 ms during playback. */
  | { type: 'position'; positionMs: number }
  | { type: 'buffering'; isBuffering: boolean }
  /** Also sent when a stream loses its connection before the last sample. */
  | { type: 'ended' }
  | { type: 'failed' };

export type MediaSessionEvent =
  /** `interruptionEnded` does not always follow. */
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded'; shouldResume: boolean }
  | { type: 'outputDisconnected' }
  | { type: 'remotePlay' }
  | { type: 'remotePause' }
  | { type: 'remoteNext' }
  | { type: 'remotePrevious' }
  | { type: 'remoteSeek'; positionMs: number };

export type AudioPlayerEvent = PlaybackEvent | MediaSessionEvent;

export interface LockScreenInfo {
  title: string;
  subtitle: string;
  artworkUri: string | null;
  durationMs: number;
  positionMs: number;
  playbackRate: number;
  isPlaying: boolean;
}

export interface AudioPlayer {
  /** Must be mounted once, at the root, for `loadSource` to settle. */
  Host: ComponentType;
  /**
   * Resolves with `uri` paused at position 0. Rejects if `uri` cannot be read,
   * or if `loadSource` or `unloadSource` is called first.
   */
  loadSource(uri: string): Promise<void>;
  unloadSource(): void;
  startPlayback(): void;
  pausePlayback(): void;
  seekToPosition(positionMs: number): void;
  /** Preserves pitch, and also applies to later sources. */
  setPlaybackRate(playbackRate: number): void;
  /** Sets the lock-screen controls; `null` removes them. */
  setNowPlaying(info: LockScreenInfo | null): Promise<void>;
  /** Returns a function that removes `listener`. */
  addListener(listener: (event: AudioPlayerEvent) => void): () => void;
}
