import { buildPlanKey, buildSearchKey } from '@/services/storage/sampleKeys';
import { TABLE_NAMES } from '@/services/storage/tables';
import type { SurveyRepository } from '@/types/repository.types';
import { groupByKey } from '@/utils/arrays';
import { getLocalDate } from '@/utils/localTime';
import { buildNaturalSortKey, normalizeKey } from '@/utils/text';

const FOREIGN_KEYS = [
  { table: 'samples', column: 'projectId', parentTable: 'projects' },
  { table: 'photos', column: 'sampleId', parentTable: 'samples' },
  { table: 'exportJobs', column: 'projectId', parentTable: 'projects' },
  { table: 'drafts', column: 'projectId', parentTable: 'projects' },
  { table: 'plannedPoints', column: 'projectId', parentTable: 'projects' },
  { table: 'drafts', column: 'editedSampleUuid', parentTable: 'samples' },
];

function sortBy(records, getKey) {
  return [...records].sort((a, b) => Number(getKey(a) > getKey(b)) - Number(getKey(a) < getKey(b)));
}

function listOrphans(tables, { table, column, parentTable }) {
  return [...tables[table].values()].filter(
    (record) => record[column] !== null && !tables[parentTable].has(record[column]),
  );
}

function checkConstraints(tables) {
  if (FOREIGN_KEYS.some((foreignKey) => listOrphans(tables, foreignKey).length > 0)) {
    throw new Error('FOREIGN KEY constraint failed');
  }
  const keys = [...tables.samples.values()].map((sample) => sample.projectId + normalizeKey(sample.sampleId));
  if (new Set(keys).size !== keys.length) throw new Error('UNIQUE constraint failed');
}

