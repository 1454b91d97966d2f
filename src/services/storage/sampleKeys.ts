import { OBSERVATION_FIELDS, type Sample } from '@/types/sample.types';
import { normalizeKey } from '@/utils/text';

const SEARCHED_FIELDS = [
  'sampleId',
  'type',
  'description',
  ...OBSERVATION_FIELDS,
  'notes',
  'placeName',
  'collectedBy',
  'locationId',
  'depthFrom',
  'depthTo',
  'originalSampleId',
  'plannedId',
] as const;

/** The key of the planned point that the sample fulfils: the one it was taken for, or else the one with its ID. */
export function buildPlanKey(sample: Sample): string {
  return normalizeKey(sample.plannedId ?? sample.sampleId);
}

/** The text that a search runs against. Fields are on separate lines, so that no match spans two. */
export function buildSearchKey(sample: Sample): string {
  const qcRole = sample.qcRole === 'primary' ? '' : sample.qcRole;
  return normalizeKey([...SEARCHED_FIELDS.map((field) => sample[field] ?? ''), qcRole].join('\n'));
}
