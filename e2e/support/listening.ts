import { expect, type Page } from '@playwright/test';
import { API_URL } from '../../dev/addresses';
import type { PlaylistDetail, SongDetail } from '../../src/api/generated';
import { signIn } from './account';
import { seedSong } from './devApi';
import { getButton } from './locators';
import { waitForPlayback } from './playback';

export const CELLS = {
  title: 'Cell structure',
  subject: 'Biology',
  genre: 'indie_pop',
};
export const ENZYMES = { title: 'Enzymes', subject: 'Biology', genre: 'rap' };
export const OSMOSIS = {
  title: 'Osmosis',
  subject: 'Biology',
  genre: 'acoustic',
};
export const WEIMAR = {
  title: 'Weimar Germany',
  subject: 'History',
  genre: 'drill',
};

/** Signs in to a new account that has `songs`, and ends on the Library. */
export async function openLibrary(
  page: Page,
  songs: Parameters<typeof seedSong>[1][],
) {
  const email = await signIn(page);
  const songIds: string[] = [];
  for (const song of songs) {
    songIds.push(await seedSong(email, song));
  }
  const [request] = await Promise.all([
    page.waitForRequest(`${API_URL}/me`),
    page.reload(),
  ]);
  const headers = { Authorization: request.headers().authorization };

  async function callApi(method: string, path: string, data?: object) {
    const response = await page.request.fetch(`${API_URL}${path}`, {
      method,
      headers,
      data,
      failOnStatusCode: true,
    });
    return response.status() === 204 ? null : response.json();
  }

  return {
    email,
    songIds,
    callApi,
    getSong: (index = 0): Promise<SongDetail> =>
      callApi('GET', `/songs/${songIds[index]}`),
    listPlaylists: (): Promise<PlaylistDetail[]> =>
      callApi('GET', '/playlists'),
  };
}

/** A song's or a playlist's row. */
export function getRow(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title},`));
}

export async function playSong(page: Page, title: string) {
  await getRow(page, title).click();
  await waitForPlayback(page);
}

export async function chooseMenuItem(
  page: Page,
  menuName: string,
  itemName: string,
) {
  await getButton(page, menuName).click();
  const item = page
    .getByRole('dialog')
    .getByRole('button', { name: itemName, exact: true });
  await item.click();
  await expect(item).toBeHidden();
}

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openPlaylist(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Playlists' }).click();
  await getRow(page, name).click();
}

export async function waitForDownloads(page: Page) {
  await expect(page.getByText('Ready to play offline')).toBeVisible({
    timeout: 90_000,
  });
}

/** Presses a song's drag handle and moves it by `distanceY`, without releasing it. */
export async function dragSong(page: Page, songId: string, distanceY: number) {
  const handle = page.getByTestId(`drag-handle-${songId}`);
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distanceY, {
    steps: 12,
  });
}
