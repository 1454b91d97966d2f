import { writeZipArchive, type ZipEntry } from '@/services/archive/zipWriter';
import type { ServiceContext } from '@/services/serviceContext';
import type { ExportTask } from '@/types/export.types';

import { MAX_EXIF_SEGMENT_BYTES, insertExifTags } from './jpegTags';
import { buildKmlDocument, getPhotoEntryName } from './kmlDocument';

export async function writeKmz(context: ServiceContext, task: ExportTask): Promise<void> {
  const kml = await buildKmlDocument(task);
  const kmlEntry: ZipEntry = { name: 'doc.kml', maxSizeBytes: kml.length, readBytes: async () => kml };
  const photoEntries = [...task.embeddedPhotos.values()].flat().map((photo): ZipEntry => ({
    name: getPhotoEntryName(photo),
    maxSizeBytes: photo.sourceSizeBytes + MAX_EXIF_SEGMENT_BYTES,
    readBytes: async () => insertExifTags(await context.fileStorage.readFile(photo.sourcePath), photo),
  }));

  // Google Earth opens the first KML entry. With doc.kml at index 0, an entry's index is also its photo number.
  await writeZipArchive(context, task.outputPath, [kmlEntry, ...photoEntries], (entryIndex) => {
    if (entryIndex === 0) return;
    task.onProgress({ stage: 'photos', completedCount: entryIndex, totalCount: photoEntries.length });
  });
}
