const NATIVE_DISMISSAL_DELAY_MS = 80;

/** iOS drops a modal, share sheet or picker presented while another is being dismissed. */
export function runAfterModalDismissal(action: () => void): void {
  setTimeout(action, NATIVE_DISMISSAL_DELAY_MS);
}
