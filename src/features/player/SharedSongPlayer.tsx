import { useEffect, useEffectEvent } from 'react';

import { LoadingState } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTrack } from './playerSelectors';
import { playSharedSong, restoreQueue } from './playerThunks';
import { PlayerView } from './PlayerView';
import type { PlayableSong } from './types';

interface SharedSongPlayerProps {
  shareToken: string;
  song: PlayableSong;
}

/** Plays `song` in place of the queue for as long as it is mounted. */
export function SharedSongPlayer({ shareToken, song }: SharedSongPlayerProps) {
  const dispatch = useAppDispatch();
  const track = useAppSelector(selectTrack);
  // A refetch changes `song`, and must not restart playback.
  const startSong = useEffectEvent(() =>
    dispatch(playSharedSong(shareToken, song)),
  );
  useEffect(() => {
    startSong();
    return () => dispatch(restoreQueue());
  }, [dispatch, shareToken]);

  return track?.kind === 'share' ? (
    <PlayerView songKey={track.shareToken} />
  ) : (
    <LoadingState />
  );
}
