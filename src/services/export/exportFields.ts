import {
  OBSERVATION_LABELS,
  POSITION_SOURCE_LABELS,
  SAMPLE_TYPE_LABELS,
} from '@/services/samples/sampleLabels';
import type { ExportPhoto, ExportSample } from '@/types/export.types';
import type { ExportField, FieldKind, FieldValue, ZonedTime } from '@/types/exportField.types';
import { OBSERVATION_FIELDS } from '@/types/sample.types';
import { formatDecimalDegrees } from '@/utils/coordinateFormat';
import { formatUtcOffset, toWallClockDate } from '@/utils/localTime';

interface PhotoRow {
  sampleId: string;
  photo: ExportPhoto;
}

export function roundDegrees(degrees: number): number {
  return Number(formatDecimalDegrees(degrees));
}

export function roundMetres(metres: number | null): number | null {
  return metres === null ? null : Math.round(metres * 10) / 10;
}

export function defineField<Row>(
  columnName: string,
  label: string,
  kind: FieldKind,
  getValue: (row: Row) => FieldValue,
  getDisplayText?: (row: Row) => string,
): ExportField<Row> {
  return { columnName, label, kind, getValue, getDisplayText };
}

export const SAMPLE_FIELDS: readonly ExportField<ExportSample>[] = [
  defineField('SampleID', 'Sample ID', 'text', (sample) => sample.sampleId),
  defineField(
    'Type',
    'Type',
    'text',
    (sample) => sample.type,
    (sample) => SAMPLE_TYPE_LABELS[sample.type],
  ),
  defineField('Lat', 'Latitude', 'degrees', (sample) => roundDegrees(sample.lat)),
  defineField('Lon', 'Longitude', 'degrees', (sample) => roundDegrees(sample.lon)),
  defineField('Alt', 'Altitude', 'metres', (sample) => roundMetres(sample.altitude)),
  defineField('AccuracyM', 'Accuracy', 'metres', (sample) => roundMetres(sample.accuracyM)),
  defineField(
    'Source',
    'Position source',
    'text',
    (sample) => sample.positionSource,
    (sample) => POSITION_SOURCE_LABELS[sample.positionSource],
  ),
  defineField('CapturedAt', 'Captured', 'time', (sample) => ({
    isoTime: sample.capturedAt,
    offsetMinutes: sample.capturedAtOffsetMinutes,
  })),
  defineField('Description', 'Description', 'text', (sample) => sample.description || null),
  ...OBSERVATION_FIELDS.map((name) =>
    defineField<ExportSample>(
      OBSERVATION_LABELS[name],
      OBSERVATION_LABELS[name],
      'text',
      (sample) => sample[name],
    ),
  ),
  defineField('Notes', 'Notes', 'text', (sample) => sample.notes || null),
  defineField('PlaceName', 'Place name', 'text', (sample) => sample.placeName),
  defineField('PhotoCount', 'Photos', 'count', (sample) => sample.photos.length),
];

export const PHOTO_FIELDS: readonly ExportField<PhotoRow>[] = [
  defineField('SampleID', 'Sample ID', 'text', ({ sampleId }) => sampleId),
  defineField('File', 'File', 'text', ({ photo }) => photo.fileName),
  defineField('Lat', 'Latitude', 'degrees', ({ photo }) => roundDegrees(photo.lat)),
  defineField('Lon', 'Longitude', 'degrees', ({ photo }) => roundDegrees(photo.lon)),
  defineField('TakenAt', 'Taken', 'time', ({ photo }) => ({
    isoTime: photo.takenAt,
    offsetMinutes: photo.takenAtOffsetMinutes,
  })),
];

/** "2026-03-02T08:30:00", the wall clock at the time's own offset. */
export function formatWallClock({ isoTime, offsetMinutes }: ZonedTime): string {
  return toWallClockDate(isoTime, offsetMinutes).toISOString().slice(0, 19);
}

/** A value for software to parse: plain numbers, and ISO 8601 times with their offset. */
export function formatDataValue(value: NonNullable<FieldValue>): string {
  return typeof value === 'object'
    ? formatWallClock(value) + formatUtcOffset(value.offsetMinutes)
    : String(value);
}

/** The value for a typed data format: a number stays a number, and a time becomes ISO 8601 text. */
export function getScalarValue<Row>(field: ExportField<Row>, row: Row): string | number | null {
  const value = field.getValue(row);
  return value === null || typeof value === 'number' ? value : formatDataValue(value);
}

/** A value for people to read, with its unit. Empty when the row has no value. */
export function formatDisplayValue<Row>(field: ExportField<Row>, row: Row): string {
  if (field.getDisplayText) return field.getDisplayText(row);
  const value = field.getValue(row);
  if (value === null) return '';
  if (typeof value === 'string') return value;
  if (typeof value === 'object') {
    return `${formatWallClock(value).slice(0, 16).replace('T', ' ')} ${formatUtcOffset(value.offsetMinutes)}`;
  }
  if (field.kind === 'degrees') return formatDecimalDegrees(value);
  return field.kind === 'metres' ? `${value} m` : String(value);
}
