import { useEffect, useRef, useState } from 'react';

import type { DownloadFile } from '../../api/generated';
import { formatCount } from '../../formatting/text';
import { useServices } from '../../services';
import { useAppDispatch, useShowToast } from '../../store/hooks';
import { getDownloadErrorMessage } from '../downloads/downloadMessages';
import { saveStems } from './stemsThunks';

export interface TransferProgress {
  receivedBytes: number;
  totalBytes: number;
}

export function sumFileSizes(files: DownloadFile[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

/** Runs one transfer at a time, and cancels it on unmount. */
export function useStemTransfer(songId: string) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { haptics } = useServices();
  const abortController = useRef<AbortController>(null);
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [savedFileNames, setSavedFileNames] = useState<string[]>([]);

  useEffect(() => () => abortController.current?.abort(), []);

  function cancelTransfer() {
    abortController.current?.abort();
    setProgress(null);
  }

  async function startTransfer(files: DownloadFile[]) {
    cancelTransfer();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const fileNames = files.map(({ fileName }) => fileName);
    const totalBytes = sumFileSizes(files);

    function updateProgress(nextProgress: TransferProgress | null) {
      if (!signal.aborted) {
        setProgress(nextProgress);
      }
    }

    setErrorMessage(null);
    updateProgress({ receivedBytes: 0, totalBytes });
    try {
      const outcome = await dispatch(
        saveStems({
          songId,
          fileNames,
          signal,
          onProgress: receivedBytes =>
            updateProgress({ receivedBytes, totalBytes }),
        }),
      );
      if (outcome === 'saved') {
        setSavedFileNames(names => [...names, ...fileNames]);
        haptics.playFeedback('success');
        showToast(`${formatCount(files.length, 'file')} saved.`);
      }
    } catch (error) {
      setErrorMessage(getDownloadErrorMessage(error));
    }
    updateProgress(null);
  }

  return {
    progress,
    errorMessage,
    savedFileNames,
    startTransfer,
    cancelTransfer,
  };
}
