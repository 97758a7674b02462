import type {
  AudioPlayer,
  AudioPlayerEvent,
  LockScreenInfo,
} from '../src/services/audioPlayer/types';

const POSITION_INTERVAL_MS = 250;

/** A silent player whose time passes only in `advancePlayback`. */
export class FakeAudioPlayer implements AudioPlayer {
  readonly Host = () => null;
  /** Every URI passed to `loadSource`, in call order. */
  readonly requestedUris: string[] = [];
  readonly unreadableUris = new Set<string>();
  loadedUri: string | null = null;
  isPlaying = false;
  positionMs = 0;
  durationMs = 60_000;
  playbackRate = 1;
  nowPlaying: LockScreenInfo | null = null;

  private readonly listeners = new Set<(event: AudioPlayerEvent) => void>();
  private loadId = 0;

  async loadSource(uri: string) {
    this.unloadSource();
    this.requestedUris.push(uri);
    const loadId = this.loadId;
    await Promise.resolve();
    if (loadId !== this.loadId) {
      throw new Error(`Audio load ${loadId} was superseded`);
    }
    if (this.unreadableUris.has(uri)) {
      throw new Error(`Cannot read uri ${uri}`);
    }
    this.loadedUri = uri;
  }

  unloadSource() {
    this.loadId += 1;
    this.loadedUri = null;
    this.isPlaying = false;
    this.positionMs = 0;
  }

  startPlayback() {
    this.isPlaying = this.loadedUri !== null;
  }

  pausePlayback() {
    this.isPlaying = false;
  }

  seekToPosition(positionMs: number) {
    this.positionMs = positionMs;
  }

  setPlaybackRate(playbackRate: number) {
    this.playbackRate = playbackRate;
  }

  async setNowPlaying(info: LockScreenInfo | null) {
    this.nowPlaying = info;
  }

  addListener(listener: (event: AudioPlayerEvent) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitEvent(event: AudioPlayerEvent) {
    this.listeners.forEach(listener => listener(event));
  }

  /** Plays for `elapsedMs`, or to the end of the source if that comes first. */
  advancePlayback(elapsedMs: number) {
    const intervalCount = Math.floor(elapsedMs / POSITION_INTERVAL_MS);
    for (let index = 0; index < intervalCount && this.isPlaying; index++) {
      this.positionMs += POSITION_INTERVAL_MS * this.playbackRate;
      if (this.positionMs >= this.durationMs) {
        this.endStream();
        return;
      }
      this.emitEvent({ type: 'position', positionMs: this.positionMs });
    }
  }

  /** The phone's decoder reports a lost connection as the end of the stream. */
  endStream() {
    this.isPlaying = false;
    this.positionMs = 0;
    this.emitEvent({ type: 'ended' });
  }
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  return new FakeAudioPlayer();
}
