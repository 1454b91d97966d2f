import { createEventLoopYielder } from '@/services/archive/eventLoop';
import { writeBytes } from '@/services/archive/fileOutput';
import type { JobControl } from '@/services/jobs';
import { deletePhotoFiles, writeThumbnail } from '@/services/photos/photoFiles';
import type { ServiceContext } from '@/services/serviceContext';
import { detectFullStorage } from '@/services/storage/storageErrors';
import { getPhotoPath, getThumbnailPath } from '@/services/storage/storagePaths';
import { TEXT_LIMITS } from '@/services/textLimits';
import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import type { SurveyChanges } from '@/types/repository.types';
import type { Sample } from '@/types/sample.types';
import { UserFacingError, logError } from '@/utils/errors';

import type { BackupManifest } from './backupFormat';
import { rebaseEditDrafts } from './rebaseDrafts';
import {
  listClashingIds,
  listReplacements,
  planRestore,
  type RestorePlan,
  type StagedBackup,
} from './restorePlan';

const SEPARATE_NAME_SUFFIX = ' (restored)';

/** `backupSampleIds` holds `Sample.id` of each conflict for which the backup's version is kept. */
export type RestoreChoice = { mode: 'merge'; backupSampleIds: string[] } | { mode: 'separate' };

interface FileMove {
  /** The photo's name in the backup. */
  entryName: string;
  photoPath: string;
}

interface RestoreSteps {
  project: Project;
  records: NonNullable<SurveyChanges['save']>;
  newFiles: FileMove[];
  repairedFiles: FileMove[];
}

function keepFileName({ fileUri }: Photo): FileMove {
  return { entryName: fileUri, photoPath: fileUri };
}

/** `restoredSamples`, then the stored duplicates that need a write, all with their originals' merged IDs. */
function relabelMergedSamples(plan: RestorePlan, restoredSamples: Sample[]): Sample[] {
  const restoredIds = new Set(restoredSamples.map((sample) => sample.id));
  const keptSamples = [...plan.storedSamplesByKey.values()].filter((sample) => !restoredIds.has(sample.id));
  const labelsByUuid = new Map<string | null, string>(
    [...keptSamples, ...restoredSamples].map((sample) => [sample.id, sample.sampleId]),
  );
  const getOriginalLabel = (sample: Sample): string | null =>
    labelsByUuid.get(sample.originalUuid) ?? sample.originalSampleId;
  const outdatedSamples = keptSamples.filter(
    (sample) => getOriginalLabel(sample) !== sample.originalSampleId,
  );
  return [...restoredSamples, ...outdatedSamples].map((sample) => ({
    ...sample,
    originalSampleId: getOriginalLabel(sample),
  }));
}

async function buildMergeSteps(
  context: ServiceContext,
  staged: StagedBackup,
  backupSampleIds: string[],
): Promise<RestoreSteps> {
  const { manifest } = staged;
  const plan = await planRestore(context, staged);
  const clashingIds = listClashingIds(plan, backupSampleIds);
  if (clashingIds.length > 0)
    throw new UserFacingError(`Different samples share the ID ${clashingIds.join(', ')}.`);
  const replacements = listReplacements(plan, backupSampleIds);
  const baseProject = plan.storedProject ?? { ...manifest.project, lastBackupAt: manifest.createdAt };
  return {
    project: {
      ...baseProject,
      nextSeq: Math.max(baseProject.nextSeq, manifest.project.nextSeq),
      updatedAt:
        baseProject.updatedAt > manifest.project.updatedAt
          ? baseProject.updatedAt
          : manifest.project.updatedAt,
    },
    records: {
      samples: relabelMergedSamples(plan, [
        ...replacements.map(({ backup }) => backup.sample),
        ...plan.newSamples,
      ]),
      photos: [...replacements.flatMap(({ backup }) => backup.photos), ...plan.newPhotos],
      plannedPoints: plan.newPlannedPoints,
      drafts: await rebaseEditDrafts(context, replacements),
    },
    newFiles: plan.newPhotos.map(keepFileName),
    repairedFiles: plan.repairedPhotos.map(keepFileName),
  };
}

/** Every record gets a new UUID, so that the copy shares nothing with the original. */
function buildSeparateSteps({ device }: ServiceContext, manifest: BackupManifest): RestoreSteps {
  const newIds = new Map<string, string>();
  function getNewId(oldId: string): string {
    const newId = newIds.get(oldId) ?? device.generateUuid();
    newIds.set(oldId, newId);
    return newId;
  }
  const projectId = getNewId(manifest.project.id);
  const suffixedName = manifest.project.name + SEPARATE_NAME_SUFFIX;
  const name = suffixedName.length <= TEXT_LIMITS.projectName ? suffixedName : manifest.project.name;
  return {
    project: { ...manifest.project, id: projectId, name, lastBackupAt: null },
    records: {
      samples: manifest.samples.map((sample) => ({
        ...sample,
        id: getNewId(sample.id),
        projectId,
        originalUuid: sample.originalUuid && getNewId(sample.originalUuid),
      })),
      plannedPoints: manifest.plannedPoints.map((point) => ({ ...point, id: getNewId(point.id), projectId })),
      photos: manifest.photos.map((photo) => {
        const id = getNewId(photo.id);
        return { ...photo, id, sampleId: getNewId(photo.sampleId), fileUri: getPhotoPath(id) };
      }),
    },
    newFiles: manifest.photos.map((photo) => ({
      entryName: photo.fileUri,
      photoPath: getPhotoPath(getNewId(photo.id)),
    })),
    repairedFiles: [],
  };
}

/** A photo that cannot be decoded must not block the restore, so its own bytes become its thumbnail. */
async function restoreThumbnail(context: ServiceContext, photoPath: string): Promise<void> {
  const { fileStorage } = context;
  try {
    await writeThumbnail(context, photoPath);
  } catch (error) {
    logError(`writeThumbnail(${photoPath})`, error);
    await writeBytes(fileStorage, getThumbnailPath(photoPath), await fileStorage.readFile(photoPath));
  }
}

async function moveStagedFiles(
  context: ServiceContext,
  directory: string,
  moves: FileMove[],
  onProgress?: JobControl['onProgress'],
): Promise<void> {
  const yieldIfDue = createEventLoopYielder();
  for (const [index, { entryName, photoPath }] of moves.entries()) {
    await context.fileStorage.moveFile(`${directory}/${entryName}`, photoPath);
    await restoreThumbnail(context, photoPath);
    onProgress?.((index + 1) / moves.length);
    await yieldIfDue();
  }
}

/** Moves the photo files into place, then writes every row in one transaction. A failure removes the new files. */
export function applyRestore(
  context: ServiceContext,
  staged: StagedBackup,
  choice: RestoreChoice,
  onProgress?: JobControl['onProgress'],
): Promise<Project> {
  return context.runExclusive(async () => {
    const { project, records, newFiles, repairedFiles } =
      choice.mode === 'merge'
        ? await buildMergeSteps(context, staged, choice.backupSampleIds)
        : buildSeparateSteps(context, staged.manifest);
    try {
      await detectFullStorage(context.fileStorage, () =>
        moveStagedFiles(context, staged.directory, [...newFiles, ...repairedFiles], onProgress),
      );
      await context.commitChanges({ save: { ...records, projects: [project] } });
    } catch (error) {
      await deletePhotoFiles(
        context,
        newFiles.map(({ photoPath }) => photoPath),
      );
      throw error;
    }
    return project;
  });
}
