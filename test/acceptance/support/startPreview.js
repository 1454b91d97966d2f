const { once } = require('node:events');
const { mkdtemp } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { text: readText } = require('node:stream/consumers');

const { spawnExpo } = require('../../../dev/server/expoCli');
const { startStaticServer } = require('./staticServer');

/** A development bundle keeps React's warnings, which fail a test. */
async function exportPreview(outputDirectory) {
  const expoProcess = spawnExpo(
    ['export', '--platform', 'web', '--dev', '--no-minify', '--output-dir', outputDirectory],
    {
      stdio: ['ignore', 'ignore', 'pipe'],
      // Jest sets NODE_ENV to "test", which selects the Babel configuration for tests.
      env: { NODE_ENV: 'development' },
    },
  );
  const [errorOutput, [exitCode]] = await Promise.all([
    readText(expoProcess.stderr),
    once(expoProcess, 'close'),
  ]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}:\n${errorOutput}`);
}

/** Jest global set-up: serves an export of the preview at PREVIEW_URL, unless that is already set. */
module.exports = async function startPreview() {
  if (process.env.PREVIEW_URL) return;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lithopin-preview-'));
  await exportPreview(outputDirectory);
  const server = await startStaticServer(outputDirectory);
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  globalThis.exportedPreview = { server, outputDirectory };
};
