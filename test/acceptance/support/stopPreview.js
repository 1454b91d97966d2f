/** Jest global teardown: releases what startPreview created. */
module.exports = async function stopPreview() {
  if (!globalThis.exportedPreview) return;

  await globalThis.exportedPreview.close();
  // Watch mode runs the set-up again in this process.
  delete globalThis.exportedPreview;
  delete process.env.PREVIEW_URL;
};
