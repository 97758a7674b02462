// Usage: node scripts/assertNoDevSources.js SOURCE_MAP_PATH
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);
const DEV_SOURCE_PATTERN = /^(dev|jest|node_modules\/react-native-web)\//;

const sourceMapPath = process.argv[2];
const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const sources = sourceMap.sources.map(source =>
  path.relative(ROOT_DIRECTORY, source),
);

assert(sources.includes('index.js'), `${sourceMapPath} does not list index.js`);
assert.deepEqual(
  sources.filter(source => DEV_SOURCE_PATTERN.test(source)),
  [],
);
console.log(`${sourceMapPath}: ${sources.length} modules, none from dev/`);
