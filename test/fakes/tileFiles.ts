import initSqlJs from 'sql.js';

const HEADER_BYTES = 127;
const VECTOR_TILE_TYPE = 1;
export const PNG_TILE_TYPE = 2;

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** A PMTiles version 3 file with a valid header, the given metadata and 64 bytes of tile data. */
export function buildPmtilesFile({
  tileType = VECTOR_TILE_TYPE,
  minZoom = 0,
  maxZoom = 6,
  bounds = [-180, -85, 180, 85],
  metadata = {},
} = {}) {
  const rootDirectory = Buffer.from([1, 0, 1, 64, 1]);
  const sections = [rootDirectory, Buffer.from(JSON.stringify(metadata)), Buffer.alloc(0), Buffer.alloc(64)];
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let sectionOffset = HEADER_BYTES;
  sections.forEach((section, index) => {
    header.writeBigUInt64LE(BigInt(sectionOffset), 8 + index * 16);
    header.writeBigUInt64LE(BigInt(section.length), 16 + index * 16);
    sectionOffset += section.length;
  });
  // Clustered, with uncompressed directories and tiles.
  header.set([1, 1, 1, tileType, minZoom, maxZoom], 96);
  bounds.forEach((degrees, index) => header.writeInt32LE(Math.round(degrees * 1e7), 102 + index * 4));
  return new Uint8Array(Buffer.concat([header, ...sections]));
}

/** An MBTiles file. Each of `tiles` is [zoom, column, row from the south]. Null `metadata` omits that table. */
export async function buildMbtilesFile({
  tiles = [[0, 0, 0]],
  tileData = PNG_SIGNATURE,
  metadata = {},
  hasTileView = false,
} = {}) {
  const database = new (await initSqlJs()).Database();
  const tileTable = hasTileView ? 'images' : 'tiles';
  database.run(`CREATE TABLE ${tileTable} (zoom_level, tile_column, tile_row, tile_data)`);
  if (hasTileView) database.run('CREATE VIEW tiles AS SELECT * FROM images');
  for (const tile of tiles) database.run(`INSERT INTO ${tileTable} VALUES (?, ?, ?, ?)`, [...tile, tileData]);
  if (metadata) {
    database.run('CREATE TABLE metadata (name, value)');
    for (const row of Object.entries(metadata)) database.run('INSERT INTO metadata VALUES (?, ?)', row);
  }
  const bytes = database.export();
  database.close();
  return bytes;
}

/** What the document picker returns for a file with `bytes`. */
export function buildPickedFile(fileStorage, name, bytes) {
  return { name, sizeBytes: bytes.length, copyTo: jest.fn(async (path) => fileStorage.putFile(path, bytes)) };
}
