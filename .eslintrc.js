const DEV_IMPORTS = {
  group: ['**/dev/*'],
  message: 'Production code must build with dev/ deleted.',
};
const ADAPTER_IMPORTS = {
  group: ['**/services/*/native'],
  message: 'Use the service interface; index.js supplies the native adapter.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'build/', 'src/api/generated.ts'],
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [DEV_IMPORTS, ADAPTER_IMPORTS] },
        ],
      },
    },
    { files: ['dev/preview/**', 'e2e/**'], env: { browser: true } },
    { files: ['scripts/**', 'dev/**/*.js', 'e2e/**'], env: { node: true } },
  ],
};
