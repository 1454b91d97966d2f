import type { ServiceContext } from '@/services/serviceContext';
import type { ExportData, ExportPlan, ExportRequest } from '@/types/export.types';
import { groupByKey } from '@/utils/arrays';
import { UserFacingError } from '@/utils/errors';
import { getLocalDate } from '@/utils/localTime';

import { assignPhotoStems } from './fileNames';

export const PDF_WARNING_PHOTO_COUNT = 300;

export const REFUSAL_MESSAGES: Record<NonNullable<ExportPlan['refusal']>, string> = {
  invalidRange: 'The start date is after the end date',
  noSamples: 'No samples to export',
};

/** Loads the whole project, so that a photo's file name does not depend on the date range. */
export async function loadExportData(context: ServiceContext, projectId: string): Promise<ExportData> {
  const [project, samples, photos] = await Promise.all([
    context.repository.getRecord('projects', projectId),
    context.repository.listSamples(projectId),
    context.repository.listProjectPhotos(projectId),
  ]);
  if (!project) throw new UserFacingError('This project has been deleted.');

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

export function planExport(data: ExportData, { format, includePhotos, from, to }: ExportRequest): ExportPlan {
  const samples = data.samples.filter(
    ({ capturedOn }) => (from === null || capturedOn >= from) && (to === null || capturedOn <= to),
  );
  const photoCount = samples.reduce((sum, sample) => sum + sample.photos.length, 0);
  const hasSizeWarning = format === 'pdf' && includePhotos && photoCount > PDF_WARNING_PHOTO_COUNT;

  let refusal: ExportPlan['refusal'] = null;
  if (from !== null && to !== null && from > to) refusal = 'invalidRange';
  else if (samples.length === 0) refusal = 'noSamples';
  return { samples, photoCount, refusal, hasSizeWarning };
}

/** The first and last local capture date of `samples`; null when there are none. */
export function getCaptureDateSpan(samples: ExportData['samples']): { from: string; to: string } | null {
  // Capture order is by UTC, which differs from local date order when the offsets differ.
  const dates = [...new Set(samples.map((sample) => sample.capturedOn))].sort();
  const [from, to] = [dates[0], dates[dates.length - 1]];
  return from && to ? { from, to } : null;
}
