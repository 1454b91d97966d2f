import { createEventLoopYielder } from '@/services/archive/eventLoop';
import { throwIfCancelled } from '@/services/jobs';
import { TEXT_LIMITS, checkTextLength } from '@/services/textLimits';
import type { Coordinates } from '@/types/geo.types';
import { areCoordinatesEqual, formatLength, measureDistanceM } from '@/utils/geometry';
import { cleanText, normalizeKey } from '@/utils/text';

import { hasFixedPositionColumns } from './featureTable';
import type { ColumnMapping, ImportPreview, ImportedPoint, PlanTable, TableRow } from './planImport.types';
import { createPositionReader } from './rowPositions';

// Covers the rounding of a plan that was saved again in another format.
const SAME_POSITION_TOLERANCE_M = 1;

function measureOffsetM(first: Coordinates, second: Coordinates): number {
  return areCoordinatesEqual(first, second) ? 0 : measureDistanceM(first, second);
}

function checkPointId(pointId: string): string | undefined {
  return pointId === '' ? 'ID is missing' : checkTextLength('ID', pointId, TEXT_LIMITS.sampleId);
}

/** Sorts every row of `table` into new points, points that `plannedPoints` already has, and problems. */
export async function buildImportPreview(
  table: PlanTable,
  mapping: ColumnMapping,
  plannedPoints: ImportedPoint[],
  signal: AbortSignal,
): Promise<ImportPreview> {
  const preview: ImportPreview = { newPoints: [], existingPoints: [], problems: [], generatedIdCount: 0 };
  const readPosition = createPositionReader(table, mapping);
  const plannedPointsByKey = new Map(plannedPoints.map((point) => [normalizeKey(point.pointId), point]));
  const rowNumbersByKey = new Map<string, number>();
  const canGenerateIds = mapping.idColumn === 'generated' || hasFixedPositionColumns(table);

  /** Returns the cause when the row is left out. */
  function addRow({ rowNumber, cells }: TableRow, ordinal: number): string | undefined {
    const position = readPosition(cells);
    if (position.error !== undefined) return position.error;

    const idText = typeof mapping.idColumn === 'number' ? (cells[mapping.idColumn] ?? '') : '';
    const isGenerated = idText === '' && canGenerateIds;
    if (isGenerated) preview.generatedIdCount++;
    const pointId = isGenerated ? cleanText(mapping.idPrefix + ordinal) : idText.replace(/\s+/g, ' ');
    const idError = checkPointId(pointId);
    if (idError) return idError;

    const key = normalizeKey(pointId);
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber)
      return `ID “${pointId}” is already used by ${table.rowNoun.toLowerCase()} ${firstRowNumber}`;
    rowNumbersByKey.set(key, rowNumber);

    const plannedPoint = plannedPointsByKey.get(key);
    const offsetM = plannedPoint ? measureOffsetM(plannedPoint, position.value) : 0;
    if (offsetM > SAME_POSITION_TOLERANCE_M)
      return `ID “${pointId}” is already in the plan, ${formatLength(offsetM)} from this position`;
    (plannedPoint ? preview.existingPoints : preview.newPoints).push({ pointId, ...position.value });
    return undefined;
  }

  const yieldIfDue = createEventLoopYielder();
  for (const [index, row] of table.rows.entries()) {
    throwIfCancelled(signal);
    const cause = row.error ?? addRow(row, index + 1);
    if (cause !== undefined) preview.problems.push({ rowNumber: row.rowNumber, cause });
    await yieldIfDue();
  }
  return preview;
}
