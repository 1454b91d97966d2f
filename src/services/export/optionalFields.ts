import { QC_ROLE_LABELS } from '@/services/samples/sampleLabels';
import type { ExportSample } from '@/types/export.types';
import type { ExportField } from '@/types/exportField.types';
import type { UtmCoordinates } from '@/types/geo.types';
import type { CoordinateFormat } from '@/types/settings.types';
import { convertToUtm } from '@/utils/utm';

import { SAMPLE_FIELDS, defineField, roundMetres } from './exportFields';

type SampleField = ExportField<ExportSample>;

/** The fields that project options add. */
export const PROGRAMME_FIELDS: readonly SampleField[] = [
  defineField('CollectedBy', 'Collected by', 'text', (sample) => sample.collectedBy),
  defineField('LocationID', 'Location ID', 'text', (sample) => sample.locationId),
  defineField('DepthFrom', 'Depth from', 'number', (sample) => sample.depthFrom),
  defineField('DepthTo', 'Depth to', 'number', (sample) => sample.depthTo),
  defineField('DepthUnit', 'Depth unit', 'text', (sample) => sample.depthUnit),
  defineField(
    'QCType',
    'QC type',
    'text',
    (sample) => sample.qcRole,
    (sample) => QC_ROLE_LABELS[sample.qcRole],
  ),
  defineField('DuplicateOf', 'Duplicate of', 'text', (sample) => sample.originalSampleId),
];

/** Converts each sample once, although three columns read the result. */
function createUtmFields(): SampleField[] {
  const utmBySample = new WeakMap<ExportSample, UtmCoordinates | null>();
  function getUtm(sample: ExportSample): UtmCoordinates | null {
    const utm = utmBySample.get(sample) ?? convertToUtm(sample);
    utmBySample.set(sample, utm);
    return utm;
  }
  return [
    defineField('Zone', 'UTM zone', 'text', (sample) => {
      const utm = getUtm(sample);
      return utm && `${utm.zone} ${utm.hemisphere}`;
    }),
    defineField('Easting', 'Easting', 'metres', (sample) => roundMetres(getUtm(sample)?.easting ?? null)),
    defineField('Northing', 'Northing', 'metres', (sample) => roundMetres(getUtm(sample)?.northing ?? null)),
  ];
}

function hasRecordedValue(field: SampleField, sample: ExportSample): boolean {
  return field.columnName === 'QCType' ? sample.qcRole !== 'primary' : field.getValue(sample) !== null;
}

/** The sixteen base fields, then UTM if it is the display format, then each other field that a sample has a value for. */
export function selectSampleFields(samples: ExportSample[], coordFormat: CoordinateFormat): SampleField[] {
  const optionalFields = [...(coordFormat === 'utm' ? createUtmFields() : []), ...PROGRAMME_FIELDS];
  return [
    ...SAMPLE_FIELDS,
    ...optionalFields.filter((field) => samples.some((sample) => hasRecordedValue(field, sample))),
  ];
}
