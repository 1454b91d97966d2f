import { PLAN_SIZE, buildSitePlanLayout } from '@/services/export/sitePlanLayout';
import { isInsideView } from '@/services/map/labelPlacement';
import { measureScreenDistance } from '@/services/map/projection';
import { sampleTypeColors } from '@/theme/colors';

import { buildSample } from '../../support/builders';
import { createTestContext } from '../../support/testContext';
import { exportPdf, findElements } from './exportReaders';

const METRES_PER_EQUATOR_DEGREE = 111_319.5;

function buildLayout(positions) {
  return buildSitePlanLayout(
    positions.map((position, index) => buildSample('project', { sampleId: `S${index + 1}`, ...position })),
  );
}

async function exportCover(samples) {
  const fixture = await createTestContext();
  for (const sample of samples) await fixture.insertSample(sample);
  return (await exportPdf(fixture)).cover;
}

const listLabelTexts = (layout) => layout.labels.map((label) => label.candidate.text);
const readTexts = (node, tagName) => findElements(node, tagName).map((element) => element.textContent);

test('centres and labels a single sample', () => {
  const layout = buildLayout([{ lat: -33.5, lon: 151.2 }]);

  expect(layout.pins[0].point.x).toBeCloseTo(PLAN_SIZE.width / 2);
  expect(layout.pins[0].point.y).toBeCloseTo(PLAN_SIZE.height / 2);
  expect(listLabelTexts(layout)).toEqual(['S1']);
});

test('gives the scale bar the length of its label on the ground', () => {
  const { pins, scaleBar } = buildLayout([
    { lat: 0, lon: 0 },
    { lat: 0, lon: 600 / METRES_PER_EQUATOR_DEGREE },
  ]);

  expect(scaleBar.label).toBe('100 m');
  expect(scaleBar.width * 6).toBeCloseTo(measureScreenDistance(pins[0].point, pins[1].point), 1);
});

test('keeps a site across the antimeridian together', () => {
  const { pins, gridLabels } = buildLayout([
    { lat: -16.8, lon: 179.997 },
    { lat: -16.8, lon: -179.997 },
  ]);

  expect(pins[0].point.x).toBeLessThan(pins[1].point.x);
  expect(gridLabels.map((label) => label.text)).toEqual(expect.arrayContaining(['179.998°E', '179.998°W']));
});

test('gives coincident samples one label with their count', () => {
  const position = { lat: 10, lon: 20 };

  expect(listLabelTexts(buildLayout([position, position, position]))).toEqual(['S1 +2']);
});

describe('10,000 samples', () => {
  const positions = Array.from({ length: 9_999 }, (_, index) => ({
    lat: Math.floor(index / 100) * 1e-4,
    lon: (index % 100) * 1e-4,
  }));
  const layout = buildLayout([...positions, { lat: 0.005, lon: 0.016 }]);

  test('all lie inside the frame', () => {
    expect(layout.pins.filter((pin) => isInsideView(pin.point, PLAN_SIZE))).toHaveLength(10_000);
  });

  test('keep the label of an isolated sample', () => {
    expect(listLabelTexts(layout)).toContain('S10000');
  });
});

test("fills a pin with its type's colour", async () => {
  const cover = await exportCover([{ type: 'water' }]);

  expect(findElements(cover, 'circle').map((pin) => pin.getAttribute('fill'))).toEqual([
    sampleTypeColors.water,
  ]);
});

test('lists only the types that occur in the legend, with their counts', async () => {
  const cover = await exportCover([
    { sampleId: 'A', type: 'soil' },
    { sampleId: 'B', type: 'rock' },
    { sampleId: 'C', type: 'rock' },
  ]);

  expect(readTexts(cover, 'li')).toEqual(['Soil (1)', 'Rock (2)']);
});

test('keeps markup in a sample ID as text', async () => {
  expect(readTexts(await exportCover([{ sampleId: '</text><b>&' }]), 'text')).toContain('</text><b>&');
});

test('says how many samples have no label', async () => {
  const cover = await exportCover([{ sampleId: 'W'.repeat(80) }]);

  expect(readTexts(cover, 'figcaption')[0]).toContain('No room to label 1 sample');
});
