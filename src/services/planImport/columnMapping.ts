import { parseEasting, parseUtmZone } from '@/services/location/utmParser';
import { formatShortList } from '@/utils/text';

import { findIdColumns, listCoordinateCandidates, type CoordinateCandidates } from './columnNames';
import { hasFixedPositionColumns } from './featureTable';
import type { ColumnMapping, CoordinateFormat, PlanFile, PlanTable } from './planImport.types';

const DEFAULT_ID_PREFIX = 'P-';

export const AXIS_LABELS = {
  degrees: { xColumn: 'Longitude', yColumn: 'Latitude' },
  utm: { xColumn: 'Easting', yColumn: 'Northing' },
} as const;

type AxisField = 'xColumn' | 'yColumn';

/** In the order in which people say them. */
export const AXIS_FIELDS: Record<CoordinateFormat, AxisField[]> = {
  degrees: ['yColumn', 'xColumn'],
  utm: ['xColumn', 'yColumn'],
};

export function getFirstValue({ rows }: PlanTable, column: number): string | undefined {
  return rows.find(({ cells }) => cells[column])?.cells[column];
}

/** Prefers columns that hold numbers to those such as "Long description" or an unfilled "Actual latitude". */
function listTableCandidates({ columnNames, rows }: PlanTable): CoordinateCandidates[] {
  const hasDigit = (column: number): boolean => rows.some(({ cells }) => /\d/.test(cells[column] ?? ''));
  const namedCandidates = listCoordinateCandidates(columnNames);
  const filledCandidates = namedCandidates
    .map(({ format, xColumns, yColumns }) => ({
      format,
      xColumns: xColumns.filter(hasDigit),
      yColumns: yColumns.filter(hasDigit),
    }))
    .filter(({ xColumns, yColumns }) => xColumns.length > 0 && yColumns.length > 0);
  return filledCandidates.length > 0 ? filledCandidates : namedCandidates;
}

function findCandidates(table: PlanTable, format: CoordinateFormat): CoordinateCandidates | undefined {
  return listTableCandidates(table).find((candidates) => (candidates.format ?? format) === format);
}

/** Null for X and Y small enough to be degrees, because they can also be metres on a local grid. */
function detectFormat(table: PlanTable): CoordinateFormat | null {
  const [candidates] = listTableCandidates(table);
  if (!candidates) return 'degrees';
  const hasEasting = (column: number): boolean => !parseEasting(getFirstValue(table, column) ?? '').error;
  return candidates.format ?? (candidates.xColumns.some(hasEasting) ? 'utm' : null);
}

/** A column is taken only where it is the single candidate. */
export function detectPositionColumns(
  table: PlanTable,
  format: CoordinateFormat | null,
): Pick<ColumnMapping, 'format' | AxisField> {
  const candidates = format ? findCandidates(table, format) : undefined;
  const getOnlyColumn = ([column, otherColumn]: number[] = []): number | null =>
    otherColumn === undefined ? (column ?? null) : null;
  return {
    format,
    xColumn: getOnlyColumn(candidates?.xColumns),
    yColumn: getOnlyColumn(candidates?.yColumns),
  };
}

export function detectMapping(table: PlanTable): ColumnMapping {
  const idColumn = findIdColumns(table.columnNames).find((column) => getFirstValue(table, column));
  const defaults = { idPrefix: DEFAULT_ID_PREFIX, zoneText: '', hemisphere: null };
  return hasFixedPositionColumns(table)
    ? { ...defaults, idColumn: idColumn ?? 'generated', format: 'degrees', xColumn: 0, yColumn: 1 }
    : { ...defaults, idColumn: idColumn ?? null, ...detectPositionColumns(table, detectFormat(table)) };
}

/** The first sheet with coordinate columns. */
export function selectDefaultTable({ tables }: PlanFile): PlanTable {
  return tables.find((table) => listTableCandidates(table).length > 0) ?? tables[0];
}

function describeMissingAxis(table: PlanTable, format: CoordinateFormat, field: AxisField): string {
  const axisName = AXIS_LABELS[format][field].toLowerCase();
  const columns = findCandidates(table, format)?.[`${field}s`] ?? [];
  const names = columns.map((column) => `“${table.columnNames[column]}”`);
  return names.length > 1
    ? `More than one column could be the ${axisName}: ${formatShortList(names)}. Choose one.`
    : `The header has no pair of coordinate columns in ${format === 'utm' ? 'metres' : 'degrees'}. Choose the ${axisName} column.`;
}

/** What the user has to settle before the table can be read, or null when `mapping` is complete. */
export function findMappingQuestion(table: PlanTable, mapping: ColumnMapping): string | null {
  const { format } = mapping;
  if (format === null) return 'The X and Y columns could be degrees or metres. Choose which they are.';
  const missingField = AXIS_FIELDS[format].find((field) => mapping[field] === null);
  if (missingField) return describeMissingAxis(table, format, missingField);
  if (mapping.xColumn === mapping.yColumn) return 'Choose a different column for each coordinate.';
  if (mapping.idColumn === null) return 'No column is named as the ID. Choose it, or number the points.';
  if (format === 'utm' && (parseUtmZone(mapping.zoneText).error || mapping.hemisphere === null))
    return 'Eastings and northings need their UTM zone and hemisphere. Enter both.';
  return null;
}
