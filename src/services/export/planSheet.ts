import type { Workbook } from 'exceljs';

import { createEventLoopYielder } from '@/services/archive/eventLoop';
import { getPointStatus, sortPlannedPoints } from '@/services/plan/plannedPoints';
import type { ServiceContext } from '@/services/serviceContext';
import type { ExportTask } from '@/types/export.types';
import type { ExportField } from '@/types/exportField.types';
import type { PlannedPointEntry } from '@/types/plan.types';
import type { SamplePoint } from '@/types/sample.types';
import { splitIntoChunks } from '@/utils/arrays';
import { measureDistanceM } from '@/utils/geometry';

import { defineField, roundDegrees, roundMetres } from './exportFields';
import { addSheet } from './xlsxSheet';

const ROWS_PER_BATCH = 100;

interface PlanRow {
  point: PlannedPointEntry;
  sample: SamplePoint | undefined;
}

const PLAN_FIELDS: readonly ExportField<PlanRow>[] = [
  defineField('PointID', 'Point ID', 'text', ({ point }) => point.pointId),
  defineField('Lat', 'Latitude', 'degrees', ({ point }) => roundDegrees(point.lat)),
  defineField('Lon', 'Longitude', 'degrees', ({ point }) => roundDegrees(point.lon)),
  defineField('Status', 'Status', 'text', ({ point }) => getPointStatus(point)),
  defineField('SkipReason', 'Reason', 'text', ({ point, sample }) => (sample ? null : point.skipReason)),
  defineField('SampleID', 'Sample ID', 'text', ({ sample }) => sample?.sampleId ?? null),
  defineField('OffsetM', 'Offset', 'metres', ({ point, sample }) =>
    roundMetres(sample ? measureDistanceM(point, sample) : null),
  ),
];

/** Adds nothing to a project with no plan. The sheet covers the whole plan, whatever the date range. */
export async function addPlanSheet(
  { repository }: ServiceContext,
  workbook: Workbook,
  task: ExportTask,
): Promise<void> {
  const points = await repository.listPlannedPoints(task.project.id);
  if (points.length === 0) return;
  const samplesById = new Map<string | null, SamplePoint>(
    (await repository.listSamplePoints(task.project.id)).map((sample) => [sample.id, sample]),
  );
  const appendRows = addSheet(workbook, 'Plan', PLAN_FIELDS);
  const yieldIfDue = createEventLoopYielder();
  for (const batch of splitIntoChunks(sortPlannedPoints(points, null), ROWS_PER_BATCH)) {
    appendRows(batch.map((point) => ({ point, sample: samplesById.get(point.sampleUuid) })));
    task.onProgress({ stage: 'finishing' });
    await yieldIfDue();
  }
}
