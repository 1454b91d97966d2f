import { throwIfCancelled, type JobControl } from '@/services/jobs';
import type { ServiceContext } from '@/services/serviceContext';
import { readFromFile, readPickedDocument } from '@/services/storage/fileInput';
import type { FileReader } from '@/types/fileStorage.types';
import type { PickedDocument } from '@/types/platform.types';
import { UserFacingError } from '@/utils/errors';

import { PlanRefusedError } from './importErrors';
import { checkFileSize } from './importLimits';
import { describeSkippedFeatures } from './importMessages';
import { openPlanArchive } from './planArchive';
import type { PlanContent, PlanFile } from './planImport.types';

const ZIP_SIGNATURE = 'PK\x03\x04';
// Without this, these common mistakes would get the message about UTF-8.
const UNSUPPORTED_NAME_PATTERN = /\.(pdf|jpe?g|png|tiff?|shp|dbf|gpkg|dwg|dxf|gdb|doc|mbtiles|pmtiles)$/i;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new PlanRefusedError('notUtf8', error);
  }
}

async function readTextContent(bytes: Uint8Array, control: JobControl): Promise<PlanContent> {
  const text = decodeUtf8(bytes);
  // UTF-16 without a byte order mark can be valid UTF-8, with NUL after each letter.
  if (text.includes('\0')) throw new PlanRefusedError('notUtf8');
  if (/^\s*<[?!a-z]/i.test(text)) return (await import('./xmlReader')).readXml(text.trim(), control);
  if (/^\s*(\{|\[\s*[[{])/.test(text)) return (await import('./geoJsonReader')).readGeoJson(text, control);
  return (await import('./csvReader')).readCsv(text, control);
}

/** The content decides the format, because a document provider can drop or change the extension. */
async function readContent(reader: FileReader, control: JobControl): Promise<PlanContent> {
  checkFileSize(reader.sizeBytes);
  const bytes = await reader.read(0, reader.sizeBytes);
  const isZip = String.fromCharCode(...bytes.subarray(0, ZIP_SIGNATURE.length)) === ZIP_SIGNATURE;
  if (!isZip) return readTextContent(bytes, control);
  const archive = await openPlanArchive(reader, bytes, control);
  return archive.format === 'kmz'
    ? readTextContent(archive.kmlBytes, control)
    : (await import('./xlsxReader')).readXlsx(bytes, control);
}

/** Stores nothing. Rejects with a UserFacingError that names the cause when the file is refused. */
export async function readPlanFile(
  context: ServiceContext,
  pickedDocument: PickedDocument,
  control: JobControl,
): Promise<PlanFile> {
  if (UNSUPPORTED_NAME_PATTERN.test(pickedDocument.name)) throw new PlanRefusedError('unsupported');
  if (/\.xls$/i.test(pickedDocument.name)) throw new PlanRefusedError('oldWorkbook');
  checkFileSize(pickedDocument.sizeBytes ?? 0);
  const { tables, skippedCounts } = await readPickedDocument(context, pickedDocument, (path) =>
    // No progress: the parsers that take most of the time report none, so a bar would stall.
    readFromFile(context.fileStorage, path, (reader) => readContent(reader, { ...control, onProgress() {} })),
  );
  throwIfCancelled(control.signal);
  const [firstTable, ...otherTables] = tables;
  if (!firstTable)
    throw new UserFacingError(
      ['This file has no points.', ...describeSkippedFeatures(skippedCounts)].join(' '),
    );
  return { name: pickedDocument.name, tables: [firstTable, ...otherTables], skippedCounts };
}
