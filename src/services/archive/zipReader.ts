import { Unzip, UnzipInflate } from 'fflate';

import { throwIfCancelled, type JobControl } from '@/services/jobs';
import type { FileReader } from '@/types/fileStorage.types';
import { UserFacingError } from '@/utils/errors';

import { concatBytes } from './bytes';
import { createEventLoopYielder } from './eventLoop';

const CHUNK_BYTES = 256 * 1024;
const LOCAL_HEADER_SIGNATURE = 'PK\x03\x04';
const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_BYTES = 22;
// Room for an archive comment after the end record.
const END_SEARCH_BYTES = 1024;

export class ZipFormatError extends Error {
  constructor(
    readonly reason: 'notZip' | 'truncated' | 'damaged',
    options?: ErrorOptions,
  ) {
    super(`The zip archive cannot be read; reason: ${reason}`, options);
  }
}

export interface ZipVisitor {
  /** The name to pass to `onEntry`, or null to skip the entry. Throws a UserFacingError to refuse the archive. */
  resolveName(zipName: string): string | null;
  /** An entry that unpacks to more counts as damage. */
  maxEntryBytes: number;
  onEntry(name: string, bytes: Uint8Array): Promise<void>;
}

/** Reads both ends of the file, so that one cut short is refused before any of it is unpacked. */
async function checkArchiveEnds(reader: FileReader): Promise<void> {
  const readText = async (offset: number, length: number): Promise<string> =>
    String.fromCharCode(...(await reader.read(offset, length)));
  if ((await readText(0, LOCAL_HEADER_SIGNATURE.length)) !== LOCAL_HEADER_SIGNATURE)
    throw new ZipFormatError('notZip');
  const tail = await readText(Math.max(0, reader.sizeBytes - END_SEARCH_BYTES), END_SEARCH_BYTES);
  const endRecordIndex = tail.lastIndexOf(END_RECORD_SIGNATURE);
  if (endRecordIndex < 0 || tail.length - endRecordIndex < END_RECORD_BYTES)
    throw new ZipFormatError('truncated');
}

/** Streams the archive through `visitor`, holding one chunk and the entries that end in it. fflate checks no CRC. */
export async function readZipArchive(
  reader: FileReader,
  visitor: ZipVisitor,
  control: JobControl,
): Promise<void> {
  await checkArchiveEnds(reader);

  const finishedEntries: { name: string; chunks: Uint8Array[] }[] = [];

  const unzip = new Unzip((file) => {
    const name = visitor.resolveName(file.name);
    const chunks: Uint8Array[] = [];
    let sizeBytes = 0;
    // fflate buffers an entry that is never started, so a skipped one is started and dropped.
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw new ZipFormatError('damaged', { cause: error });
      if (name === null) return;
      sizeBytes += chunk.length;
      if (sizeBytes > visitor.maxEntryBytes) throw new ZipFormatError('damaged');
      chunks.push(chunk);
      if (isFinal) finishedEntries.push({ name, chunks });
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  const yieldIfDue = createEventLoopYielder();
  for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_BYTES) {
    throwIfCancelled(control.signal);
    const chunk = await reader.read(offset, CHUNK_BYTES);
    try {
      unzip.push(chunk, offset + CHUNK_BYTES >= reader.sizeBytes);
    } catch (error) {
      const isFromVisitor = error instanceof UserFacingError || error instanceof ZipFormatError;
      throw isFromVisitor ? error : new ZipFormatError('damaged', { cause: error });
    }
    for (const { name, chunks } of finishedEntries.splice(0))
      await visitor.onEntry(name, concatBytes(chunks));
    control.onProgress(offset / reader.sizeBytes);
    await yieldIfDue();
  }
}
