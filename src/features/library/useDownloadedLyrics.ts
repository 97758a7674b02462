import { useEffect, useState } from 'react';

import { useServices } from '../../services';
import type { FileStore } from '../../services/fileStore/types';
import { useAppSelector } from '../../store/hooks';
import { readLyrics } from '../downloads/downloadFiles';
import {
  type Download,
  selectCompletedDownloads,
} from '../downloads/downloadsSlice';
import { normalizeSearchText } from './search';

// Lyrics files never change, so each is parsed once per download.
const searchTexts = new WeakMap<Download, string>();

/** Reads one file at a time, so that typing is handled between files. */
async function readSearchTexts(
  fileStore: FileStore,
  downloads: Record<string, Download>,
) {
  const textsBySongId = new Map<string, string | undefined>();
  for (const [songId, download] of Object.entries(downloads)) {
    if (!searchTexts.has(download)) {
      const lines = await readLyrics(fileStore, download.directoryName).catch(
        () => [],
      );
      searchTexts.set(
        download,
        normalizeSearchText(lines.map(line => line.text).join('\n')),
      );
    }
    textsBySongId.set(songId, searchTexts.get(download));
  }
  return textsBySongId;
}

/** Returns the normalised lyrics of the downloaded songs, by song id. */
export function useDownloadedLyrics() {
  const { fileStore } = useServices();
  const downloads = useAppSelector(selectCompletedDownloads);
  const [lyrics, setLyrics] = useState(new Map<string, string | undefined>());
  useEffect(() => {
    readSearchTexts(fileStore, downloads).then(setLyrics);
  }, [downloads, fileStore]);
  return lyrics;
}
