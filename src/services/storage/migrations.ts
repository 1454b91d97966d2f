import type { SqlConnection } from '@/types/repository.types';
import { UserFacingError } from '@/utils/errors';

import { runInTransaction } from './transaction';

const SCHEMA_VERSION_1 = `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    site TEXT,
    idPrefix TEXT NOT NULL,
    nextSeq INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    lastBackupAt TEXT,
    seqDigitCount INTEGER NOT NULL,
    collectedBy TEXT,
    isDepthEnabled INTEGER NOT NULL,
    depthUnit TEXT NOT NULL,
    isQcEnabled INTEGER NOT NULL
  );

  CREATE TABLE samples (
    id TEXT PRIMARY KEY NOT NULL,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    sampleId TEXT NOT NULL,
    type TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altitude REAL,
    accuracyM REAL,
    positionSource TEXT NOT NULL,
    capturedAt TEXT NOT NULL,
    capturedAtOffsetMinutes INTEGER NOT NULL,
    description TEXT NOT NULL,
    lithology TEXT,
    colour TEXT,
    moisture TEXT,
    condition TEXT,
    notes TEXT NOT NULL,
    placeName TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    collectedBy TEXT,
    locationId TEXT,
    depthFrom REAL,
    depthTo REAL,
    depthUnit TEXT,
    qcRole TEXT NOT NULL,
    originalUuid TEXT,
    originalSampleId TEXT,
    plannedId TEXT,
    sampleIdKey TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    locationKey TEXT,
    planKey TEXT NOT NULL,
    searchKey TEXT NOT NULL
  );
  CREATE UNIQUE INDEX samplesBySampleId ON samples (projectId, sampleIdKey);
  CREATE INDEX samplesByCaptureTime ON samples (projectId, capturedAt, id, capturedAtOffsetMinutes);
  CREATE INDEX samplesByUpdateTime ON samples (projectId, updatedAt);
  CREATE INDEX samplesByNaturalOrder ON samples (projectId, sortKey, id);
  CREATE INDEX samplesByPlannedPoint ON samples (projectId, planKey, capturedAt, id);
  CREATE INDEX samplesByLocation ON samples (projectId, locationKey, capturedAt, id) WHERE locationKey IS NOT NULL;
  CREATE INDEX samplesByLithology ON samples (projectId, lithology) WHERE lithology IS NOT NULL;
  CREATE INDEX samplesByColour ON samples (projectId, colour) WHERE colour IS NOT NULL;
  CREATE INDEX samplesByMoisture ON samples (projectId, moisture) WHERE moisture IS NOT NULL;
  CREATE INDEX samplesByCondition ON samples (projectId, condition) WHERE condition IS NOT NULL;

  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    sampleId TEXT NOT NULL REFERENCES samples ON DELETE CASCADE,
    fileUri TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    isPositionInherited INTEGER NOT NULL,
    takenAt TEXT NOT NULL,
    takenAtOffsetMinutes INTEGER NOT NULL,
    caption TEXT,
    widthPx INTEGER NOT NULL,
    heightPx INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL
  );
  CREATE INDEX photosBySample ON photos (sampleId, sortIndex);

  CREATE TABLE exportJobs (
    id TEXT PRIMARY KEY NOT NULL,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    format TEXT NOT NULL,
    includePhotos INTEGER NOT NULL,
    hasSmallPhotos INTEGER NOT NULL,
    "from" TEXT,
    "to" TEXT,
    status TEXT NOT NULL,
    fileUri TEXT,
    fileSummary TEXT NOT NULL,
    error TEXT,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY NOT NULL,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    editedSampleUuid TEXT REFERENCES samples ON DELETE CASCADE,
    form TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE plannedPoints (
    id TEXT PRIMARY KEY NOT NULL,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    pointId TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    skipReason TEXT,
    pointIdKey TEXT NOT NULL
  );
  CREATE UNIQUE INDEX plannedPointsByPointId ON plannedPoints (projectId, pointIdKey);

  CREATE TABLE siteMaps (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    fileUri TEXT NOT NULL,
    format TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    attribution TEXT,
    minZoom INTEGER NOT NULL,
    maxZoom INTEGER NOT NULL,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL);
`;

/** The script at index n upgrades `user_version` n to n + 1. A released script is never edited. */
export const MIGRATIONS: readonly string[] = [SCHEMA_VERSION_1];

// The 32 MB cache holds a project of 10,000 samples, which a search reads whole; the default is 2 MB.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -32768;
`;

export class NewerDatabaseError extends UserFacingError {
  constructor() {
    super('Your samples were saved by a newer version of Lithopin. Update the app to open them.');
  }
}

/** Configures the connection and applies the pending `migrations` in one transaction. */
export async function prepareDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [versionRow] = await connection.executeQuery<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = versionRow?.user_version ?? 0;
  if (schemaVersion > migrations.length) throw new NewerDatabaseError();

  await connection.executeScript(CONNECTION_SETTINGS);
  if (schemaVersion === migrations.length) return;

  await runInTransaction(connection, async () => {
    for (const script of migrations.slice(schemaVersion)) await connection.executeScript(script);
    await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
