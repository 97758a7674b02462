import { createFakeFileStore } from '../../../../dev/fileStore.fake';
import { createNativeFileStore } from '../native';
import { device } from './blobUtilStub';

jest.mock('react-native-blob-util', () => require('./blobUtilStub'));

const DIRECTORY = 'downloads/song';
const PATH = `${DIRECTORY}/full.mp3`;

function createNativeStore({ freeBytes = Infinity } = {}) {
  Object.assign(device, {
    files: new Map(),
    directories: new Set(),
    freeBytes,
  });
  return createNativeFileStore();
}

function createFakeStore({ freeBytes = Infinity } = {}) {
  return Object.assign(createFakeFileStore(), {
    freeBytes,
    failingUrlPattern: /forbidden|truncated/,
    stalledUrlPattern: /stalled/,
  });
}

function buildRequest(outcome, overrides = {}) {
  const url = `https://api.test/${outcome}`;
  return { url, path: PATH, expectedSizeBytes: 100, ...overrides };
}

describe.each([
  ['native', createNativeStore],
  ['fake', createFakeStore],
])('%s file store', (_name, createStore) => {
  it('returns a file URI for a downloaded file', async () => {
    const store = createStore();

    await store.downloadFile(buildRequest('whole'));

    expect(await store.getFileUri(PATH)).toMatch(/^file:\/\/\/.*full\.mp3$/);
  });

  it('reports progress up to the expected size', async () => {
    const onProgress = jest.fn();

    await createStore().downloadFile(buildRequest('whole', { onProgress }));

    expect(onProgress.mock.calls).toEqual([[50], [100]]);
  });

  it.each(['forbidden', 'truncated'])(
    'stores nothing for a %s response',
    async outcome => {
      const store = createStore();

      const download = store.downloadFile(buildRequest(outcome));

      await expect(download).rejects.toMatchObject({ code: 'transfer_failed' });
      expect(await store.listDirectory(DIRECTORY)).toEqual([]);
    },
  );

  it('reports a full disk', async () => {
    const store = createStore({ freeBytes: 10 });

    const download = store.downloadFile(buildRequest('whole'));

    await expect(download).rejects.toMatchObject({ code: 'storage_full' });
  });

  it('stores nothing for a cancelled download', async () => {
    const store = createStore();
    const controller = new AbortController();

    const download = store.downloadFile(
      buildRequest('stalled', {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    );

    await expect(download).rejects.toMatchObject({ code: 'cancelled' });
    expect(await store.listDirectory(DIRECTORY)).toEqual([]);
  });

  it('reads the text that was written', async () => {
    const store = createStore();

    await store.writeFile(PATH, 'H₂O', 'utf8');

    expect(await store.readTextFile(PATH)).toBe('H₂O');
  });

  it('rejects reading a missing file', async () => {
    await expect(createStore().readTextFile(PATH)).rejects.toThrow();
  });

  it('lists each child of a directory once', async () => {
    const store = createStore();

    await store.writeFile(PATH, '', 'utf8');
    await store.writeFile(`${DIRECTORY}/gaps.mp3`, '', 'utf8');

    expect(await store.listDirectory('downloads')).toEqual(['song']);
  });

  it('deletes the files of a deleted directory', async () => {
    const store = createStore();
    await store.writeFile(PATH, '', 'utf8');

    await store.deletePath('downloads');

    expect(await store.getFileUri(PATH)).toBeNull();
  });

  it('accepts deleting a missing path', async () => {
    await expect(createStore().deletePath(PATH)).resolves.toBeUndefined();
  });
});
