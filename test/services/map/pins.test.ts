import * as fc from 'fast-check';

import { groupPins } from '@/services/map/clustering';
import { convertSampleToPin } from '@/services/map/mapPins';
import { MAX_PIN_LABEL_COUNT, buildPinLabels } from '@/services/map/pinLabels';
import { resolveTap } from '@/services/map/pinSelection';
import { projectToScreen } from '@/services/map/projection';

import { PROPERTY_SETTINGS } from '../../support/propertySettings';

const CENTER = { lat: -30.75, lon: 121.46 };
const DEGREES_PER_METRE = 1 / 111_000;
const LABEL_OPTIONS = { fontSize: 12, areNamesVisible: true, selectedId: null };

const buildViewport = (zoom) => ({ center: CENTER, zoom, width: 390, height: 700 });

function buildPoint(index, eastM, northM, sampleId = `SS-${index}`) {
  const [lat, lon] = [CENTER.lat + northM * DEGREES_PER_METRE, CENTER.lon + eastM * DEGREES_PER_METRE];
  return convertSampleToPin({ id: String(index), sampleId, type: 'soil', qcRole: 'primary', lat, lon });
}

function tapAt(points, zoom, coordinates) {
  const viewport = buildViewport(zoom);
  return resolveTap(groupPins(points, viewport), viewport, coordinates);
}

describe('a tap', () => {
  const points = [buildPoint(1, 0, 0), buildPoint(2, 100, 0)];

  test('selects the pin under it', () => {
    expect(tapAt(points, 17, points[1])).toEqual({ kind: 'select', point: points[1] });
  });

  test('clears the selection away from any pin', () => {
    expect(tapAt(points, 17, buildPoint(0, 50, 50))).toEqual({ kind: 'clear' });
  });

  test('on a cluster zooms in until its pins separate', () => {
    const { camera } = tapAt(points, 10, CENTER);

    expect(groupPins(points, { ...buildViewport(10), ...camera })).toHaveLength(2);
  });

  test('lists the samples at one point', () => {
    const stackedPoints = [buildPoint(1, 0, 0), buildPoint(2, 0, 0)];

    expect(tapAt(stackedPoints, 12, CENTER)).toEqual({
      kind: 'list',
      points: expect.arrayContaining(stackedPoints),
    });
  });
});

describe('with 10,000 samples', () => {
  const points = Array.from({ length: 10_000 }, (_, index) =>
    buildPoint(index, ((index % 100) - 50) * 25, (Math.floor(index / 100) - 50) * 25),
  );

  test('the clusters hold every sample once', () => {
    expect(groupPins(points, buildViewport(12)).flatMap((group) => group.members)).toHaveLength(10_000);
  });

  test.each([8, 13, 14.7, 15.5, 16.5, 18])('the label count stays bounded at zoom %d', (zoom) => {
    const viewport = buildViewport(zoom);

    expect(buildPinLabels(groupPins(points, viewport), viewport, LABEL_OPTIONS).length).toBeLessThanOrEqual(
      MAX_PIN_LABEL_COUNT,
    );
  });
});

test('the clusters along a dense line do not cover each other', () => {
  const viewport = buildViewport(13);
  const groups = groupPins(
    Array.from({ length: 60 }, (_, index) => buildPoint(index, (index - 30) * 40, 0)),
    viewport,
  );

  const positions = groups
    .filter(({ members }) => members.length > 1)
    .map((group) => projectToScreen(viewport, group).x)
    .sort((a, b) => a - b);

  expect(Math.min(...positions.slice(1).map((x, index) => x - positions[index]))).toBeGreaterThanOrEqual(28);
});

test('the label of a QC sample names its role', () => {
  const viewport = buildViewport(17);
  const groups = groupPins(
    [convertSampleToPin({ ...CENTER, id: '1', sampleId: 'SS-1', type: 'soil', qcRole: 'blank' })],
    viewport,
  );

  expect(buildPinLabels(groups, viewport, LABEL_OPTIONS)).toMatchObject([{ text: 'SS-1 (blank)' }]);
});

test('sample labels never overlap, in any script', () => {
  const offsetsM = fc.integer({ min: -100, max: 100 });
  const sampleIds = fc.string({ unit: fc.constantFrom(...'SW1-粘гط'), minLength: 1, maxLength: 12 });
  const viewport = buildViewport(17);

  fc.assert(
    fc.property(fc.array(fc.tuple(offsetsM, offsetsM, sampleIds), { maxLength: 40, size: 'max' }), (rows) => {
      const groups = groupPins(
        rows.map((row, index) => buildPoint(index, ...row)),
        viewport,
      );
      const boxes = buildPinLabels(groups, viewport, LABEL_OPTIONS)
        .filter(({ kind }) => kind === 'name')
        .map(({ coordinates, offset, width, height }) => {
          const { x, y } = projectToScreen(viewport, coordinates);
          return { left: x + offset.x - width / 2, top: y + offset.y - height / 2, width, height };
        });
      const isApart = (a, b) =>
        a.left + a.width <= b.left ||
        b.left + b.width <= a.left ||
        a.top + a.height <= b.top ||
        b.top + b.height <= a.top;
      expect(boxes.every((box, index) => boxes.slice(0, index).every((other) => isApart(box, other)))).toBe(
        true,
      );
    }),
    PROPERTY_SETTINGS,
  );
});

test('pins on both sides of the antimeridian are in one view', () => {
  const points = [179.9995, -179.9995].map((lon, index) => ({ id: String(index), lat: -16.8, lon }));

  expect(groupPins(points, { ...buildViewport(17), center: { lat: -16.8, lon: -180 } })).toHaveLength(2);
});
