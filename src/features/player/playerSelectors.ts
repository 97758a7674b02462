import { createSelector } from '@reduxjs/toolkit';

import type { AudioMix } from '../../api/generated';
import { selectSong } from '../../api/songsApi';
import { selectIsOffline } from '../../store/connectivitySlice';
import type { RootState } from '../../store/types';
import { selectIsDownloaded } from '../downloads/downloadsSlice';
import { findAdjacentIndex, type QueueDirection } from './queue';
import type { LyricsMode, SongMetadata, Track } from './types';

export const selectSettings = (state: RootState) => state.player.settings;
export const selectQueue = (state: RootState) => state.player.queue;
export const selectClock = (state: RootState) => state.player.clock;
export const selectLoadedSong = (state: RootState) => state.player.song;
export const selectPlaybackError = (state: RootState) => state.player.errorCode;

export function selectQueueSongId(state: RootState): string | undefined {
  const { songIds, index } = selectQueue(state);
  return songIds[index];
}

export const selectTrack = createSelector(
  [(state: RootState) => state.player.override, selectQueueSongId],
  (override, songId): Track | null =>
    override?.track ?? (songId ? { kind: 'queue', songId } : null),
);

/** Prefers the library's copy, which exists before the lyrics load and follows renames. */
export function selectSongMetadata(state: RootState): SongMetadata | null {
  const track = selectTrack(state);
  if (!track) {
    return null;
  }
  return track.kind === 'share'
    ? track.song
    : (selectSong(state, track.songId) ?? selectLoadedSong(state));
}

function selectTrackSongId(state: RootState): string | null {
  const track = selectTrack(state);
  return track && track.kind !== 'share' ? track.songId : null;
}

export function selectIsTrackHidden(state: RootState): boolean {
  const songId = selectTrackSongId(state);
  return songId !== null && selectSong(state, songId)?.status === 'hidden';
}

export function selectIsTrackDownloaded(state: RootState): boolean {
  const songId = selectTrackSongId(state);
  return songId !== null && selectIsDownloaded(state, songId);
}

export function selectShouldPlay(state: RootState): boolean {
  return state.player.intent === 'play';
}

export function selectIsAudible(state: RootState): boolean {
  return selectClock(state).rate > 0;
}

export function selectIsWaitingForAudio(state: RootState): boolean {
  const { source, isBuffering } = state.player;
  return selectShouldPlay(state) && (!source || isBuffering);
}

export function selectIsExcerptPlaying(state: RootState): boolean {
  return selectTrack(state)?.kind === 'excerpt' && selectShouldPlay(state);
}

/** The recall modes apply only to the queue. */
export function selectLyricsMode(state: RootState): LyricsMode {
  return state.player.override ? 'singAlong' : selectSettings(state).lyricsMode;
}

export function selectRequiredMix(state: RootState): AudioMix {
  return selectLyricsMode(state) === 'fillGaps' ? 'gaps' : 'full';
}

export function selectIsSongAvailable(
  state: RootState,
  songId: string,
): boolean {
  return (
    selectSong(state, songId)?.status === 'ready' &&
    (!selectIsOffline(state) || selectIsDownloaded(state, songId))
  );
}

export function selectAdjacentIndex(
  state: RootState,
  direction: QueueDirection,
): number | null {
  return findAdjacentIndex(selectQueue(state), {
    direction,
    shouldWrap: selectSettings(state).repeatMode !== 'off',
    isAvailable: songId =>
      !state.player.override && selectIsSongAvailable(state, songId),
  });
}

export function selectHasNextSong(state: RootState): boolean {
  return selectAdjacentIndex(state, 1) !== null;
}
