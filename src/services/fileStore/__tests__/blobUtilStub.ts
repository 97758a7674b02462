// An in-memory react-native-blob-util with the failure behaviour of the real one.
export const device = {
  files: new Map(),
  directories: new Set(),
  freeBytes: Infinity,
};

const isWithin = (path, root) => path === root || path.startsWith(`${root}/`);
const isDirectory = path =>
  [...device.directories].some(directory => isWithin(directory, path));

/** The last segment of `url` selects the outcome; a whole body has 100 bytes. */
function startFetch(path, url) {
  const sizeBytes = Math.min(
    url.endsWith('truncated') ? 50 : 100,
    device.freeBytes,
  );
  const status = url.endsWith('forbidden') ? 403 : 200;
  device.files.set(path, 'x'.repeat(sizeBytes));
  let rejectTask;
  const task = new Promise((resolve, reject) => {
    rejectTask = reject;
    if (!url.endsWith('stalled')) {
      resolve({ info: () => ({ status }) });
    }
  });
  task.cancel = () => rejectTask(new Error('canceled'));
  task.progress = (_options, reportProgress) => {
    Promise.resolve().then(() => reportProgress(50, 100));
    return task;
  };
  return task;
}

export default {
  config: ({ path }) => ({ fetch: (_method, url) => startFetch(path, url) }),
  ios: { async excludeFromBackupKey() {} },
  fs: {
    dirs: { CacheDir: '/caches', DocumentDir: '/documents' },
    exists: async path => device.files.has(path) || isDirectory(path),
    isDir: async path => isDirectory(path),
    df: async () => ({
      free: device.freeBytes,
      internal_free: String(device.freeBytes),
    }),
    stat: async path => ({ size: String(device.files.get(path).length) }),
    writeFile: async (path, contents) => device.files.set(path, contents),
    async readFile(path) {
      if (!device.files.has(path)) {
        throw new Error('ENOENT');
      }
      return device.files.get(path);
    },
    async mkdir(path) {
      if (isDirectory(path)) {
        throw new Error('EEXIST');
      }
      device.directories.add(path);
    },
    async mv(sourcePath, targetPath) {
      device.files.set(targetPath, device.files.get(sourcePath));
      device.files.delete(sourcePath);
    },
    async ls(path) {
      const names = [...device.files.keys(), ...device.directories]
        .filter(entry => entry.startsWith(`${path}/`))
        .map(entry => entry.slice(path.length + 1).split('/')[0]);
      return [...new Set(names)];
    },
    async unlink(path) {
      for (const entries of [device.files, device.directories]) {
        [...entries.keys()]
          .filter(entry => isWithin(entry, path))
          .forEach(entry => entries.delete(entry));
      }
    },
  },
};
