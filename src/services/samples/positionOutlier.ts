import type { ServiceContext } from '@/services/serviceContext';
import type { Coordinates } from '@/types/geo.types';
import type { SampleForm } from '@/types/sampleForm.types';
import { findNearestPoint, measureDistanceM } from '@/utils/geometry';

const MAX_EXPECTED_DISTANCE_M = 50_000;
// Nearly every position is near one of any few samples, which spares reading the whole project.
const QUICK_CHECK_POINT_COUNT = 50;

interface Correction {
  label: string;
  coordinates: Coordinates;
}

interface PositionOutlier {
  /** To the nearest other sample. */
  distanceM: number;
  /** The typing mistake whose reversal brings the position back, if there is one. */
  correction: Correction | undefined;
}

function listCorrections({ lat, lon }: Coordinates): Correction[] {
  return [
    { label: 'Latitude sign flipped', coordinates: { lat: -lat, lon } },
    { label: 'Longitude sign flipped', coordinates: { lat, lon: -lon } },
    { label: 'Both signs flipped', coordinates: { lat: -lat, lon: -lon } },
    { label: 'Latitude and longitude swapped', coordinates: { lat: lon, lon: lat } },
  ].filter(({ coordinates }) => Math.abs(coordinates.lat) <= 90);
}

function measureNearestDistanceM(position: Coordinates, points: Coordinates[]): number {
  const nearestPoint = findNearestPoint(position, points);
  return nearestPoint ? measureDistanceM(position, nearestPoint) : 0;
}

/** Null unless `position` is more than 50 km from every other sample of the project. */
export async function detectOutlier(
  { repository }: ServiceContext,
  { projectId, sampleUuid }: Pick<SampleForm, 'projectId' | 'sampleUuid'>,
  position: Coordinates,
): Promise<PositionOutlier | null> {
  const listOtherPoints = async (limit?: number): Promise<Coordinates[]> =>
    (await repository.listSamplePoints(projectId, limit)).filter((point) => point.id !== sampleUuid);
  const isNear = (coordinates: Coordinates, points: Coordinates[]): boolean =>
    measureNearestDistanceM(coordinates, points) <= MAX_EXPECTED_DISTANCE_M;

  if (isNear(position, await listOtherPoints(QUICK_CHECK_POINT_COUNT))) return null;
  const points = await listOtherPoints();
  if (isNear(position, points)) return null;
  return {
    distanceM: measureNearestDistanceM(position, points),
    correction: listCorrections(position).find(({ coordinates }) => isNear(coordinates, points)),
  };
}
