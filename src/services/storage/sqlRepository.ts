import type { PlannedPointEntry } from '@/types/plan.types';
import type { ProjectSummary } from '@/types/project.types';
import type {
  SampleFilter,
  SqlConnection,
  SqlValue,
  SurveyRecords,
  SurveyRepository,
  TableName,
} from '@/types/repository.types';
import type { SampleLogEntry } from '@/types/sample.types';
import { createTaskQueue } from '@/utils/taskQueue';
import { normalizeKey } from '@/utils/text';

import { MIGRATIONS, prepareDatabase } from './migrations';
import { decodeRows, getSelectList, type SqlRow } from './tables';
import { writeChanges } from './writeChanges';

const SAMPLES_OF_PLANNED_POINT =
  'FROM samples WHERE samples.projectId = plannedPoints.projectId AND planKey = pointIdKey';

const PROJECT_COUNT_COLUMNS = `,
  (SELECT count(*) FROM samples WHERE projectId = projects.id) AS sampleCount,
  (SELECT count(*) FROM samples JOIN photos ON photos.sampleId = samples.id
    WHERE projectId = projects.id) AS photoCount,
  (SELECT count(*) FROM samples WHERE projectId = projects.id
    AND updatedAt > coalesce(projects.lastBackupAt, '')) AS changedSampleCount,
  (SELECT count(*) FROM plannedPoints WHERE projectId = projects.id) AS plannedCount,
  (SELECT count(*) FROM plannedPoints WHERE projectId = projects.id
    AND EXISTS (SELECT 1 ${SAMPLES_OF_PLANNED_POINT})) AS sampledPlannedCount`;

const SAMPLE_PHOTO_COLUMNS = `,
  (SELECT count(*) FROM photos WHERE photos.sampleId = samples.id) AS photoCount,
  (SELECT fileUri FROM photos WHERE photos.sampleId = samples.id ORDER BY sortIndex LIMIT 1) AS coverFileUri`;

const CAPTURE_DAY_TOTALS_QUERY = `
  SELECT date(capturedAt, capturedAtOffsetMinutes || ' minutes') AS capturedOn,
    count(DISTINCT samples.rowid) AS sampleCount,
    count(photos.sampleId) AS photoCount,
    coalesce(sum(photos.sizeBytes), 0) AS photoBytes
  FROM samples LEFT JOIN photos ON photos.sampleId = samples.id
  WHERE projectId = ? GROUP BY capturedOn ORDER BY capturedOn`;

const ORDER_CLAUSES = { time: 'capturedAt DESC, id DESC', id: 'sortKey, id' };
const NO_LIMIT = -1;

function buildSampleCondition(filter: SampleFilter): { condition: string; parameters: SqlValue[] } {
  const terms: [string, ...SqlValue[]][] = [['projectId = ?', filter.projectId]];
  // instr has no wildcards, so "%" and "_" match literally.
  if (filter.searchText) terms.push(['instr(searchKey, ?) > 0', normalizeKey(filter.searchText)]);
  if (filter.type) terms.push(['type = ?', filter.type]);
  if (filter.locationId) terms.push(['locationKey = ?', normalizeKey(filter.locationId)]);
  if (filter.originalUuid) terms.push(['originalUuid = ?', filter.originalUuid]);
  if (filter.capturedBetween) terms.push(['capturedAt >= ? AND capturedAt < ?', ...filter.capturedBetween]);
  return {
    condition: terms.map(([sql]) => sql).join(' AND '),
    parameters: terms.flatMap(([, ...values]) => values),
  };
}

