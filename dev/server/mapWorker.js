const { copyFileSync, mkdirSync } = require('node:fs');
const { dirname, join } = require('node:path');

const VENDOR_DIRECTORY = join(dirname(require.resolve('../package.json')), 'public/vendor');

/** Metro cannot bundle maplibre-gl's module worker, so it is served as a static file. */
function copyMapWorker() {
  mkdirSync(VENDOR_DIRECTORY, { recursive: true });
  copyFileSync(
    require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
    join(VENDOR_DIRECTORY, 'maplibre-gl-worker.mjs'),
  );
}

module.exports = { copyMapWorker };
