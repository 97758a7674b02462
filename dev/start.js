// Prepares the database, then runs the API, the worker and Metro until one of them exits.
const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');
const { concurrently } = require('concurrently');
const { API_PORT, API_URL, METRO_PORT, PREVIEW_URL } = require('./addresses');

const ROOT_DIRECTORY = path.dirname(__dirname);
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = '.venv/bin/python';
const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/earmark_dev',
  REDIS_URL: 'redis://localhost:6379/0',
  MEDIA_DIRECTORY: path.join(ROOT_DIRECTORY, '.data/media'),
  PUBLIC_URL: API_URL,
  PYTHONUNBUFFERED: '1',
};

function loadEnvironment() {
  const envFilePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
  return { ...DEFAULT_ENVIRONMENT, ...process.env };
}

const serverOptions = { cwd: SERVER_DIRECTORY, env: loadEnvironment() };

/** Exits when the module fails; the module has already printed the cause. */
function runPythonModule(...moduleArguments) {
  const { status } = spawnSync(PYTHON_PATH, ['-m', ...moduleArguments], {
    ...serverOptions,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

if (!existsSync(path.join(SERVER_DIRECTORY, PYTHON_PATH))) {
  console.error('server/.venv is missing: run `poetry -P server install`.');
  process.exit(1);
}
runPythonModule('dev.check_engine_packages');
runPythonModule('dev.prepare_database', ...process.argv.slice(2));

console.log(`Preview: ${PREVIEW_URL} (sign-in codes are printed below)`);
concurrently(
  [
    {
      name: 'api',
      command: `${PYTHON_PATH} -m dev.api --port ${API_PORT}`,
      ...serverOptions,
    },
    {
      name: 'worker',
      command: `${PYTHON_PATH} -m dev.worker`,
      ...serverOptions,
    },
    {
      name: 'metro',
      command: `npx react-native start --config dev/metro.config.js --port ${METRO_PORT}`,
      cwd: ROOT_DIRECTORY,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => process.exit(1));
