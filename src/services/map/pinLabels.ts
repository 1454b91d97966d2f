import type { Coordinates } from '@/types/geo.types';
import type { MapPin, MapViewport, ScreenPoint, ViewSize } from '@/types/map.types';

import type { PinGroup } from './clustering';
import { isInsideView, placeLabels, type Box } from './labelPlacement';
import { isPlannedPin } from './mapPins';
import { PIN_OUTER_RADIUS, getClusterRadius } from './overlays';
import { measureScreenDistance, projectToScreen } from './projection';

// Each label is a native view. With the grid's own labels, the map stays under 80.
export const MAX_PIN_LABEL_COUNT = 60;

export interface PinLabel extends ViewSize {
  id: string;
  /** A cluster of planned points alone is hollow, so its count is dark. */
  kind: 'count' | 'hollowCount' | 'name';
  text: string;
  coordinates: Coordinates;
  offset: ScreenPoint;
}

interface LabelOptions {
  fontSize: number;
  areNamesVisible: boolean;
  selectedId: string | null;
  /** The floating buttons and the grid's labels. */
  obstacles?: Box[];
}

/** The counts of the clusters in view, then as many sample IDs as fit: the selected one first, then from the centre out. */
export function buildPinLabels(
  groups: PinGroup<MapPin>[],
  viewport: MapViewport,
  { fontSize, areNamesVisible, selectedId, obstacles }: LabelOptions,
): PinLabel[] {
  const viewCenter = { x: viewport.width / 2, y: viewport.height / 2 };
  const visiblePins = groups
    .map((group) => {
      const point = projectToScreen(viewport, group);
      const priority = group.id === selectedId ? -1 : measureScreenDistance(point, viewCenter);
      return { group, point, priority, text: group.members[0].name };
    })
    .filter(({ point }) => isInsideView(point, viewport))
    .sort((first, second) => first.priority - second.priority);

  const countLabels = visiblePins
    .filter(({ group }) => group.members.length > 1)
    .slice(0, MAX_PIN_LABEL_COUNT)
    .map(({ group }): PinLabel => {
      const diameter = 2 * getClusterRadius(group.members.length);
      const text = String(group.members.length);
      return {
        id: `count-${group.id}`,
        kind: group.members.every(isPlannedPin) ? 'hollowCount' : 'count',
        text,
        coordinates: group,
        offset: { x: 0, y: 0 },
        width: diameter,
        height: diameter,
      };
    });

  const nameLabels = placeLabels(
    visiblePins.filter(
      ({ group }) => group.members.length === 1 && (areNamesVisible || group.id === selectedId),
    ),
    {
      view: viewport,
      obstacles,
      fontSize,
      pinRadius: PIN_OUTER_RADIUS,
      pinPoints: visiblePins.map(({ point }) => point),
      maxCount: MAX_PIN_LABEL_COUNT - countLabels.length,
    },
  ).map(({ candidate: { group, text }, ...layout }): PinLabel => ({
    id: `name-${group.id}`,
    kind: 'name',
    text,
    coordinates: group,
    ...layout,
  }));

  return [...countLabels, ...nameLabels];
}
