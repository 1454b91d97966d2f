import { buildGridLines, placeGridLabels } from '@/services/map/coordinateGrid';
import { fitCamera, projectToScreen } from '@/services/map/projection';
import { getScaleBar } from '@/services/map/scaleBar';

const SIZE = { width: 390, height: 700 };
const PADDING = { x: 40, y: 40 };
const SITE = { lat: -30.7485, lon: 121.465 };

function listGridLabels(center, zoom, format, axis) {
  const viewport = { center, zoom, ...SIZE };
  const labels = placeGridLabels(buildGridLines(viewport, format, 1), viewport);
  return labels.filter((label) => label.axis === axis).map(({ text }) => text);
}

describe('fitCamera', () => {
  test('frames two points across the antimeridian together', () => {
    const points = [
      { lat: -16.8, lon: 179.9995 },
      { lat: -16.8, lon: -179.9995 },
    ];

    const camera = fitCamera(points, SIZE, { padding: PADDING });

    expect(points.map((point) => Math.round(projectToScreen({ ...camera, ...SIZE }, point).x))).toEqual([
      40, 350,
    ]);
  });

  test('stops at maxZoom for one point', () => {
    expect(fitCamera([SITE], SIZE, { padding: PADDING, maxZoom: 16 }).zoom).toBe(16);
  });

  test('shows the world for no points', () => {
    expect(fitCamera([], SIZE, { padding: PADDING }).zoom).toBeLessThan(1);
  });

  test('gives a finite camera for a point at the pole', () => {
    expect(fitCamera([{ lat: -90, lon: 0 }], SIZE, { padding: PADDING }).center.lat).toBeCloseTo(-85.05, 1);
  });
});

describe('the grid', () => {
  test.each([
    ['dd', 16.5, ['121.464°E', '121.465°E', '121.466°E']],
    ['dms', 16.5, [`121°27'50"E`, `121°27'55"E`]],
    ['dms', 10, [`121°20'E`, `121°25'E`, `121°30'E`, `121°35'E`]],
    ['utm', 2, ['90°E', '120°E', '150°E']],
    ['dd', 2, ['90°E', '120°E', '150°E']],
  ])('labels longitudes in %s at zoom %d', (format, zoom, expectedLabels) => {
    expect(listGridLabels(SITE, zoom, format, 'lon')).toEqual(expectedLabels);
  });

  test('labels eastings in UTM at site zoom', () => {
    expect(listGridLabels({ lat: -33.5, lon: 151.2 }, 16, 'utm', 'lon')).toEqual(['332800 E']);
  });

  test('continues across the antimeridian', () => {
    expect(listGridLabels({ lat: 0, lon: 180 }, 6.5, 'dd', 'lon')).toEqual(['179°E', '180°', '179°W']);
  });
});

test('the scale bar is a round length, true at the centre latitude', () => {
  expect(getScaleBar({ center: { lat: 60, lon: 0 }, zoom: 16 })).toEqual({
    label: '50 m',
    width: expect.closeTo(83.7, 1),
  });
});
