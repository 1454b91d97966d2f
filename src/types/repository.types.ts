import type { CaptureDayTotals, ExportJob } from './export.types';
import type { Photo } from './photo.types';
import type { PlannedPoint, PlannedPointEntry } from './plan.types';
import type { Project, ProjectSummary } from './project.types';
import type { ObservationField, Sample, SampleLogEntry, SamplePoint, SampleType } from './sample.types';
import type { Draft } from './sampleForm.types';
import type { StoredSettings } from './settings.types';
import type { SiteMap } from './siteMap.types';

/** The record type of each table. */
export interface SurveyRecords {
  projects: Project;
  samples: Sample;
  photos: Photo;
  exportJobs: ExportJob;
  drafts: Draft;
  plannedPoints: PlannedPoint;
  siteMaps: SiteMap;
}

export type TableName = keyof SurveyRecords;

/** One transaction. Removals run first and cascade to child records; `save` inserts or updates by `id`. */
export interface SurveyChanges {
  remove?: { [Table in TableName]?: string[] };
  save?: { [Table in TableName]?: SurveyRecords[Table][] };
  settings?: Partial<StoredSettings>;
}

export interface SampleFilter {
  projectId: string;
  /** Literal, case-insensitive match against the ID and every text field. */
  searchText?: string;
  /** Inclusive lower and exclusive upper bound of `capturedAt`. */
  capturedBetween?: [string, string];
  type?: SampleType;
  /** Compared by `normalizeKey`. */
  locationId?: string;
  originalUuid?: string;
}

/** Newest capture first, or natural order of the ID. */
export type SampleOrder = 'time' | 'id';

export interface SampleLogQuery extends SampleFilter {
  /** Defaults to "time". */
  order?: SampleOrder;
  limit?: number;
}

export interface SurveyRepository {
  /** Opens and migrates the database. May be called again after a failure. */
  open(): Promise<void>;
  applyChanges(changes: SurveyChanges): Promise<void>;
  getRecord<Table extends TableName>(table: Table, id: string): Promise<SurveyRecords[Table] | null>;
  /** Only the settings that the user has changed. */
  getSettings(): Promise<Partial<StoredSettings>>;
  /** Every record of a small table, in no order. */
  listRecords<Table extends 'drafts' | 'exportJobs' | 'siteMaps'>(
    table: Table,
  ): Promise<SurveyRecords[Table][]>;
  /** `fileUri` of every photo of every project. */
  listPhotoPaths(): Promise<string[]>;
  /** Most recently edited first. */
  listProjectSummaries(): Promise<ProjectSummary[]>;
  getProjectSummary(projectId: string): Promise<ProjectSummary | null>;
  /** Oldest capture first. */
  listSamples(projectId: string): Promise<Sample[]>;
  /** With a `limit`, those with the lowest `id`: UUIDs are random, so that is an even spread. */
  listSamplePoints(projectId: string, limit?: number): Promise<SamplePoint[]>;
  /** The values of `field` in the project, most used first. */
  listCommonValues(projectId: string, field: ObservationField, limit: number): Promise<string[]>;
  listSampleLog(query: SampleLogQuery): Promise<SampleLogEntry[]>;
  countSamples(filter: SampleFilter): Promise<number>;
  /** Compares IDs by `normalizeKey`. */
  findSampleBySampleId(projectId: string, sampleId: string): Promise<Sample | null>;
  /** The `normalizeKey` of each of `ids` that a sample or a planned point has. */
  listUsedIdKeys(projectId: string, ids: string[]): Promise<string[]>;
  /** In no order. */
  listPlannedPoints(projectId: string): Promise<PlannedPointEntry[]>;
  /** In `sortIndex` order. */
  listSamplePhotos(sampleUuid: string): Promise<Photo[]>;
  /** In `sortIndex` order within each sample. */
  listProjectPhotos(projectId: string): Promise<Photo[]>;
  /** One row per local capture date that has samples, oldest first. */
  listCaptureDayTotals(projectId: string): Promise<CaptureDayTotals[]>;
  /** Newest first. */
  listExportJobs(projectId: string): Promise<ExportJob[]>;
}

export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with positional parameters and returns its rows. */
  executeQuery<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
