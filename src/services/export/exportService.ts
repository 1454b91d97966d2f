import { createEventLoopYielder } from '@/services/archive/eventLoop';
import type { ServiceContext } from '@/services/serviceContext';
import { detectFullStorage } from '@/services/storage/storageErrors';
import { getProjectExportDirectory, getTemporaryPath } from '@/services/storage/storagePaths';
import type {
  EmbeddedPhoto,
  ExportData,
  ExportFile,
  ExportJob,
  ExportRequest,
  ExportResult,
  ExportSample,
  ProgressListener,
} from '@/types/export.types';
import { groupByKey } from '@/utils/arrays';
import { UserFacingError, getErrorMessage, logError } from '@/utils/errors';

import { FORMAT_DEFINITIONS } from './exportFormats';
import { REFUSAL_MESSAGES, loadExportData, planExport } from './exportPlan';
import { buildExportFileName } from './fileNames';

function saveJob(context: ServiceContext, job: ExportJob): Promise<void> {
  return context.commitChanges({ save: { exportJobs: [job] } });
}

function getJobTemporaryPath(job: ExportJob): string {
  return getTemporaryPath(`${job.id}.${job.format}`);
}

/** One directory per job, so that two files with the same name never replace each other. */
function getJobDirectory(job: ExportJob): string {
  return `${getProjectExportDirectory(job.projectId)}/${job.id}`;
}

/** Splits the photos that `job` would embed by whether their files exist. */
async function findPhotoFiles(
  context: ServiceContext,
  job: ExportJob,
  samples: ExportSample[],
): Promise<{ existingPhotos: EmbeddedPhoto[]; sampleIdsWithMissingPhotos: string[] }> {
  const { getPhotoSourcePath } = FORMAT_DEFINITIONS[job.format];
  if (!job.includePhotos || !getPhotoSourcePath)
    return { existingPhotos: [], sampleIdsWithMissingPhotos: [] };

  const existingPhotos: EmbeddedPhoto[] = [];
  const incompleteSampleIds = new Set<string>();
  const yieldIfDue = createEventLoopYielder();
  for (const sample of samples) {
    for (const photo of sample.photos) {
      const sourcePath = getPhotoSourcePath(photo);
      const sourceSizeBytes = await context.fileStorage.getFileSize(sourcePath);
      if (sourceSizeBytes) existingPhotos.push({ ...photo, sourcePath, sourceSizeBytes });
      else incompleteSampleIds.add(sample.sampleId);
      await yieldIfDue();
    }
  }
  return { existingPhotos, sampleIdsWithMissingPhotos: [...incompleteSampleIds] };
}

async function buildFile(
  context: ServiceContext,
  job: ExportJob,
  data: ExportData,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const { existingPhotos, sampleIdsWithMissingPhotos } = await findPhotoFiles(context, job, data.samples);
  const embeddedPhotos = groupByKey(existingPhotos, (photo) => photo.sampleId);
  const outputPath = getJobTemporaryPath(job);
  await FORMAT_DEFINITIONS[job.format].writeFile(context, {
    ...data,
    embeddedPhotos,
    outputPath,
    onProgress,
  });

  const sizeBytes = await context.fileStorage.getFileSize(outputPath);
  if (!sizeBytes) throw new Error(`The ${job.format} writer produced no output at ${outputPath}`);
  const name = buildExportFileName(data.project.name, job.format, new Date(job.createdAt));
  const path = `${getJobDirectory(job)}/${name}`;
  await context.fileStorage.moveFile(outputPath, path);
  return {
    format: job.format,
    path,
    name,
    sizeBytes,
    sampleCount: data.samples.length,
    sampleIdsWithMissingPhotos,
  };
}

/** Removes the job's files first, which frees the space that its row needs. Never hides `errorText` by throwing. */
async function recordFailure(context: ServiceContext, job: ExportJob, errorText: string): Promise<void> {
  await Promise.all([
    context.fileStorage.deleteFile(getJobTemporaryPath(job)),
    context.fileStorage.deleteDirectory(getJobDirectory(job)),
  ]).catch((error: unknown) => logError(`Deleting the files of export job ${job.id}`, error));
  await saveJob(context, { ...job, status: 'failed', error: errorText }).catch((error: unknown) =>
    logError(`Marking export job ${job.id} failed`, error),
  );
}

/**
 * Builds the file and records the job's status. A failure of the job resolves with its error text. A refused
 * request rejects with a UserFacingError and stores no job.
 */
export async function runExport(
  context: ServiceContext,
  request: ExportRequest,
  onProgress: ProgressListener,
): Promise<ExportResult> {
  const data = await loadExportData(context, request.projectId);
  const { samples, refusal } = planExport(data, request);
  if (refusal) throw new UserFacingError(REFUSAL_MESSAGES[refusal]);

  const job: ExportJob = {
    ...request,
    id: context.device.generateUuid(),
    status: 'pending',
    fileUri: null,
    error: null,
    createdAt: new Date().toISOString(),
  };
  try {
    await saveJob(context, job);
    await saveJob(context, { ...job, status: 'building' });
    const file = await detectFullStorage(context.fileStorage, () =>
      buildFile(context, job, { ...data, samples }, onProgress),
    );
    await saveJob(context, { ...job, status: 'done', fileUri: file.path });
    return { status: 'done', file };
  } catch (error) {
    const errorText = getErrorMessage(error);
    await recordFailure(context, job, errorText);
    return { status: 'failed', error: errorText };
  }
}

export function shareExportFile(context: ServiceContext, file: ExportFile): Promise<void> {
  return context.fileSharer.shareFile(file.path, FORMAT_DEFINITIONS[file.format].mimeType);
}
