// Usage: node scripts/assertNoDevSources.js SOURCE_MAP_PATH
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');

const DEV_SOURCE_PATTERN =
  /^(dev|src\/testing|node_modules\/react-native-web)\//;

const sourceMapPath = process.argv[2];
const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

assert(
  sources.includes('index.js'),
  `${sourceMapPath} has no relative path index.js`,
);
assert.deepEqual(
  sources.filter(source => DEV_SOURCE_PATTERN.test(source)),
  [],
);
console.log(`${sourceMapPath}: ${sources.length} modules, none from dev/`);
