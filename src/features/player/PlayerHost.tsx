import { useEffect } from 'react';

import { useServices } from '../../services';
import { useAppDispatch } from '../../store/hooks';
import { handleAudioEvent } from './audioEvents';

/** Mounts the audio element and forwards its events to the store. */
export function PlayerHost() {
  const dispatch = useAppDispatch();
  const { audioPlayer } = useServices();
  useEffect(
    () => audioPlayer.addListener(event => dispatch(handleAudioEvent(event))),
    [audioPlayer, dispatch],
  );
  return <audioPlayer.Host />;
}
