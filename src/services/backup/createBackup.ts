import { writeArchiveParts, type ArchiveFile } from '@/services/archive/archiveParts';
import { encodeUtf8 } from '@/services/archive/bytes';
import type { ZipEntry } from '@/services/archive/zipWriter';
import { buildProjectFileStem } from '@/services/export/fileNames';
import type { JobControl } from '@/services/jobs';
import { partitionPhotosByFile } from '@/services/photos/photoFiles';
import type { ServiceContext } from '@/services/serviceContext';
import { requireRecord } from '@/services/storage/requireRecord';
import type { Photo } from '@/types/photo.types';
import type { Sample } from '@/types/sample.types';
import { groupByKey } from '@/utils/arrays';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  CHECKSUMS_NAME,
  MANIFEST_NAME,
  computeChecksum,
  type BackupManifest,
} from './backupFormat';

// Generous allowances for splitting into parts. They also keep a part under zip's limit of 65,535 entries.
const SAMPLE_RECORD_BYTES = 2_000;
const PHOTO_OVERHEAD_BYTES = 40_000;
const CHECKSUM_LINE_BYTES = 100;

export interface Backup {
  createdAt: string;
  files: ArchiveFile[];
  sampleCount: number;
  photoCount: number;
  sampleIdsWithMissingPhotos: string[];
}

/** The checksums come last, so that each file is read only once. */
function buildBackupEntries({ fileStorage }: ServiceContext, manifest: BackupManifest): ZipEntry[] {
  const checksums: Record<string, string> = {};
  const buildCheckedEntry = (
    name: string,
    maxSizeBytes: number,
    readBytes: ZipEntry['readBytes'],
  ): ZipEntry => ({
    name,
    maxSizeBytes,
    async readBytes() {
      const bytes = await readBytes();
      checksums[name] = computeChecksum(bytes);
      return bytes;
    },
  });

  const manifestBytes = encodeUtf8(JSON.stringify(manifest));
  const entries = [
    buildCheckedEntry(MANIFEST_NAME, manifestBytes.length, async () => manifestBytes),
    ...manifest.photos.map(({ fileUri, sizeBytes }) =>
      buildCheckedEntry(fileUri, sizeBytes, () => fileStorage.readFile(fileUri)),
    ),
  ];
  const readChecksums = async (): Promise<Uint8Array> => encodeUtf8(JSON.stringify(checksums));
  return [
    ...entries,
    { name: CHECKSUMS_NAME, maxSizeBytes: entries.length * CHECKSUM_LINE_BYTES, readBytes: readChecksums },
  ];
}

export async function createBackup(
  context: ServiceContext,
  projectId: string,
  control: JobControl,
  maxPartBytes?: number,
): Promise<Backup> {
  const createdAt = new Date();
  const [{ lastBackupAt, ...project }, samples, storedPhotos, planEntries] = await context.runExclusive(() =>
    Promise.all([
      requireRecord(context, 'projects', projectId),
      context.repository.listSamples(projectId),
      context.repository.listProjectPhotos(projectId),
      context.repository.listPlannedPoints(projectId),
    ]),
  );
  const { intactPhotos, photosWithoutFiles } = await partitionPhotosByFile(
    context,
    storedPhotos,
    control.signal,
  );
  const incompleteSampleUuids = new Set(photosWithoutFiles.map((photo) => photo.sampleId));
  const intactPhotosBySample = groupByKey(intactPhotos, (photo) => photo.sampleId);
  const getPhotos = (sample: Sample): Photo[] => intactPhotosBySample.get(sample.id) ?? [];

  const files = await writeArchiveParts(context, control, {
    fileStem: `${buildProjectFileStem(project.name, createdAt)}_backup`,
    items: samples,
    maxPartBytes,
    getSizeBytes: (sample) =>
      getPhotos(sample).reduce(
        (sum, photo) => sum + photo.sizeBytes + PHOTO_OVERHEAD_BYTES,
        SAMPLE_RECORD_BYTES,
      ),
    buildEntries: (partSamples, partNumber, partCount) =>
      buildBackupEntries(context, {
        format: BACKUP_FORMAT,
        version: BACKUP_VERSION,
        createdAt: createdAt.toISOString(),
        partNumber,
        partCount,
        project,
        samples: partSamples,
        photos: partSamples.flatMap(getPhotos),
        plannedPoints: planEntries.map(({ sampleUuid, ...point }) => point),
      }),
  });

  return {
    createdAt: createdAt.toISOString(),
    files,
    sampleCount: samples.length,
    photoCount: intactPhotos.length,
    sampleIdsWithMissingPhotos: samples
      .filter((sample) => incompleteSampleUuids.has(sample.id))
      .map((sample) => sample.sampleId),
  };
}

/** Call it once every part has left the app; a file that exists only in private storage is no backup. */
export function recordBackup(context: ServiceContext, projectId: string, backup: Backup): Promise<void> {
  return context.runExclusive(async () => {
    const project = await requireRecord(context, 'projects', projectId);
    await context.commitChanges({ save: { projects: [{ ...project, lastBackupAt: backup.createdAt }] } });
  });
}
