import type { ObservationField, PositionSource, SampleType } from '@/types/sample.types';

export const SAMPLE_TYPE_LABELS: Record<SampleType, string> = {
  soil: 'Soil',
  rock: 'Rock',
  water: 'Water',
  sediment: 'Sediment',
  other: 'Other',
};

export const POSITION_SOURCE_LABELS: Record<PositionSource, string> = { gps: 'GPS', manual: 'Manual' };

export const OBSERVATION_LABELS: Record<ObservationField, string> = {
  lithology: 'Lithology',
  colour: 'Colour',
  moisture: 'Moisture',
  condition: 'Condition',
};
