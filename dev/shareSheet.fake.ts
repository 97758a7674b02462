import type { SharedLink, ShareSheet } from '../src/services/shareSheet/types';

export interface FakeShareSheet extends ShareSheet {
  readonly sharedLinks: SharedLink[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedLinks: SharedLink[] = [];
  return {
    sharedLinks,
    async shareLink(link) {
      sharedLinks.push(link);
    },
  };
}
