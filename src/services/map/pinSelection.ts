import type { Coordinates } from '@/types/geo.types';
import type { MapCamera, MapViewport } from '@/types/map.types';
import { findMinimum } from '@/utils/arrays';
import { measureDistanceM } from '@/utils/geometry';

import type { PinGroup } from './clustering';
import { MAX_ZOOM, fitCamera, measureScreenDistance, projectToScreen } from './projection';

const TAP_RADIUS = 28;
// Pins this close on screen hide each other, so a tap means all of them.
const STACK_RADIUS = 8;
// No zoom separates points that are closer than this.
const SAME_POINT_DISTANCE_M = 1.5;
const CLUSTER_FIT_PADDING = { x: 80, y: 120 };

type PinAction<Point> =
  | { kind: 'clear' }
  | { kind: 'select'; point: Point }
  | { kind: 'list'; points: Point[] }
  | { kind: 'zoom'; camera: MapCamera };

/** What a tap at `tapCoordinates` does. */
export function resolveTap<Point extends Coordinates>(
  groups: PinGroup<Point>[],
  viewport: MapViewport,
  tapCoordinates: Coordinates,
): PinAction<Point> {
  const getDistance = (from: Coordinates, to: Coordinates): number =>
    measureScreenDistance(projectToScreen(viewport, from), projectToScreen(viewport, to));
  const nearestGroup = findMinimum(groups, (group) => getDistance(group, tapCoordinates));
  if (!nearestGroup || getDistance(nearestGroup, tapCoordinates) > TAP_RADIUS) return { kind: 'clear' };

  const points = groups
    .filter((group) => getDistance(group, nearestGroup) <= STACK_RADIUS)
    .flatMap((group) => group.members);
  if (points.length === 1) return { kind: 'select', point: nearestGroup.members[0] };

  const isOnePoint = points.every(
    (point) => measureDistanceM(point, nearestGroup.members[0]) <= SAME_POINT_DISTANCE_M,
  );
  if (isOnePoint || viewport.zoom > MAX_ZOOM - 0.5) return { kind: 'list', points };
  const { center, zoom } = fitCamera(points, viewport, { padding: CLUSTER_FIT_PADDING });
  return { kind: 'zoom', camera: { center, zoom: Math.min(MAX_ZOOM, Math.max(zoom, viewport.zoom + 1)) } };
}
