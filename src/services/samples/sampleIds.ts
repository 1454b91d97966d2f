import type { ServiceContext } from '@/services/serviceContext';
import type { Project } from '@/types/project.types';
import type { SampleIdSuggestion } from '@/types/sampleForm.types';
import { UserFacingError } from '@/utils/errors';

export const DUPLICATE_SAMPLE_ID_MESSAGE = 'ID already used in this project';

export class DuplicateSampleIdError extends UserFacingError {
  constructor() {
    super(DUPLICATE_SAMPLE_ID_MESSAGE);
  }
}

export function formatSampleId(
  { idPrefix, seqDigitCount }: Pick<Project, 'idPrefix' | 'seqDigitCount'>,
  sequenceNumber: number,
): string {
  return idPrefix + String(sequenceNumber).padStart(seqDigitCount, '0');
}

/** The first number from `nextSeq` that no sample uses. */
export async function suggestSampleId(
  { repository }: ServiceContext,
  project: Project,
): Promise<SampleIdSuggestion> {
  for (let sequenceNumber = project.nextSeq; ; sequenceNumber++) {
    const sampleId = formatSampleId(project, sequenceNumber);
    if (!(await repository.findSampleBySampleId(project.id, sampleId))) return { sampleId, sequenceNumber };
  }
}

/** True when a sample other than `sampleUuid` has `sampleId`. */
export async function isSampleIdUsed(
  { repository }: ServiceContext,
  { projectId, sampleUuid, sampleId }: { projectId: string; sampleUuid: string; sampleId: string },
): Promise<boolean> {
  const owner = await repository.findSampleBySampleId(projectId, sampleId);
  return owner !== null && owner.id !== sampleUuid;
}
