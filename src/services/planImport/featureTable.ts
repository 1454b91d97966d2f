import { createEventLoopYielder } from '@/services/archive/eventLoop';
import { throwIfCancelled, type JobControl } from '@/services/jobs';
import { cleanText } from '@/utils/text';

import { checkPointCount } from './importLimits';
import type { PlanContent, PlanTable, SkippedCounts, TableRow } from './planImport.types';

/** The first two columns of a table of features. The properties follow. */
export const FEATURE_POSITION_COLUMNS = ['Longitude', 'Latitude'];

/** One geometry of a feature. `position` is longitude, then latitude, as the file has them. */
export type FeaturePart = { position: unknown[] } | { error: string } | { skipped: keyof SkippedCounts };

export interface PlanFeature {
  properties: Record<string, unknown>;
  parts: FeaturePart[];
}

export function hasFixedPositionColumns({ rowNoun }: PlanTable): boolean {
  return rowNoun !== 'Row';
}

function formatScalar(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? cleanText(String(value)) : '';
}

/** One row for each point. `features` may be lazy, so that converting them also yields to the event loop. */
export async function buildFeatureContent(
  features: Iterable<PlanFeature>,
  rowNoun: PlanTable['rowNoun'],
  control: JobControl,
): Promise<PlanContent> {
  const skippedCounts: SkippedCounts = { line: 0, polygon: 0, empty: 0, link: 0 };
  const propertyColumns = new Map<string, number>();
  const rows: TableRow[] = [];

  function buildCells([lon, lat]: unknown[], properties: PlanFeature['properties']): string[] {
    const cells = [formatScalar(lon), formatScalar(lat)];
    for (const [name, value] of Object.entries(properties)) {
      const text = formatScalar(value);
      if (text === '') continue;
      const column = propertyColumns.get(name) ?? FEATURE_POSITION_COLUMNS.length + propertyColumns.size;
      propertyColumns.set(name, column);
      cells[column] = text;
    }
    return cells;
  }

  const yieldIfDue = createEventLoopYielder();
  let rowNumber = 0;
  for (const { properties, parts } of features) {
    throwIfCancelled(control.signal);
    rowNumber++;
    if (parts.length === 0) skippedCounts.empty++;
    for (const part of parts) {
      if ('skipped' in part) skippedCounts[part.skipped]++;
      else if ('error' in part) rows.push({ rowNumber, cells: [], error: part.error });
      else rows.push({ rowNumber, cells: buildCells(part.position, properties) });
      checkPointCount(rows.length);
    }
    await yieldIfDue();
  }
  const columnNames = [...FEATURE_POSITION_COLUMNS, ...propertyColumns.keys()];
  return { tables: rows.length > 0 ? [{ name: '', rowNoun, columnNames, rows }] : [], skippedCounts };
}
