import { addProtocol } from 'maplibre-gl';

import type { ReadOnlyDatabase } from '@/types/platform.types';

import type { DatabaseReader } from './readOnlyDatabase';

const TILE_URL_PATTERN = /^mbtiles:\/\/(.+)\?tile=(\d+)\/(\d+)\/(\d+)$/;

/** maplibre-gl has no mbtiles:// source, which MapLibre Native has. */
export function registerMbtilesProtocol(openDatabaseUri: DatabaseReader): void {
  const databasesByUri = new Map<string, Promise<ReadOnlyDatabase>>();

  function getDatabase(uri: string): Promise<ReadOnlyDatabase> {
    const database = databasesByUri.get(uri) ?? openDatabaseUri(uri);
    databasesByUri.set(uri, database);
    return database;
  }

  addProtocol('mbtiles', async ({ url }) => {
    const [, uri, zoom, column, row] = TILE_URL_PATTERN.exec(url) ?? [];
    if (!uri) throw new Error(`url ${url} does not match ${TILE_URL_PATTERN}`);
    // MBTiles counts rows from the south.
    const rowFromSouth = 2 ** Number(zoom) - 1 - Number(row);
    const database = await getDatabase(uri);
    const [tile] = await database.executeQuery<{ bytes: Uint8Array }>(
      'SELECT tile_data AS bytes FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
      [Number(zoom), Number(column), rowFromSouth],
    );
    // maplibre-gl draws an empty buffer as a transparent tile.
    return { data: tile ? tile.bytes.slice().buffer : new ArrayBuffer(0) };
  });
}
