import { encodeBase64 } from '@/services/archive/bytes';
import { createEventLoopYielder } from '@/services/archive/eventLoop';
import type { ServiceContext } from '@/services/serviceContext';
import { getThumbnailPath } from '@/services/storage/storagePaths';
import type { ExportTask } from '@/types/export.types';
import type { PdfPageLayout } from '@/types/platform.types';
import { UserFacingError, logError } from '@/utils/errors';
import { createTaskQueue } from '@/utils/taskQueue';

import { buildReportHtml, type Thumbnails } from './pdfReport';

export const PDF_RENDER_TIMEOUT_MS = 300_000;

const A4_LAYOUT: PdfPageLayout = { widthPt: 595, heightPt: 842, marginPt: 42 };
const LETTER_LAYOUT: PdfPageLayout = { widthPt: 612, heightPt: 792, marginPt: 42 };
// The regions whose paper size in Unicode CLDR is US Letter.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// Concurrent renders can hang Android's print engine, of which the process has one.
const runRenderExclusively = createTaskQueue();

async function readThumbnails(context: ServiceContext, task: ExportTask): Promise<Thumbnails> {
  const photos = [...task.embeddedPhotos.values()].flat();
  const thumbnails = new Map<string, string>();
  const yieldIfDue = createEventLoopYielder();
  for (const photo of photos) {
    thumbnails.set(
      photo.id,
      encodeBase64(await context.fileStorage.readFile(getThumbnailPath(photo.fileUri))),
    );
    task.onProgress({ stage: 'photos', completedCount: thumbnails.size, totalCount: photos.length });
    await yieldIfDue();
  }
  return thumbnails;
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
  const html = await buildReportHtml(task, await readThumbnails(context, task), pageLayout);
  task.onProgress({ stage: 'finishing' });
  await runRenderExclusively(() => renderWithTimeout(context, html, pageLayout, task.outputPath));
}
