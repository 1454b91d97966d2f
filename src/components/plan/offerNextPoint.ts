import type { Dialogs } from '@/hooks/useDialogs';
import { findNearestPendingPoint } from '@/services/plan/plannedPoints';
import type { ServiceContext } from '@/services/serviceContext';
import type { PlannedPoint } from '@/types/plan.types';
import type { Sample } from '@/types/sample.types';
import { formatOffset } from '@/utils/geometry';

/** After a planned sample, offers the nearest pending point. Resolves with it if the user accepts. */
export async function offerNextPoint(
  context: ServiceContext,
  dialogs: Dialogs,
  sample: Sample,
): Promise<PlannedPoint | null> {
  if (sample.plannedId === null) return null;
  const point = await findNearestPendingPoint(context, sample.projectId, sample);
  if (!point) {
    dialogs.showToast('No pending points left');
    return null;
  }
  return dialogs.askQuestion({
    title: `${sample.sampleId} saved`,
    message: `The nearest pending point is ${point.pointId}, ${formatOffset(sample, point)}.`,
    answers: [{ value: point, label: `Go to ${point.pointId}` }],
    dismissLabel: 'Not now',
  });
}
