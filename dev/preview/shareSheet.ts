import type { ShareSheet } from '../../src/services/shareSheet/types';

/** Shows the link in a browser prompt, from which it can be copied. */
export function createPreviewShareSheet(): ShareSheet {
  return {
    async shareLink({ url, message }) {
      // eslint-disable-next-line no-alert
      window.prompt(message, url);
    },
  };
}
