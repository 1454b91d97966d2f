const { json: readJson } = require('node:stream/consumers');

const { launchChromium } = require('./chromium');

const POINTS_PER_INCH = 72;

/** Prints `html` with scripts and network access disabled, so images must be data URIs. */
async function printPdf({ html, pageLayout }) {
  // Playwright's signal handlers would otherwise intercept a shutdown of the host server.
  const browser = await launchChromium({ handleSIGINT: false, handleSIGTERM: false, handleSIGHUP: false });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    // As on Android, the margin comes from the document's @page rule.
    return await page.pdf({
      width: `${pageLayout.widthPt / POINTS_PER_INCH}in`,
      height: `${pageLayout.heightPt / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

/** Connect middleware: answers POST /api/pdf, whose JSON body is `{ html, pageLayout }`, with the PDF. */
async function servePdfEndpoint(request, response, next) {
  if (request.method !== 'POST' || request.url !== '/api/pdf') return next();
  try {
    const pdfBytes = await printPdf(await readJson(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdfBytes);
  } catch (error) {
    response.writeHead(500, { 'Content-Type': 'text/plain; charset=utf-8' }).end(error.message);
  }
}

module.exports = { servePdfEndpoint };
