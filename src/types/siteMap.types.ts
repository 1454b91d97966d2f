import type { Bounds } from './map.types';

/** A raster tile file in private storage. */
export interface SiteMap extends Bounds {
  id: string;
  name: string;
  fileUri: string;
  format: 'mbtiles' | 'pmtiles';
  sizeBytes: number;
  /** Plain text. */
  attribution: string | null;
  minZoom: number;
  maxZoom: number;
  createdAt: string;
}
