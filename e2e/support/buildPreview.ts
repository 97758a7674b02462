import { expect, request } from '@playwright/test';
import { PREVIEW_BUNDLE_URL, PREVIEW_URL } from '../../dev/addresses';

const METRO_START_TIMEOUT_MS = 120_000;
const BUILD_TIMEOUT_MS = 600_000;

/** Builds the bundle once, so that a cold Metro cache does not time out the first test. */
export default async function buildPreview() {
  const client = await request.newContext();
  await expect(() => client.get(PREVIEW_URL)).toPass({
    timeout: METRO_START_TIMEOUT_MS,
  });
  const response = await client.get(PREVIEW_BUNDLE_URL, {
    timeout: BUILD_TIMEOUT_MS,
  });
  await expect(response).toBeOK();
  await client.dispose();
}
