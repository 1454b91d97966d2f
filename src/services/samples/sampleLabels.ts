import type { ObservationField, PositionSource, QcRole, SampleType } from '@/types/sample.types';

export const SAMPLE_TYPE_LABELS: Record<SampleType, string> = {
  soil: 'Soil',
  rock: 'Rock',
  water: 'Water',
  sediment: 'Sediment',
  other: 'Other',
};

export const POSITION_SOURCE_LABELS: Record<PositionSource, string> = { gps: 'GPS', manual: 'Manual' };

export const QC_ROLE_LABELS: Record<QcRole, string> = {
  primary: 'Primary',
  duplicate: 'Duplicate',
  blank: 'Blank',
  standard: 'Standard',
};

export const OBSERVATION_LABELS: Record<ObservationField, string> = {
  lithology: 'Lithology',
  colour: 'Colour',
  moisture: 'Moisture',
  condition: 'Condition',
};
