import type { ServiceContext } from '@/services/serviceContext';
import { readFromFile, readPickedDocument } from '@/services/storage/fileInput';
import { SITE_MAP_DIRECTORY } from '@/services/storage/storagePaths';
import { deleteUnusedFile } from '@/services/storage/unusedFile';
import type { PickedDocument } from '@/types/platform.types';
import type { SiteMap } from '@/types/siteMap.types';
import { cleanText } from '@/utils/text';

import { inspectMbtiles } from './inspectMbtiles';
import { inspectPmtiles } from './inspectPmtiles';
import { TileFileError } from './tileFileErrors';
import { readTileFileFormat } from './tileFileFormat';

const UNNAMED_MAP = 'Site map';

/** Rejects with a UserFacingError that names the cause when the file is refused. No file is left after a failure. */
export function importSiteMap(context: ServiceContext, pickedDocument: PickedDocument): Promise<SiteMap> {
  const { fileStorage, device } = context;
  return readPickedDocument(context, pickedDocument, async (copyPath) => {
    const { format, sizeBytes } = await readFromFile(fileStorage, copyPath, async (reader) => ({
      format: await readTileFileFormat(reader),
      sizeBytes: reader.sizeBytes,
    }));
    if (format === null) throw new TileFileError('unknownFormat');

    const inspectTiles = format === 'mbtiles' ? inspectMbtiles : inspectPmtiles;
    const id = device.generateUuid();
    const siteMap: SiteMap = {
      ...(await inspectTiles(context, copyPath)),
      id,
      name: cleanText(pickedDocument.name.replace(/\.(mb|pm)tiles$/i, '')) || UNNAMED_MAP,
      fileUri: `${SITE_MAP_DIRECTORY}/${id}.${format}`,
      format,
      sizeBytes,
      createdAt: new Date().toISOString(),
    };
    // A moved file can keep its original's modification time, so the clean-up must not see it before its row.
    await context.runExclusive(async () => {
      try {
        await fileStorage.moveFile(copyPath, siteMap.fileUri);
        await context.commitChanges({ save: { siteMaps: [siteMap] } });
      } catch (error) {
        await deleteUnusedFile(fileStorage, siteMap.fileUri);
        throw error;
      }
    });
    return siteMap;
  });
}
