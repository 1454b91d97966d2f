const { rm } = require('node:fs/promises');

/** Jest global teardown: releases what startPreview created. */
module.exports = async function stopPreview() {
  if (!globalThis.exportedPreview) return;

  const { server, outputDirectory } = globalThis.exportedPreview;
  server.close();
  server.closeAllConnections();
  await rm(outputDirectory, { recursive: true });
  // Watch mode runs the set-up again in this process.
  delete globalThis.exportedPreview;
  delete process.env.PREVIEW_URL;
};
