import { getDraftId } from '@/services/drafts/drafts';
import { deletePhotoFiles } from '@/services/photos/photoFiles';
import type { ServiceContext } from '@/services/serviceContext';
import { requireRecord } from '@/services/storage/requireRecord';
import type { Photo } from '@/types/photo.types';
import type { Project } from '@/types/project.types';
import type { OriginalLink, Sample, SamplePosition } from '@/types/sample.types';
import type { FormPhoto, SampleForm } from '@/types/sampleForm.types';
import { UserFacingError } from '@/utils/errors';
import { areCoordinatesEqual } from '@/utils/geometry';
import { getDeviceOffsetMinutes } from '@/utils/localTime';
import { cleanOptionalText, cleanText } from '@/utils/text';

import { findInvalidField, getFieldError } from './formValidation';
import { getSamplePosition } from './positionEntry';
import { parseProgrammeFields } from './programmeFields';
import { relabelDuplicates, resolveOriginal } from './qcLinks';
import { DuplicateSampleIdError, formatSampleId, isSampleIdUsed } from './sampleIds';

export interface SaveRequest {
  form: SampleForm;
  position: SamplePosition;
  /** Gives `position` to the photos that inherited an earlier one. */
  shouldMovePhotos?: boolean;
}

/** The photos whose inherited position is not `position`. */
export function listDisplacedPhotos(form: SampleForm, position: SamplePosition): FormPhoto[] {
  return form.photos.filter(
    ({ isPositionInherited, coordinates }) =>
      isPositionInherited && coordinates !== null && !areCoordinatesEqual(coordinates, position),
  );
}

/** Later than the last backup and the last edit even after the clock is set back, since both are compared with it. */
function getUpdateTime(project: Project, storedSample: Sample | null): string {
  const earlierTimes = [project.lastBackupAt, storedSample?.updatedAt].flatMap((time) => time ?? []);
  return new Date(Math.max(Date.now(), ...earlierTimes.map((time) => Date.parse(time) + 1))).toISOString();
}

function buildSample(
  { form, position }: SaveRequest,
  storedSample: Sample | null,
  original: OriginalLink,
  updatedAt: string,
): Sample {
  const now = new Date();
  const { texts, firstInput } = form;
  const isMoved = storedSample === null || !areCoordinatesEqual(storedSample, position);
  return {
    id: form.sampleUuid,
    projectId: form.projectId,
    sampleId: cleanText(texts.sampleId),
    type: form.type,
    ...getSamplePosition(position),
    capturedAt: storedSample?.capturedAt ?? firstInput?.time ?? now.toISOString(),
    capturedAtOffsetMinutes:
      storedSample?.capturedAtOffsetMinutes ?? firstInput?.offsetMinutes ?? getDeviceOffsetMinutes(now),
    description: cleanText(texts.description),
    lithology: cleanOptionalText(texts.lithology),
    colour: cleanOptionalText(texts.colour),
    moisture: cleanOptionalText(texts.moisture),
    condition: cleanOptionalText(texts.condition),
    notes: cleanText(texts.notes),
    placeName: isMoved ? null : storedSample.placeName,
    ...parseProgrammeFields(form),
    ...original,
    createdAt: storedSample?.createdAt ?? updatedAt,
    updatedAt,
  };
}

function buildPhotos({ form, position, shouldMovePhotos }: SaveRequest): Photo[] {
  return form.photos.map(({ coordinates, caption, ...fields }, sortIndex) => {
    const isMoved = shouldMovePhotos && fields.isPositionInherited;
    const { lat, lon } = coordinates === null || isMoved ? position : coordinates;
    return { ...fields, sampleId: form.sampleUuid, lat, lon, caption: cleanOptionalText(caption), sortIndex };
  });
}

/** `nextSeq` moves only when the suggested ID is saved unchanged, and still fits the project's numbering. */
function getNextSequenceNumber(project: Project, { suggestion }: SampleForm, sample: Sample): number {
  return suggestion && formatSampleId(project, suggestion.sequenceNumber) === sample.sampleId
    ? Math.max(project.nextSeq, suggestion.sequenceNumber + 1)
    : project.nextSeq;
}

/** Stores the sample, its photos and `nextSeq` and removes its draft, in one transaction. Files are deleted after it. */
export function saveSample(context: ServiceContext, request: SaveRequest): Promise<Sample> {
  const { form } = request;
  return context.runExclusive(async () => {
    const invalidField = findInvalidField(form);
    if (invalidField) throw new UserFacingError(getFieldError(form, invalidField));

    const project = await requireRecord(context, 'projects', form.projectId);
    const storedSample = await context.repository.getRecord('samples', form.sampleUuid);
    const original = await resolveOriginal(context, form);
    if (original.error !== undefined) throw new UserFacingError(original.error);
    const sample = buildSample(request, storedSample, original.value, getUpdateTime(project, storedSample));
    if (await isSampleIdUsed(context, { ...form, sampleId: sample.sampleId }))
      throw new DuplicateSampleIdError();

    const photos = buildPhotos(request);
    const isUnused = (path: string): boolean => photos.every((photo) => photo.fileUri !== path);
    const storedPhotos = await context.repository.listSamplePhotos(sample.id);
    const removedPhotos = storedPhotos.filter((photo) => form.removedPhotoIds.includes(photo.id));
    const nextSeq = getNextSequenceNumber(project, form, sample);

    await context.commitChanges({
      remove: { photos: removedPhotos.map((photo) => photo.id), drafts: [getDraftId(form)] },
      save: {
        projects: [{ ...project, nextSeq, updatedAt: sample.updatedAt }],
        samples: [sample, ...(await relabelDuplicates(context, storedSample, sample))],
        photos,
      },
    });
    await deletePhotoFiles(context, [
      ...removedPhotos.map((photo) => photo.fileUri),
      ...form.importedPhotoPaths.filter(isUnused),
    ]);
    return sample;
  });
}
