import { UserFacingError } from '@/utils/errors';

const REFUSAL_MESSAGES = {
  unknownFormat: 'This is not an MBTiles or PMTiles file. Choose a file that ends in .mbtiles or .pmtiles.',
  vector:
    'This file holds vector tiles. Lithopin shows raster tiles: export the map again as PNG or JPEG tiles.',
  unsupportedImages: 'The tiles in this file are not PNG, JPEG or WebP images. Export the map again as PNG.',
  truncated: 'This file is cut short. Copy it to the phone again, and wait until the copy has finished.',
  damaged: 'This file is damaged. Export the map again, then copy it to the phone.',
  empty: 'This file holds no tiles. Check the extent and zoom levels, and export the map again.',
};

export class TileFileError extends UserFacingError {
  constructor(reason: keyof typeof REFUSAL_MESSAGES, options?: ErrorOptions) {
    super(REFUSAL_MESSAGES[reason], options);
  }
}
