import type { CoordinateAxis, Coordinates, UtmCoordinates } from '@/types/geo.types';
import type { Bounds, MapViewport } from '@/types/map.types';
import type { CoordinateFormat } from '@/types/settings.types';
import { HEMISPHERE_LETTERS } from '@/utils/coordinateFormat';
import { RADIANS_PER_DEGREE, wrapLongitude } from '@/utils/geometry';
import { convertFromUtm, convertToUtm } from '@/utils/utm';

import { getMetresPerPoint, getViewBounds, getWorldSize, projectToScreen } from './projection';

// Wider than the longest label, so that labels never touch.
const MIN_LINE_SPACING = 104;

const DECIMAL_STEPS = [1e-5, 1e-4, 1e-3, 1e-2, 1e-1, 1].flatMap((unit) => [unit, 2 * unit, 5 * unit]);
const DMS_STEPS = [1 / 3600, 1 / 60].flatMap((unit) => [1, 2, 5, 10, 15, 30].map((count) => count * unit));
const WORLD_STEPS = [10, 15, 30, 45, 90];
const UTM_STEPS_M = [1, 10, 100, 1000, 10_000].flatMap((unit) => [unit, 2 * unit, 5 * unit]);
// A wider view spans zones and bends the lines, so it has a grid in degrees.
const MIN_UTM_ZOOM = 10;
const FALSE_NORTHING_M = 10_000_000;
const STEPS_BY_FORMAT = {
  dd: [...DECIMAL_STEPS, ...WORLD_STEPS],
  dms: [0.1 / 3600, 0.2 / 3600, 0.5 / 3600, ...DMS_STEPS, 1, 2, 5, ...WORLD_STEPS],
};

export interface GridLine {
  /** The axis that is constant along the line: "lat" runs west to east. */
  axis: CoordinateAxis;
  label: string;
  start: Coordinates;
  end: Coordinates;
}

export interface GridLabel {
  axis: CoordinateAxis;
  text: string;
  /** Where the line meets the left edge (y) or the bottom edge (x). */
  offset: number;
}

/** The multiples of `step` from `min` to `max`. */
function listMultiples(min: number, max: number, step: number): number[] {
  const firstIndex = Math.ceil(min / step);
  return Array.from(
    { length: Math.floor(max / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

function formatMagnitude(magnitude: number, step: number, format: keyof typeof STEPS_BY_FORMAT): string {
  if (format === 'dd' || step >= 1)
    return `${magnitude.toFixed(Math.max(0, Math.ceil(-Math.log10(step) - 1e-9)))}°`;
  const deciseconds = Math.round(magnitude * 36_000);
  const minutes = String(Math.trunc((deciseconds % 36_000) / 600)).padStart(2, '0');
  const seconds = (deciseconds % 600) / 10;
  const secondsText = step >= 1 / 60 ? '' : `${seconds < 10 ? '0' : ''}${seconds}"`;
  return `${Math.trunc(deciseconds / 36_000)}°${minutes}'${secondsText}`;
}

function buildDegreeLines(
  viewport: MapViewport,
  bounds: Bounds,
  format: keyof typeof STEPS_BY_FORMAT,
): GridLine[] {
  const minLonStep = (MIN_LINE_SPACING * 360) / getWorldSize(viewport.zoom);
  const minSteps = { lon: minLonStep, lat: minLonStep * Math.cos(viewport.center.lat * RADIANS_PER_DEGREE) };

  function buildLines(axis: CoordinateAxis, min: number, max: number): GridLine[] {
    const step = STEPS_BY_FORMAT[format].find((candidate) => candidate >= minSteps[axis]) ?? 90;
    return listMultiples(min, max, step).map((value) => {
      const degrees = axis === 'lon' ? wrapLongitude(value) : value;
      const hasHemisphere = Math.abs(degrees) > step / 2 && Math.abs(degrees) < 180 - step / 2;
      const letter = hasHemisphere ? HEMISPHERE_LETTERS[axis][degrees < 0 ? 'negative' : 'positive'] : '';
      return {
        axis,
        label: formatMagnitude(Math.abs(degrees), step, format) + letter,
        start: { lat: bounds.south, lon: bounds.west, [axis]: value },
        end: { lat: bounds.north, lon: bounds.east, [axis]: value },
      };
    });
  }
  return [...buildLines('lat', bounds.south, bounds.north), ...buildLines('lon', bounds.west, bounds.east)];
}

function buildUtmLines(viewport: MapViewport, center: UtmCoordinates, marginRatio: number): GridLine[] {
  const metresPerPoint = getMetresPerPoint(viewport);
  const stepM = UTM_STEPS_M.find((candidate) => candidate >= MIN_LINE_SPACING * metresPerPoint) ?? 100_000;
  // The grid is turned a few degrees from true north, so it extends a little further to fill the corners.
  const extentM = (0.55 + marginRatio) * metresPerPoint;
  const [west, east] = [center.easting - viewport.width * extentM, center.easting + viewport.width * extentM];
  const [south, north] = [
    center.northing - viewport.height * extentM,
    center.northing + viewport.height * extentM,
  ];
  const toCoordinates = (easting: number, northing: number): Coordinates =>
    convertFromUtm({ ...center, easting, northing });
  return [
    ...listMultiples(south, north, stepM).map((northing): GridLine => ({
      axis: 'lat',
      label: `${(northing + FALSE_NORTHING_M) % FALSE_NORTHING_M} N`,
      start: toCoordinates(west, northing),
      end: toCoordinates(east, northing),
    })),
    ...listMultiples(west, east, stepM).map((easting): GridLine => ({
      axis: 'lon',
      label: `${easting} E`,
      start: toCoordinates(easting, south),
      end: toCoordinates(easting, north),
    })),
  ].map((line) => ({
    ...line,
    end: { ...line.end, lon: line.start.lon + wrapLongitude(line.end.lon - line.start.lon) },
  }));
}

/** Lines at round values of `format`, spaced for the zoom, over the view and `marginRatio` of it on each side. */
export function buildGridLines(viewport: MapViewport, format: CoordinateFormat, marginRatio = 0): GridLine[] {
  const utmCenter = format === 'utm' && viewport.zoom >= MIN_UTM_ZOOM ? convertToUtm(viewport.center) : null;
  if (utmCenter) return buildUtmLines(viewport, utmCenter, marginRatio);
  return buildDegreeLines(viewport, getViewBounds(viewport, marginRatio), format === 'dms' ? 'dms' : 'dd');
}

function findEdgeCrossing({ axis, start, end }: GridLine, viewport: MapViewport): number {
  const [from, to] = [projectToScreen(viewport, start), projectToScreen(viewport, end)];
  // A parallel or meridian is level on screen; a UTM line is not.
  if (start[axis] === end[axis]) return axis === 'lat' ? from.y : from.x;
  return axis === 'lat'
    ? from.y + ((to.y - from.y) * -from.x) / (to.x - from.x)
    : from.x + ((to.x - from.x) * (viewport.height - from.y)) / (to.y - from.y);
}

/** The labels of the lines that cross the view. */
export function placeGridLabels(lines: GridLine[], viewport: MapViewport): GridLabel[] {
  return lines
    .map((line) => ({ axis: line.axis, text: line.label, offset: findEdgeCrossing(line, viewport) }))
    .filter(
      ({ axis, offset }) => offset >= 0 && offset <= (axis === 'lat' ? viewport.height : viewport.width),
    );
}
