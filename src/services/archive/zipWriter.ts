import type JSZip from 'jszip';

import type { ServiceContext } from '@/services/serviceContext';
import { UserFacingError } from '@/utils/errors';

import { createEventLoopYielder, yieldToEventLoop, type EventLoopYielder } from './eventLoop';
import { writeToFile } from './fileOutput';

// jszip writes no ZIP64 records, and produces a corrupt archive past these limits without an error.
const MAX_ENTRY_COUNT = 0xffff;
const MAX_ARCHIVE_BYTES = 0xffff_ffff;
// Covers an entry's local header and central directory record, each of which holds its name.
const ENTRY_OVERHEAD_BYTES = 1_024;
// Far larger than a chunk from jszip: 16 KiB of content, or one header.
const WRITE_BUFFER_BYTES = 1024 * 1024;

export interface ZipEntry {
  name: string;
  /** An upper bound of the length that `readBytes` returns. */
  maxSizeBytes: number;
  /** Called once, after the previous entry has been written. */
  readBytes(): Promise<Uint8Array>;
}

export class ArchiveTooLargeError extends UserFacingError {
  constructor() {
    super('There are too many photos for one file. Leave the photos out or choose fewer dates.');
  }
}

function checkArchiveLimits(entries: readonly ZipEntry[]): void {
  const maxSizeBytes = entries.reduce((sum, entry) => sum + entry.maxSizeBytes + ENTRY_OVERHEAD_BYTES, 0);
  if (entries.length > MAX_ENTRY_COUNT || maxSizeBytes > MAX_ARCHIVE_BYTES) throw new ArchiveTooLargeError();
}

/** Takes the content of the next entry and returns the archive chunks that it completes. */
type EntryEncoder = (content: Uint8Array) => Promise<Uint8Array[]>;

/**
 * jszip needs every entry before it starts, so each is added as a pending promise, which also holds the stream
 * back until the sink is ready. With `streamFiles: false`, jszip emits a whole entry in one synchronous run of
 * "data" events, and the central directory in the same run as the last entry. That order is undocumented; the
 * version is pinned and the tests check it.
 */
async function createEntryEncoder(
  zip: JSZip,
  names: readonly string[],
  yieldIfDue: EventLoopYielder,
): Promise<EntryEncoder> {
  const contentResolvers: ((content: Uint8Array) => void)[] = [];
  for (const name of names) {
    const content = new Promise<Uint8Array>((resolve) => contentResolvers.push(resolve));
    zip.file(name, content, { createFolders: false });
    await yieldIfDue();
  }
  const storedNames = Object.keys(zip.files);
  const misplacedName = names.find((name, index) => name !== storedNames[index]);
  if (misplacedName !== undefined) {
    throw new Error(`Entry name "${misplacedName}" is out of order; names must be unique and not integers`);
  }

  // generateInternalStream builds every entry's pipeline in one call, so it gets a time slice of its own.
  await yieldToEventLoop();
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: false });
  await yieldIfDue();
  // A settled promise retains its content, so neither `zip` nor `contentResolvers` may keep one.
  for (const name of names) zip.remove(name);

  const chunks: Uint8Array[] = [];
  let streamError: Error | undefined;
  stream
    .on('data', (chunk) => chunks.push(chunk))
    .on('error', (error) => {
      streamError = error;
    })
    .resume();

  return async (content) => {
    contentResolvers.shift()?.(content);
    // jszip checksums 16 KiB per setImmediate callback and emits nothing until the entry is complete. Polling
    // on the same queue runs between those callbacks, so a large entry can be paused for the screen to render.
    while (chunks.length === 0) {
      if (streamError) throw streamError;
      await yieldIfDue(stream);
      await new Promise<void>((resolve) => setImmediate(resolve));
    }
    return chunks.splice(0);
  };
}

/** Writes `entries` (at least one) uncompressed and in order, holding one in memory at a time. The caller removes a partial file. */
export async function writeZipArchive(
  context: ServiceContext,
  outputPath: string,
  entries: readonly ZipEntry[],
  onEntryWritten: (entryIndex: number) => void,
): Promise<void> {
  checkArchiveLimits(entries);
  // Evaluating jszip on first use is slow, so it starts a new time slice.
  await yieldToEventLoop();
  const { default: Zip } = await import('jszip');
  const yieldIfDue = createEventLoopYielder();
  const names = entries.map((entry) => entry.name);
  const encodeEntry = await createEntryEncoder(new Zip(), names, yieldIfDue);

  // One buffer serves every write: a copy for each would double the garbage that a photo leaves.
  const buffer = new Uint8Array(WRITE_BUFFER_BYTES);
  let bufferedBytes = 0;

  await writeToFile(context.fileStorage, outputPath, async (writer) => {
    async function flushBuffer(): Promise<void> {
      await writer.write(buffer.subarray(0, bufferedBytes));
      bufferedBytes = 0;
      await yieldIfDue();
    }
    for (const [entryIndex, entry] of entries.entries()) {
      for (const chunk of await encodeEntry(await entry.readBytes())) {
        if (bufferedBytes + chunk.length > buffer.length) await flushBuffer();
        buffer.set(chunk, bufferedBytes);
        bufferedBytes += chunk.length;
      }
      await flushBuffer();
      onEntryWritten(entryIndex);
    }
  });
}
