import { createEventLoopYielder } from '@/services/archive/eventLoop';
import type { ServiceContext } from '@/services/serviceContext';
import { requireRecord } from '@/services/storage/requireRecord';
import type { PlannedPoint } from '@/types/plan.types';

import type { ImportedPoint } from './planImport.types';

/** Stores the `newPoints` of a preview in one transaction. */
export function savePlannedPoints(
  context: ServiceContext,
  projectId: string,
  points: ImportedPoint[],
): Promise<void> {
  return context.runExclusive(async () => {
    await requireRecord(context, 'projects', projectId);
    const plannedPoints: PlannedPoint[] = [];
    const yieldIfDue = createEventLoopYielder();
    for (const point of points) {
      plannedPoints.push({ ...point, id: context.device.generateUuid(), projectId, skipReason: null });
      await yieldIfDue();
    }
    await context.commitChanges({ save: { plannedPoints } });
  });
}
