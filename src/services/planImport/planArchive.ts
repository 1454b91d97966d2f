import { unzipSync, type UnzipFileInfo } from 'fflate';

import { ZipFormatError, readZipArchive } from '@/services/archive/zipReader';
import type { JobControl } from '@/services/jobs';
import type { FileReader } from '@/types/fileStorage.types';

import { PlanRefusedError } from './importErrors';
import { MAX_FILE_BYTES, checkFileSize } from './importLimits';

type PlanArchive = { format: 'xlsx' } | { format: 'kmz'; kmlBytes: Uint8Array };

/** Reads the central directory and unpacks nothing. */
function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(bytes, {
      filter(entry) {
        entries.push(entry);
        return false;
      },
    });
  } catch (error) {
    throw new PlanRefusedError('damaged', error);
  }
  return entries;
}

/** Returns the entry `entryName`. Measures every entry, because the declared sizes can be false. */
async function unpackEntry(reader: FileReader, entryName: string, control: JobControl): Promise<Uint8Array> {
  let entryBytes: Uint8Array | undefined;
  let unpackedByteCount = 0;
  async function onEntry(name: string, bytes: Uint8Array): Promise<void> {
    unpackedByteCount += bytes.length;
    checkFileSize(unpackedByteCount);
    if (name === entryName) entryBytes = bytes;
  }
  try {
    await readZipArchive(
      reader,
      { resolveName: (name) => name, maxEntryBytes: MAX_FILE_BYTES, onEntry },
      control,
    );
  } catch (error) {
    throw error instanceof ZipFormatError ? new PlanRefusedError('damaged', error) : error;
  }
  if (!entryBytes) throw new PlanRefusedError('damaged');
  return entryBytes;
}

/** Tells a workbook from a KMZ, and checks the unpacked size. `bytes` is the whole content of `reader`. */
export async function openPlanArchive(
  reader: FileReader,
  bytes: Uint8Array,
  control: JobControl,
): Promise<PlanArchive> {
  const entries = listEntries(bytes);
  checkFileSize(entries.reduce((sum, { originalSize }) => sum + originalSize, 0));
  const names = entries.map(({ name }) => name).filter((name) => !name.startsWith('__MACOSX/'));
  const workbookName = names.find((name) => name === 'xl/workbook.xml');
  const mainName =
    workbookName ?? names.find((name) => name === 'doc.kml') ?? names.find((name) => /\.kml$/i.test(name));
  if (!mainName) throw new PlanRefusedError('unsupported');
  const mainBytes = await unpackEntry(reader, mainName, control);
  return workbookName ? { format: 'xlsx' } : { format: 'kmz', kmlBytes: mainBytes };
}
