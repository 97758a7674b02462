import { getErrorMessage } from '../../api/errors';
import type { PlaylistDetail } from '../../api/generated';
import { showToast } from '../../store/toastSlice';
import type { AppDispatch, AppThunk } from '../../store/types';
import { applyEdit, type PlaylistEdit } from './playlistEdits';
import { playlistsApi } from './playlistsApi';
import { dequeueEdit, enqueueEdit, selectPendingEdits } from './playlistsSlice';

const { endpoints, util } = playlistsApi;
const UNTRACKED = { track: false };

function sendEdit(dispatch: AppDispatch, edit: PlaylistEdit) {
  switch (edit.kind) {
    case 'rename':
      return dispatch(
        endpoints.renamePlaylist.initiate(
          { playlistId: edit.playlistId, playlistRequest: { name: edit.name } },
          UNTRACKED,
        ),
      );
    case 'delete':
      return dispatch(endpoints.deletePlaylist.initiate(edit, UNTRACKED));
    case 'addSong':
      return dispatch(endpoints.addPlaylistSong.initiate(edit, UNTRACKED));
    case 'removeSong':
      return dispatch(endpoints.removePlaylistSong.initiate(edit, UNTRACKED));
    case 'moveSong':
      return dispatch(
        endpoints.movePlaylistSong.initiate(
          { ...edit, playlistMove: { toIndex: edit.toIndex } },
          UNTRACKED,
        ),
      );
  }
}

function updateCachedPlaylists(
  updatePlaylists: (playlists: PlaylistDetail[]) => PlaylistDetail[],
) {
  return util.updateQueryData('listPlaylists', undefined, updatePlaylists);
}

/** Waits for a fetch in flight, whose response may predate the latest change. */
function refetchPlaylists(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(util.getRunningQueryThunk('listPlaylists', undefined));
    dispatch(util.invalidateTags(['Playlists']));
  };
}

/** Sends one edit at a time, because a move depends on the edits before it. */
function sendPendingEdits(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    while (selectPendingEdits(getState()).length > 0) {
      const [edit] = selectPendingEdits(getState());
      const { error } = await sendEdit(dispatch, edit);
      if (error) {
        dispatch(
          showToast(`That change wasn’t saved. ${getErrorMessage(error)}`),
        );
      } else {
        dispatch(
          updateCachedPlaylists(playlists => applyEdit(playlists, edit)),
        );
      }
      dispatch(dequeueEdit());
    }
    await dispatch(refetchPlaylists());
  };
}

/** Shows `edit` at once, and rolls it back with a message if the server refuses. */
export function editPlaylist(edit: PlaylistEdit): AppThunk {
  return (dispatch, getState) => {
    const isSending = selectPendingEdits(getState()).length > 0;
    dispatch(enqueueEdit(edit));
    if (!isSending) {
      dispatch(sendPendingEdits());
    }
  };
}

export function togglePlaylistSong(
  playlist: PlaylistDetail,
  songId: string,
): AppThunk {
  const kind = playlist.songIds.includes(songId) ? 'removeSong' : 'addSong';
  return editPlaylist({ kind, playlistId: playlist.id, songId });
}

/** Rejects with an API error. */
export function createPlaylist(
  name: string,
): AppThunk<Promise<PlaylistDetail>> {
  return async dispatch => {
    const playlist = await dispatch(
      endpoints.createPlaylist.initiate(
        { playlistRequest: { name } },
        UNTRACKED,
      ),
    ).unwrap();
    dispatch(
      updateCachedPlaylists(playlists => [
        ...playlists.filter(({ id }) => id !== playlist.id),
        playlist,
      ]),
    );
    dispatch(refetchPlaylists());
    return playlist;
  };
}
