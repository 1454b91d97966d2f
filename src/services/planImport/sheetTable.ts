import { findMinimum } from '@/utils/arrays';

import { formatColumnLetter, listCoordinateCandidates } from './columnNames';
import { checkPointCount } from './importLimits';
import type { PlanTable, TableRow } from './planImport.types';

/** The header is among this many rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 50;

const NUMERIC_CELL_PATTERN = /^[NSEW]?\s*[+−-]?\d[^a-z]*[NSEW]?$/i;

export function countFilledCells({ cells }: TableRow): number {
  return cells.filter((cell) => cell !== '').length;
}

function findWidestRow(rows: TableRow[]): TableRow | undefined {
  return findMinimum(rows, (row) => -countFilledCells(row));
}

/** The row that names a pair of coordinate columns. A title can name them too, but has fewer cells. */
export function findCoordinateHeader(rows: TableRow[]): TableRow | undefined {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  return findWidestRow(leadingRows.filter(({ cells }) => listCoordinateCandidates(cells).length > 0));
}

/** With unknown names, the header is the widest row above the first that can hold two coordinates. */
function findOtherHeader(rows: TableRow[]): TableRow | undefined {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstDataIndex = leadingRows.findIndex(
    ({ cells }) => cells.filter((cell) => NUMERIC_CELL_PATTERN.test(cell)).length >= 2,
  );
  const header = findWidestRow(firstDataIndex < 0 ? leadingRows : leadingRows.slice(0, firstDataIndex));
  return header && countFilledCells(header) >= 2 ? header : undefined;
}

/** A column with no name, or with the name of another, is told apart by its letter. */
function buildColumnNames(headerCells: string[], columnCount: number): string[] {
  return Array.from({ length: columnCount }, (_, index) => {
    const name = headerCells[index];
    const letter = formatColumnLetter(index);
    if (!name) return `Column ${letter}`;
    const isRepeated = headerCells.indexOf(name) !== headerCells.lastIndexOf(name);
    return isRepeated ? `${name} (column ${letter})` : name;
  });
}

/** Splits `rows`, none of them empty, into the header and the data below it. Null when there is no data. */
export function buildSheetTable(name: string, rows: TableRow[]): PlanTable | null {
  const header = findCoordinateHeader(rows) ?? findOtherHeader(rows);
  const dataRows = header ? rows.slice(rows.indexOf(header) + 1) : rows;
  if (dataRows.length === 0) return null;
  checkPointCount(dataRows.length);
  const columnCount = (header ?? findWidestRow(dataRows))?.cells.length ?? 0;
  return {
    name,
    rowNoun: 'Row',
    columnNames: buildColumnNames(header?.cells ?? [], columnCount),
    rows: dataRows,
  };
}
