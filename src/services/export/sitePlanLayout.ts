import { buildGridLines, placeGridLabels, type GridLabel } from '@/services/map/coordinateGrid';
import { placeLabels, type LabelCandidate, type PlacedLabel } from '@/services/map/labelPlacement';
import { MAX_ZOOM, SITE_ZOOM, fitCamera, projectToScreen } from '@/services/map/projection';
import { getScaleBar } from '@/services/map/scaleBar';
import type { ScreenPoint, ViewSize } from '@/types/map.types';
import type { Sample, SampleType } from '@/types/sample.types';
import { groupByKey } from '@/utils/arrays';
import { formatInteger } from '@/utils/text';

/** The frame of the plan, in SVG user units. */
export const PLAN_SIZE: ViewSize = { width: 630, height: 350 };
export const LABEL_FONT_SIZE = 10;

const FIT_PADDING: ScreenPoint = { x: 48, y: 30 };
const PIN_RADIUS_RANGE = { min: 1.5, max: 4.5 };
// Above this count the pins shrink, so that their total area stays constant.
const MAX_FULL_SIZE_PIN_COUNT = 200;
// Pins in one cell of this size print as one point and share a label.
const COINCIDENCE_CELL_SIZE = 1;
const DENSITY_CELL_SIZE = 40;
// placeLabels compares every candidate with every pin. This bounds the product of the two counts.
const MAX_CANDIDATE_PIN_PAIRS = 250_000;

interface PlanPin {
  sampleId: string;
  type: SampleType;
  point: ScreenPoint;
}

interface PlanLocation extends LabelCandidate {
  sampleCount: number;
}

export interface SitePlanLayout {
  pins: PlanPin[];
  pinRadius: number;
  labels: PlacedLabel<PlanLocation>[];
  gridLabels: GridLabel[];
  scaleBar: { width: number; label: string };
}

function groupByCell<Item extends { point: ScreenPoint }>(items: Item[], cellSize: number): Item[][] {
  const getCellKey = ({ point }: Item): string =>
    `${Math.round(point.x / cellSize)},${Math.round(point.y / cellSize)}`;
  return [...groupByKey(items, getCellKey).values()];
}

/** Coincident pins, such as the samples of one borehole, become one location labelled "BH-01 +2". */
function mergeCoincidentPins(pins: PlanPin[]): PlanLocation[] {
  return groupByCell(pins, COINCIDENCE_CELL_SIZE).flatMap(([firstPin, ...otherPins]) => {
    if (!firstPin) return [];
    const suffix = otherPins.length > 0 ? ` +${formatInteger(otherPins.length)}` : '';
    return { text: firstPin.sampleId + suffix, point: firstPin.point, sampleCount: otherPins.length + 1 };
  });
}

/** Prefers the locations with the fewest neighbours, where a label is most likely to fit. */
function selectLabelCandidates(locations: PlanLocation[]): PlanLocation[] {
  return groupByCell(locations, DENSITY_CELL_SIZE)
    .sort((first, second) => first.length - second.length)
    .flat()
    .slice(0, Math.ceil(MAX_CANDIDATE_PIN_PAIRS / locations.length));
}

function getPinRadius(locationCount: number): number {
  const { min, max } = PIN_RADIUS_RANGE;
  return Math.max(min, Math.min(max, max * Math.sqrt(MAX_FULL_SIZE_PIN_COUNT / locationCount)));
}

/** Fits `samples` into PLAN_SIZE, north up, in Web Mercator. */
export function buildSitePlanLayout(samples: readonly Sample[]): SitePlanLayout {
  const maxZoom = samples.length === 1 ? SITE_ZOOM : MAX_ZOOM;
  const viewport = { ...fitCamera(samples, PLAN_SIZE, { padding: FIT_PADDING, maxZoom }), ...PLAN_SIZE };
  const pins = samples.map((sample) => ({
    sampleId: sample.sampleId,
    type: sample.type,
    point: projectToScreen(viewport, sample),
  }));
  const locations = mergeCoincidentPins(pins);
  const pinRadius = getPinRadius(locations.length);
  return {
    pins,
    pinRadius,
    labels: placeLabels(selectLabelCandidates(locations), {
      view: PLAN_SIZE,
      fontSize: LABEL_FONT_SIZE,
      pinRadius,
      pinPoints: locations.map((location) => location.point),
      maxCount: locations.length,
    }),
    gridLabels: placeGridLabels(buildGridLines(viewport, 'dd'), viewport),
    scaleBar: getScaleBar(viewport),
  };
}
