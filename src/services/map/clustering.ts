import Supercluster from 'supercluster';

import type { Coordinates } from '@/types/geo.types';
import type { MapViewport } from '@/types/map.types';
import { wrapLongitude } from '@/utils/geometry';

import { getPointBounds, getViewBounds } from './projection';

// Pins merge only when they would touch, unless that leaves more clusters in view than can carry a count.
const TIGHT_RADIUS = 20;
const WIDE_RADIUS = 60;
const MAX_TIGHT_CLUSTER_COUNT = 30;
// Pins are drawn this far beyond the view, so that a pan does not uncover an empty map.
const VIEW_MARGIN_RATIO = 0.5;

/** One pin, or a cluster of several. */
export interface PinGroup<Point> extends Coordinates {
  /** Stable while the group keeps its first member. */
  id: string;
  members: [Point, ...Point[]];
}

export type PinGrouper<Point> = (viewport: MapViewport) => PinGroup<Point>[];

type PointIndex = Supercluster<{ index: number }>;

/** Clusters each zoom level when it is first viewed, rather than all twenty when the map opens. */
export function createPinGrouper<Point extends Coordinates & { id: string }>(
  points: readonly Point[],
): PinGrouper<Point> {
  const features = points.map(({ lat, lon }, index) => ({
    type: 'Feature' as const,
    properties: { index },
    geometry: { type: 'Point' as const, coordinates: [lon, lat] },
  }));
  const indexes = new Map<string, PointIndex>();

  function getIndex(zoom: number, radius: number): PointIndex {
    const key = `${zoom}/${radius}`;
    const index =
      indexes.get(key) ??
      new Supercluster<{ index: number }>({ minZoom: zoom, maxZoom: zoom, radius }).load(features);
    indexes.set(key, index);
    return index;
  }

  function queryIndex(
    index: PointIndex,
    viewport: MapViewport,
    marginRatio: number,
  ): ReturnType<PointIndex['getClusters']> {
    const { west, south, east, north } = getViewBounds(viewport, marginRatio);
    return index.getClusters([west, south, east, north], Math.floor(viewport.zoom));
  }

  function buildGroup(members: PinGroup<Point>['members']): PinGroup<Point> {
    // supercluster's own centres are 32-bit floats, which are metres off at site zoom.
    const { west, east, south, north } = getPointBounds(members);
    const center =
      members.length === 1 ? members[0] : { lat: (south + north) / 2, lon: wrapLongitude((west + east) / 2) };
    return { id: members[0].id, lat: center.lat, lon: center.lon, members };
  }

  return (viewport) => {
    // supercluster works in whole zoom levels, so the radius shrinks by the fraction, in half-level steps.
    const zoom = Math.max(0, Math.floor(viewport.zoom));
    const radiusScale = viewport.zoom - zoom >= 0.5 ? Math.SQRT1_2 : 1;
    const tightIndex = getIndex(zoom, TIGHT_RADIUS * radiusScale);
    const clusterCount = queryIndex(tightIndex, viewport, 0).filter(
      ({ properties }) => 'cluster' in properties,
    ).length;
    const index =
      clusterCount > MAX_TIGHT_CLUSTER_COUNT ? getIndex(zoom, WIDE_RADIUS * radiusScale) : tightIndex;

    return queryIndex(index, viewport, VIEW_MARGIN_RATIO).map((feature) => {
      const leaves =
        'cluster' in feature.properties
          ? index.getLeaves(feature.properties.cluster_id, Infinity)
          : [feature];
      const members = leaves.map(({ properties }) => points[properties.index]);
      return buildGroup(members as PinGroup<Point>['members']);
    });
  };
}
