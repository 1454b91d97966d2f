export type CoordinateFormat = 'dd' | 'dms' | 'utm';
export type PhotoQuality = 'high' | 'compressed';

export interface Settings {
  coordFormat: CoordinateFormat;
  photoQuality: PhotoQuality;
  accuracyWarnM: number;
  placeLookup: boolean;
  /** The site map under the pins; null shows none. */
  siteMapId: string | null;
}

export interface StoredSettings extends Settings {
  /** False in a new database until any photos left by a lost one have been moved to safety. */
  ownsPhotoDirectory: boolean;
}
