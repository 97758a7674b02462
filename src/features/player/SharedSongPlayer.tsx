import { useIsFocused } from '@react-navigation/native';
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
  const isFocused = useIsFocused();
  const isCurrentTrack =
    track?.kind === 'share' && track.shareToken === shareToken;

  // A screen above this one may have played something else.
  const startUnlessCurrent = useEffectEvent(() => {
    if (!isCurrentTrack) {
      dispatch(playSharedSong(shareToken, song));
    }
  });
  useEffect(() => {
    if (isFocused) {
      startUnlessCurrent();
    }
  }, [isFocused, shareToken]);
  useEffect(() => () => dispatch(restoreQueue()), [dispatch]);

  return isCurrentTrack ? (
    <PlayerView songKey={shareToken} />
  ) : (
    <LoadingState />
  );
}
