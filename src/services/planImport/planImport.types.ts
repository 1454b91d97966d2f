import type { Coordinates, Hemisphere } from '@/types/geo.types';

export interface TableRow {
  /** From 1, as a spreadsheet shows it, or the feature's ordinal in its file. */
  rowNumber: number;
  cells: string[];
  /** Why the row is unreadable with any choice of columns. */
  error?: string;
}

/** A sheet, or the points of a KML, GPX or GeoJSON file with one column per property. */
export interface PlanTable {
  name: string;
  rowNoun: 'Row' | 'Placemark' | 'Waypoint' | 'Feature';
  columnNames: string[];
  rows: TableRow[];
}

export interface SkippedCounts {
  line: number;
  polygon: number;
  /** Features with no geometry. */
  empty: number;
  link: number;
}

export interface PlanContent {
  /** Each has at least one row. */
  tables: PlanTable[];
  skippedCounts?: SkippedCounts;
}

export interface PlanFile extends PlanContent {
  name: string;
  tables: [PlanTable, ...PlanTable[]];
}

export type CoordinateFormat = 'degrees' | 'utm';

/** How a table becomes points. Columns are indexes into `cells`; null means that the user has to choose. */
export interface ColumnMapping {
  idColumn: number | 'generated' | null;
  /** Starts each generated ID. */
  idPrefix: string;
  format: CoordinateFormat | null;
  /** Longitude or easting. */
  xColumn: number | null;
  /** Latitude or northing. */
  yColumn: number | null;
  zoneText: string;
  hemisphere: Hemisphere | null;
}

export interface ImportedPoint extends Coordinates {
  pointId: string;
}

export interface RowProblem {
  rowNumber: number;
  cause: string;
}

export interface ImportPreview {
  newPoints: ImportedPoint[];
  /** Points that the plan already has, with the same ID and position. */
  existingPoints: ImportedPoint[];
  problems: RowProblem[];
  generatedIdCount: number;
}
