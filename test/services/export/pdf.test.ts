import { runExport } from '@/services/export/exportService';
import { PDF_RENDER_TIMEOUT_MS } from '@/services/export/pdfWriter';

import { TINY_JPEG } from '../../fakes/fakeImageProcessor';
import { createTestContext } from '../../support/testContext';
import { buildRequest, exportPdf, findElements } from './exportReaders';

let fixture;
beforeEach(async () => {
  fixture = await createTestContext({ project: { site: 'Tenement E15' } });
});
afterEach(() => jest.useRealTimers());

const readCells = (row) => findElements(row, 'td').map((cell) => cell.textContent);

test('starts with a cover of the project, date range, sample count and overview', async () => {
  await fixture.insertSample();
  await fixture.insertSample({ sampleId: 'SS-002', type: 'rock', capturedAt: '2026-03-01T22:30:00.000Z' });

  const { cover } = await exportPdf(fixture);

  expect(findElements(cover, 'header')[0].textContent).toContain('North RidgeTenement E15');
  expect(
    findElements(cover, 'tr')
      .map(readCells)
      .filter((cells) => cells.length > 0),
  ).toEqual([
    ['2026-03-01 to 2026-03-02', '2', '0', 'WGS 84'],
    ['SS-001', 'Soil', '-33.500000', '151.200000', '2026-03-01 12:00 +10:00', '0'],
    ['SS-002', 'Rock', '-33.500000', '151.200000', '2026-03-02 08:30 +10:00', '0'],
  ]);
});

test('counts the photos and says when they are left out', async () => {
  await fixture.insertPhoto(await fixture.insertSample());

  const { cover } = await exportPdf(fixture, { includePhotos: false });

  expect(readCells(findElements(cover, 'tr')[1])).toEqual(['2026-03-01', '1', '1', 'WGS 84']);
  expect(cover.textContent).toContain('1 photo not included');
});

test('refers to no URL', async () => {
  await fixture.insertPhoto(await fixture.insertSample());

  await exportPdf(fixture);

  expect(fixture.platform.pdfRenderer.renderPdf.mock.calls[0][0]).not.toContain('://');
});

test('reduces a run of blank lines in the notes to one', async () => {
  await fixture.insertSample({ notes: `Top${'\n'.repeat(200)}Base` });

  expect((await exportPdf(fixture)).sections[0].rows.Notes).toBe('Top\n\nBase');
});

test('gives each sample a section with its fields and both coordinate formats', async () => {
  await fixture.insertSample({ colour: 'Red-brown' });

  const { sections } = await exportPdf(fixture);

  expect(sections).toMatchObject([
    {
      heading: 'SS-001',
      rows: {
        Latitude: `-33.500000  (33°30'00.00"S)`,
        Longitude: `151.200000  (151°12'00.00"E)`,
        Altitude: '120 m',
        Colour: 'Red-brown',
      },
    },
  ]);
});

test('inlines thumbnails, not full photos, four to a row', async () => {
  const sample = await fixture.insertSample();
  for (let sortIndex = 0; sortIndex < 5; sortIndex += 1) {
    await fixture.insertPhoto(sample, { sortIndex }, new Uint8Array(5_000));
  }

  const { sections } = await exportPdf(fixture);

  const source = `data:image/jpeg;base64,${Buffer.from(TINY_JPEG).toString('base64')}`;
  expect(sections[0].imageSourceRows).toEqual([[source, source, source, source], [source]]);
});

test('prints the caption and position under a photo', async () => {
  await fixture.insertPhoto(await fixture.insertSample(), { caption: 'Pit <north>', lat: 1.5, lon: -2 });

  expect((await exportPdf(fixture)).sections[0].text).toContain('Pit <north>1.500000, -2.000000');
});

test('has no image when photos are excluded', async () => {
  await fixture.insertPhoto(await fixture.insertSample());

  expect((await exportPdf(fixture, { includePhotos: false })).sections[0].imageSourceRows).toEqual([]);
});

test.each([
  ['US', 612, 792],
  ['AU', 595, 842],
  [null, 595, 842],
])('uses the paper size of the region %s', async (regionCode, widthPt, heightPt) => {
  fixture.context.device.regionCode = regionCode;
  await fixture.insertSample();

  await exportPdf(fixture);

  const [html, pageLayout] = fixture.platform.pdfRenderer.renderPdf.mock.calls[0];
  expect(pageLayout).toMatchObject({ widthPt, heightPt });
  expect(html).toContain(`size: ${widthPt}pt ${heightPt}pt; margin: ${pageLayout.marginPt}pt`);
});

describe('a render that does not finish', () => {
  const startExport = () =>
    runExport(fixture.context, buildRequest(fixture.project, { format: 'pdf' }), () => {});
  let finishRender;

  beforeEach(async () => {
    jest.useFakeTimers();
    await fixture.insertSample();
    const { renderPdf } = fixture.platform.pdfRenderer;
    const writeOutput = renderPdf.getMockImplementation();
    renderPdf.mockImplementationOnce(async (...parameters) => {
      await new Promise((resolve) => (finishRender = resolve));
      await writeOutput(...parameters);
    });
  });

  test('holds back the next render', async () => {
    const results = Promise.all([startExport(), startExport()]);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(fixture.platform.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);

    finishRender();

    expect(await results).toMatchObject([{ status: 'done' }, { status: 'done' }]);
  });

  test('fails the job at the timeout', async () => {
    const result = startExport();

    await jest.advanceTimersByTimeAsync(PDF_RENDER_TIMEOUT_MS + 1_000);

    expect(await result).toMatchObject({ status: 'failed', error: expect.stringContaining('took too long') });
  });

  test('leaves no file when it finishes after the timeout', async () => {
    startExport();
    await jest.advanceTimersByTimeAsync(PDF_RENDER_TIMEOUT_MS + 1_000);

    finishRender();
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.platform.fileStorage.files.size).toBe(0);
  });
});
