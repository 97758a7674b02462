// Runs Bugsnag's JavaScript client; only its native module is a stand-in.
import { createFakeCrashReporter } from '../../../../dev/crashReporter.fake';

const NOTES_MARKER = 'marker7f3a';
const NOTES = `Cells ${NOTES_MARKER}\nat lunch ${NOTES_MARKER} (room 4:12:30)\n${NOTES_MARKER}@home:1:2`;

// Without this global, Bugsnag assumes a remote debugger and starts asynchronously.
Object.assign(globalThis, { RN$Bridgeless: true });

function createNativeModule() {
  return {
    configure: jest.fn(() => ({
      apiKey: '0'.repeat(32),
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      logger: null,
    })),
    getPayloadInfo: () => ({
      breadcrumbs: [{ name: NOTES }],
      app: {},
      device: {},
    }),
    dispatch: jest.fn(),
    leaveBreadcrumb: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
}

/** Bugsnag starts once per module registry, so each test loads it again. */
function startNativeReporter(isEnabled = true) {
  jest.resetModules();
  const nativeModule = createNativeModule();
  Object.assign(require('react-native').NativeModules, {
    BugsnagReactNative: nativeModule,
    BugsnagReactNativeEmitter: nativeModule,
  });
  const {
    createNativeCrashReporter,
  }: typeof import('../native') = require('../native');
  return {
    nativeModule,
    reporter: createNativeCrashReporter(isEnabled),
    async getReports() {
      await new Promise(resolve => setImmediate(resolve));
      return nativeModule.dispatch.mock.calls.map(([report]) => report);
    },
  };
}

function startFakeReporter() {
  const reporter = createFakeCrashReporter();
  return { reporter, getReports: async () => reporter.reportedErrors };
}

it.each([
  ['native', startNativeReporter],
  ['fake', startFakeReporter],
])(
  '%s reporter sends one report for an error',
  async (_name, startReporter) => {
    const { reporter, getReports } = startReporter();

    reporter.reportError(new Error('failure'));

    expect(await getReports()).toHaveLength(1);
  },
);

it('reports the class and the stack trace', async () => {
  const { reporter, getReports } = startNativeReporter();

  reporter.reportError(new RangeError(NOTES));

  expect(await getReports()).toMatchObject([
    {
      errors: [
        {
          errorClass: 'RangeError',
          stacktrace: expect.arrayContaining([
            expect.objectContaining({
              file: expect.stringContaining('contract.test.ts'),
            }),
          ]),
        },
      ],
    },
  ]);
});

it.each([
  ['the message', new Error(NOTES)],
  ['the message of a cause', new Error('failure', { cause: new Error(NOTES) })],
  [
    'a cause that is not an Error',
    new Error('failure', { cause: { notes: NOTES } }),
  ],
  [
    'a request property',
    Object.assign(new Error('failure'), { config: { data: NOTES } }),
  ],
  ['a thrown object', { notes: NOTES } as unknown as Error],
])('removes notes in %s from the report', async (_location, error) => {
  const { reporter, getReports } = startNativeReporter();

  reporter.reportError(error);

  const [report] = await getReports();
  expect(JSON.stringify(report)).not.toContain(NOTES_MARKER);
});

it('removes notes from the report of an uncaught value', async () => {
  ErrorUtils.setGlobalHandler(jest.fn());
  const { getReports } = startNativeReporter();

  ErrorUtils.getGlobalHandler()({ notes: NOTES }, true);

  const [report] = await getReports();
  expect(JSON.stringify(report)).not.toContain(NOTES_MARKER);
});

it('does not start Bugsnag in a build without a key', () => {
  const { reporter, nativeModule } = startNativeReporter(false);

  reporter.reportError(new Error('failure'));

  expect(nativeModule.configure).not.toHaveBeenCalled();
});
