import type { ServiceContext } from '@/services/serviceContext';
import type { ExportTask } from '@/types/export.types';
import type { PdfPageLayout } from '@/types/platform.types';
import { UserFacingError, logError } from '@/utils/errors';
import { createTaskQueue } from '@/utils/taskQueue';

import { buildReportParts, joinReportParts, measureTextBytes } from './pdfReport';
import { PDF_TOO_LARGE_MESSAGE, encodeThumbnails } from './pdfThumbnails';

export const PDF_RENDER_TIMEOUT_MS = 300_000;
/** The document crosses to the print engine as one string, which is copied several times on the way. */
export const MAX_HTML_BYTES = 25_000_000;

export const A4_LAYOUT: PdfPageLayout = { widthPt: 595, heightPt: 842, marginPt: 42 };
const LETTER_LAYOUT: PdfPageLayout = { widthPt: 612, heightPt: 792, marginPt: 42 };
// The regions whose paper size in Unicode CLDR is US Letter.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// Concurrent renders can hang Android's print engine, of which the process has one.
const runRenderExclusively = createTaskQueue();

async function buildReportHtml(
  context: ServiceContext,
  task: ExportTask,
  pageLayout: PdfPageLayout,
): Promise<string> {
  const parts = await buildReportParts(task, pageLayout);
  const imageBudgetBytes = MAX_HTML_BYTES - (await measureTextBytes(parts));
  if (imageBudgetBytes < 0) throw new UserFacingError(PDF_TOO_LARGE_MESSAGE);
  return joinReportParts(parts, await encodeThumbnails(context, task, imageBudgetBytes));
}

function renderWithTimeout(
  context: ServiceContext,
  html: string,
  pageLayout: PdfPageLayout,
  outputPath: string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const render = context.pdfRenderer.renderPdf(html, pageLayout, outputPath);
    const timer = setTimeout(() => {
      reject(new UserFacingError('The PDF took too long. Leave the photos out or choose fewer dates.'));
      // A render cannot be cancelled, so it may still write its file.
      render
        .then(() => context.fileStorage.deleteFile(outputPath))
        .catch((error: unknown) => logError('PDF render after its timeout', error));
    }, PDF_RENDER_TIMEOUT_MS);
    render.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export async function writePdf(context: ServiceContext, task: ExportTask): Promise<void> {
  const pageLayout = LETTER_REGIONS.includes(context.device.regionCode ?? '') ? LETTER_LAYOUT : A4_LAYOUT;
  const html = await buildReportHtml(context, task, pageLayout);
  task.onProgress({ stage: 'finishing' });
  await runRenderExclusively(() => renderWithTimeout(context, html, pageLayout, task.outputPath));
}
