import type { ServiceContext } from '@/services/serviceContext';
import { requireRecord } from '@/services/storage/requireRecord';
import type {
  CaptureDayTotals,
  DateRange,
  ExportData,
  ExportPlan,
  ExportRefusal,
  ExportRequest,
  ExportTotals,
} from '@/types/export.types';
import { groupByKey } from '@/utils/arrays';
import { getLocalDate } from '@/utils/localTime';
import { formatInteger } from '@/utils/text';

import { FORMAT_DEFINITIONS, getPhotoVariant } from './exportFormats';
import { assignPhotoStems } from './fileNames';

export const PDF_WARNING_PHOTO_COUNT = 300;
const MAX_PDF_PHOTO_COUNT = 2_000;
const MAX_KMZ_BYTES = 2e9;
const TYPICAL_THUMBNAIL_BYTES = 45_000;
// The PDF writer shrinks thumbnails to keep its HTML under 25 MB, which holds this much before base64 encoding.
const MAX_PDF_PHOTO_BYTES = 18_000_000;

export const REFUSAL_MESSAGES: Record<ExportRefusal, string> = {
  invalidRange: 'The start date is after the end date',
  noSamples: 'No samples to export',
  kmzTooLarge: `A KMZ can be up to ${MAX_KMZ_BYTES / 1e9} GB. Use small photos, leave the photos out or choose fewer dates.`,
  tooManyPdfPhotos: `A PDF can hold up to ${formatInteger(MAX_PDF_PHOTO_COUNT)} photos. Leave the photos out or choose fewer dates.`,
};

/** Loads the whole project, so that a photo's file name does not depend on the date range. */
export async function loadExportData(context: ServiceContext, projectId: string): Promise<ExportData> {
  const [project, samples, photos] = await Promise.all([
    requireRecord(context, 'projects', projectId),
    context.repository.listSamples(projectId),
    context.repository.listProjectPhotos(projectId),
  ]);

  const photosBySample = groupByKey(photos, (photo) => photo.sampleId);
  const photoStems = assignPhotoStems(samples);
  return {
    project,
    samples: samples.map((sample) => ({
      ...sample,
      capturedOn: getLocalDate(sample.capturedAt, sample.capturedAtOffsetMinutes),
      photos: (photosBySample.get(sample.id) ?? []).map((photo, photoIndex) => ({
        ...photo,
        fileName: `${photoStems.get(sample.id)}_${photoIndex + 1}.jpg`,
      })),
    })),
  };
}

export function isDateInRange(date: string, { from, to }: DateRange): boolean {
  return (from === null || date >= from) && (to === null || date <= to);
}

function sumTotals(days: CaptureDayTotals[]): ExportTotals {
  const sumField = (field: keyof ExportTotals): number => days.reduce((sum, day) => sum + day[field], 0);
  return {
    sampleCount: sumField('sampleCount'),
    photoCount: sumField('photoCount'),
    photoBytes: sumField('photoBytes'),
  };
}

function estimatePhotoBytes(request: ExportRequest, { photoCount, photoBytes }: ExportTotals): number {
  const variant = getPhotoVariant(request);
  if (variant === null) return 0;
  if (variant === 'original') return photoBytes;
  const thumbnailBytes = Math.min(photoBytes, photoCount * TYPICAL_THUMBNAIL_BYTES);
  return request.format === 'pdf' ? Math.min(thumbnailBytes, MAX_PDF_PHOTO_BYTES) : thumbnailBytes;
}

export function planExport(days: CaptureDayTotals[], request: ExportRequest): ExportPlan {
  const { format, includePhotos, from, to } = request;
  const totals = sumTotals(days.filter((day) => isDateInRange(day.capturedOn, request)));
  const { baseBytes, bytesPerSample } = FORMAT_DEFINITIONS[format].typicalSize;
  const estimatedBytes =
    baseBytes + totals.sampleCount * bytesPerSample + estimatePhotoBytes(request, totals);
  const pdfPhotoCount = format === 'pdf' && includePhotos ? totals.photoCount : 0;

  let refusal: ExportRefusal | null = null;
  if (from !== null && to !== null && from > to) refusal = 'invalidRange';
  else if (totals.sampleCount === 0) refusal = 'noSamples';
  else if (format === 'kmz' && estimatedBytes > MAX_KMZ_BYTES) refusal = 'kmzTooLarge';
  else if (pdfPhotoCount > MAX_PDF_PHOTO_COUNT) refusal = 'tooManyPdfPhotos';
  return { ...totals, estimatedBytes, refusal, hasSizeWarning: pdfPhotoCount > PDF_WARNING_PHOTO_COUNT };
}

/** The first and last local capture date of `records`; null when there are none. */
export function getCaptureDateSpan(records: { capturedOn: string }[]): { from: string; to: string } | null {
  // Capture order is by UTC, which differs from local date order when the offsets differ.
  const dates = [...new Set(records.map((record) => record.capturedOn))].sort();
  const [from, to] = [dates[0], dates[dates.length - 1]];
  return from && to ? { from, to } : null;
}
