import { randomUUID } from 'node:crypto';

import { DEFAULT_PROJECT_OPTIONS } from '@/services/projects/projectOptions';
import { getPhotoPath } from '@/services/storage/storagePaths';

const DEFAULT_TIME = '2026-03-01T02:00:00.000Z';

export function buildProject(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'North Ridge',
    site: null,
    idPrefix: 'SS-',
    nextSeq: 1,
    lastBackupAt: null,
    ...DEFAULT_PROJECT_OPTIONS,
    createdAt: DEFAULT_TIME,
    updatedAt: DEFAULT_TIME,
    ...overrides,
  };
}

export function buildSample(projectId, overrides = {}) {
  return {
    id: randomUUID(),
    projectId,
    sampleId: 'SS-001',
    type: 'soil',
    lat: -33.5,
    lon: 151.2,
    altitude: 120,
    accuracyM: 4,
    positionSource: 'gps',
    capturedAt: DEFAULT_TIME,
    capturedAtOffsetMinutes: 600,
    description: '',
    lithology: null,
    colour: null,
    moisture: null,
    condition: null,
    notes: '',
    placeName: null,
    collectedBy: null,
    locationId: null,
    depthFrom: null,
    depthTo: null,
    depthUnit: null,
    qcRole: 'primary',
    plannedId: null,
    originalUuid: null,
    originalSampleId: null,
    createdAt: DEFAULT_TIME,
    updatedAt: DEFAULT_TIME,
    ...overrides,
  };
}

export function buildPhoto(sample, overrides = {}) {
  const id = randomUUID();
  return {
    id,
    sampleId: sample.id,
    fileUri: getPhotoPath(id),
    sizeBytes: 700_000,
    lat: sample.lat,
    lon: sample.lon,
    isPositionInherited: true,
    takenAt: sample.capturedAt,
    takenAtOffsetMinutes: sample.capturedAtOffsetMinutes,
    caption: null,
    widthPx: 1920,
    heightPx: 1440,
    sortIndex: 0,
    ...overrides,
  };
}

export function buildPlannedPoint(projectId, overrides = {}) {
  return {
    id: randomUUID(),
    projectId,
    pointId: 'P-1',
    lat: -33.5,
    lon: 151.2,
    skipReason: null,
    ...overrides,
  };
}
