import type { Coordinates } from '@/types/geo.types';
import type { Project } from '@/types/project.types';

import type { ScenarioValue } from '../scenario';
import type { RandomGenerator } from './random';
import {
  BOREHOLE_TEMPLATES,
  CREEK_TEMPLATES,
  type SampleTemplate,
  SOIL_GRID_TEMPLATES,
} from './sampleTemplates';

export interface ProjectTemplate extends Pick<Project, 'id' | 'name' | 'site' | 'idPrefix'> {
  sampleCount: number;
  sampleTemplates: SampleTemplate[];
  /** Only this many of the newest samples get photos. */
  photographedSampleCount: number;
  lastDayAgeDays: number;
  lastDaySampleCount: number;
  samplesPerDay: number;
  origin: Coordinates;
  altitudeM: number;
  /** Metres east and north of `origin` for the sample at `index`, oldest first. */
  getOffsetM(index: number, random: RandomGenerator): [number, number];
}

/** Walks a grid row by row, reversing direction on each row. */
function getGridOffsetM(index: number, columnCount: number, spacingM: number): [number, number] {
  const rowIndex = Math.floor(index / columnCount);
  const columnIndex = rowIndex % 2 === 0 ? index % columnCount : columnCount - 1 - (index % columnCount);
  return [columnIndex * spacingM, -rowIndex * spacingM];
}

const REGIONAL_SURVEY: ProjectTemplate = {
  id: '00000000-0000-4000-8000-000000000004',
  name: 'Goldfields regional survey',
  site: 'Regional geochemistry',
  idPrefix: 'RG-',
  sampleCount: 10_000,
  sampleTemplates: SOIL_GRID_TEMPLATES,
  // Enough to exceed the 300 photos of the PDF size warning.
  photographedSampleCount: 180,
  lastDayAgeDays: 0,
  lastDaySampleCount: 20,
  samplesPerDay: 40,
  origin: { lat: -30.704, lon: 121.413 },
  altitudeM: 372,
  getOffsetM: (index) => getGridOffsetM(index, 100, 100),
};

export const PROJECT_TEMPLATES: Record<ScenarioValue<'seed'>, ProjectTemplate[]> = {
  demo: [
    {
      id: '00000000-0000-4000-8000-000000000001',
      name: 'North Ridge soil grid',
      site: 'Tenement E26/118',
      idPrefix: 'SS-',
      sampleCount: 24,
      sampleTemplates: SOIL_GRID_TEMPLATES,
      photographedSampleCount: 24,
      lastDayAgeDays: 0,
      lastDaySampleCount: 5,
      samplesPerDay: 19,
      origin: { lat: -30.7471, lon: 121.4641 },
      altitudeM: 372,
      getOffsetM: (index) => getGridOffsetM(index, 6, 50),
    },
    {
      id: '00000000-0000-4000-8000-000000000002',
      name: 'Mill Creek sediments',
      site: 'Catchment baseline',
      idPrefix: 'MC-',
      sampleCount: 61,
      sampleTemplates: CREEK_TEMPLATES,
      photographedSampleCount: 20,
      lastDayAgeDays: 2,
      lastDaySampleCount: 13,
      samplesPerDay: 16,
      origin: { lat: -32.7214, lon: 116.0612 },
      altitudeM: 214,
      getOffsetM: (index) => [index * 40, -650 * Math.sin(index / 6.5)],
    },
    {
      id: '00000000-0000-4000-8000-000000000003',
      name: 'Depot Road boreholes',
      site: 'Former fuel depot',
      idPrefix: 'BH-',
      sampleCount: 112,
      sampleTemplates: BOREHOLE_TEMPLATES,
      photographedSampleCount: 30,
      lastDayAgeDays: 27,
      lastDaySampleCount: 12,
      samplesPerDay: 20,
      origin: { lat: -31.9872, lon: 115.9564 },
      altitudeM: 18,
      // One cluster of holes at the gate, and two at the tanks.
      getOffsetM: (index, random) =>
        index < 6
          ? [random() * 8, random() * 8]
          : [90 + random() * 35, (index < 60 ? -35 : -110) + random() * 35],
    },
  ],
  // The same survey at two sizes, for comparing screen timings.
  small: [{ ...REGIONAL_SURVEY, id: '00000000-0000-4000-8000-000000000005', sampleCount: 100 }],
  large: [REGIONAL_SURVEY],
};
