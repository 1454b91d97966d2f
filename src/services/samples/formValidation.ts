import { parseCoordinate } from '@/services/location/coordinateParser';
import { TEXT_LIMITS, checkTextLength } from '@/services/textLimits';
import type { SamplePosition } from '@/types/sample.types';
import type { SampleForm, SampleTextField } from '@/types/sampleForm.types';
import { cleanText } from '@/utils/text';

import { getCoordinateTexts } from './sampleForm';
import { OBSERVATION_LABELS } from './sampleLabels';

export const FIELD_LABELS: Record<SampleTextField, string> = {
  lat: 'Latitude',
  lon: 'Longitude',
  sampleId: 'Sample ID',
  description: 'Description',
  ...OBSERVATION_LABELS,
  notes: 'Notes',
};

/** The duplicate rule needs the database and is checked by `isSampleIdUsed`. */
export function getFieldError(form: SampleForm, field: SampleTextField): string | undefined {
  const text = form.texts[field];
  const label = FIELD_LABELS[field];
  switch (field) {
    case 'lat':
    case 'lon':
      return form.isManual ? parseCoordinate(text, field).error : undefined;
    case 'sampleId':
      return cleanText(text) === ''
        ? 'Enter a sample ID'
        : checkTextLength(label, text, TEXT_LIMITS.sampleId);
    case 'description':
    case 'notes':
      return checkTextLength(label, text, TEXT_LIMITS.paragraph);
    default:
      return checkTextLength(label, text, TEXT_LIMITS.singleLine);
  }
}

/** The first field with an error, in screen order. */
export function findInvalidField(form: SampleForm): SampleTextField | undefined {
  return (Object.keys(FIELD_LABELS) as SampleTextField[]).find(
    (field) => getFieldError(form, field) !== undefined,
  );
}

/** The typed or fixed position. Null when the form follows the live fix, or the typed text is invalid. */
export function getEnteredPosition({ isManual, fixedPosition, texts }: SampleForm): SamplePosition | null {
  if (!isManual) return fixedPosition;
  if (fixedPosition) {
    // Unchanged text keeps the position's full precision, altitude, accuracy and source.
    const fixedTexts = getCoordinateTexts(fixedPosition);
    if (fixedTexts.lat === texts.lat && fixedTexts.lon === texts.lon) return fixedPosition;
  }
  const lat = parseCoordinate(texts.lat, 'lat').value;
  const lon = parseCoordinate(texts.lon, 'lon').value;
  if (lat === undefined || lon === undefined) return null;
  return { lat, lon, altitude: null, accuracyM: null, positionSource: 'manual' };
}
