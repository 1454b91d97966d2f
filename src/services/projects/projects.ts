import { listDrafts } from '@/services/drafts/drafts';
import { deletePhotoFiles } from '@/services/photos/photoFiles';
import type { ServiceContext } from '@/services/serviceContext';
import { RecordNotFoundError, requireRecord } from '@/services/storage/requireRecord';
import { getProjectExportDirectory } from '@/services/storage/storagePaths';
import { TEXT_LIMITS, checkTextLength } from '@/services/textLimits';
import type { Project, ProjectOverview, ProjectSummary } from '@/types/project.types';
import type { FieldErrors } from '@/types/validation.types';
import { UserFacingError, logError } from '@/utils/errors';
import { cleanOptionalText, cleanText, normalizeKey } from '@/utils/text';

import { DEFAULT_PROJECT_OPTIONS } from './projectOptions';

const MAX_PLOT_POINT_COUNT = 120;

/** As typed. */
type ProjectInput = Record<'name' | 'site' | 'idPrefix', string>;

export function validateProjectInput(input: ProjectInput): FieldErrors<keyof ProjectInput> {
  return {
    name:
      cleanText(input.name) === ''
        ? 'Enter a project name'
        : checkTextLength('Project name', input.name, TEXT_LIMITS.projectName),
    site: checkTextLength('Client or site', input.site, TEXT_LIMITS.projectName),
    idPrefix: checkTextLength('The prefix', input.idPrefix, TEXT_LIMITS.idPrefix),
  };
}

function parseProjectInput(input: ProjectInput): Pick<Project, keyof ProjectInput> {
  const errorMessage = Object.values(validateProjectInput(input)).find(Boolean);
  if (errorMessage) throw new UserFacingError(errorMessage);
  return {
    name: cleanText(input.name),
    site: cleanOptionalText(input.site),
    idPrefix: cleanText(input.idPrefix),
  };
}

export async function createProject(context: ServiceContext, input: ProjectInput): Promise<Project> {
  const now = new Date().toISOString();
  const project = {
    id: context.device.generateUuid(),
    ...parseProjectInput(input),
    nextSeq: 1,
    lastBackupAt: null,
    ...DEFAULT_PROJECT_OPTIONS,
    createdAt: now,
    updatedAt: now,
  };
  await context.commitChanges({ save: { projects: [project] } });
  return project;
}

export async function updateProject(
  context: ServiceContext,
  projectId: string,
  input: ProjectInput,
): Promise<Project> {
  return changeProject(context, projectId, parseProjectInput(input));
}

export function changeProject(
  context: ServiceContext,
  projectId: string,
  changes: Partial<Project>,
): Promise<Project> {
  return context.runExclusive(async () => {
    const storedProject = await requireRecord(context, 'projects', projectId);
    const project = { ...storedProject, ...changes, updatedAt: new Date().toISOString() };
    await context.commitChanges({ save: { projects: [project] } });
    return project;
  });
}

export async function loadProjectSummary(
  { repository }: ServiceContext,
  projectId: string,
): Promise<ProjectSummary> {
  const summary = await repository.getProjectSummary(projectId);
  if (!summary) throw new RecordNotFoundError();
  return summary;
}

export async function listProjectOverviews({ repository }: ServiceContext): Promise<ProjectOverview[]> {
  const summaries = await repository.listProjectSummaries();
  return Promise.all(
    summaries.map(async (summary) => ({
      ...summary,
      plotPoints: await repository.listSamplePoints(summary.id, MAX_PLOT_POINT_COUNT),
    })),
  );
}

export function isDeletionConfirmed(project: Project, typedName: string): boolean {
  return normalizeKey(typedName) === normalizeKey(project.name);
}

/** Deletes the rows first, so that no row is ever left pointing at a missing file. */
export function deleteProject(context: ServiceContext, projectId: string): Promise<void> {
  return context.runExclusive(async () => {
    const photos = await context.repository.listProjectPhotos(projectId);
    const drafts = (await listDrafts(context)).filter((draft) => draft.projectId === projectId);
    await context.commitChanges({ remove: { projects: [projectId] } });
    await deletePhotoFiles(context, [
      ...photos.map((photo) => photo.fileUri),
      ...drafts.flatMap((draft) => draft.form.importedPhotoPaths),
    ]);
    await context.fileStorage
      .deleteDirectory(getProjectExportDirectory(projectId))
      .catch((error: unknown) => logError(`Deleting the exports of project ${projectId}`, error));
  });
}
