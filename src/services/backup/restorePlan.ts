import { shallow } from 'zustand/vanilla/shallow';

import { partitionPhotosByFile } from '@/services/photos/photoFiles';
import type { ServiceContext } from '@/services/serviceContext';
import type { Photo } from '@/types/photo.types';
import type { PlannedPoint } from '@/types/plan.types';
import type { Project } from '@/types/project.types';
import type { Sample } from '@/types/sample.types';
import { groupByKey } from '@/utils/arrays';
import { normalizeKey } from '@/utils/text';

import type { BackupManifest } from './backupFormat';

/** A verified backup whose photo files are under `directory`. */
export interface StagedBackup {
  manifest: BackupManifest;
  directory: string;
}

export interface SampleVersion {
  sample: Sample;
  /** Only the photos that both versions have. */
  photos: Photo[];
}

export interface SampleConflict {
  stored: SampleVersion;
  backup: SampleVersion;
}

/** What merging a backup would change. */
export interface RestorePlan {
  storedProject: Project | null;
  storedSamplesByKey: Map<string, Sample>;
  newSamples: Sample[];
  newPhotos: Photo[];
  /** Stored photos whose files are missing and that the backup has. */
  repairedPhotos: Photo[];
  conflicts: SampleConflict[];
  /** Matched by ID rather than UUID, because a plan that is imported again gets new UUIDs. */
  newPlannedPoints: PlannedPoint[];
}

/** `originalSampleId` follows the sample that `originalUuid` names, so it is no edit of the duplicate. */
function getComparedFields({ updatedAt, originalSampleId, ...fields }: Sample): Partial<Sample> {
  return fields;
}

function areVersionsEqual({ stored, backup }: SampleConflict): boolean {
  return (
    shallow(getComparedFields(stored.sample), getComparedFields(backup.sample)) &&
    stored.photos.every((photo, index) =>
      shallow({ ...photo, sortIndex: 0 }, { ...backup.photos[index], sortIndex: 0 }),
    )
  );
}

/** Matches the backup's records with the stored ones by UUID. */
export async function planRestore(context: ServiceContext, { manifest }: StagedBackup): Promise<RestorePlan> {
  const { repository } = context;
  const projectId = manifest.project.id;
  const storedSamples = await repository.listSamples(projectId);
  const storedSamplesById = new Map(storedSamples.map((sample) => [sample.id, sample]));
  const storedPhotosById = new Map(
    (await repository.listProjectPhotos(projectId)).map((photo) => [photo.id, photo]),
  );
  const sharedPhotos = manifest.photos.filter((photo) => storedPhotosById.has(photo.id));
  const sharedPhotosBySample = groupByKey(sharedPhotos, (photo) => photo.sampleId);

  const plannedKeys = new Set(
    (await repository.listPlannedPoints(projectId)).map((point) => normalizeKey(point.pointId)),
  );

  const versionPairs = manifest.samples.flatMap((sample) => {
    const storedSample = storedSamplesById.get(sample.id);
    if (!storedSample) return [];
    const photos = sharedPhotosBySample.get(sample.id) ?? [];
    const storedPhotos = photos.flatMap((photo) => storedPhotosById.get(photo.id) ?? []);
    return [{ stored: { sample: storedSample, photos: storedPhotos }, backup: { sample, photos } }];
  });

  return {
    storedProject: await repository.getRecord('projects', projectId),
    storedSamplesByKey: new Map(storedSamples.map((sample) => [normalizeKey(sample.sampleId), sample])),
    newSamples: manifest.samples.filter((sample) => !storedSamplesById.has(sample.id)),
    newPhotos: manifest.photos.filter((photo) => !storedPhotosById.has(photo.id)),
    repairedPhotos: (await partitionPhotosByFile(context, sharedPhotos)).photosWithoutFiles,
    conflicts: versionPairs.filter((pair) => !areVersionsEqual(pair)),
    newPlannedPoints: manifest.plannedPoints.filter((point) => !plannedKeys.has(normalizeKey(point.pointId))),
  };
}

/** `Sample.id` of each conflict whose later edit is the backup's. */
export function listLaterInBackup({ conflicts }: RestorePlan): string[] {
  return conflicts
    .filter(({ stored, backup }) => backup.sample.updatedAt > stored.sample.updatedAt)
    .map(({ backup }) => backup.sample.id);
}

export function listReplacements({ conflicts }: RestorePlan, backupSampleIds: string[]): SampleConflict[] {
  const chosenIds = new Set(backupSampleIds);
  return conflicts.filter(({ backup }) => chosenIds.has(backup.sample.id));
}

/** The IDs that a merge would give to two different samples. A sample is never renamed to make room. */
export function listClashingIds(plan: RestorePlan, backupSampleIds: string[]): string[] {
  const replacedSamples = listReplacements(plan, backupSampleIds).map(({ backup }) => backup.sample);
  const replacedIds = new Set(replacedSamples.map((sample) => sample.id));
  const getHolderId = (sample: Sample): string =>
    plan.storedSamplesByKey.get(normalizeKey(sample.sampleId))?.id ?? sample.id;
  return [
    ...replacedSamples.filter((sample) => getHolderId(sample) !== sample.id),
    // Replacements are written first, so a new sample may take an ID that one of them gives up.
    ...plan.newSamples.filter(
      (sample) => getHolderId(sample) !== sample.id && !replacedIds.has(getHolderId(sample)),
    ),
  ].map((sample) => sample.sampleId);
}
