import type { Coordinates } from './geo.types';

export interface PlannedPoint extends Coordinates {
  id: string;
  projectId: string;
  /** The label from the plan. Unique in the project by `normalizeKey`, and a valid sample ID. */
  pointId: string;
  /** Null unless the point is skipped. */
  skipReason: string | null;
}

export interface PlannedPointEntry extends PlannedPoint {
  /** The first sample taken for this point, or failing that, the one with the same ID. */
  sampleUuid: string | null;
}

export type PlannedPointStatus = 'pending' | 'sampled' | 'skipped';
