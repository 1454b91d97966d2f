import { act, screen } from '@testing-library/react-native';

import { moveNorth } from '../support/formBuilders';
import { emitReading, flushUpdates, openMap, pressControl, typeInto } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

let platform;
let rockSample;

const getMapProps = () => platform.MapRenderer.getProps();
const getOverlay = (overlayId) => getMapProps().overlays.find(({ id }) => id === overlayId);
const listLabelTexts = () =>
  getMapProps()
    .markers.map(({ element }) => element.props.label.text)
    .sort();

async function tapMap(coordinates) {
  act(() => getMapProps().onPress(coordinates));
  await flushUpdates();
}

beforeEach(async () => {
  const testContext = await createTestContext();
  platform = testContext.platform;
  await testContext.insertSample();
  rockSample = await testContext.insertSample({
    sampleId: 'SS-002',
    type: 'rock',
    lat: moveNorth(-33.5, 100),
    notes: 'Quartz',
  });
  await openMap(testContext);
});

test('a GPS update rebuilds neither the sample source nor the style', async () => {
  const { mapStyle, markers } = getMapProps();
  const pinData = getOverlay('pins').data;

  await emitReading(platform);

  expect(getOverlay('user').data.features).not.toEqual([]);
  expect(getOverlay('pins').data).toBe(pinData);
  expect(getMapProps().mapStyle).toBe(mapStyle);
  expect(getMapProps().markers).toBe(markers);
});

test('a tapped pin shows its distance and bearing from the user', async () => {
  await emitReading(platform);

  await tapMap(rockSample);

  expect(screen.getByText('100 m away · 0°')).toBeOnTheScreen();
});

test('a hidden type loses its pins', async () => {
  await pressControl('Layers');

  await pressControl('Rock', 'switch');

  expect(listLabelTexts()).toEqual(['SS-001']);
});

test('a search result becomes the selected pin', async () => {
  await pressControl('Search');
  await typeInto('Search by ID or text', 'quartz');

  await pressControl(/SS-002/);

  expect(getOverlay('selection').data.features[0].geometry.coordinates).toEqual([
    rockSample.lon,
    rockSample.lat,
  ]);
});

test('a deleted sample is gone on return', async () => {
  await tapMap(rockSample);
  await pressControl(/SS-002/);

  await pressControl('Delete sample');
  await pressControl('Delete');

  expect(listLabelTexts()).toEqual(['SS-001']);
});

test('the GPS stops when the map closes', async () => {
  await pressControl('Back');

  expect(platform.geolocation.getWatchCount()).toBe(0);
});
