import type { Header } from 'pmtiles';

import { readTileFileFormat } from '@/services/siteMaps/tileFileFormat';
import { readFromFile } from '@/services/storage/fileInput';
import type { FileStorage } from '@/types/fileStorage.types';

const HEADER_BYTES = 127;

/** Null when the file is not a whole PMTiles version 3 archive. */
export async function readPmtilesHeader(fileStorage: FileStorage, path: string): Promise<Header | null> {
  const { bytesToHeader } = await import('pmtiles');
  return readFromFile(fileStorage, path, async (reader) => {
    const bytes = await reader.read(0, HEADER_BYTES);
    if (bytes.length < HEADER_BYTES || (await readTileFileFormat(reader)) !== 'pmtiles') return null;
    const header = bytesToHeader(bytes.slice().buffer);
    return header.tileDataOffset + (header.tileDataLength ?? 0) <= reader.sizeBytes ? header : null;
  });
}
