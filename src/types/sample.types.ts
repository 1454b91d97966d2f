import type { Coordinates } from './geo.types';

export const SAMPLE_TYPES = ['soil', 'rock', 'water', 'sediment', 'other'] as const;
export type SampleType = (typeof SAMPLE_TYPES)[number];

export const POSITION_SOURCES = ['gps', 'manual'] as const;
export type PositionSource = (typeof POSITION_SOURCES)[number];

export const OBSERVATION_FIELDS = ['lithology', 'colour', 'moisture', 'condition'] as const;
export type ObservationField = (typeof OBSERVATION_FIELDS)[number];

export interface SamplePosition extends Coordinates {
  /** Metres above mean sea level; null when unknown. */
  altitude: number | null;
  accuracyM: number | null;
  positionSource: PositionSource;
}

/** All timestamps are ISO 8601 in UTC. */
export interface Sample extends SamplePosition {
  id: string;
  projectId: string;
  /** The label on the bag, such as "SS-001". */
  sampleId: string;
  type: SampleType;
  capturedAt: string;
  /** Minutes that local time was ahead of UTC at capture. */
  capturedAtOffsetMinutes: number;
  description: string;
  lithology: string | null;
  colour: string | null;
  moisture: string | null;
  condition: string | null;
  notes: string;
  placeName: string | null;
  createdAt: string;
  updatedAt: string;
}

/** What a map needs of a sample. */
export type SamplePoint = Pick<Sample, 'id' | 'sampleId' | 'type' | 'lat' | 'lon'>;

export interface SampleLogEntry extends Sample {
  photoCount: number;
  /** `fileUri` of the sample's first photo. */
  coverFileUri: string | null;
}