export function createMemoryRepository(): SurveyRepository {
  let tables = Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map()]));
  let settings = {};

  const listAll = (table) => [...tables[table].values()].map((record) => ({ ...record }));
  const listInProject = (table, projectId) =>
    listAll(table).filter((record) => record.projectId === projectId);
  const listPhotos = (isIncluded) => sortBy(listAll('photos').filter(isIncluded), (photo) => photo.sortIndex);
  const listSamplePhotos = (sampleUuid) => listPhotos((photo) => photo.sampleId === sampleUuid);
  const listProjectPhotos = (projectId) =>
    listPhotos((photo) => tables.samples.get(photo.sampleId).projectId === projectId);

  const filterSamples = ({
    projectId,
    searchText = '',
    capturedBetween: [from, before] = ['0', '9'],
    type,
    locationId,
    originalUuid,
  }) =>
    sortBy(listInProject('samples', projectId), (sample) => sample.capturedAt + sample.id)
      .filter((sample) => buildSearchKey(sample).includes(normalizeKey(searchText)))
      .filter((sample) => !type || sample.type === type)
      .filter((sample) => !locationId || normalizeKey(sample.locationId ?? '') === normalizeKey(locationId))
      .filter((sample) => !originalUuid || sample.originalUuid === originalUuid)
      .filter((sample) => sample.capturedAt >= from && sample.capturedAt < before);

  function listPlannedPoints(projectId) {
    const newestFirst = filterSamples({ projectId }).reverse();
    const sampleUuids = new Map(newestFirst.map((sample) => [buildPlanKey(sample), sample.id]));
    return listInProject('plannedPoints', projectId).map((point) => ({
      ...point,
      sampleUuid: sampleUuids.get(normalizeKey(point.pointId)) ?? null,
    }));
  }

  const listSummaries = () =>
    sortBy(listAll('projects'), (project) => project.updatedAt)
      .reverse()
      .map((project) => ({
        ...project,
        sampleCount: listInProject('samples', project.id).length,
        photoCount: listProjectPhotos(project.id).length,
        plannedCount: listPlannedPoints(project.id).length,
        sampledPlannedCount: listPlannedPoints(project.id).filter((point) => point.sampleUuid).length,
        changedSampleCount: listInProject('samples', project.id).filter(
          (sample) => sample.updatedAt > (project.lastBackupAt ?? ''),
        ).length,
      }));

  return {
    open: async () => {},

    async applyChanges(changes) {
      const nextTables = Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map(tables[table])]));
      for (const table of TABLE_NAMES) changes.remove?.[table]?.forEach((id) => nextTables[table].delete(id));
      for (const foreignKey of FOREIGN_KEYS) {
        listOrphans(nextTables, foreignKey).forEach(({ id }) => nextTables[foreignKey.table].delete(id));
      }
      for (const table of TABLE_NAMES) {
        changes.save?.[table]?.forEach((record) => nextTables[table].set(record.id, { ...record }));
      }
      checkConstraints(nextTables);
      tables = nextTables;
      settings = { ...settings, ...changes.settings };
    },

    getRecord: async (table, id) => (tables[table].has(id) ? { ...tables[table].get(id) } : null),
    getSettings: async () => settings,
    listRecords: async (table) => listAll(table),
    listPhotoPaths: async () => listAll('photos').map((photo) => photo.fileUri),
    listProjectSummaries: async () => listSummaries(),
    getProjectSummary: async (projectId) => listSummaries().find(({ id }) => id === projectId) ?? null,
    listSamples: async (projectId) => filterSamples({ projectId }),

    listSamplePoints: async (projectId, limit) =>
      sortBy(listInProject('samples', projectId), (sample) => sample.id)
        .slice(0, limit)
        .map(({ id, sampleId, type, qcRole, lat, lon }) => ({ id, sampleId, type, qcRole, lat, lon })),

    listSampleLog: async (query) =>
      (query.order === 'id'
        ? sortBy(filterSamples(query), (sample) => buildNaturalSortKey(sample.sampleId))
        : filterSamples(query).reverse()
      )
        .slice(0, query.limit)
        .map((sample) => {
          const photos = listSamplePhotos(sample.id);
          return { ...sample, photoCount: photos.length, coverFileUri: photos[0]?.fileUri ?? null };
        }),

    async listCommonValues(projectId, field, limit) {
      const values = listInProject('samples', projectId)
        .flatMap((sample) => sample[field] ?? [])
        .sort();
      return sortBy([...new Set(values)], (value) => -values.filter((other) => other === value).length).slice(
        0,
        limit,
      );
    },

    countSamples: async (filter) => filterSamples(filter).length,
    findSampleBySampleId: async (projectId, sampleId) =>
      listInProject('samples', projectId).find(
        (sample) => normalizeKey(sample.sampleId) === normalizeKey(sampleId),
      ) ?? null,
    async listUsedIdKeys(projectId, ids) {
      const records = [...listInProject('samples', projectId), ...listInProject('plannedPoints', projectId)];
      const usedKeys = new Set(records.map((record) => normalizeKey(record.sampleId ?? record.pointId)));
      return ids.map(normalizeKey).filter((key) => usedKeys.has(key));
    },
    listPlannedPoints: async (projectId) => listPlannedPoints(projectId),
    listSamplePhotos: async (sampleUuid) => listSamplePhotos(sampleUuid),
    listProjectPhotos: async (projectId) => listProjectPhotos(projectId),

    async listCaptureDayTotals(projectId) {
      const samplesByDate = groupByKey(listInProject('samples', projectId), (sample) =>
        getLocalDate(sample.capturedAt, sample.capturedAtOffsetMinutes),
      );
      return sortBy(samplesByDate, ([capturedOn]) => capturedOn).map(([capturedOn, samples]) => {
        const sampleUuids = new Set(samples.map(({ id }) => id));
        const photos = listPhotos((photo) => sampleUuids.has(photo.sampleId));
        const photoBytes = photos.reduce((sum, photo) => sum + photo.sizeBytes, 0);
        return { capturedOn, sampleCount: samples.length, photoCount: photos.length, photoBytes };
      });
    },

    listExportJobs: async (projectId) =>
      sortBy(listInProject('exportJobs', projectId), (job) => job.createdAt).reverse(),
  };
}
