import { z } from 'zod';

import { MAX_DIGIT_COUNT } from '@/services/projects/projectOptions';
import { getPhotoPath } from '@/services/storage/storagePaths';
import { DEPTH_UNITS, POSITION_SOURCES, QC_ROLES, SAMPLE_TYPES } from '@/types/sample.types';
import { MAX_OFFSET_MINUTES } from '@/utils/localTime';
import { normalizeKey } from '@/utils/text';

import { BackupRefusedError } from './backupErrors';
import { BACKUP_FORMAT, BACKUP_VERSION, type BackupManifest } from './backupFormat';

const id = z.guid();
// Timestamps are compared as text, so they must all have the same form.
const time = z.iso.datetime({ precision: 3 });
const offsetMinutes = z.number().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES);
const optionalText = z.string().nullable();
const coordinates = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

const manifestSchema: z.ZodType<BackupManifest> = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: time,
  partNumber: z.int().positive(),
  partCount: z.int().positive(),
  project: z.object({
    id,
    name: z.string().min(1),
    site: optionalText,
    idPrefix: z.string(),
    nextSeq: z.int().nonnegative(),
    seqDigitCount: z.int().min(1).max(MAX_DIGIT_COUNT),
    collectedBy: optionalText,
    isDepthEnabled: z.boolean(),
    depthUnit: z.enum(DEPTH_UNITS),
    isQcEnabled: z.boolean(),
    createdAt: time,
    updatedAt: time,
  }),
  samples: z.array(
    z.object({
      id,
      projectId: id,
      sampleId: z.string().min(1),
      type: z.enum(SAMPLE_TYPES),
      ...coordinates,
      altitude: z.number().nullable(),
      accuracyM: z.number().nullable(),
      positionSource: z.enum(POSITION_SOURCES),
      capturedAt: time,
      capturedAtOffsetMinutes: offsetMinutes,
      description: z.string(),
      lithology: optionalText,
      colour: optionalText,
      moisture: optionalText,
      condition: optionalText,
      notes: z.string(),
      placeName: optionalText,
      collectedBy: optionalText,
      locationId: optionalText,
      depthFrom: z.number().nullable(),
      depthTo: z.number().nullable(),
      depthUnit: z.enum(DEPTH_UNITS).nullable(),
      qcRole: z.enum(QC_ROLES),
      originalUuid: id.nullable(),
      originalSampleId: optionalText,
      plannedId: optionalText,
      createdAt: time,
      updatedAt: time,
    }),
  ),
  plannedPoints: z.array(
    z.object({ id, projectId: id, pointId: z.string().min(1), ...coordinates, skipReason: optionalText }),
  ),
  photos: z.array(
    z.object({
      id,
      sampleId: id,
      fileUri: z.string(),
      sizeBytes: z.int().nonnegative(),
      ...coordinates,
      isPositionInherited: z.boolean(),
      takenAt: time,
      takenAtOffsetMinutes: offsetMinutes,
      caption: optionalText,
      widthPx: z.int().positive(),
      heightPx: z.int().positive(),
      sortIndex: z.int(),
    }),
  ),
});

const checksumsSchema = z.record(z.string(), z.string());

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw new BackupRefusedError('damaged', { cause });
  }
}

function checkReferences({ project, samples, photos, plannedPoints }: BackupManifest): void {
  if (photos.some((photo) => photo.fileUri !== getPhotoPath(photo.id)))
    throw new BackupRefusedError('unsafePath');
  const sampleUuids = new Set(samples.map((sample) => sample.id));
  const isConsistent =
    sampleUuids.size === samples.length &&
    new Set(samples.map((sample) => normalizeKey(sample.sampleId))).size === samples.length &&
    new Set(photos.map((photo) => photo.id)).size === photos.length &&
    new Set(plannedPoints.map((point) => normalizeKey(point.pointId))).size === plannedPoints.length &&
    [...samples, ...plannedPoints].every((record) => record.projectId === project.id) &&
    photos.every((photo) => sampleUuids.has(photo.sampleId));
  if (!isConsistent)
    throw new BackupRefusedError('damaged', { detail: 'Its records contradict each other.' });
}

export function parseManifest(bytes: Uint8Array): BackupManifest {
  const json = parseJson(bytes);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupRefusedError('notBackup', { cause: header.error });
  if (header.data.version > BACKUP_VERSION) throw new BackupRefusedError('newerVersion');
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) {
    throw new BackupRefusedError('damaged', {
      detail: 'Its list of samples cannot be read.',
      cause: manifest.error,
    });
  }
  checkReferences(manifest.data);
  return manifest.data;
}

export function parseChecksums(bytes: Uint8Array): Record<string, string> {
  const checksums = checksumsSchema.safeParse(parseJson(bytes));
  if (!checksums.success) throw new BackupRefusedError('damaged', { cause: checksums.error });
  return checksums.data;
}
