import { TEXT_LIMITS, checkTextLength } from '@/services/textLimits';
import type { SampleForm, SampleTextField } from '@/types/sampleForm.types';
import { cleanText } from '@/utils/text';

import { parseDepth } from './depths';
import { ENTRY_FIELDS, parsePositionField } from './positionEntry';
import { OBSERVATION_LABELS } from './sampleLabels';

/** In screen order. */
export const FIELD_LABELS: Record<SampleTextField, string> = {
  lat: 'Latitude',
  lon: 'Longitude',
  zone: 'Zone',
  easting: 'Easting',
  northing: 'Northing',
  sampleId: 'Sample ID',
  originalSampleId: 'Duplicate of',
  locationId: 'Location ID',
  depthFrom: 'From',
  depthTo: 'To',
  description: 'Description',
  ...OBSERVATION_LABELS,
  notes: 'Notes',
  collectedBy: 'Collected by',
};

export const SAMPLE_TEXT_FIELDS = Object.keys(FIELD_LABELS) as SampleTextField[];

function getDepthToError({ texts, depthUnit }: SampleForm): string | undefined {
  const from = parseDepth(texts.depthFrom, depthUnit).value ?? 0;
  const { value: to, error } = parseDepth(texts.depthTo, depthUnit);
  return typeof to === 'number' && to < from ? '“To” cannot be less than “From”' : error;
}

/** The rules that need the database are checked by `isSampleIdUsed` and `resolveOriginal`. */
export function getFieldError(form: SampleForm, field: SampleTextField): string | undefined {
  const text = form.texts[field];
  const label = FIELD_LABELS[field];
  switch (field) {
    case 'lat':
    case 'lon':
    case 'zone':
    case 'easting':
    case 'northing':
      return form.isManual && ENTRY_FIELDS[form.entryFormat].includes(field)
        ? parsePositionField(form, field).error
        : undefined;
    case 'sampleId':
      return cleanText(text) === ''
        ? 'Enter a sample ID'
        : checkTextLength(label, text, TEXT_LIMITS.sampleId);
    case 'originalSampleId':
      return form.qcRole === 'duplicate' && cleanText(text) === ''
        ? 'Choose or type the original sample’s ID'
        : undefined;
    case 'depthFrom':
      return parseDepth(text, form.depthUnit).error;
    case 'depthTo':
      return getDepthToError(form);
    case 'description':
    case 'notes':
      return checkTextLength(label, text, TEXT_LIMITS.paragraph);
    default:
      return checkTextLength(label, text, TEXT_LIMITS.singleLine);
  }
}

/** The first field with an error, in screen order. */
export function findInvalidField(form: SampleForm): SampleTextField | undefined {
  return SAMPLE_TEXT_FIELDS.find((field) => getFieldError(form, field) !== undefined);
}
