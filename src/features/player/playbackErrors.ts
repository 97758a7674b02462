import { getErrorText } from '../../api/errors';
import type { PlaybackErrorCode } from './types';

type ErrorText = ReturnType<typeof getErrorText>;

const PLAYBACK_ERROR_TEXTS: Partial<Record<PlaybackErrorCode, ErrorText>> = {
  audio_unreadable: {
    cause: 'This song won’t play.',
    nextStep: 'Check your connection and try again.',
  },
  offline: {
    cause: 'This song isn’t on your phone.',
    nextStep: 'Go online to play it, and download it for next time.',
  },
  song_hidden: {
    cause: 'Removed after review',
    nextStep: 'This song can’t be played or shared any more.',
  },
};

export function getPlaybackErrorText(code: PlaybackErrorCode): ErrorText {
  return PLAYBACK_ERROR_TEXTS[code] ?? getErrorText({ code });
}
