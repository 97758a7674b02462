import { getErrorMessage } from '../../api/errors';
import { selectSong } from '../../api/songsApi';
import { useServices } from '../../services';
import {
  useAppDispatch,
  useAppSelector,
  useShowToast,
} from '../../store/hooks';
import { createShareLink, revokeShareLink } from './sharingApi';

/** Both actions report their own failure in a toast and never reject. */
export function useSongSharing(songId: string) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { shareSheet } = useServices();
  const song = useAppSelector(state => selectSong(state, songId));

  async function shareSong() {
    try {
      const url = await dispatch(createShareLink(songId));
      const songName = song ? `“${song.title}”` : 'my song';
      await shareSheet.shareLink({
        url,
        message: `Listen to ${songName} on Earmark`,
      });
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  async function revokeLink() {
    try {
      await dispatch(revokeShareLink(songId));
      showToast('Link revoked. Friends keep copies they already saved.');
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return { isShared: song?.isShared ?? false, shareSong, revokeLink };
}
