import { useEffect } from 'react';

import { selectSong } from '../api/songsApi';
import { playQueue } from '../features/player/playerThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { AppThunk } from '../store/types';
import { clearPendingLink } from './linksSlice';
import { navigationRef } from './navigationRef';

function openSong(songId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectSong(getState(), songId)?.status === 'ready') {
      dispatch(playQueue({ songIds: [songId], startIndex: 0 }));
      navigationRef.navigate('Player', undefined, { pop: true });
    } else {
      navigationRef.navigate('Generating', { songId }, { pop: true });
    }
  };
}

/** Opens the pending link or notification. Mounted once the signed-in routes exist. */
export function PendingLinkHandler() {
  const dispatch = useAppDispatch();
  const { shareToken, notifiedSongId } = useAppSelector(state => state.links);
  useEffect(() => {
    if (shareToken) {
      navigationRef.navigate(
        'SharedSong',
        { token: shareToken },
        { pop: true },
      );
      dispatch(clearPendingLink());
    } else if (notifiedSongId) {
      dispatch(openSong(notifiedSongId));
      dispatch(clearPendingLink());
    }
  }, [dispatch, notifiedSongId, shareToken]);
  return null;
}
