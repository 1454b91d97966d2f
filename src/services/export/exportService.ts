import { JobCancelledError, runKeepingAwake, throwIfCancelled } from '@/services/jobs';
import type { ServiceContext } from '@/services/serviceContext';
import { loadSettings } from '@/services/settings/settingsService';
import { detectFullStorage, requireFreeSpace } from '@/services/storage/storageErrors';
import type {
  ExportFile,
  ExportJob,
  ExportRequest,
  ExportResult,
  ProgressListener,
} from '@/types/export.types';
import { groupByKey } from '@/utils/arrays';
import { UserFacingError, getErrorMessage, logError } from '@/utils/errors';

import { findPhotoFiles } from './embeddedPhotos';
import { FORMAT_DEFINITIONS } from './exportFormats';
import {
  deleteJobFiles,
  deleteJobs,
  deleteOldJobs,
  getJobDirectory,
  getJobTemporaryPath,
  saveJob,
} from './exportJobs';
import { REFUSAL_MESSAGES, isDateInRange, loadExportData, planExport } from './exportPlan';
import { EXPORT_WRITERS } from './exportWriters';
import { buildExportFileName } from './fileNames';
import { selectSampleFields } from './optionalFields';

async function buildFile(
  context: ServiceContext,
  job: ExportJob,
  onProgress: ProgressListener,
  signal: AbortSignal,
): Promise<ExportFile> {
  const { project, samples: allSamples } = await loadExportData(context, job.projectId);
  const samples = allSamples.filter((sample) => isDateInRange(sample.capturedOn, job));
  const { existingPhotos, sampleIdsWithMissingPhotos } = await findPhotoFiles(context, job, samples, signal);
  const outputPath = getJobTemporaryPath(job);
  await EXPORT_WRITERS[job.format](context, {
    project,
    samples,
    fields: selectSampleFields(samples, (await loadSettings(context)).coordFormat),
    embeddedPhotos: groupByKey(existingPhotos, (photo) => photo.sampleId),
    outputPath,
    onProgress(progress) {
      throwIfCancelled(signal);
      onProgress(progress);
    },
  });
  throwIfCancelled(signal);

  const sizeBytes = await context.fileStorage.getFileSize(outputPath);
  if (!sizeBytes) throw new Error(`The ${job.format} writer produced no output at ${outputPath}`);
  const name = buildExportFileName(project.name, job.format, new Date(job.createdAt));
  const path = `${getJobDirectory(job)}/${name}`;
  await context.fileStorage.moveFile(outputPath, path);
  return {
    format: job.format,
    path,
    name,
    sizeBytes,
    sampleCount: samples.length,
    sampleIdsWithMissingPhotos,
  };
}

/** Stores the job's final state, then deletes older jobs. A failure to delete them does not fail the job. */
async function finishJob(context: ServiceContext, job: ExportJob): Promise<void> {
  await saveJob(context, job);
  await deleteOldJobs(context, job).catch((error: unknown) => logError('Deleting old export jobs', error));
}

/** Removes the job's files first, which frees the space that its row needs. Never hides `errorText` by throwing. */
async function recordFailure(context: ServiceContext, job: ExportJob, errorText: string): Promise<void> {
  await deleteJobFiles(context, job).catch((error: unknown) =>
    logError(`Deleting the files of export job ${job.id}`, error),
  );
  await finishJob(context, { ...job, status: 'failed', error: errorText }).catch((error: unknown) =>
    logError(`Marking export job ${job.id} failed`, error),
  );
}

/**
 * Builds the file and records the job's status. A failure of the job resolves with its error text. A refused
 * request rejects with a UserFacingError, and an aborted `signal` with a JobCancelledError; neither leaves a job.
 */
export async function runExport(
  context: ServiceContext,
  request: ExportRequest,
  onProgress: ProgressListener,
  signal: AbortSignal = new AbortController().signal,
): Promise<ExportResult> {
  const plan = planExport(await context.repository.listCaptureDayTotals(request.projectId), request);
  if (plan.refusal) throw new UserFacingError(REFUSAL_MESSAGES[plan.refusal]);

  const job: ExportJob = {
    ...request,
    hasSmallPhotos: request.hasSmallPhotos ?? false,
    id: context.device.generateUuid(),
    status: 'pending',
    fileUri: null,
    fileSummary: null,
    error: null,
    createdAt: new Date().toISOString(),
  };
  try {
    await saveJob(context, job);
    await requireFreeSpace(context.fileStorage, plan.estimatedBytes);
    await saveJob(context, { ...job, status: 'building' });
    const file = await runKeepingAwake(context, () =>
      detectFullStorage(context.fileStorage, () => buildFile(context, job, onProgress, signal)),
    );
    const { path, sizeBytes, sampleCount, sampleIdsWithMissingPhotos } = file;
    const fileSummary = { sizeBytes, sampleCount, sampleIdsWithMissingPhotos };
    await finishJob(context, { ...job, status: 'done', fileUri: path, fileSummary });
    return { status: 'done', jobId: job.id, file };
  } catch (error) {
    if (error instanceof JobCancelledError) {
      await deleteJobs(context, [job]);
      throw error;
    }
    const errorText = getErrorMessage(error);
    await recordFailure(context, job, errorText);
    return { status: 'failed', jobId: job.id, error: errorText };
  }
}

export function shareExportFile(context: ServiceContext, file: ExportFile): Promise<void> {
  return context.fileSharer.shareFile(file.path, FORMAT_DEFINITIONS[file.format].mimeType);
}
