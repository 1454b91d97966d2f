import { averageFixes } from '@/services/location/averaging';
import { measureDistanceM } from '@/utils/geometry';

import { buildFix, moveNorth } from '../../support/formBuilders';

const ORIGIN = buildFix();
const buildFixAt = (northM, accuracyM = 4) => buildFix({ lat: moveNorth(ORIGIN.lat, northM), accuracyM });

test('has no average without a fix', () => {
  expect(averageFixes([])).toBeNull();
});

test('weights fixes by the inverse square of their accuracy', () => {
  const { position } = averageFixes([buildFixAt(0, 2), buildFixAt(5, 4)]);

  expect(measureDistanceM(ORIGIN, position)).toBeCloseTo(1, 1);
});

test('drops an outlier', () => {
  const average = averageFixes([-1, 0, 1, 0, 80].map((northM) => buildFixAt(northM)));

  expect(average).toMatchObject({ usedCount: 4, droppedCount: 1, spreadM: 0.7 });
});

test('is never more accurate than the best single fix', () => {
  expect(averageFixes([buildFixAt(0, 3), ...Array(59).fill(buildFixAt(0, 5))]).position.accuracyM).toBe(3);
});

test('is no more accurate than the spread', () => {
  expect(averageFixes([buildFixAt(-10, 2), buildFixAt(10, 2)]).position.accuracyM).toBe(10);
});

test('averages across the antimeridian', () => {
  const { position } = averageFixes([179.99999, -179.99999].map((lon) => buildFix({ lon })));

  expect(Math.abs(position.lon)).toBeCloseTo(180, 6);
});
