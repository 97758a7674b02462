import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';

import {
  devices,
  type Download,
  expect,
  type Page,
  test,
} from '@playwright/test';

import { setTier } from './support/devApi';
import { CELLS, openLibrary } from './support/listening';
import { getButton } from './support/locators';
import { chooseSongAction, openSongMenu } from './support/sharing';

const PYTHON_PATH = 'server/.venv/bin/python';
const DECODE_SCRIPT =
  'import soundfile, sys; sys.stdout.buffer.write(soundfile.read(sys.argv[1], dtype="int32")[0])';
const STEM_KINDS = ['vocals', 'drums', 'bass', 'music'];

function decodeAudioFile(path: string) {
  const samples = execFileSync(PYTHON_PATH, ['-c', DECODE_SCRIPT, path], {
    maxBuffer: Infinity,
  });
  return {
    isSilent: samples.every(byte => byte === 0),
    sampleHash: createHash('sha256').update(samples).digest('hex'),
  };
}

async function openLibraryOnTier(page: Page, tier: 'plus' | 'pro') {
  const { email } = await openLibrary(page, [CELLS]);
  await setTier(email, tier);
  await page.reload();
}

test(
  'a Pro user saves four stems as FLAC and WAV',
  { tag: '@acceptance-10' },
  async ({ page }) => {
    const downloads = new Map<string, Download>();
    page.on('download', download =>
      downloads.set(download.suggestedFilename(), download),
    );
    const decodeStem = async (name: string) =>
      decodeAudioFile(await downloads.get(`${CELLS.title} - ${name}`)!.path());
    await openLibraryOnTier(page, 'pro');

    await chooseSongAction(page, 'Download stems');
    await getButton(page, 'Save all').click();

    await expect.poll(() => downloads.size, { timeout: 90_000 }).toBe(8);
    for (const kind of STEM_KINDS) {
      const flac = await decodeStem(`${kind}.flac`);
      expect(flac.isSilent, kind).toBe(false);
      expect(await decodeStem(`${kind}.wav`), kind).toEqual(flac);
    }
  },
);

test(
  'a Plus user is not offered stems',
  { tag: '@acceptance-10' },
  async ({ page }) => {
    await openLibraryOnTier(page, 'plus');
    await expect(page.getByText('15 of 15 left')).toBeVisible();

    await openSongMenu(page);

    await expect(getButton(page, 'Report')).toBeVisible();
    await expect(getButton(page, 'Download stems')).toBeHidden();
  },
);

test.describe('on Android', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('all stems are saved as one ZIP', async ({ page }) => {
    await openLibraryOnTier(page, 'pro');
    await chooseSongAction(page, 'Download stems');

    const download = page.waitForEvent('download');
    await getButton(page, 'Save all as ZIP').click();

    const listing = execFileSync(PYTHON_PATH, [
      '-m',
      'zipfile',
      '--list',
      await (await download).path(),
    ]);
    expect(String(listing).match(/\.(flac|wav) /g)).toHaveLength(8);
  });
});
