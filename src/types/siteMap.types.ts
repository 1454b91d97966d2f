import type { Bounds } from './map.types';

export type TileFileFormat = 'mbtiles' | 'pmtiles';

/** What a raster tile file says about its tiles. Zooms are those of the tiles, not of the camera. */
export interface TileSetDetails extends Bounds {
  /** Plain text. */
  attribution: string | null;
  minZoom: number;
  maxZoom: number;
}

/** A raster tile file in private storage. */
export interface SiteMap extends TileSetDetails {
  id: string;
  name: string;
  fileUri: string;
  format: TileFileFormat;
  sizeBytes: number;
  createdAt: string;
}

/** A site map whose file has been checked, with its MapLibre source URL for this launch. */
export interface SiteMapSource extends SiteMap {
  url: string;
}
