// Fails when a phone bundle contains a module from dev/ or test/.
// Usage: node scripts/checkPhoneBundles.js <output directory of `expo export --source-maps`>
const fs = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['android', 'ios'];
// Source maps name modules relative to the project root, with a leading "/".
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;

function readBundleSources(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

function checkPhoneBundle(exportDirectory, platform) {
  const sources = readBundleSources(exportDirectory, platform);
  // Without this, a missing map or a changed path format would pass the check below.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`No ${platform} source map in ${exportDirectory} lists ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development modules: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

for (const platform of PLATFORMS) checkPhoneBundle(process.argv[2], platform);
