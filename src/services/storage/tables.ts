import type { SqlValue, SurveyRecords, TableName } from '@/types/repository.types';
import { buildNaturalSortKey, normalizeKey } from '@/utils/text';

import { buildPlanKey, buildSearchKey } from './sampleKeys';

/** How a field that SQLite has no type for is stored. A `scalar` field is stored as it is. */
const CODECS = {
  boolean: { encode: Number, decode: (value: unknown): boolean => value === 1 },
  json: { encode: JSON.stringify, decode: (value: unknown): unknown => JSON.parse(String(value)) },
};

type ColumnKind = 'scalar' | keyof typeof CODECS;

interface TableDefinition<Row> {
  /** Every field of the record. A column has its field's name. */
  columns: Record<keyof Row, ColumnKind>;
  /** Index columns, which are computed on every write and never read back. */
  derivedColumns?: Record<string, (record: Row) => SqlValue>;
}

/** Parents precede their children, which is the order that inserts need. */
const TABLES: { [Table in TableName]: TableDefinition<SurveyRecords[Table]> } = {
  projects: {
    columns: {
      id: 'scalar',
      name: 'scalar',
      site: 'scalar',
      idPrefix: 'scalar',
      nextSeq: 'scalar',
      lastBackupAt: 'scalar',
      seqDigitCount: 'scalar',
      collectedBy: 'scalar',
      isDepthEnabled: 'boolean',
      depthUnit: 'scalar',
      isQcEnabled: 'boolean',
      createdAt: 'scalar',
      updatedAt: 'scalar',
    },
  },
  samples: {
    columns: {
      id: 'scalar',
      projectId: 'scalar',
      sampleId: 'scalar',
      type: 'scalar',
      lat: 'scalar',
      lon: 'scalar',
      altitude: 'scalar',
      accuracyM: 'scalar',
      positionSource: 'scalar',
      capturedAt: 'scalar',
      capturedAtOffsetMinutes: 'scalar',
      description: 'scalar',
      lithology: 'scalar',
      colour: 'scalar',
      moisture: 'scalar',
      condition: 'scalar',
      notes: 'scalar',
      placeName: 'scalar',
      collectedBy: 'scalar',
      locationId: 'scalar',
      depthFrom: 'scalar',
      depthTo: 'scalar',
      depthUnit: 'scalar',
      qcRole: 'scalar',
      originalUuid: 'scalar',
      originalSampleId: 'scalar',
      plannedId: 'scalar',
      createdAt: 'scalar',
      updatedAt: 'scalar',
    },
    derivedColumns: {
      sampleIdKey: (sample) => normalizeKey(sample.sampleId),
      searchKey: buildSearchKey,
      planKey: buildPlanKey,
      sortKey: (sample) => buildNaturalSortKey(sample.sampleId),
      locationKey: (sample) => sample.locationId && normalizeKey(sample.locationId),
    },
  },
  photos: {
    columns: {
      id: 'scalar',
      sampleId: 'scalar',
      fileUri: 'scalar',
      sizeBytes: 'scalar',
      lat: 'scalar',
      lon: 'scalar',
      isPositionInherited: 'boolean',
      takenAt: 'scalar',
      takenAtOffsetMinutes: 'scalar',
      caption: 'scalar',
      widthPx: 'scalar',
      heightPx: 'scalar',
      sortIndex: 'scalar',
    },
  },
  exportJobs: {
    columns: {
      id: 'scalar',
      projectId: 'scalar',
      format: 'scalar',
      includePhotos: 'boolean',
      hasSmallPhotos: 'boolean',
      from: 'scalar',
      to: 'scalar',
      status: 'scalar',
      fileUri: 'scalar',
      fileSummary: 'json',
      error: 'scalar',
      createdAt: 'scalar',
    },
  },
  plannedPoints: {
    columns: {
      id: 'scalar',
      projectId: 'scalar',
      pointId: 'scalar',
      lat: 'scalar',
      lon: 'scalar',
      skipReason: 'scalar',
    },
    derivedColumns: { pointIdKey: (point) => normalizeKey(point.pointId) },
  },
  siteMaps: {
    columns: {
      id: 'scalar',
      name: 'scalar',
      fileUri: 'scalar',
      format: 'scalar',
      sizeBytes: 'scalar',
      attribution: 'scalar',
      minZoom: 'scalar',
      maxZoom: 'scalar',
      west: 'scalar',
      south: 'scalar',
      east: 'scalar',
      north: 'scalar',
      createdAt: 'scalar',
    },
  },
  drafts: {
    columns: {
      id: 'scalar',
      projectId: 'scalar',
      editedSampleUuid: 'scalar',
      form: 'json',
      updatedAt: 'scalar',
    },
  },
};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export type SqlRow = Record<string, SqlValue>;

function listColumns(table: TableName): [string, ColumnKind][] {
  return Object.entries(TABLES[table].columns);
}

/** The SELECT list of a table's record fields. */
export function getSelectList(table: TableName): string {
  return listColumns(table)
    .map(([column]) => `${table}."${column}"`)
    .join(', ');
}

/** The columns that `encodeRecords` fills, in the same order. */
export function getWrittenColumns(table: TableName): string[] {
  return Object.keys({ ...TABLES[table].columns, ...TABLES[table].derivedColumns });
}

/** The parameters of a multi-row INSERT. */
export function encodeRecords<Table extends TableName>(
  table: Table,
  records: SurveyRecords[Table][],
): SqlValue[] {
  const columns = listColumns(table);
  const deriveFunctions = Object.values(TABLES[table].derivedColumns ?? {});
  const parameters: SqlValue[] = [];
  for (const record of records) {
    for (const [column, kind] of columns) {
      const value = record[column as keyof typeof record];
      parameters.push(kind === 'scalar' ? (value as SqlValue) : CODECS[kind].encode(value));
    }
    for (const deriveValue of deriveFunctions) parameters.push(deriveValue(record));
  }
  return parameters;
}

/** Converts the rows in place, which avoids a copy of every record on large reads. */
export function decodeRows<Row>(table: TableName, rows: Record<string, unknown>[]): Row[] {
  for (const [column, kind] of listColumns(table)) {
    if (kind !== 'scalar') for (const row of rows) row[column] = CODECS[kind].decode(row[column]);
  }
  return rows as Row[];
}
