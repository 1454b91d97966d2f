import type { ServiceContext } from '@/services/serviceContext';
import type { Project } from '@/types/project.types';
import type { SampleIdSuggestion } from '@/types/sampleForm.types';
import { UserFacingError } from '@/utils/errors';
import { normalizeKey } from '@/utils/text';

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

/** The first number from `nextSeq` that no sample or planned point uses. */
export async function suggestSampleId(
  { repository }: ServiceContext,
  project: Project,
): Promise<SampleIdSuggestion> {
  // The first candidate is nearly always free, but a plan can hold thousands of consecutive numbers.
  for (let firstNumber = project.nextSeq, batchSize = 4; ; firstNumber += batchSize, batchSize *= 2) {
    const candidates = Array.from({ length: batchSize }, (_, index) => firstNumber + index).map(
      (sequenceNumber) => ({
        sequenceNumber,
        sampleId: formatSampleId(project, sequenceNumber),
      }),
    );
    const usedKeys = new Set(
      await repository.listUsedIdKeys(
        project.id,
        candidates.map(({ sampleId }) => sampleId),
      ),
    );
    const suggestion = candidates.find(({ sampleId }) => !usedKeys.has(normalizeKey(sampleId)));
    if (suggestion) return suggestion;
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
