const { once } = require('node:events');
const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { text: readText } = require('node:stream/consumers');

const { spawnExpo } = require('../../../dev/server/expoCli');
const { startStaticServer } = require('./staticServer');

async function exportPreview(outputDirectory, mode) {
  const modeOptions = mode === 'development' ? ['--dev'] : [];
  const expoProcess = spawnExpo(
    ['export', '--platform', 'web', ...modeOptions, '--no-minify', '--output-dir', outputDirectory],
    // Jest sets NODE_ENV to "test", which selects the Babel configuration for tests.
    { stdio: ['ignore', 'ignore', 'pipe'], env: { NODE_ENV: mode } },
  );
  const [errorOutput, [exitCode]] = await Promise.all([
    readText(expoProcess.stderr),
    once(expoProcess, 'close'),
  ]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}:\n${errorOutput}`);
}

/** Exports the preview in `mode`, "development" or "production", and serves it on a free port. */
async function servePreview(mode) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lithopin-preview-'));
  await exportPreview(outputDirectory, mode);
  const server = await startStaticServer(outputDirectory);
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

module.exports = { servePreview };
