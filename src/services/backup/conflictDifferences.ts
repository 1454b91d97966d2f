import { SAMPLE_FIELDS, formatDisplayValue } from '@/services/export/exportFields';
import { PROGRAMME_FIELDS } from '@/services/export/optionalFields';
import type { ExportSample } from '@/types/export.types';
import { formatCoordinates } from '@/utils/coordinateFormat';

import type { SampleConflict, SampleVersion } from './restorePlan';

interface FieldDifference {
  label: string;
  stored: string;
  backup: string;
}

function listDisplayValues({ sample, photos }: SampleVersion): [string, string][] {
  const row: ExportSample = { ...sample, capturedOn: '', photos: [] };
  return [
    ...[...SAMPLE_FIELDS, ...PROGRAMME_FIELDS].map((field): [string, string] => [
      field.label,
      formatDisplayValue(field, row),
    ]),
    ...photos.flatMap((photo, index): [string, string][] => [
      [`Photo ${index + 1} caption`, photo.caption ?? ''],
      [`Photo ${index + 1} position`, formatCoordinates(photo, 'dd')],
    ]),
  ];
}

export function listDifferences(conflict: SampleConflict): FieldDifference[] {
  const backupValues = new Map(listDisplayValues(conflict.backup));
  return listDisplayValues(conflict.stored)
    .map(([label, stored]) => ({ label, stored, backup: backupValues.get(label) ?? '' }))
    .filter(({ stored, backup }) => stored !== backup);
}
