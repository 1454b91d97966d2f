import { act, screen } from '@testing-library/react-native';

import { buildPlannedPoint } from '../support/builders';
import { moveNorth } from '../support/formBuilders';
import { emitReading, layOutMap, openProject, pressControl } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

const TARGET_LAT = moveNorth(-33.5, 100);

let platform;

beforeEach(async () => {
  const testContext = await createTestContext();
  const projectId = testContext.project.id;
  platform = testContext.platform;
  const plannedPoints = [
    buildPlannedPoint(projectId, { lat: TARGET_LAT }),
    buildPlannedPoint(projectId, { pointId: 'P-2', lat: moveNorth(TARGET_LAT, 50) }),
  ];
  await testContext.context.commitChanges({ save: { plannedPoints } });
  await openProject(testContext);
  await pressControl(/0 of 2 sampled/);
  await pressControl(/P-1/);
  await pressControl(/Go to/);
  await layOutMap();
  await emitReading(platform);
});

test('draws a line from the user to the target', () => {
  const { data } = platform.MapRenderer.getProps().overlays.find(({ id }) => id === 'guidance');

  expect(data.features[0].geometry.coordinates).toEqual([
    [151.2, -33.5],
    [151.2, TARGET_LAT],
  ]);
});

test('the arrow is north-up until the compass reports, then follows it', () => {
  expect(screen.getByLabelText('0° clockwise from north')).toBeOnTheScreen();

  act(() => platform.geolocation.emitHeading(90));

  expect(screen.getByLabelText('270° clockwise from ahead')).toBeOnTheScreen();
});

test('arrival gives one haptic, however the fix wanders', async () => {
  for (const northM of [0, 10, 1]) await emitReading(platform, { lat: moveNorth(TARGET_LAT, northM) });

  expect(platform.device.playHaptic).toHaveBeenCalledTimes(1);
});

test('Save and next offers the nearest pending point', async () => {
  await pressControl('Sample here');
  await emitReading(platform, { lat: TARGET_LAT });

  await pressControl('Save and next');

  expect(screen.getByText('The nearest pending point is P-2, 50 m away · 0°.')).toBeOnTheScreen();
});

test('skipping the target with a reason ends the guidance', async () => {
  await pressControl('Skip');
  await pressControl('No access', 'radio');
  await pressControl('Skip');

  expect(screen.queryByText('To P-1')).toBeNull();
});
