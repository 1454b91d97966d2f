export type ExportFormat = 'kmz' | 'pdf' | 'xlsx';
export type ExportStatus = 'pending' | 'building' | 'done' | 'failed';

export interface ExportRequest {
  projectId: string;
  format: ExportFormat;
  includePhotos: boolean;
  /** Inclusive local capture dates as YYYY-MM-DD; null leaves that end open. */
  from: string | null;
  to: string | null;
}

export interface ExportJob extends ExportRequest {
  id: string;
  status: ExportStatus;
  /** Storage path of the finished file. */
  fileUri: string | null;
  error: string | null;
  createdAt: string;
}
