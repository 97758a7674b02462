export interface SharedLink {
  url: string;
  message: string;
}

/** The system share sheet. */
export interface ShareSheet {
  /** Resolves when the sheet closes, also when the user dismisses it. */
  shareLink(link: SharedLink): Promise<void>;
}
