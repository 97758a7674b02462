const BYTES_PER_MEGABYTE = 1_000_000;

/** Uses decimal units, as the phone's storage settings do: "2.4 MB", "11 MB", "1.2 GB". */
export function formatFileSize(sizeBytes: number): string {
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  if (Math.round(megabytes) >= 1000) {
    return `${(megabytes / 1000).toFixed(1)} GB`;
  }
  return `${Number(megabytes.toFixed(megabytes < 10 ? 1 : 0))} MB`;
}
