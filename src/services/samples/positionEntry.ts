import { parseCoordinate } from '@/services/location/coordinateParser';
import { parseEasting, parseNorthing, parseUtmZone } from '@/services/location/utmParser';
import type { Coordinates } from '@/types/geo.types';
import type { SamplePosition } from '@/types/sample.types';
import type { PositionTextField, SampleForm } from '@/types/sampleForm.types';
import type { ParseResult } from '@/types/validation.types';
import { formatDecimalDegrees } from '@/utils/coordinateFormat';
import { convertFromUtm, convertToUtm } from '@/utils/utm';

export const ENTRY_FIELDS: Record<SampleForm['entryFormat'], PositionTextField[]> = {
  degrees: ['lat', 'lon'],
  utm: ['zone', 'easting', 'northing'],
};

export function getSamplePosition({
  lat,
  lon,
  altitude,
  accuracyM,
  positionSource,
}: SamplePosition): SamplePosition {
  return { lat, lon, altitude, accuracyM, positionSource };
}

/** Gives the form a position that is stored as it is, and fills the manual fields with it. Null empties them. */
export function fixPosition(form: SampleForm, position: SamplePosition | null): SampleForm {
  const utm = position && convertToUtm(position);
  return {
    ...form,
    fixedPosition: position && getSamplePosition(position),
    copiedFromSampleId: null,
    hemisphere: utm?.hemisphere ?? null,
    texts: {
      ...form.texts,
      lat: position ? formatDecimalDegrees(position.lat) : '',
      lon: position ? formatDecimalDegrees(position.lon) : '',
      zone: utm?.zone.toString() ?? '',
      easting: utm?.easting.toFixed(0) ?? '',
      northing: utm?.northing.toFixed(0) ?? '',
    },
  };
}

export function parsePositionField(
  { texts, hemisphere }: SampleForm,
  field: PositionTextField,
): ParseResult<number> {
  switch (field) {
    case 'zone':
      return parseUtmZone(texts.zone);
    case 'easting':
      return parseEasting(texts.easting);
    case 'northing':
      return parseNorthing(texts.northing, hemisphere);
    default:
      return parseCoordinate(texts[field], field);
  }
}

function parseTypedCoordinates(form: SampleForm): Coordinates | null {
  const [lat, lon] = ENTRY_FIELDS.degrees.map((field) => parsePositionField(form, field).value);
  if (form.entryFormat === 'degrees') return lat === undefined || lon === undefined ? null : { lat, lon };
  const [zone, easting, northing] = ENTRY_FIELDS.utm.map((field) => parsePositionField(form, field).value);
  if (zone === undefined || easting === undefined || northing === undefined || form.hemisphere === null)
    return null;
  return convertFromUtm({ zone, hemisphere: form.hemisphere, easting, northing });
}

function isEntryUnchanged(form: SampleForm): boolean {
  const filledForm = fixPosition(form, form.fixedPosition);
  const isSameHemisphere = form.entryFormat === 'degrees' || form.hemisphere === filledForm.hemisphere;
  return (
    isSameHemisphere &&
    ENTRY_FIELDS[form.entryFormat].every((field) => form.texts[field] === filledForm.texts[field])
  );
}

/** The typed or fixed position. Null when the form follows the live fix, or the typed text is invalid. */
export function getEnteredPosition(form: SampleForm): SamplePosition | null {
  // Unchanged text keeps the position's full precision, altitude, accuracy and source.
  if (!form.isManual || isEntryUnchanged(form)) return form.fixedPosition;
  const coordinates = parseTypedCoordinates(form);
  return coordinates && { ...coordinates, altitude: null, accuracyM: null, positionSource: 'manual' };
}
