import type { ServiceContext } from '@/services/serviceContext';
import { getFileName, getProjectExportDirectory, getTemporaryPath } from '@/services/storage/storagePaths';
import type { ExportFile, ExportJob } from '@/types/export.types';

export const KEPT_DONE_JOB_COUNT = 5;
const KEPT_FAILED_JOB_COUNT = 2;

const REQUEST_FIELDS = ['format', 'includePhotos', 'hasSmallPhotos', 'from', 'to'] as const;

export function saveJob(context: ServiceContext, job: ExportJob): Promise<void> {
  return context.commitChanges({ save: { exportJobs: [job] } });
}

export function getJobTemporaryPath(job: ExportJob): string {
  return getTemporaryPath(`${job.id}.${job.format}`);
}

/** One directory per job, so that two files with the same name never replace each other. */
export function getJobDirectory(job: ExportJob): string {
  return `${getProjectExportDirectory(job.projectId)}/${job.id}`;
}

/** Null unless `job` is done. */
export function getJobFile({ format, fileUri, fileSummary }: ExportJob): ExportFile | null {
  if (fileUri === null || fileSummary === null) return null;
  return { ...fileSummary, format, path: fileUri, name: getFileName(fileUri) };
}

export async function deleteJobFiles({ fileStorage }: ServiceContext, job: ExportJob): Promise<void> {
  await fileStorage.deleteFile(getJobTemporaryPath(job));
  await fileStorage.deleteDirectory(getJobDirectory(job));
}

/** Removes the rows first, so that no listed job lacks its file. Start-up deletes any file that a kill leaves. */
export async function deleteJobs(context: ServiceContext, jobs: ExportJob[]): Promise<void> {
  if (jobs.length === 0) return;
  await context.commitChanges({ remove: { exportJobs: jobs.map((job) => job.id) } });
  for (const job of jobs) await deleteJobFiles(context, job);
}

/** Deletes the project's jobs beyond the kept counts, and the failed jobs whose request `latestJob` repeated. */
export async function deleteOldJobs(context: ServiceContext, latestJob: ExportJob): Promise<void> {
  const storedJobs = await context.repository.listExportJobs(latestJob.projectId);
  const earlierJobs = storedJobs.filter((job) => job.id !== latestJob.id);
  const retriedJobs = earlierJobs.filter(
    (job) => job.status === 'failed' && REQUEST_FIELDS.every((field) => job[field] === latestJob[field]),
  );
  // `latestJob` leads regardless of `createdAt`, because the device's clock can be set back.
  const jobs = [latestJob, ...earlierJobs.filter((job) => !retriedJobs.includes(job))];
  await deleteJobs(context, [
    ...retriedJobs,
    ...jobs.filter((job) => job.status === 'done').slice(KEPT_DONE_JOB_COUNT),
    ...jobs.filter((job) => job.status === 'failed').slice(KEPT_FAILED_JOB_COUNT),
  ]);
}
