import type { Coordinates } from './geo.types';
import type { DepthUnit } from './sample.types';

export interface ProjectOptions {
  /** The suggested number is padded to this many digits. */
  seqDigitCount: number;
  collectedBy: string | null;
  isDepthEnabled: boolean;
  /** For new samples; each sample keeps the unit that it was recorded in. */
  depthUnit: DepthUnit;
  isQcEnabled: boolean;
}

export interface Project extends ProjectOptions {
  id: string;
  name: string;
  site: string | null;
  idPrefix: string;
  /** The first number that the sample ID suggestion tries. */
  nextSeq: number;
  createdAt: string;
  /** The last change to the project or to any of its samples. */
  updatedAt: string;
  /** When the last backup that left the app was made. */
  lastBackupAt: string | null;
}

export interface ProjectSummary extends Project {
  sampleCount: number;
  photoCount: number;
  /** Samples added or edited since `lastBackupAt`. */
  changedSampleCount: number;
  plannedCount: number;
  /** Planned points that have a sample. */
  sampledPlannedCount: number;
}

export interface ProjectOverview extends ProjectSummary {
  /** An even spread of the project's samples, for the plot on its card. */
  plotPoints: Coordinates[];
}
