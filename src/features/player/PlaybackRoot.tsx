import { useEffect } from 'react';

import { useServices } from '../../services';
import { useAppDispatch } from '../../store/hooks';
import { handleAudioEvent } from './audioEvents';
import { clearQueue } from './playerThunks';

/** Mounts the audio element and forwards its events to the store. */
export function PlaybackRoot() {
  const dispatch = useAppDispatch();
  const { audioPlayer } = useServices();
  useEffect(
    () => audioPlayer.addListener(event => dispatch(handleAudioEvent(event))),
    [audioPlayer, dispatch],
  );
  // When Android destroys the activity, the audio element goes with it, while
  // the store and the media notification remain.
  useEffect(() => () => dispatch(clearQueue()), [dispatch]);
  return <audioPlayer.Host />;
}
