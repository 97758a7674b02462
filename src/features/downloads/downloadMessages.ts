import { getErrorMessage } from '../../api/errors';
import {
  DownloadError,
  type DownloadErrorCode,
} from '../../services/fileStore/types';

const DOWNLOAD_ERROR_MESSAGES: Record<DownloadErrorCode, string> = {
  cancelled: 'Download cancelled.',
  storage_full: 'Your phone is full. Free up some space and try again.',
  transfer_failed:
    'The download didn’t finish. Check your connection and try again.',
};

/** Accepts a `DownloadError` or an API error. */
export function getDownloadErrorMessage(error: unknown): string {
  return error instanceof DownloadError
    ? DOWNLOAD_ERROR_MESSAGES[error.code]
    : getErrorMessage(error);
}

/** `progress` is from 0 to 1. */
export function describeProgress(progress: number): string {
  return progress === 0
    ? 'Waiting to download'
    : `Downloading · ${Math.round(progress * 100)}%`;
}
