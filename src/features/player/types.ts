import type { ApiErrorCode } from '../../api/errors';
import type { AudioMix, SharedSong, SongSummary } from '../../api/generated';

export const REPEAT_MODES = ['off', 'playlist', 'one'] as const;
export const LYRICS_MODES = ['singAlong', 'fillGaps', 'hideLyrics'] as const;
export const PLAYBACK_RATES = [0.75, 0.9, 1, 1.1, 1.25];

export type RepeatMode = (typeof REPEAT_MODES)[number];
export type LyricsMode = (typeof LYRICS_MODES)[number];

export interface PlayerSettings {
  repeatMode: RepeatMode;
  lyricsMode: LyricsMode;
  playbackRate: number;
}

/** The fields that a library song and a shared song have in common. */
export type PlayableSong = Omit<SharedSong, 'savedSongId'>;
export type SongMetadata = Pick<
  SongSummary,
  Exclude<keyof PlayableSong, 'lines'>
>;

export type Track =
  | { kind: 'queue'; songId: string }
  | { kind: 'excerpt'; songId: string; endMs: number }
  | { kind: 'share'; shareToken: string; song: PlayableSong };

export interface AudioSource {
  uri: string;
  mix: AudioMix;
  /** `null` for a local file. */
  expiresAtMs: number | null;
}

export type PlaybackErrorCode = ApiErrorCode | 'audio_unreadable';
