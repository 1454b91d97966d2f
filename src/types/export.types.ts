import type { Photo } from './photo.types';
import type { Project } from './project.types';
import type { Sample } from './sample.types';

export const EXPORT_FORMATS = ['kmz', 'pdf', 'xlsx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type ExportStatus = 'pending' | 'building' | 'done' | 'failed';

/** Inclusive local capture dates as YYYY-MM-DD; null leaves that end open. */
export interface DateRange {
  from: string | null;
  to: string | null;
}

export interface ExportRequest extends DateRange {
  projectId: string;
  format: ExportFormat;
  includePhotos: boolean;
}

export interface ExportJob extends ExportRequest {
  id: string;
  status: ExportStatus;
  /** Storage path of the finished file. */
  fileUri: string | null;
  error: string | null;
  createdAt: string;
}

export interface ExportPhoto extends Photo {
  /** ASCII, unique in the project, and the same in every format and date range. */
  fileName: string;
}

/** A photo with the stored file to embed for it, which is its original or its thumbnail. */
export interface EmbeddedPhoto extends ExportPhoto {
  sourcePath: string;
  sourceSizeBytes: number;
}

export interface ExportSample extends Sample {
  /** YYYY-MM-DD at the capture offset. */
  capturedOn: string;
  photos: ExportPhoto[];
}

export interface ExportData {
  project: Project;
  /** Oldest capture first. */
  samples: ExportSample[];
}

/** What a request would export, known before any file is read. */
export interface ExportPlan {
  samples: ExportSample[];
  photoCount: number;
  /** Why the request is refused; null when it can run. */
  refusal: 'invalidRange' | 'noSamples' | null;
  hasSizeWarning: boolean;
}

export type ExportProgress =
  | { stage: 'preparing' | 'finishing' }
  | { stage: 'samples' | 'photos'; completedCount: number; totalCount: number };

export type ProgressListener = (progress: ExportProgress) => void;

/** The input of a format's writer. */
export interface ExportTask extends ExportData {
  /** The photos to embed, by `Sample.id`. Each one's file exists. */
  embeddedPhotos: Map<string, EmbeddedPhoto[]>;
  outputPath: string;
  onProgress: ProgressListener;
}

export interface ExportFile {
  format: ExportFormat;
  path: string;
  name: string;
  sizeBytes: number;
  sampleCount: number;
  /** `Sample.sampleId` of each sample with a photo that was left out because its file is missing. */
  sampleIdsWithMissingPhotos: string[];
}

export type ExportResult = { status: 'done'; file: ExportFile } | { status: 'failed'; error: string };
