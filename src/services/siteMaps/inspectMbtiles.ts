import type { ServiceContext } from '@/services/serviceContext';
import { readFromFile } from '@/services/storage/fileInput';
import type { FileReader } from '@/types/fileStorage.types';
import type { ReadOnlyDatabase } from '@/types/platform.types';
import type { SqlValue } from '@/types/repository.types';
import type { TileSetDetails } from '@/types/siteMap.types';

import { toPlainAttribution } from './attribution';
import { getTileRangeBounds, parseDeclaredBounds, type TileRange } from './mbtilesBounds';
import { TileFileError } from './tileFileErrors';

const SQLITE_HEADER_BYTES = 100;
const PAGE_SIZE_OFFSET = 16;
const PAGE_COUNT_OFFSET = 28;

// Signatures are the first bytes of a tile in hexadecimal: PNG, JPEG or WebP's RIFF container.
const RASTER_SIGNATURE_PATTERN = /^(89504E47|FFD8FF|52494646)/;
// Gzip, or the "layers" field of an uncompressed vector tile.
const VECTOR_SIGNATURE_PATTERN = /^(1F8B|1A)/;

/** Compares the file's size with the one that its SQLite header declares. */
async function isDatabaseTruncated(reader: FileReader): Promise<boolean> {
  if (reader.sizeBytes < SQLITE_HEADER_BYTES) return true;
  const header = new DataView((await reader.read(0, SQLITE_HEADER_BYTES)).slice().buffer);
  const storedPageSize = header.getUint16(PAGE_SIZE_OFFSET);
  const pageSize = storedPageSize === 1 ? 65_536 : storedPageSize;
  return reader.sizeBytes < pageSize * header.getUint32(PAGE_COUNT_OFFSET);
}

/** True for a view too. */
async function hasTable(database: ReadOnlyDatabase, name: string): Promise<boolean> {
  const rows = await database.executeQuery('SELECT 1 FROM sqlite_master WHERE name = ?', [name]);
  return rows.length > 0;
}

async function readMetadata(database: ReadOnlyDatabase): Promise<Map<string, SqlValue>> {
  if (!(await hasTable(database, 'metadata'))) return new Map();
  const rows = await database.executeQuery<{ name: string; value: SqlValue }>(
    "SELECT name, value FROM metadata WHERE name IN ('format', 'bounds', 'attribution')",
    [],
  );
  return new Map(rows.map(({ name, value }) => [name, value]));
}

async function requireRasterTiles(database: ReadOnlyDatabase, declaredFormat?: SqlValue): Promise<void> {
  const [tile] = await database.executeQuery<{ signature: string }>(
    'SELECT hex(substr(tile_data, 1, 4)) AS signature FROM tiles WHERE length(tile_data) > 0 LIMIT 1',
    [],
  );
  if (!tile) throw new TileFileError('empty');
  if (RASTER_SIGNATURE_PATTERN.test(tile.signature)) return;
  const isVector = declaredFormat === 'pbf' || VECTOR_SIGNATURE_PATTERN.test(tile.signature);
  throw new TileFileError(isVector ? 'vector' : 'unsupportedImages');
}

/** The zoom range always comes from the tiles: a declared range beyond them would draw nothing there. */
async function readTileSetDetails(database: ReadOnlyDatabase): Promise<TileSetDetails> {
  const [check] = await database.executeQuery<{ quick_check: string }>('PRAGMA quick_check(1)', []);
  if (check?.quick_check !== 'ok') throw new TileFileError('damaged', { cause: check });
  if (!(await hasTable(database, 'tiles'))) throw new TileFileError('unknownFormat');
  const metadata = await readMetadata(database);
  await requireRasterTiles(database, metadata.get('format'));

  const ranges = await database.executeQuery<TileRange>(
    `SELECT zoom_level AS zoom, min(tile_column) AS minColumn, max(tile_column) AS maxColumn,
       min(tile_row) AS minRow, max(tile_row) AS maxRow
     FROM tiles GROUP BY zoom_level ORDER BY zoom_level`,
    [],
  );
  const [firstRange, lastRange] = [ranges[0], ranges.at(-1)];
  if (!firstRange || !lastRange) throw new TileFileError('empty');
  return {
    ...(parseDeclaredBounds(String(metadata.get('bounds'))) ?? getTileRangeBounds(lastRange)),
    minZoom: firstRange.zoom,
    maxZoom: lastRange.zoom,
    attribution: toPlainAttribution(metadata.get('attribution')),
  };
}

export async function inspectMbtiles(context: ServiceContext, path: string): Promise<TileSetDetails> {
  if (await readFromFile(context.fileStorage, path, isDatabaseTruncated))
    throw new TileFileError('truncated');
  const database = await context.openReadOnlyDatabase(path);
  try {
    return await readTileSetDetails(database);
  } catch (error) {
    throw error instanceof TileFileError ? error : new TileFileError('damaged', { cause: error });
  } finally {
    await database.close();
  }
}
