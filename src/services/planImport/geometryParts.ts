import type { FeaturePart } from './featureTable';

export const UNREADABLE_GEOMETRY: FeaturePart = { error: 'Has a position that cannot be read' };

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function readPosition(position: unknown): FeaturePart {
  return Array.isArray(position) ? { position } : UNREADABLE_GEOMETRY;
}

/** The points, lines and polygons of an unvalidated GeoJSON geometry. */
export function listGeometryParts(geometry: unknown): FeaturePart[] {
  if (geometry === null || geometry === undefined) return [];
  if (!isRecord(geometry)) return [UNREADABLE_GEOMETRY];
  const { type, coordinates, geometries } = geometry;
  if (type === 'Point') return [readPosition(coordinates)];
  if (type === 'MultiPoint' && Array.isArray(coordinates)) return coordinates.map(readPosition);
  if (type === 'GeometryCollection' && Array.isArray(geometries))
    return geometries.flatMap(listGeometryParts);
  if (type === 'LineString' || type === 'MultiLineString') return [{ skipped: 'line' }];
  if (type === 'Polygon' || type === 'MultiPolygon') return [{ skipped: 'polygon' }];
  return [UNREADABLE_GEOMETRY];
}
