import Supercluster from 'supercluster';

import type { Coordinates } from '@/types/geo.types';
import type { MapViewport } from '@/types/map.types';
import { wrapLongitude } from '@/utils/geometry';

import { getPointBounds, getViewBounds, isWithinBounds } from './projection';

// Pins merge only when they would touch. Clusters are larger than pins, so a view with several takes a wider radius.
const TIGHT_LEVELS = [
  { radius: 20, maxClusterCount: 3 },
  { radius: 34, maxClusterCount: 30 },
];
const WIDE_RADIUS = 60;
// No view has room for this many separate pins, so the tight levels are not tried.
const MAX_TIGHT_POINT_COUNT = 3000;
// Pins are drawn this far beyond the view, so that a pan does not uncover an empty map.
const VIEW_MARGIN_RATIO = 0.5;

/** One pin, or a cluster of several. */
export interface PinGroup<Point> extends Coordinates {
  /** Stable while the group keeps its first member. */
  id: string;
  members: [Point, ...Point[]];
}

type IdentifiedPoint = Coordinates & { id: string };

function buildGroup<Point extends IdentifiedPoint>(members: PinGroup<Point>['members']): PinGroup<Point> {
  // supercluster's own centres are 32-bit floats, which are metres off at site zoom.
  const { west, east, south, north } = getPointBounds(members);
  const { lat, lon } =
    members.length === 1 ? members[0] : { lat: (south + north) / 2, lon: wrapLongitude((west + east) / 2) };
  return { id: members[0].id, lat, lon, members };
}

function clusterPoints<Point extends IdentifiedPoint>(
  points: Point[],
  zoom: number,
  radius: number,
): PinGroup<Point>[] {
  // supercluster works in whole zoom levels, so the radius shrinks by the fraction.
  const level = Math.max(0, Math.floor(zoom));
  const index = new Supercluster<{ point: Point }>({
    minZoom: level,
    maxZoom: level,
    radius: radius / 2 ** (zoom - level),
  });
  index.load(
    points.map((point) => ({
      type: 'Feature',
      properties: { point },
      geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], level).map((feature) => {
    const leaves =
      'cluster' in feature.properties ? index.getLeaves(feature.properties.cluster_id, Infinity) : [feature];
    return buildGroup(
      leaves.map(({ properties }) => (properties as { point: Point }).point) as PinGroup<Point>['members'],
    );
  });
}

/** Clusters only the points near the view, and only for its zoom, rather than indexing all of them at twenty levels. */
export function groupPins<Point extends IdentifiedPoint>(
  points: readonly Point[],
  viewport: MapViewport,
): PinGroup<Point>[] {
  const drawnBounds = getViewBounds(viewport, VIEW_MARGIN_RATIO);
  const nearbyPoints = points.filter((point) => isWithinBounds(point, drawnBounds));
  const viewBounds = getViewBounds(viewport);
  for (const { radius, maxClusterCount } of nearbyPoints.length <= MAX_TIGHT_POINT_COUNT
    ? TIGHT_LEVELS
    : []) {
    const groups = clusterPoints(nearbyPoints, viewport.zoom, radius);
    const visibleClusters = groups.filter(
      (group) => group.members.length > 1 && isWithinBounds(group, viewBounds),
    );
    if (visibleClusters.length <= maxClusterCount) return groups;
  }
  return clusterPoints(nearbyPoints, viewport.zoom, WIDE_RADIUS);
}
