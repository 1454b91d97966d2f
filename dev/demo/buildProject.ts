import { addHours, startOfDay, subDays } from 'date-fns';

import { DEFAULT_PROJECT_OPTIONS } from '@/services/projects/projectOptions';
import type { Project } from '@/types/project.types';
import type { Sample } from '@/types/sample.types';
import { getDeviceOffsetMinutes } from '@/utils/localTime';

import type { ProjectTemplate } from './projectTemplates';
import { createRandomGenerator, getCyclicItem } from './random';
import type { MaterialName } from './texture';

const METRES_PER_DEGREE = 111_320;
const POSITION_JITTER_M = 6;
const WORKDAY_START_HOUR = 7;
const WORKDAY_END_HOUR = 16;

export interface DemoSample {
  sample: Sample;
  photoMaterials: MaterialName[];
}

/** Spreads each day's samples over its working hours, never after `now`. `ageIndex` 0 is the newest. */
function getCaptureDate(template: ProjectTemplate, ageIndex: number, now: Date): Date {
  const { lastDayAgeDays, lastDaySampleCount, samplesPerDay } = template;
  const earlierIndex = ageIndex - lastDaySampleCount;
  const isLastDay = earlierIndex < 0;
  const ageDays = lastDayAgeDays + (isLastDay ? 0 : 1 + Math.floor(earlierIndex / samplesPerDay));
  const dayFraction = isLastDay
    ? ageIndex / lastDaySampleCount
    : (earlierIndex % samplesPerDay) / samplesPerDay;

  const midnight = startOfDay(subDays(now, ageDays));
  const workdayStart = addHours(midnight, WORKDAY_START_HOUR);
  const startMs = (workdayStart < now ? workdayStart : midnight).getTime();
  const endMs = Math.min(addHours(midnight, WORKDAY_END_HOUR).getTime(), now.getTime());
  return new Date(endMs - (endMs - startMs) * dayFraction);
}

/** Oldest first. */
export function buildSamples(template: ProjectTemplate, now: Date): DemoSample[] {
  const random = createRandomGenerator(template.sampleCount);
  const metresPerDegreeLon = METRES_PER_DEGREE * Math.cos((template.origin.lat * Math.PI) / 180);

  return Array.from({ length: template.sampleCount }, (_, index) => {
    const ageIndex = template.sampleCount - 1 - index;
    const { photoMaterials, ...fields } = getCyclicItem(template.sampleTemplates, ageIndex);
    const [eastM, northM] = template.getOffsetM(index, random);
    const captureDate = getCaptureDate(template, ageIndex, now);
    const capturedAt = captureDate.toISOString();
    const sample: Sample = {
      ...fields,
      // Reversed digits order the ids independently of position, as random UUIDs are.
      id: [...String(index + 1).padStart(8, '0')].reverse().join('') + template.id.slice(8),
      projectId: template.id,
      sampleId: template.idPrefix + String(index + 1).padStart(3, '0'),
      lat: template.origin.lat + (northM + random() * POSITION_JITTER_M) / METRES_PER_DEGREE,
      lon: template.origin.lon + (eastM + random() * POSITION_JITTER_M) / metresPerDegreeLon,
      altitude: template.altitudeM + Math.round(random() * 50) / 10,
      positionSource: 'gps',
      capturedAt,
      capturedAtOffsetMinutes: getDeviceOffsetMinutes(captureDate),
      placeName: null,
      collectedBy: null,
      locationId: null,
      depthFrom: null,
      depthTo: null,
      depthUnit: null,
      qcRole: 'primary',
      plannedId: null,
      originalUuid: null,
      originalSampleId: null,
      createdAt: capturedAt,
      updatedAt: capturedAt,
    };
    return { sample, photoMaterials: ageIndex < template.photographedSampleCount ? photoMaterials : [] };
  });
}

export function buildProject(template: ProjectTemplate, now: Date): Project {
  const { id, name, site, idPrefix, sampleCount } = template;
  return {
    id,
    name,
    site,
    idPrefix,
    nextSeq: sampleCount + 1,
    lastBackupAt: null,
    ...DEFAULT_PROJECT_OPTIONS,
    createdAt: getCaptureDate(template, sampleCount - 1, now).toISOString(),
    updatedAt: getCaptureDate(template, 0, now).toISOString(),
  };
}
