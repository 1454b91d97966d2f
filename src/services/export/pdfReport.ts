import { encodeUtf8 } from '@/services/archive/bytes';
import { createEventLoopYielder } from '@/services/archive/eventLoop';
import type { ExportTask } from '@/types/export.types';
import type { PdfPageLayout } from '@/types/platform.types';

import { escapeXml } from './escaping';
import { renderCover, renderOverviewRow } from './pdfCover';
import { renderSampleSection, selectShortFields, type ReportPart } from './pdfSampleSection';
import { buildReportStyles } from './pdfStyles';
import { mapSampleBatches } from './sampleBatches';

/** The document without its image data, so that the text can be measured before the images are sized. */
export async function buildReportParts(task: ExportTask, pageLayout: PdfPageLayout): Promise<ReportPart[]> {
  const shortFields = selectShortFields(task.fields);
  const batches = await mapSampleBatches(task, (batch) => ({
    overviewRows: batch.map(renderOverviewRow).join(''),
    sectionParts: batch.flatMap((sample) =>
      renderSampleSection(sample, task.embeddedPhotos.get(sample.id) ?? [], shortFields),
    ),
  }));
  return [
    `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"/><title>${escapeXml(task.project.name)}</title>`,
    `<style>${buildReportStyles(pageLayout)}</style></head><body>`,
    renderCover(task, batches.map((batch) => batch.overviewRows).join('')),
    ...batches.flatMap((batch) => batch.sectionParts),
    '</body></html>',
  ];
}

/** The UTF-8 size of `parts` without their image data. */
export async function measureTextBytes(parts: readonly ReportPart[]): Promise<number> {
  const yieldIfDue = createEventLoopYielder();
  let sizeBytes = 0;
  for (const part of parts) {
    if (typeof part === 'string') sizeBytes += encodeUtf8(part).length;
    await yieldIfDue();
  }
  return sizeBytes;
}

/**
 * A self-contained HTML document: the print engine loads no local file. `images` holds base64 JPEGs by
 * `Photo.id`.
 */
export function joinReportParts(parts: readonly ReportPart[], images: ReadonlyMap<string, string>): string {
  return parts.map((part) => (typeof part === 'string' ? part : images.get(part.id))).join('');
}
