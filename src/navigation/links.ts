// A pattern, because Hermes parses the host of a custom-scheme URL inconsistently.
// The system only hands the app links of its own host.
const SHARE_LINK_PATTERN =
  /^(?:earmark:\/\/|https?:\/\/[^/]+\/)s\/([\w-]+)\/?(?:[?#]|$)/i;

export function parseShareToken(url: string): string | null {
  return SHARE_LINK_PATTERN.exec(url)?.[1] ?? null;
}
