import type { ServiceContext } from '@/services/serviceContext';
import { requireRecord } from '@/services/storage/requireRecord';
import type { Coordinates } from '@/types/geo.types';
import type { PlannedPoint, PlannedPointEntry, PlannedPointStatus } from '@/types/plan.types';
import type { ProjectSummary } from '@/types/project.types';
import { findNearestPoint, getProximityKey } from '@/utils/geometry';
import { buildNaturalSortKey, formatInteger } from '@/utils/text';

export const POINT_STATUS_LABELS: Record<PlannedPointStatus, string> = {
  pending: 'Pending',
  sampled: 'Sampled',
  skipped: 'Skipped',
};

/** Derived from the samples, so deleting a sample makes its point pending again. */
export function getPointStatus({ sampleUuid, skipReason }: PlannedPointEntry): PlannedPointStatus {
  if (sampleUuid !== null) return 'sampled';
  return skipReason === null ? 'pending' : 'skipped';
}

/** "132 of 400 sampled"; null without a plan. */
export function describePlanProgress({ plannedCount, sampledPlannedCount }: ProjectSummary): string | null {
  return plannedCount === 0
    ? null
    : `${formatInteger(sampledPlannedCount)} of ${formatInteger(plannedCount)} sampled`;
}

/** Nearest to `origin` first; in natural order of the ID when there is no origin. */
export function sortPlannedPoints<Point extends PlannedPoint>(
  points: Point[],
  origin: Coordinates | null,
): Point[] {
  return points
    .map((point) => ({
      point,
      key: origin ? getProximityKey(origin, point) : buildNaturalSortKey(point.pointId),
    }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ point }) => point);
}

export async function findNearestPendingPoint(
  { repository }: ServiceContext,
  projectId: string,
  origin: Coordinates,
): Promise<PlannedPoint | undefined> {
  const points = await repository.listPlannedPoints(projectId);
  return findNearestPoint(
    origin,
    points.filter((point) => getPointStatus(point) === 'pending'),
  );
}

/** A null `skipReason` makes the point pending again. */
export function setSkipReason(
  context: ServiceContext,
  pointUuid: string,
  skipReason: string | null,
): Promise<void> {
  return context.runExclusive(async () => {
    const point = await requireRecord(context, 'plannedPoints', pointUuid);
    await context.commitChanges({ save: { plannedPoints: [{ ...point, skipReason }] } });
  });
}

/** Samples are not touched. */
export function removePlan(context: ServiceContext, projectId: string): Promise<void> {
  return context.runExclusive(async () => {
    const points = await context.repository.listPlannedPoints(projectId);
    await context.commitChanges({ remove: { plannedPoints: points.map((point) => point.id) } });
  });
}
