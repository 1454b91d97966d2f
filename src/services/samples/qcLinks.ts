import type { ServiceContext } from '@/services/serviceContext';
import type { OriginalLink, Sample } from '@/types/sample.types';
import type { SampleForm } from '@/types/sampleForm.types';
import type { ParseResult } from '@/types/validation.types';
import { cleanText } from '@/utils/text';

const RECENT_SAMPLE_COUNT = 8;

export async function resolveOriginal(
  { repository }: ServiceContext,
  form: SampleForm,
): Promise<ParseResult<OriginalLink>> {
  if (form.qcRole !== 'duplicate') return { value: { originalUuid: null, originalSampleId: null } };
  const typedId = cleanText(form.texts.originalSampleId);
  if (typedId === form.storedOriginal?.originalSampleId) {
    // The original may have been renamed or deleted while the form was a draft.
    const { originalUuid } = form.storedOriginal;
    const linkedSample = originalUuid === null ? null : await repository.getRecord('samples', originalUuid);
    return { value: { originalUuid, originalSampleId: linkedSample?.sampleId ?? typedId } };
  }
  const original = await repository.findSampleBySampleId(form.projectId, typedId);
  if (!original) return { error: 'No sample in this project has that ID' };
  if (original.id === form.sampleUuid) return { error: 'A sample cannot be its own duplicate' };
  return { value: { originalUuid: original.id, originalSampleId: original.sampleId } };
}

/** The duplicates of a renamed sample, with its new ID. */
export async function relabelDuplicates(
  { repository }: ServiceContext,
  storedSample: Sample | null,
  sample: Sample,
): Promise<Sample[]> {
  if (!storedSample || storedSample.sampleId === sample.sampleId) return [];
  const entries = await repository.listSampleLog({ projectId: sample.projectId, originalUuid: sample.id });
  return entries.map(({ photoCount, coverFileUri, ...duplicate }) => ({
    ...duplicate,
    originalSampleId: sample.sampleId,
    updatedAt: sample.updatedAt,
  }));
}

/** The IDs of the latest primary samples, which a duplicate most often belongs to. */
export async function listLikelyOriginals(
  { repository }: ServiceContext,
  form: SampleForm,
): Promise<string[]> {
  const entries = await repository.listSampleLog({ projectId: form.projectId, limit: RECENT_SAMPLE_COUNT });
  return entries
    .filter(({ id, qcRole }) => qcRole === 'primary' && id !== form.sampleUuid)
    .map(({ sampleId }) => sampleId);
}
