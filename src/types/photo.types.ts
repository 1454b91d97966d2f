import type { Coordinates } from './geo.types';

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface Photo extends Coordinates, ImageSize {
  id: string;
  /** `Sample.id` of the owning sample. */
  sampleId: string;
  /** Storage path of an upright JPEG with no EXIF segment. */
  fileUri: string;
  sizeBytes: number;
  /** True when `lat` and `lon` came from the sample rather than from EXIF. */
  isPositionInherited: boolean;
  takenAt: string;
  /** Minutes that local time was ahead of UTC at `takenAt`. */
  takenAtOffsetMinutes: number;
  caption: string | null;
  /** Order among the sample's photos. */
  sortIndex: number;
}

/** The flat EXIF dictionary that the system pickers return. */
export type ExifTags = Record<string, unknown>;

export interface PickedPhoto {
  uri: string;
  exif: ExifTags | null;
}

export type PhotoPickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' } | { status: 'denied' };
