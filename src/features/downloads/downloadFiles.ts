import { z } from 'zod';

import type { AudioMix, SongLine } from '../../api/generated';
import type { FileStore, StoragePath } from '../../services/fileStore/types';

const LYRICS_FORMAT_VERSION = 1;

const timedTextSchema = z.object({
  text: z.string(),
  startMs: z.number(),
  endMs: z.number(),
});

const lyricsFileSchema = z.object({
  version: z.literal(LYRICS_FORMAT_VERSION),
  lines: z.array(
    timedTextSchema.extend({
      index: z.number(),
      section: z.enum(['verse', 'chorus', 'bridge']),
      sectionIndex: z.number(),
      words: z.array(timedTextSchema.extend({ isKeyTerm: z.boolean() })),
    }),
  ),
});

export function getDirectoryPath(directoryName: string): StoragePath {
  return `downloads/${directoryName}`;
}

export function getAudioPath(
  directoryName: string,
  mix: AudioMix,
): StoragePath {
  return `${getDirectoryPath(directoryName)}/${mix}.mp3`;
}

function getLyricsPath(directoryName: string): StoragePath {
  return `${getDirectoryPath(directoryName)}/lyrics.json`;
}

export function writeLyrics(
  fileStore: FileStore,
  directoryName: string,
  lines: SongLine[],
): Promise<void> {
  const json = JSON.stringify({ version: LYRICS_FORMAT_VERSION, lines });
  return fileStore.writeFile(getLyricsPath(directoryName), json, 'utf8');
}

export async function readLyrics(
  fileStore: FileStore,
  directoryName: string,
): Promise<SongLine[]> {
  const json = await fileStore.readTextFile(getLyricsPath(directoryName));
  return lyricsFileSchema.parse(JSON.parse(json)).lines;
}
