import type { Coordinates } from './geo.types';

export const SAMPLE_TYPES = ['soil', 'rock', 'water', 'sediment', 'other'] as const;
export type SampleType = (typeof SAMPLE_TYPES)[number];

export const POSITION_SOURCES = ['gps', 'manual'] as const;
export type PositionSource = (typeof POSITION_SOURCES)[number];

export const OBSERVATION_FIELDS = ['lithology', 'colour', 'moisture', 'condition'] as const;
export type ObservationField = (typeof OBSERVATION_FIELDS)[number];

export const DEPTH_UNITS = ['m', 'ft'] as const;
export type DepthUnit = (typeof DEPTH_UNITS)[number];

export const QC_ROLES = ['primary', 'duplicate', 'blank', 'standard'] as const;
export type QcRole = (typeof QC_ROLES)[number];

export interface DepthInterval {
  depthFrom: number | null;
  depthTo: number | null;
  /** Null when both depths are. */
  depthUnit: DepthUnit | null;
}

/** The link from a duplicate to its original. It outlives the original, whose ID is still on a bag. */
export interface OriginalLink {
  originalUuid: string | null;
  originalSampleId: string | null;
}

/** The fields that project options add. */
export interface ProgrammeFields extends DepthInterval, OriginalLink {
  collectedBy: string | null;
  /** The borehole or pit. */
  locationId: string | null;
  qcRole: QcRole;
  /** `pointId` of the planned point that the sample was taken for. */
  plannedId: string | null;
}

export interface SamplePosition extends Coordinates {
  /** Metres above mean sea level; null when unknown. */
  altitude: number | null;
  accuracyM: number | null;
  positionSource: PositionSource;
}

/** All timestamps are ISO 8601 in UTC. */
export interface Sample extends SamplePosition, ProgrammeFields {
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
export type SamplePoint = Pick<Sample, 'id' | 'sampleId' | 'type' | 'qcRole' | 'lat' | 'lon'>;

export interface SampleLogEntry extends Sample {
  photoCount: number;
  /** `fileUri` of the sample's first photo. */
  coverFileUri: string | null;
}
