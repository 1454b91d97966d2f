import type { ServiceContext } from '@/services/serviceContext';
import { requireRecord } from '@/services/storage/requireRecord';
import type { SampleForm } from '@/types/sampleForm.types';

import { getDeepestTo, listPrimariesAtLocation } from './depths';
import { fixPosition } from './positionEntry';
import { createCaptureForm } from './sampleForm';

/** "Add sample here": the source's position, type and location, starting where the location's primary samples end. */
export async function createCopiedForm(context: ServiceContext, sourceUuid: string): Promise<SampleForm> {
  const source = await requireRecord(context, 'samples', sourceUuid);
  const form = fixPosition(await createCaptureForm(context, source.projectId), source);
  const intervals =
    source.locationId === null
      ? [source]
      : await listPrimariesAtLocation(context, source.projectId, source.locationId);
  const depthFrom = String(getDeepestTo(intervals, form.depthUnit) ?? '');
  return {
    ...form,
    type: source.type,
    copiedFromSampleId: source.sampleId,
    sections: { ...form.sections, hasDepth: true },
    texts: { ...form.texts, locationId: source.locationId ?? '', depthFrom },
  };
}

/** "Sample here": the planned point's ID, and nothing of its position. */
export async function createPlannedForm(
  context: ServiceContext,
  projectId: string,
  plannedId: string,
): Promise<SampleForm> {
  const form = await createCaptureForm(context, projectId);
  return { ...form, plannedId, texts: { ...form.texts, sampleId: plannedId } };
}

/** "Save and next": the next ID and the same type. A form with a copied position is followed by another. */
export async function createNextForm(context: ServiceContext, savedForm: SampleForm): Promise<SampleForm> {
  if (savedForm.copiedFromSampleId !== null) return createCopiedForm(context, savedForm.sampleUuid);
  const form = await createCaptureForm(context, savedForm.projectId);
  const { type, isManual, entryFormat, hemisphere } = savedForm;
  return {
    ...form,
    type,
    isManual,
    entryFormat,
    hemisphere,
    texts: { ...form.texts, zone: savedForm.texts.zone },
  };
}
