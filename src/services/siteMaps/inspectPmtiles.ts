import { readPmtilesHeader } from '@/services/map/pmtilesFile';
import type { ServiceContext } from '@/services/serviceContext';
import { readFromFile } from '@/services/storage/fileInput';
import type { FileReader } from '@/types/fileStorage.types';
import type { TileSetDetails } from '@/types/siteMap.types';

import { toPlainAttribution } from './attribution';
import { TileFileError } from './tileFileErrors';

/** Also decodes the root directory, so it rejects when that is damaged. */
async function readAttribution(reader: FileReader, path: string): Promise<string | null> {
  const { PMTiles } = await import('pmtiles');
  const archive = new PMTiles({
    getKey: () => path,
    getBytes: async (offset, length) => ({ data: (await reader.read(offset, length)).slice().buffer }),
  });
  const metadata = (await archive.getMetadata()) as { attribution?: unknown };
  return toPlainAttribution(metadata.attribution);
}

export async function inspectPmtiles({ fileStorage }: ServiceContext, path: string): Promise<TileSetDetails> {
  const { TileType } = await import('pmtiles');
  const header = await readPmtilesHeader(fileStorage, path);
  if (!header) throw new TileFileError('truncated');
  if ([TileType.Mvt, TileType.Mlt].includes(header.tileType)) throw new TileFileError('vector');
  if (![TileType.Png, TileType.Jpeg, TileType.Webp].includes(header.tileType))
    throw new TileFileError('unsupportedImages');
  if (header.tileDataLength === 0) throw new TileFileError('empty');

  const { minZoom, maxZoom, minLon: west, minLat: south, maxLon: east, maxLat: north } = header;
  if (minZoom > maxZoom || west >= east || south >= north) throw new TileFileError('damaged');
  try {
    const attribution = await readFromFile(fileStorage, path, (reader) => readAttribution(reader, path));
    return { attribution, minZoom, maxZoom, west, south, east, north };
  } catch (error) {
    throw new TileFileError('damaged', { cause: error });
  }
}
