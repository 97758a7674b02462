import { useSyncExternalStore, type ComponentProps } from 'react';
import { Audio } from 'react-native-audio-api';

export type AudioElementProps = ComponentProps<typeof Audio>;

interface AudioElement {
  /**
   * The element's React key. A reused element lets a slow load overwrite the
   * load that superseded it, so each load mounts its own.
   */
  loadId: number;
  props: AudioElementProps;
}

/** The library streams files only through `<Audio>`; this drives it from outside React. */
export function createAudioHost() {
  const subscribers = new Set<() => void>();
  let currentElement: AudioElement | null = null;

  function addSubscriber(subscriber: () => void) {
    subscribers.add(subscriber);
    return () => subscribers.delete(subscriber);
  }

  function setElement(element: AudioElement | null) {
    currentElement = element;
    subscribers.forEach(subscriber => subscriber());
  }

  function AudioHost() {
    // External-store updates render and run effects without a frame or a
    // timer, neither of which Android provides with the screen off.
    const element = useSyncExternalStore(addSubscriber, () => currentElement);
    return element && <Audio key={element.loadId} {...element.props} />;
  }

  return { AudioHost, setElement };
}
