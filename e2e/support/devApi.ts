// Routes that only the server's dev entry point has.
import { API_URL } from '../../dev/addresses';

async function callDevRoute(route: string, body?: object) {
  const response = await fetch(`${API_URL}/dev/${route}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `/dev/${route} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response;
}

export async function getSignInCode(email: string): Promise<string> {
  const response = await callDevRoute(
    `sign-in-code?${new URLSearchParams({ email })}`,
  );
  return (await response.json()).code;
}

export async function setTier(email: string, tier: 'free' | 'plus' | 'pro') {
  await callDevRoute('tier', { email, tier });
}

export async function setUsedQuota(email: string, usedCount: number) {
  await callDevRoute('quota', { email, usedCount });
}

/** Adds a song without running a job or counting quota, and returns its id. */
export async function seedSong(
  email: string,
  song: {
    title?: string;
    subject?: string;
    genre?: string;
    status?: string;
    blockReason?: string;
  } = {},
): Promise<string> {
  const response = await callDevRoute('songs', { email, ...song });
  return (await response.json()).id;
}

export async function hideSong(songId: string) {
  await callDevRoute(`songs/${songId}/hide`, {});
}

export async function purgeNotes(songId: string) {
  await callDevRoute(`songs/${songId}/purge-notes`, {});
}
