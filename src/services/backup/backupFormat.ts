import { buf as computeCrc32 } from 'crc-32';

import type { Photo } from '@/types/photo.types';
import type { PlannedPoint } from '@/types/plan.types';
import type { Project } from '@/types/project.types';
import type { Sample } from '@/types/sample.types';

// docs/backup-format.md describes the archive.
export const BACKUP_FORMAT = 'lithopin-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_NAME = 'project.json';
export const CHECKSUMS_NAME = 'checksums.json';

export interface BackupManifest {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  createdAt: string;
  partNumber: number;
  partCount: number;
  project: Omit<Project, 'lastBackupAt'>;
  samples: Sample[];
  /** Each `fileUri` is also the photo's entry name. */
  photos: Photo[];
  /** The whole plan, in every part. */
  plannedPoints: PlannedPoint[];
}

/** CRC-32 as eight hexadecimal digits. */
export function computeChecksum(bytes: Uint8Array): string {
  return (computeCrc32(bytes) >>> 0).toString(16).padStart(8, '0');
}
