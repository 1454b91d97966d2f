export type CoordinateFormat = 'dd' | 'dms';
export type PhotoQuality = 'high' | 'compressed';

export interface Settings {
  coordFormat: CoordinateFormat;
  photoQuality: PhotoQuality;
  accuracyWarnM: number;
  placeLookup: boolean;
}
