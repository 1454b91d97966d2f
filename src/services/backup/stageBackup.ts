import { writeBytes } from '@/services/archive/fileOutput';
import { ZipFormatError, readZipArchive, type ZipVisitor } from '@/services/archive/zipReader';
import type { JobControl } from '@/services/jobs';
import type { ServiceContext } from '@/services/serviceContext';
import { readFromFile } from '@/services/storage/fileInput';
import { detectFullStorage, requireFreeSpace } from '@/services/storage/storageErrors';
import { getTemporaryPath } from '@/services/storage/storagePaths';

import { BackupRefusedError } from './backupErrors';
import { CHECKSUMS_NAME, MANIFEST_NAME, computeChecksum, type BackupManifest } from './backupFormat';
import { parseChecksums, parseManifest } from './manifestParser';
import type { StagedBackup } from './restorePlan';

const MAX_ENTRY_BYTES = 200_000_000;
// A backup that was unzipped and zipped again on a computer gains a top directory and system files.
const BACKUP_ENTRY_PATTERN = /^(?:[^/]+\/)?(project\.json|checksums\.json|photos\/[\da-f-]{36}\.jpg)$/i;
const IGNORED_ENTRY_PATTERN = /\/$|^__MACOSX\/|(^|\/)(\.DS_Store|Thumbs\.db|desktop\.ini)$/;
const UNSAFE_ENTRY_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** The entry's name within the backup; null for one to ignore. */
function resolveEntryName(zipName: string): string | null {
  const name = zipName.replaceAll('\\', '/');
  if (UNSAFE_ENTRY_PATTERN.test(name)) throw new BackupRefusedError('unsafePath');
  if (IGNORED_ENTRY_PATTERN.test(name)) return null;
  const backupName = BACKUP_ENTRY_PATTERN.exec(name)?.[1];
  if (backupName === undefined) throw new BackupRefusedError('notBackup');
  return backupName;
}

interface UnpackedBackup {
  manifest?: BackupManifest;
  expectedChecksums?: Record<string, string>;
  actualChecksums: Map<string, string>;
}

function verifyBackup({ manifest, expectedChecksums, actualChecksums }: UnpackedBackup): BackupManifest {
  if (!manifest) throw new BackupRefusedError('notBackup');
  const isIntact = (name: string): boolean =>
    actualChecksums.has(name) && actualChecksums.get(name) === expectedChecksums?.[name];
  if (!isIntact(MANIFEST_NAME))
    throw new BackupRefusedError('damaged', { detail: 'Its list of samples has been altered.' });
  const damagedPhoto = manifest.photos.find((photo) => !isIntact(photo.fileUri));
  if (damagedPhoto) {
    const sample = manifest.samples.find(({ id }) => id === damagedPhoto.sampleId);
    throw new BackupRefusedError('damaged', {
      detail: `A photo of ${sample?.sampleId} is missing or altered.`,
    });
  }
  return manifest;
}

async function unpackBackup(
  context: ServiceContext,
  archivePath: string,
  directory: string,
  control: JobControl,
): Promise<UnpackedBackup> {
  const { fileStorage } = context;
  const unpacked: UnpackedBackup = { actualChecksums: new Map() };
  const visitor: ZipVisitor = {
    resolveName: resolveEntryName,
    maxEntryBytes: MAX_ENTRY_BYTES,
    async onEntry(name, bytes) {
      unpacked.actualChecksums.set(name, computeChecksum(bytes));
      if (name === CHECKSUMS_NAME) {
        unpacked.expectedChecksums = parseChecksums(bytes);
      } else if (name === MANIFEST_NAME) {
        unpacked.manifest = parseManifest(bytes);
        await requireFreeSpace(
          fileStorage,
          unpacked.manifest.photos.reduce((sum, photo) => sum + photo.sizeBytes, 0),
        );
      } else {
        await detectFullStorage(fileStorage, () => writeBytes(fileStorage, `${directory}/${name}`, bytes));
      }
    },
  };
  await readFromFile(fileStorage, archivePath, (reader) => readZipArchive(reader, visitor, control));
  return unpacked;
}

/** Unpacks and verifies a backup in a temporary directory, changing nothing else. The caller deletes `directory`. */
export async function stageBackup(
  context: ServiceContext,
  archivePath: string,
  control: JobControl,
): Promise<StagedBackup> {
  const directory = getTemporaryPath(context.device.generateUuid());
  try {
    return {
      directory,
      manifest: verifyBackup(await unpackBackup(context, archivePath, directory, control)),
    };
  } catch (error) {
    await context.fileStorage.deleteDirectory(directory);
    if (!(error instanceof ZipFormatError)) throw error;
    throw new BackupRefusedError(error.reason === 'notZip' ? 'notBackup' : error.reason, { cause: error });
  }
}
