import { getPointStatus } from '@/services/plan/plannedPoints';
import { SAMPLE_TYPE_LABELS } from '@/services/samples/sampleLabels';
import type { ServiceContext } from '@/services/serviceContext';
import type { MapPin, PinKind } from '@/types/map.types';
import type { SamplePoint } from '@/types/sample.types';

export const PIN_KIND_LABELS: Record<PinKind, string> = {
  ...SAMPLE_TYPE_LABELS,
  pending: 'Planned',
  skipped: 'Skipped',
};

export function isPlannedPin({ kind }: Pick<MapPin, 'kind'>): boolean {
  return kind === 'pending' || kind === 'skipped';
}

export function convertSampleToPin({ id, sampleId, type, qcRole, lat, lon }: SamplePoint): MapPin {
  const isQc = qcRole !== 'primary';
  return { id, name: isQc ? `${sampleId} (${qcRole})` : sampleId, kind: type, isQc, lat, lon };
}

/** A planned point that has been sampled is shown by its sample's pin alone. */
export async function loadMapPins({ repository }: ServiceContext, projectId: string): Promise<MapPin[]> {
  const pins = (await repository.listSamplePoints(projectId)).map(convertSampleToPin);
  for (const point of await repository.listPlannedPoints(projectId)) {
    const kind = getPointStatus(point);
    if (kind !== 'sampled')
      pins.push({ id: point.id, name: point.pointId, kind, isQc: false, lat: point.lat, lon: point.lon });
  }
  return pins;
}
