const NO_LYRICS = new Map<string, string>();
export function useDownloadedLyrics() {
  return NO_LYRICS;
}
