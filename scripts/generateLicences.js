// Writes the list that Settings > Licences shows, from the installed production packages.
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_PATH = 'src/features/settings/licences.generated.json';
const FONT_LICENCE_PATHS = {
  'CMU Serif': 'assets/fonts/CMUSerif-OFL.txt',
  'IBM Plex Mono': 'assets/fonts/IBMPlexMono-OFL.txt',
  Spectral: 'assets/fonts/Spectral-OFL.txt',
};
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

// Most licences differ only in their copyright line, so each paragraph is stored once.
const paragraphIndexes = new Map();

function storeParagraph(paragraph) {
  if (!paragraphIndexes.has(paragraph)) {
    paragraphIndexes.set(paragraph, paragraphIndexes.size);
  }
  return paragraphIndexes.get(paragraph);
}

function buildEntry(name, licence, text) {
  const paragraphs = text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
  return { name, licence, paragraphIndexes: paragraphs.map(storeParagraph) };
}

function readLicenceText(packageDirectory) {
  return fs
    .readdirSync(packageDirectory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map(({ name }) =>
      fs.readFileSync(path.join(packageDirectory, name), 'utf8'),
    )
    .join('\n\n');
}

function listProductionPackages() {
  // Optional packages differ between operating systems, and none is in the app's bundle.
  const output = execSync('npm query ":root .prod:not(.optional)"', {
    maxBuffer: Infinity,
  });
  const packagesByName = new Map(
    JSON.parse(output).map(entry => [entry.name, entry]),
  );
  return [...packagesByName.keys()]
    .sort()
    .map(name => packagesByName.get(name));
}

const fonts = Object.entries(FONT_LICENCE_PATHS).map(([name, licencePath]) =>
  buildEntry(name, 'OFL-1.1', fs.readFileSync(licencePath, 'utf8')),
);
const libraries = listProductionPackages().map(
  ({ name, license, path: directory }) =>
    buildEntry(
      name,
      license,
      readLicenceText(directory) || `Published under the ${license} licence.`,
    ),
);
const paragraphs = [...paragraphIndexes.keys()];
fs.writeFileSync(OUTPUT_PATH, JSON.stringify({ fonts, libraries, paragraphs }));
