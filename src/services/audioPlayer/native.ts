import { createRef } from 'react';
import { AudioContext, type AudioTagHandle } from 'react-native-audio-api';

import { createAudioHost } from './audioHost';
import {
  activateAudioSession,
  observeMediaSession,
  releaseMediaSession,
  showNowPlaying,
} from './mediaSession';
import type { AudioPlayer, AudioPlayerEvent, LockScreenInfo } from './types';

/** A position further than this from a pending seek predates that seek. */
const SEEK_TOLERANCE_MS = 1000;
/** A source that the decoder could not open plays silence and sends no event. */
const FIRST_EVENT_TIMEOUT_MS = 8000;
/** A node queues seeks until its first start, and stalls if its 16 slots overflow. */
const MAX_QUEUED_SEEK_COUNT = 8;
const UNSTARTED_NODE = { hasStarted: false, seekCount: 0 };

interface SourceLoad {
  id: number;
  uri: string;
  isLoaded: boolean;
  hasStarted: boolean;
  seekCount: number;
  resolve: () => void;
  reject: (error: Error) => void;
}

class NativeAudioPlayer implements AudioPlayer {
  private readonly host = createAudioHost();
  private readonly elementRef = createRef<AudioTagHandle>();
  private readonly listeners = new Set<(event: AudioPlayerEvent) => void>();
  private context: AudioContext | null = null;
  private currentLoad: SourceLoad | null = null;
  private loadCount = 0;
  private playbackRate = 1;
  private pendingSeekMs: number | null = null;
  private firstEventTimer?: ReturnType<typeof setTimeout>;
  private lastSessionTask: Promise<unknown> = Promise.resolve();

  readonly Host = this.host.AudioHost;

  constructor() {
    observeMediaSession(event => this.emitEvent(event));
  }

  loadSource(uri: string) {
    this.cancelLoad();
    return new Promise<void>((resolve, reject) => {
      const id = ++this.loadCount;
      this.currentLoad = {
        ...UNSTARTED_NODE,
        id,
        uri,
        isLoaded: false,
        resolve,
        reject,
      };
      this.renderElement(this.currentLoad);
    });
  }

  unloadSource() {
    this.cancelLoad();
    this.host.setElement(null);
  }

  startPlayback() {
    const element = this.getLoadedElement();
    if (!element) {
      return;
    }
    this.runSessionTask(async () => {
      await activateAudioSession();
      await this.context?.resume();
      // The system refuses the session during a call.
    }).catch(() => this.emitEvent({ type: 'interruptionBegan' }));
    this.markNodeStarted();
    clearTimeout(this.firstEventTimer);
    this.firstEventTimer = setTimeout(
      () => this.emitEvent({ type: 'failed' }),
      FIRST_EVENT_TIMEOUT_MS,
    );
    element.play();
  }

  pausePlayback() {
    this.pauseElement();
    // A running context uses the battery, and iOS shows it as playing.
    this.runSessionTask(async () => this.context?.suspend());
  }

  seekToPosition(positionMs: number) {
    const load = this.currentLoad;
    if (load?.isLoaded) {
      load.seekCount += 1;
      if (load.hasStarted || load.seekCount <= MAX_QUEUED_SEEK_COUNT) {
        this.elementRef.current?.seekToTime(positionMs / 1000);
      }
    }
    this.pendingSeekMs = positionMs;
  }

  setPlaybackRate(playbackRate: number) {
    this.playbackRate = playbackRate;
    if (this.currentLoad) {
      this.getLoadedElement()?.setPlaybackRate(playbackRate);
      this.renderElement(this.currentLoad);
    }
  }

  setNowPlaying(info: LockScreenInfo | null) {
    return this.runSessionTask(() =>
      info ? showNowPlaying(info) : releaseMediaSession(),
    );
  }

  addListener(listener: (event: AudioPlayerEvent) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  private emitEvent(event: AudioPlayerEvent) {
    this.listeners.forEach(listener => listener(event));
  }

  /** Runs tasks in call order; a rejected task does not block later ones. */
  private runSessionTask(task: () => Promise<void>) {
    const result = this.lastSessionTask.then(task);
    this.lastSessionTask = Promise.allSettled([result]);
    return result;
  }

  private getLoadedElement() {
    return this.currentLoad?.isLoaded ? this.elementRef.current : null;
  }

  /** Also sends the last seek, if it exceeded `MAX_QUEUED_SEEK_COUNT`. */
  private markNodeStarted() {
    const load = this.currentLoad;
    if (!load || load.hasStarted) {
      return;
    }
    load.hasStarted = true;
    if (load.seekCount > MAX_QUEUED_SEEK_COUNT && this.pendingSeekMs !== null) {
      this.seekToPosition(this.pendingSeekMs);
    }
  }

  private pauseElement() {
    clearTimeout(this.firstEventTimer);
    this.getLoadedElement()?.pause();
  }

  private cancelLoad() {
    this.pauseElement();
    this.currentLoad?.reject(
      new Error(`Audio load ${this.currentLoad.id} was superseded`),
    );
    this.currentLoad = null;
    this.pendingSeekMs = null;
  }

  private renderElement(load: SourceLoad) {
    // The returned handler ignores the events of a superseded load.
    const bindToLoad =
      <Args extends unknown[]>(handler: (...args: Args) => void) =>
      (...args: Args) => {
        if (load === this.currentLoad) {
          clearTimeout(this.firstEventTimer);
          handler(...args);
        }
      };
    const handleEnded = bindToLoad(() => this.handleEnded(load));
    this.context ??= new AudioContext();

    this.host.setElement({
      loadId: load.id,
      props: {
        ref: this.elementRef,
        context: this.context,
        source: load.uri,
        playbackRate: this.playbackRate,
        preservesPitch: true,
        onLoad: () => {
          load.isLoaded = true;
          load.resolve();
        },
        onError: bindToLoad(error =>
          load.isLoaded
            ? this.emitEvent({ type: 'failed' })
            : load.reject(error),
        ),
        onPositionChange: bindToLoad(seconds =>
          this.handlePosition(seconds * 1000),
        ),
        onWaiting: bindToLoad(() =>
          this.emitEvent({ type: 'buffering', isBuffering: true }),
        ),
        onPlaying: bindToLoad(() =>
          this.emitEvent({ type: 'buffering', isBuffering: false }),
        ),
        // The library replaces its source node after `onEnded` returns, so a
        // synchronous repeat would start the node that it discards.
        onEnded: () => Promise.resolve().then(handleEnded),
      },
    });
  }

  private handleEnded(load: SourceLoad) {
    Object.assign(load, UNSTARTED_NODE);
    // New callbacks make the element subscribe to the replacement node.
    this.renderElement(load);
    this.emitEvent({ type: 'ended' });
  }

  private handlePosition(positionMs: number) {
    const seekDistanceMs = Math.abs(
      positionMs - (this.pendingSeekMs ?? positionMs),
    );
    if (seekDistanceMs <= SEEK_TOLERANCE_MS) {
      this.pendingSeekMs = null;
      this.emitEvent({ type: 'position', positionMs });
    }
  }
}

export function createNativeAudioPlayer(): AudioPlayer {
  return new NativeAudioPlayer();
}
