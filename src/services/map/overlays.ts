import type { Feature, Geometry, Position } from 'geojson';

import { colors, mapColors, sampleTypeColors } from '@/theme/colors';
import type { Coordinates } from '@/types/geo.types';
import type { PositionFix } from '@/types/location.types';
import type { MapOverlay, MapPin, OverlayLayer } from '@/types/map.types';
import { moveCoordinates, wrapLongitude } from '@/utils/geometry';

import type { PinGroup } from './clustering';
import type { GridLine } from './coordinateGrid';
import { isPlannedPin } from './mapPins';

const PIN_RADIUS = 8;
const PIN_STROKE_WIDTH = 2;
export const PIN_OUTER_RADIUS = PIN_RADIUS + PIN_STROKE_WIDTH;
const ACCURACY_CIRCLE_VERTEX_COUNT = 48;

type LayerStyle<Layer = OverlayLayer> = Layer extends unknown ? Omit<Layer, 'id' | 'source'> : never;

/** Returns a builder whose overlays share one array of layers, so that only their data changes. */
function defineOverlay(id: string, layerStyles: LayerStyle[]): (features: Feature[]) => MapOverlay {
  const layers = layerStyles.map((style, index) => ({ ...style, id: `${id}-${index}`, source: id }));
  return (features) => ({ id, layers, data: { type: 'FeatureCollection', features } });
}

function toPosition({ lat, lon }: Coordinates): Position {
  return [lon, lat];
}

function toFeature(geometry: Geometry, properties: Feature['properties'] = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

function toPointFeature(coordinates: Coordinates, properties?: Feature['properties']): Feature {
  return toFeature({ type: 'Point', coordinates: toPosition(coordinates) }, properties);
}

/** Keeps a shape in one piece across the antimeridian. */
function toPositionNear(origin: Coordinates, { lat, lon }: Coordinates): Position {
  return [origin.lon + wrapLongitude(lon - origin.lon), lat];
}

const PIN_LAYER: LayerStyle = {
  type: 'circle',
  paint: {
    'circle-radius': ['get', 'radius'],
    'circle-color': ['get', 'color'],
    'circle-stroke-color': ['get', 'strokeColor'],
    'circle-stroke-width': PIN_STROKE_WIDTH,
  },
};

export function getPinColors({ kind, isQc }: Pick<MapPin, 'kind' | 'isQc'>): {
  color: string;
  strokeColor: string;
} {
  if (kind === 'pending') return { color: colors.surface, strokeColor: colors.primary };
  if (kind === 'skipped') return { color: colors.divider, strokeColor: colors.inputBorder };
  return { color: sampleTypeColors[kind], strokeColor: isQc ? colors.highlight : colors.surface };
}

function toGroupFeature(group: PinGroup<MapPin>): Feature {
  const { members } = group;
  if (members.length === 1) return toPointFeature(group, { radius: PIN_RADIUS, ...getPinColors(members[0]) });
  const clusterColors = members.every(isPlannedPin)
    ? getPinColors({ kind: 'pending', isQc: false })
    : { color: colors.primary, strokeColor: colors.surface };
  return toPointFeature(group, { radius: getClusterRadius(members.length), ...clusterColors });
}

export function getClusterRadius(memberCount: number): number {
  return 9 + 3 * String(memberCount).length;
}

const createGridOverlay = defineOverlay('grid', [
  { type: 'line', paint: { 'line-color': mapColors.gridCasing, 'line-width': 3 } },
  { type: 'line', paint: { 'line-color': mapColors.gridLine } },
]);

export function buildGridOverlay(lines: GridLine[]): MapOverlay {
  const coordinates = lines.map(({ start, end }) => [toPosition(start), toPosition(end)]);
  return createGridOverlay([toFeature({ type: 'MultiLineString', coordinates })]);
}

const createPinOverlay = defineOverlay('pins', [PIN_LAYER]);

export function buildPinOverlay(groups: PinGroup<MapPin>[]): MapOverlay {
  return createPinOverlay(groups.map(toGroupFeature));
}

const createGuidanceOverlay = defineOverlay('guidance', [
  { type: 'line', paint: { 'line-color': colors.surface, 'line-width': 6 } },
  { type: 'line', paint: { 'line-color': colors.controlSelected, 'line-width': 3 } },
]);

export function buildGuidanceOverlay(from: Coordinates | null, to: Coordinates | undefined): MapOverlay {
  if (!from || !to) return createGuidanceOverlay([]);
  return createGuidanceOverlay([
    toFeature({ type: 'LineString', coordinates: [toPosition(from), toPositionNear(from, to)] }),
  ]);
}

const createSelectionOverlay = defineOverlay('selection', [
  {
    type: 'circle',
    paint: {
      'circle-radius': 11,
      'circle-opacity': 0,
      'circle-stroke-color': colors.accent,
      'circle-stroke-width': 4,
    },
  },
]);

export function buildSelectionOverlay(coordinates: Coordinates | undefined): MapOverlay {
  return createSelectionOverlay(coordinates ? [toPointFeature(coordinates)] : []);
}

const createUserOverlay = defineOverlay('user', [
  {
    type: 'fill',
    filter: ['==', ['geometry-type'], 'Polygon'],
    paint: { 'fill-color': colors.accent, 'fill-opacity': 0.2 },
  },
  { ...PIN_LAYER, filter: ['==', ['geometry-type'], 'Point'] },
]);

/** A bullseye inside the accuracy circle; grey when the fix is stale. */
export function buildUserOverlay(fix: PositionFix | null, isStale: boolean): MapOverlay {
  if (!fix) return createUserOverlay([]);
  const ring = Array.from({ length: ACCURACY_CIRCLE_VERTEX_COUNT + 1 }, (_, index) => {
    const bearing = (360 * (index % ACCURACY_CIRCLE_VERTEX_COUNT)) / ACCURACY_CIRCLE_VERTEX_COUNT;
    return toPositionNear(fix, moveCoordinates(fix, fix.accuracyM ?? 0, -bearing));
  });
  const color = isStale ? colors.inputBorder : colors.accent;
  return createUserOverlay([
    toFeature({ type: 'Polygon', coordinates: [ring] }),
    toPointFeature(fix, { radius: 11, color: colors.surface, strokeColor: color }),
    toPointFeature(fix, { radius: 4, color, strokeColor: color }),
  ]);
}