/** All access goes through one connection and one queue, so that no query joins another's transaction. */
export function createSqlRepository(
  openConnection: () => Promise<SqlConnection>,
  migrations: readonly string[] = MIGRATIONS,
): SurveyRepository {
  const enqueue = createTaskQueue();
  let connection: SqlConnection | null = null;

  function getConnection(): SqlConnection {
    if (!connection) throw new Error('SurveyRepository.open() must resolve before any other call');
    return connection;
  }

  function queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return enqueue(() => getConnection().executeQuery<Row>(sql, parameters));
  }

  async function selectRecords<Table extends TableName, Row = SurveyRecords[Table]>(
    table: Table,
    clauses: string,
    parameters: SqlValue[],
    extraColumns = '',
  ): Promise<Row[]> {
    const sql = `SELECT ${getSelectList(table)}${extraColumns} FROM ${table} ${clauses}`;
    return decodeRows<Row>(table, await queryRows<SqlRow>(sql, parameters));
  }

  async function getFirst<Row>(rows: Promise<Row[]>): Promise<Row | null> {
    return (await rows)[0] ?? null;
  }

  function selectSummaries(clauses: string, parameters: SqlValue[]): Promise<ProjectSummary[]> {
    return selectRecords('projects', clauses, parameters, PROJECT_COUNT_COLUMNS);
  }

  return {
    open: () =>
      enqueue(async () => {
        if (connection) return;
        const newConnection = await openConnection();
        try {
          await prepareDatabase(newConnection, migrations);
        } catch (error) {
          await newConnection.close();
          throw error;
        }
        connection = newConnection;
      }),

    applyChanges: (changes) => enqueue(() => writeChanges(getConnection(), changes)),

    getRecord: (table, id) => getFirst(selectRecords(table, 'WHERE id = ?', [id])),

    async getSettings() {
      const rows = await queryRows<{ name: string; json: string }>('SELECT name, json FROM settings');
      return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
    },

    listRecords: (table) => selectRecords(table, '', []),

    async listPhotoPaths() {
      const rows = await queryRows<{ fileUri: string }>('SELECT fileUri FROM photos');
      return rows.map((row) => row.fileUri);
    },

    listProjectSummaries: () => selectSummaries('ORDER BY updatedAt DESC', []),

    getProjectSummary: (projectId) => getFirst(selectSummaries('WHERE id = ?', [projectId])),

    listSamples: (projectId) =>
      selectRecords('samples', 'WHERE projectId = ? ORDER BY capturedAt, id', [projectId]),

    listSamplePoints(projectId, limit) {
      const sql = 'SELECT id, sampleId, type, qcRole, lat, lon FROM samples';
      if (limit === undefined) return queryRows(`${sql} WHERE projectId = ?`, [projectId]);
      // The subquery reads only an index.
      return queryRows(
        `${sql} WHERE id IN (SELECT id FROM samples WHERE projectId = ? ORDER BY id LIMIT ?)`,
        [projectId, limit],
      );
    },

    listSampleLog(query) {
      const { condition, parameters } = buildSampleCondition(query);
      return selectRecords<'samples', SampleLogEntry>(
        'samples',
        `WHERE ${condition} ORDER BY ${ORDER_CLAUSES[query.order ?? 'time']} LIMIT ?`,
        [...parameters, query.limit ?? NO_LIMIT],
        SAMPLE_PHOTO_COLUMNS,
      );
    },

    async listCommonValues(projectId, field, limit) {
      const rows = await queryRows<{ value: string }>(
        `SELECT "${field}" AS value FROM samples WHERE projectId = ? AND value IS NOT NULL
      GROUP BY value ORDER BY count(*) DESC, value LIMIT ?`,
        [projectId, limit],
      );
      return rows.map((row) => row.value);
    },

    async countSamples(filter) {
      const { condition, parameters } = buildSampleCondition(filter);
      const sql = `SELECT count(*) AS sampleCount FROM samples WHERE ${condition}`;
      const [row] = await queryRows<{ sampleCount: number }>(sql, parameters);
      return row?.sampleCount ?? 0;
    },

    findSampleBySampleId: (projectId, sampleId) =>
      getFirst(
        selectRecords('samples', 'WHERE projectId = ? AND sampleIdKey = ?', [
          projectId,
          normalizeKey(sampleId),
        ]),
      ),

    async listUsedIdKeys(projectId, ids) {
      const rows = await queryRows<{ value: string }>(
        `SELECT value FROM json_each(?2)
      WHERE EXISTS (SELECT 1 FROM samples WHERE projectId = ?1 AND sampleIdKey = value)
      OR EXISTS (SELECT 1 FROM plannedPoints WHERE projectId = ?1 AND pointIdKey = value)`,
        [projectId, JSON.stringify(ids.map(normalizeKey))],
      );
      return rows.map((row) => row.value);
    },

    listPlannedPoints: (projectId) =>
      selectRecords<'plannedPoints', PlannedPointEntry>(
        'plannedPoints',
        'WHERE projectId = ?',
        [projectId],
        `, (SELECT samples.id ${SAMPLES_OF_PLANNED_POINT} ORDER BY capturedAt, samples.id LIMIT 1) AS sampleUuid`,
      ),

    listSamplePhotos: (sampleUuid) =>
      selectRecords('photos', 'WHERE sampleId = ? ORDER BY sortIndex', [sampleUuid]),

    listProjectPhotos: (projectId) =>
      selectRecords(
        'photos',
        'JOIN samples ON samples.id = photos.sampleId WHERE projectId = ? ORDER BY sortIndex',
        [projectId],
      ),

    listCaptureDayTotals: (projectId) => queryRows(CAPTURE_DAY_TOTALS_QUERY, [projectId]),

    listExportJobs: (projectId) =>
      selectRecords('exportJobs', 'WHERE projectId = ? ORDER BY createdAt DESC', [projectId]),
  };
}
