import type { FileReader } from '@/types/fileStorage.types';
import type { TileFileFormat } from '@/types/siteMap.types';

const SQLITE_MAGIC = 'SQLite format 3\0';
const PMTILES_MAGIC = 'PMTiles\x03';

/** Goes by the file's first bytes, since names and MIME types are unreliable. Null for any other file. */
export async function readTileFileFormat(reader: FileReader): Promise<TileFileFormat | null> {
  const prefix = String.fromCharCode(...(await reader.read(0, SQLITE_MAGIC.length)));
  if (prefix === SQLITE_MAGIC) return 'mbtiles';
  return prefix.startsWith(PMTILES_MAGIC) ? 'pmtiles' : null;
}
