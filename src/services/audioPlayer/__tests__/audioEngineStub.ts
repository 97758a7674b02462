// Replaces only the native layer of react-native-audio-api, so tests run the
// library's own <Audio> component. Import it before the library.
import { TurboModuleRegistry } from 'react-native';

const POSITION_INTERVAL_SECONDS = 0.25;

const subscriptions = [];
const fileSources = [];

export const nativeModule = {
  install: jest.fn(),
  isFfmpegEnabled: () => true,
  getDevicePreferredSampleRate: () => 48_000,
  setAudioSessionOptions: jest.fn(),
  setAudioSessionActivity: jest.fn(),
  observeAudioInterruptions: jest.fn(),
  isNotificationActive: jest.fn(async () => false),
  showNotification: jest.fn(async () => ({})),
  hideNotification: jest.fn(async () => ({})),
};

function createFileSource(options) {
  const fileSource = {
    ...options,
    duration: 60,
    currentTime: 0,
    isPlaying: false,
    connect() {},
    disconnect: () => (fileSource.isPlaying = false),
    start: () => (fileSource.isPlaying = true),
    pause: () => (fileSource.isPlaying = false),
    seekToTime: jest.fn(seconds => (fileSource.currentTime = seconds)),
  };
  fileSources.push(fileSource);
  return fileSource;
}

export function getFileSource() {
  return fileSources.at(-1);
}

/** Subscription id '0' means that nothing is subscribed. */
function notifySubscription(subscriptionId, event) {
  subscriptions[subscriptionId - 1]?.callback(event);
}

export function emitPosition(seconds) {
  notifySubscription(getFileSource().onPositionChanged, { value: seconds });
}

export function emitSystemEvent(eventName, event = {}) {
  subscriptions
    .filter(({ name }) => name === eventName)
    .forEach(({ callback }) => callback(event));
}

export function advanceEngine(elapsedMs) {
  const source = getFileSource();
  const intervalCount = elapsedMs / 1000 / POSITION_INTERVAL_SECONDS;
  for (let index = 0; index < intervalCount && source.isPlaying; index++) {
    source.currentTime += POSITION_INTERVAL_SECONDS * source.playbackRate;
    if (source.currentTime >= source.duration) {
      source.isPlaying = false;
      notifySubscription(source.onEnded, {});
    } else {
      emitPosition(source.currentTime);
    }
  }
}

const getTurboModule = TurboModuleRegistry.get;
TurboModuleRegistry.get = name =>
  name === 'AudioAPIModule' ? nativeModule : getTurboModule(name);

globalThis.AudioEventEmitter = {
  addAudioEventListener: (name, callback) =>
    String(subscriptions.push({ name, callback })),
};

globalThis.createAudioContext = () => ({
  destination: {},
  createFileSource,
  async resume() {},
  async suspend() {},
});
