const HEADER_BYTES = 127;
const VECTOR_TILE_TYPE = 1;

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
