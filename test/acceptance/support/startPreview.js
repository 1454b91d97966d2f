const { servePreview } = require('./servePreview');

/** Jest global set-up: serves an export of the preview at PREVIEW_URL, unless that is already set. */
module.exports = async function startPreview() {
  if (process.env.PREVIEW_URL) return;

  // A development bundle keeps React's warnings, which fail a test.
  globalThis.exportedPreview = await servePreview('development');
  process.env.PREVIEW_URL = globalThis.exportedPreview.url;
};
