import type { ServiceContext } from '@/services/serviceContext';
import type { OriginalLink, ProgrammeFields } from '@/types/sample.types';
import type { SampleForm } from '@/types/sampleForm.types';
import { cleanOptionalText, formatShortList } from '@/utils/text';

import { doIntervalsOverlap, formatDepthInterval, listPrimariesAtLocation, parseDepth } from './depths';

/** An invalid depth reads as none; `getFieldError` reports it. */
export function parseProgrammeFields({
  texts,
  depthUnit,
  qcRole,
  plannedId,
}: SampleForm): Omit<ProgrammeFields, keyof OriginalLink> {
  const depthFrom = parseDepth(texts.depthFrom, depthUnit).value ?? null;
  const depthTo = parseDepth(texts.depthTo, depthUnit).value ?? null;
  return {
    collectedBy: cleanOptionalText(texts.collectedBy),
    locationId: cleanOptionalText(texts.locationId),
    depthFrom,
    depthTo,
    depthUnit: depthFrom === null && depthTo === null ? null : depthUnit,
    plannedId,
    qcRole,
  };
}

/** QC samples repeat an interval on purpose, so only primary samples are compared. */
export async function findOverlapWarning(
  context: ServiceContext,
  form: SampleForm,
): Promise<string | undefined> {
  const fields = parseProgrammeFields(form);
  if (fields.qcRole !== 'primary' || fields.locationId === null || fields.depthUnit === null)
    return undefined;
  const overlaps = (await listPrimariesAtLocation(context, form.projectId, fields.locationId))
    .filter((sample) => sample.id !== form.sampleUuid && doIntervalsOverlap(sample, fields))
    .map((sample) => `${sample.sampleId} (${formatDepthInterval(sample)})`);
  return overlaps.length > 0 ? `Overlaps ${formatShortList(overlaps)}` : undefined;
}
