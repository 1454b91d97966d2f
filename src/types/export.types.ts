import type { ExportField } from './exportField.types';
import type { Photo } from './photo.types';
import type { Project } from './project.types';
import type { Sample } from './sample.types';

export const EXPORT_FORMATS = ['kmz', 'pdf', 'xlsx', 'csv', 'geojson'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
type ExportStatus = 'pending' | 'building' | 'done' | 'failed';

/** Inclusive local capture dates as YYYY-MM-DD; null leaves that end open. */
export interface DateRange {
  from: string | null;
  to: string | null;
}

export interface ExportRequest extends DateRange {
  projectId: string;
  format: ExportFormat;
  includePhotos: boolean;
  /** Embeds thumbnails in a KMZ instead of the originals. Defaults to false. */
  hasSmallPhotos?: boolean;
}

interface ExportFileSummary {
  sizeBytes: number;
  sampleCount: number;
  /** `Sample.sampleId` of each sample with a photo that was left out because its file is missing. */
  sampleIdsWithMissingPhotos: string[];
}

export interface ExportJob extends Required<ExportRequest> {
  id: string;
  status: ExportStatus;
  /** Storage path of the finished file. */
  fileUri: string | null;
  /** Null until `status` is "done". */
  fileSummary: ExportFileSummary | null;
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

export interface ExportTotals {
  sampleCount: number;
  photoCount: number;
  /** The size of the original photos. */
  photoBytes: number;
}

export interface CaptureDayTotals extends ExportTotals {
  /** YYYY-MM-DD at the capture offset. */
  capturedOn: string;
}

export type ExportRefusal = 'invalidRange' | 'noSamples' | 'kmzTooLarge' | 'tooManyPdfPhotos';

/** What a request would export, known before any sample or file is read. */
export interface ExportPlan extends ExportTotals {
  estimatedBytes: number;
  /** Null when the request can run. */
  refusal: ExportRefusal | null;
  hasSizeWarning: boolean;
}

export type ExportProgress =
  | { stage: 'preparing' | 'finishing' }
  | { stage: 'samples' | 'photos'; completedCount: number; totalCount: number };

export type ProgressListener = (progress: ExportProgress) => void;

/** The input of a format's writer. */
export interface ExportTask extends ExportData {
  /** The columns of this export. */
  fields: readonly ExportField<ExportSample>[];
  /** The photos to embed, by `Sample.id`. Each one's file exists. */
  embeddedPhotos: Map<string, EmbeddedPhoto[]>;
  outputPath: string;
  onProgress: ProgressListener;
}

export interface ExportFile extends ExportFileSummary {
  format: ExportFormat;
  path: string;
  name: string;
}

export type ExportResult =
  { status: 'done'; jobId: string; file: ExportFile } | { status: 'failed'; jobId: string; error: string };
